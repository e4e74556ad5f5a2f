import { calculateMeanValue, groupBy } from '../collections';
import type { DatedValue } from './datedValue';
import { type CycleSample, findExtremeDay } from './rotationTest';

export const MIN_CYCLE_COUNT = 4;
/** The chance that noise yields a pattern in any of the series tested together. */
const FAMILY_ALPHA = 0.03;

export interface DoseCycles {
  /** The distinct epoch days with a taken dose, ascending. */
  readonly doseDays: readonly number[];
  readonly intervalDays: number;
}

export interface CycleSeries<Key> {
  readonly key: Key;
  readonly values: readonly DatedValue[];
  /** A smaller difference is never reported, however consistent: a slow drift produces one. */
  readonly minDifference: number;
}

export interface CycleDay {
  readonly dayOffset: number;
  readonly mean: number | null;
  readonly sampleCount: number;
}

export interface CyclePattern<Key> extends Pick<CycleSeries<Key>, 'key' | 'minDifference'> {
  readonly days: readonly CycleDay[];
  readonly mean: number | null;
  readonly sampleCount: number;
  /** Cycles with values on two days or more. Nothing is tested below `MIN_CYCLE_COUNT`. */
  readonly cycleCount: number;
  readonly effect: {
    readonly dayOffset: number;
    readonly mean: number;
    readonly otherMean: number;
  } | null;
}

/** One sample a day. Days an interval or more after the last dose belong to no cycle. */
function splitIntoCycles(
  values: readonly DatedValue[],
  { doseDays, intervalDays }: DoseCycles,
): CycleSample[][] {
  const valuesByDay = groupBy(values, ({ epochDay }) => epochDay);
  return doseDays.map((doseDay, doseIndex) => {
    const length = Math.min(intervalDays, (doseDays[doseIndex + 1] ?? Infinity) - doseDay);
    return Array.from({ length }, (_, dayOffset) => {
      const value = calculateMeanValue(valuesByDay.get(doseDay + dayOffset) ?? []);
      return value === null ? [] : [{ dayOffset, value }];
    }).flat();
  });
}

function findEffect(
  cycles: readonly CycleSample[][],
  dayCount: number,
  minDifference: number,
  alpha: number,
): CyclePattern<unknown>['effect'] {
  const { dayOffset, score, isSignificant } = findExtremeDay(cycles.filter(isComparable), dayCount);
  const samples = cycles.flat();
  const dayMean = calculateMeanValue(samples.filter((sample) => sample.dayOffset === dayOffset));
  const otherMean = calculateMeanValue(samples.filter((sample) => sample.dayOffset !== dayOffset));
  if (dayMean === null || otherMean === null) return null;
  const isLargeEnough = (dayMean - otherMean) * Math.sign(score) >= minDifference;
  return isLargeEnough && isSignificant(alpha) ? { dayOffset, mean: dayMean, otherMean } : null;
}

function isComparable(cycle: readonly CycleSample[]): boolean {
  return cycle.length > 1;
}

function isTestable(cycles: readonly CycleSample[][]): boolean {
  return (
    cycles.filter(isComparable).length >= MIN_CYCLE_COUNT &&
    cycles.some((cycle) => cycle.some(({ value }) => value !== cycle[0]!.value))
  );
}

/** Pass all series that one screen shows: the testable ones share `FAMILY_ALPHA` (Bonferroni). */
export function findCyclePatterns<Key>(
  allSeries: readonly CycleSeries<Key>[],
  doseCycles: DoseCycles,
): CyclePattern<Key>[] {
  const { intervalDays } = doseCycles;
  const cyclesBySeries = allSeries.map(({ values }) => splitIntoCycles(values, doseCycles));
  const alpha = FAMILY_ALPHA / cyclesBySeries.filter(isTestable).length;
  return allSeries.map(({ key, minDifference }, seriesIndex) => {
    const cycles = cyclesBySeries[seriesIndex]!;
    const samples = cycles.flat();
    return {
      key,
      minDifference,
      days: Array.from({ length: intervalDays }, (_, dayOffset) => {
        const daySamples = samples.filter((sample) => sample.dayOffset === dayOffset);
        return { dayOffset, mean: calculateMeanValue(daySamples), sampleCount: daySamples.length };
      }),
      mean: calculateMeanValue(samples),
      sampleCount: samples.length,
      cycleCount: cycles.filter(isComparable).length,
      effect: isTestable(cycles) ? findEffect(cycles, intervalDays, minDifference, alpha) : null,
    };
  });
}

export function countCompletedCycles(
  { doseDays, intervalDays }: DoseCycles,
  today: number,
): number {
  return doseDays.filter(
    (doseDay, index) => index < doseDays.length - 1 || today - doseDay >= intervalDays - 1,
  ).length;
}
