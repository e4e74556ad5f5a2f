import { mean, sampleStandardDeviation } from 'simple-statistics';
import type { ValueRange } from '../limits';
import type { DailyMetrics } from './dailyMetrics';

export const BASELINE_DAY_COUNT = 30;
export const MIN_BASELINE_VALUE_COUNT = 6;

/** The floor of each vital's standard deviation, so that a steady month does not magnify noise. */
const MIN_DEVIATIONS = {
  sleepMin: 20,
  /** On ln(HRV). */
  hrvMs: 0.1,
  restingHr: 2,
  sleepingHr: 2,
  awakeHr: 2,
  respiratoryRate: 0.5,
  spo2Percent: 1,
  temperatureC: 0.2,
  temperatureDeltaC: 0.2,
} as const;

export type Vital = keyof typeof MIN_DEVIATIONS;

export interface Baseline {
  /** The mean ± one standard deviation. */
  readonly normalRange: ValueRange;
  /** Null on a day without a value. */
  readonly zScore: number | null;
}

/** Values with different keys are not comparable. */
export function getSeriesKey(vital: Vital, day: DailyMetrics): string | null {
  if (vital === 'hrvMs') return `${day.hrvMethod} ${day.hrvSource}`;
  return vital === 'restingHr' ? day.restingHrSource : null;
}

/**
 * `previousDays` are the 30 before `day`, ascending. A day without a value takes the series of the
 * latest one. Null with under six values.
 */
export function calculateBaseline(
  vital: Vital,
  day: DailyMetrics,
  previousDays: readonly DailyMetrics[],
): Baseline | null {
  const value = day[vital];
  const measuredDays = previousDays.filter((previousDay) => previousDay[vital] !== null);
  const seriesKey = getSeriesKey(vital, value === null ? (measuredDays.at(-1) ?? day) : day);
  const [transform, invert] = vital === 'hrvMs' ? [Math.log, Math.exp] : [Number, Number];
  const values = measuredDays
    .filter((measuredDay) => getSeriesKey(vital, measuredDay) === seriesKey)
    .map((measuredDay) => transform(measuredDay[vital]!));
  if (values.length < MIN_BASELINE_VALUE_COUNT) return null;
  const center = mean(values);
  const deviation = Math.max(MIN_DEVIATIONS[vital], sampleStandardDeviation(values));
  const maxValue = vital === 'spo2Percent' ? 100 : Infinity;
  return {
    normalRange: {
      min: invert(center - deviation),
      max: Math.min(maxValue, invert(center + deviation)),
    },
    zScore: value === null ? null : (transform(value) - center) / deviation,
  };
}

/** The mean ± one standard deviation of a score's previous 30 days. Null with under six values. */
export function calculateScoreRange(previousScores: readonly (number | null)[]): ValueRange | null {
  const scores = previousScores.filter((score) => score !== null);
  if (scores.length < MIN_BASELINE_VALUE_COUNT) return null;
  const center = mean(scores);
  const deviation = sampleStandardDeviation(scores);
  return { min: Math.max(0, center - deviation), max: Math.min(100, center + deviation) };
}
