import type { WallClockTime } from '../time/instant';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  fromEpochDay,
  getWeekdayIndex,
  type LocalDate,
  toEpochDay,
} from '../time/localDate';
import type { Interruption, Medication, ScheduledDose } from './medication';

type Schedule = Pick<Medication, 'steps' | 'interruptions' | 'intervalDays' | 'weekdayIndex'>;

export function findInterruption(
  { interruptions }: Pick<Schedule, 'interruptions'>,
  localDate: LocalDate,
): Interruption | undefined {
  return interruptions.find(
    ({ fromDate, resumeDate }) => fromDate <= localDate && (!resumeDate || localDate < resumeDate),
  );
}

/** The first day without doses of a stopped medication. Null for one that is active or paused. */
export function getStopDate({ interruptions }: Pick<Schedule, 'interruptions'>): LocalDate | null {
  const interruption = interruptions.at(-1);
  return interruption?.kind === 'stopped' && !interruption.resumeDate
    ? interruption.fromDate
    : null;
}

/** An interruption that starts tomorrow counts: that is how one entered after today's dose is stored. */
export function getMedicationStatus(
  schedule: Schedule,
  today: LocalDate,
): 'active' | Interruption['kind'] {
  return findInterruption(schedule, addDays(today, 1))?.kind ?? 'active';
}

/** The dose of the step in effect on `localDate`, else that of the first step. */
export function getStepDoseMg({ steps }: Pick<Schedule, 'steps'>, localDate: LocalDate): number {
  return (steps.findLast(({ fromDate }) => fromDate <= localDate) ?? steps[0]!).doseMg;
}

export function listScheduledDoses(
  schedule: Schedule,
  { fromDate, toDate }: DateRange,
): ScheduledDose[] {
  const { steps, intervalDays, weekdayIndex } = schedule;
  const startDate = steps[0]!.fromDate;
  const firstDay =
    toEpochDay(startDate) +
    (weekdayIndex === null ? 0 : (weekdayIndex - getWeekdayIndex(startDate) + 7) % 7);
  const skippedCycleCount = Math.max(
    0,
    Math.ceil((toEpochDay(fromDate) - firstDay) / intervalDays),
  );
  const lastDay = toEpochDay(toDate);
  const doses: ScheduledDose[] = [];
  for (let day = firstDay + skippedCycleCount * intervalDays; day <= lastDay; day += intervalDays) {
    const scheduledDate = fromEpochDay(day);
    const interruption = findInterruption(schedule, scheduledDate);
    if (interruption?.resumeDate === null) break;
    if (interruption) continue;
    doses.push({ scheduledDate, doseMg: getStepDoseMg(schedule, scheduledDate) });
  }
  return doses;
}

/**
 * A logged dose answers the scheduled one less than half an interval from its own `scheduledDate`,
 * so that moving the weekday does not ask again for a dose that was just logged.
 */
export function omitAnsweredDoses(
  scheduledDoses: readonly ScheduledDose[],
  answeredDates: readonly LocalDate[],
  intervalDays: number,
): ScheduledDose[] {
  const answeredDays = answeredDates.map(toEpochDay);
  return scheduledDoses.filter(({ scheduledDate }) => {
    const scheduledDay = toEpochDay(scheduledDate);
    return !answeredDays.some((day) => Math.abs(day - scheduledDay) < intervalDays / 2);
  });
}

/**
 * The scheduled date that a dose at `time` answers: an open dose of the current cycle, else one less than
 * half an interval ahead. `preferredDate` comes first, but not on the next scheduled date: leaving that
 * day's dose open would prompt a second dose on one day.
 */
export function matchScheduledDate(
  openDoses: readonly ScheduledDose[],
  { intervalDays, minuteOfDay }: Pick<Medication, 'intervalDays' | 'minuteOfDay'>,
  time: WallClockTime,
  preferredDate: LocalDate | null,
): LocalDate | null {
  const isInCycle = (scheduledDate: LocalDate): boolean => {
    const delayDays = countDaysBetween(scheduledDate, time.localDate);
    const delayH = 24 * delayDays + (time.minuteOfDay - minuteOfDay) / 60;
    // delayH covers a daily evening dose that is taken after midnight.
    return delayDays > -intervalDays / 2 && (delayDays < intervalDays || delayH < 12);
  };
  if (preferredDate && isInCycle(preferredDate)) return preferredDate;
  return (
    openDoses.map(({ scheduledDate }) => scheduledDate).find(isInCycle) ??
    (preferredDate === addDays(time.localDate, -intervalDays) ? preferredDate : null)
  );
}

/** The doses before the open interruption and after resuming on `today`. Null where they are equal. */
export function findDoseChangeOnResume(
  schedule: Schedule,
  today: LocalDate,
): { readonly previousMg: number; readonly nextMg: number } | null {
  const { interruptions, intervalDays, steps } = schedule;
  const interruption = interruptions.at(-1);
  if (interruption?.resumeDate !== null || interruption.fromDate >= today) return null;
  const previousDose = listScheduledDoses(schedule, {
    fromDate: steps[0]!.fromDate,
    toDate: today,
  }).at(-1);
  const [nextDose] = listScheduledDoses(
    { ...schedule, interruptions: [] },
    { fromDate: today, toDate: addDays(today, intervalDays) },
  );
  const previousMg = (previousDose ?? steps[0]!).doseMg;
  return nextDose && nextDose.doseMg !== previousMg
    ? { previousMg, nextMg: nextDose.doseMg }
    : null;
}
