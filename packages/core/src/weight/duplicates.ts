import type { Instant } from '../time/instant';
import { MS_PER_MINUTE, toEpochDay } from '../time/localDate';

export interface WeightReading extends Instant {
  readonly weightKg: number;
}

/** Covers a copy that another app rounded to 0.1 kg or 0.2 lb. */
const WEIGHT_TOLERANCE_KG = 0.051;

/**
 * The candidates that repeat neither a stored reading nor an earlier candidate. Two readings are the
 * same when their weights agree and they share the local date or, across time zones, the minute.
 */
export function omitDuplicateWeights<T extends WeightReading>(
  candidates: readonly T[],
  storedReadings: readonly WeightReading[],
): T[] {
  const readingsByDay = new Map<number, WeightReading[]>();

  function addReading(reading: WeightReading): void {
    const epochDay = toEpochDay(reading.localDate);
    if (!readingsByDay.get(epochDay)?.push(reading)) readingsByDay.set(epochDay, [reading]);
  }

  function isDuplicate({ localDate, atMs, weightKg }: WeightReading): boolean {
    const epochDay = toEpochDay(localDate);
    return [0, -1, 1].some((dayOffset) =>
      readingsByDay
        .get(epochDay + dayOffset)
        ?.some(
          (other) =>
            Math.abs(other.weightKg - weightKg) <= WEIGHT_TOLERANCE_KG &&
            (dayOffset === 0 || Math.abs(other.atMs - atMs) < MS_PER_MINUTE),
        ),
    );
  }

  storedReadings.forEach(addReading);
  return candidates.filter((candidate) => {
    if (isDuplicate(candidate)) return false;
    addReading(candidate);
    return true;
  });
}
