/** A calendar date without a time zone, as `YYYY-MM-DD`. Text order is date order. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  readonly fromDate: LocalDate;
  readonly toDate: LocalDate;
}

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. Long series iterate over these and format only the dates they show. */
export function toEpochDay(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(localDate) + dayCount);
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

/** 0 is Monday and 6 is Sunday. */
export function getWeekdayIndex(localDate: LocalDate): number {
  return (new Date(localDate).getUTCDay() + 6) % 7;
}

/** The Monday on or before `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return addDays(localDate, -getWeekdayIndex(localDate));
}

/** The `dayCount` days that end on `toDate`. */
export function getTrailingRange(toDate: LocalDate, dayCount: number): DateRange {
  return { fromDate: addDays(toDate, 1 - dayCount), toDate };
}
