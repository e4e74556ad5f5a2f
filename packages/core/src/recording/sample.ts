import type { RideChannel } from '../rides/streams';
import { isFresh, READING_LIFETIME_MS, type SensorReading } from './readings';

const RANK_FIELDS = { hr: 'hrRank', powerW: 'powerRank', cadenceRpm: 'cadenceRank' } as const;

/** The metrics that affect neither distance nor pauses, so that a late reading only edits samples. */
type EffortMetric = keyof typeof RANK_FIELDS;
export const EFFORT_METRICS = Object.keys(RANK_FIELDS) as EffortMetric[];

/**
 * The second that starts at `atMs`, with the values that were current at its end. A rank orders the
 * reading behind a value by source priority, then by age; a reading of a lower rank replaces it.
 */
export type RecordedSample = { readonly atMs: number } & Record<
  RideChannel | (typeof RANK_FIELDS)[EffortMetric],
  number | null
>;

export function createSample(atMs: number): RecordedSample {
  return {
    atMs,
    latitudeDeg: null,
    longitudeDeg: null,
    altitudeM: null,
    distanceM: null,
    speedMs: null,
    hr: null,
    powerW: null,
    cadenceRpm: null,
    hrRank: null,
    powerRank: null,
    cadenceRank: null,
  };
}

/** The result is the same for any order and repetition of readings. Returns whether `sample` changed. */
export function applyReading(
  sample: RecordedSample,
  reading: SensorReading,
  metrics = EFFORT_METRICS,
): boolean {
  const endAtMs = sample.atMs + 1000;
  if (!isFresh(reading.atMs, endAtMs)) return false;
  const rank = reading.priority * READING_LIFETIME_MS + Math.floor(endAtMs - reading.atMs);
  let hasChanged = false;
  for (const metric of metrics) {
    const value = reading[metric] ?? null;
    if (value === null || rank >= (sample[RANK_FIELDS[metric]] ?? Infinity)) continue;
    sample[metric] = value;
    sample[RANK_FIELDS[metric]] = rank;
    hasChanged = true;
  }
  return hasChanged;
}

/** The index of the first of the ascending `seconds` that ends at or after `atMs`, else their count. */
export function findSecondIndex(
  seconds: readonly { readonly atMs: number }[],
  atMs: number,
): number {
  let lowIndex = 0;
  let highIndex = seconds.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (seconds[middleIndex]!.atMs + 1000 < atMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
