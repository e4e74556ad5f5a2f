import { mean, median, rootMeanSquare } from 'simple-statistics';
import { sumValues } from '../collections';
import { isInRange, RESTING_HR_RANGE } from '../limits';
import { MS_PER_MINUTE } from '../time/localDate';
import type { MorningReading } from './dailyMetrics';

export const READING_DURATION_MS = 60_000;

const RR_RANGE_MS = { min: 300, max: 2400 };
const NEIGHBOR_COUNT = 5;
/** An athlete's breathing alone moves an interval by up to about a fifth. */
const MAX_MEDIAN_DEVIATION = 0.25;
const MAX_ARTIFACT_SHARE = 0.1;
const MIN_COVERAGE = 0.8;
/** A sensor that derives its intervals from a smoothed heart rate shows almost no variation. */
const MIN_RMSSD_MS = 3;

export type ReadingFailure = 'noIntervals' | 'poorSignal' | 'notAtRest';
export type ReadingResult =
  | { readonly status: 'accepted'; readonly reading: MorningReading }
  | { readonly status: 'refused'; readonly cause: ReadingFailure };

function isNormalInterval(intervalsMs: readonly (number | null)[], index: number): boolean {
  const intervalMs = intervalsMs[index];
  if (!intervalMs || !isInRange(intervalMs, RR_RANGE_MS)) return false;
  const localMedianMs = median(
    intervalsMs
      .slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1)
      .filter((neighborMs) => neighborMs !== null),
  );
  return Math.abs(intervalMs - localMedianMs) <= MAX_MEDIAN_DEVIATION * localMedianMs;
}

/** `intervalsMs` span one reading, with null at each dropout. No difference spans an artifact or a dropout. */
export function analyzeRrIntervals(intervalsMs: readonly (number | null)[]): ReadingResult {
  const beatCount = intervalsMs.filter((intervalMs) => intervalMs !== null).length;
  if (beatCount === 0) return { status: 'refused', cause: 'noIntervals' };
  const cleanedMs = intervalsMs.map((intervalMs, index) =>
    isNormalInterval(intervalsMs, index) ? intervalMs : null,
  );
  const normalMs = cleanedMs.filter((intervalMs) => intervalMs !== null);
  const differencesMs = cleanedMs.flatMap((intervalMs, index) => {
    const previousMs = cleanedMs[index - 1];
    return intervalMs && previousMs ? [intervalMs - previousMs] : [];
  });
  if (
    beatCount - normalMs.length > MAX_ARTIFACT_SHARE * beatCount ||
    sumValues(normalMs) < MIN_COVERAGE * READING_DURATION_MS ||
    differencesMs.length < MIN_COVERAGE * normalMs.length
  )
    return { status: 'refused', cause: 'poorSignal' };
  const reading = {
    rmssdMs: rootMeanSquare(differencesMs),
    restingHr: MS_PER_MINUTE / mean(normalMs),
  };
  if (reading.restingHr > RESTING_HR_RANGE.max) return { status: 'refused', cause: 'notAtRest' };
  if (reading.rmssdMs < MIN_RMSSD_MS) return { status: 'refused', cause: 'noIntervals' };
  return { status: 'accepted', reading };
}
