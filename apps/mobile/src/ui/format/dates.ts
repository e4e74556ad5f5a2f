import { getWallClockTime, type Instant } from '@cycling/core/time/instant';
import { countDaysBetween, type LocalDate, MS_PER_MINUTE } from '@cycling/core/time/localDate';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

/** Constructing an `Intl.DateTimeFormat` costs far more than using one. */
const formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {};

/** Wall-clock values are formatted as UTC, so that the viewer's time zone never shifts them. */
function formatUtc(utcMs: number, style: Style): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone: 'UTC' });
  return formatters[style].format(utcMs);
}

export function formatDate(
  localDate: LocalDate,
  style: Exclude<Style, 'time'> = 'dayMonthYear',
): string {
  return formatUtc(Date.parse(localDate), style);
}

export function formatTimeOfDay(minuteOfDay: number): string {
  return formatUtc(minuteOfDay * MS_PER_MINUTE, 'time');
}

/** The time on the clock where `instant` happened. */
export function formatTime(instant: Instant): string {
  return formatTimeOfDay(getWallClockTime(instant).minuteOfDay);
}

/** "Today", "Yesterday", "Tomorrow", "Tue 5 Jan", or the date with its year in another year. */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  return (
    ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, localDate) + 1] ??
    formatDate(
      localDate,
      localDate.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonth' : 'dayMonthYear',
    )
  );
}
