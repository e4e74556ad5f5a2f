import { fromEpochDay, type LocalDate, MS_PER_DAY, MS_PER_MINUTE, toEpochDay } from './localDate';

export interface TimeZone {
  /** Minutes east of UTC at the instant `atMs`. */
  getUtcOffsetMin(atMs: number): number;
}

/** An instant with the offset and date of the place where it happened, so travel never moves it. */
export interface Instant {
  readonly atMs: number;
  readonly utcOffsetMin: number;
  readonly localDate: LocalDate;
}

export interface WallClockTime {
  readonly localDate: LocalDate;
  readonly minuteOfDay: number;
}

/** The local time of `atMs`, in milliseconds since local midnight of 1970-01-01. */
export function getWallClockMs(atMs: number, utcOffsetMin: number): number {
  return atMs + utcOffsetMin * MS_PER_MINUTE;
}

export function createInstant(atMs: number, utcOffsetMin: number): Instant {
  const epochDay = Math.floor(getWallClockMs(atMs, utcOffsetMin) / MS_PER_DAY);
  return { atMs, utcOffsetMin, localDate: fromEpochDay(epochDay) };
}

export function createInstantInZone(atMs: number, timeZone: TimeZone): Instant {
  return createInstant(atMs, timeZone.getUtcOffsetMin(atMs));
}

export function getWallClockTime({ atMs, utcOffsetMin, localDate }: Instant): WallClockTime {
  const sinceMidnightMs = getWallClockMs(atMs, utcOffsetMin) - toEpochDay(localDate) * MS_PER_DAY;
  return { localDate, minuteOfDay: Math.floor(sinceMidnightMs / MS_PER_MINUTE) };
}

/** A time that DST repeats resolves to its first occurrence; one that it skips moves forward. */
export function resolveWallClockTime(time: WallClockTime, timeZone: TimeZone): Instant {
  const wallClockMs = toEpochDay(time.localDate) * MS_PER_DAY + time.minuteOfDay * MS_PER_MINUTE;
  const earlierOffsetMin = timeZone.getUtcOffsetMin(wallClockMs - MS_PER_DAY);
  const laterOffsetMin = timeZone.getUtcOffsetMin(wallClockMs + MS_PER_DAY);
  const offsetMin =
    [earlierOffsetMin, laterOffsetMin].find(
      (candidate) =>
        timeZone.getUtcOffsetMin(wallClockMs - candidate * MS_PER_MINUTE) === candidate,
    ) ?? earlierOffsetMin;
  return createInstantInZone(wallClockMs - offsetMin * MS_PER_MINUTE, timeZone);
}
