import { max, mean } from 'simple-statistics';
import { calculateTrendChange, findTrendPoint, type TrendPoint } from '../weight/trend';
import type { DatedValue } from './datedValue';

export const BEST_WINDOW_DAY_COUNT = 28;
const MIN_SPAN_DAY_COUNT = 14;
/** The best of a single recent day is usually below the best of several, without any real decline. */
const MIN_DECLINE_DAY_COUNT = 2;

export interface IndexedSeries {
  /** `stale`: nothing recent. `waiting`: too little to compare yet. `unconfirmed`: one recent day, and lower. */
  readonly status: 'empty' | 'stale' | 'waiting' | 'unconfirmed' | 'ready';
  /** 100 is the baseline. Null separates points that are more than a window apart. */
  readonly points: readonly (readonly [epochDay: number, index: number | null])[];
  /** Null unless `status` is `ready`. */
  readonly changeFraction: number | null;
  /** Null unless the series is `ready` and has one component. */
  readonly values: { readonly baseline: number; readonly current: number } | null;
  /** Days with a value, those of the baseline included. */
  readonly sampleCount: number;
}

const EMPTY_SERIES: IndexedSeries = {
  status: 'empty',
  points: [],
  changeFraction: null,
  values: null,
  sampleCount: 0,
};

function findBestValue(samples: readonly DatedValue[], toDay: number): number | null {
  const values = samples
    .filter(({ epochDay }) => epochDay <= toDay && epochDay > toDay - BEST_WINDOW_DAY_COUNT)
    .map(({ value }) => value);
  return values.length > 0 ? max(values) : null;
}

/**
 * The best of the trailing 28 days as a percentage of the baseline, averaged over `components` such as
 * exercises. The baseline window ends at `startDay` or, if that one is empty, two weeks after the
 * first value. Only days with a value get a point, so a break never draws a decline.
 */
export function indexRollingBest(
  components: readonly (readonly DatedValue[])[],
  startDay: number,
  today: number,
): IndexedSeries {
  const listDays = (samples: readonly DatedValue[]): number[] =>
    [...new Set(samples.map(({ epochDay }) => epochDay))]
      .filter((day) => day > startDay - BEST_WINDOW_DAY_COUNT)
      .sort((first, second) => first - second);
  const [firstDay] = listDays(components.flat());
  if (firstDay === undefined) return EMPTY_SERIES;
  const baselineDay = firstDay <= startDay ? startDay : firstDay + MIN_SPAN_DAY_COUNT - 1;
  const baselines = components.flatMap((samples) => {
    const baseline = findBestValue(samples, baselineDay);
    return baseline ? [{ samples, baseline }] : [];
  });
  const calculateRatio = (day: number): number =>
    mean(
      baselines.flatMap(({ samples, baseline }) => {
        const bestValue = findBestValue(samples, day);
        return bestValue === null ? [] : [bestValue / baseline];
      }),
    );

  const days = listDays(baselines.flatMap(({ samples }) => samples));
  const countRecentDays = (toDay: number): number =>
    days.filter((day) => day <= toDay && day > toDay - BEST_WINDOW_DAY_COUNT).length;
  const laterDays = days.filter((day) => day > baselineDay);
  const points: [number, number | null][] = [[Math.max(firstDay, startDay), 100]];
  for (const day of laterDays) {
    const [previousDay, previousIndex] = points.at(-1)!;
    const index = 100 * calculateRatio(day);
    if (index < previousIndex! && countRecentDays(day) < MIN_DECLINE_DAY_COUNT) continue;
    if (day - previousDay > BEST_WINDOW_DAY_COUNT) points.push([day - 1, null]);
    points.push([day, index]);
  }
  const series = { ...EMPTY_SERIES, points, sampleCount: days.length };
  const recentDayCount = countRecentDays(today);
  if (recentDayCount === 0) return { ...series, status: 'stale' };
  const ratio = calculateRatio(today);
  const overlapsBaseline = recentDayCount > laterDays.length;
  if (overlapsBaseline) return { ...series, status: 'waiting' };
  if (ratio < 1 && recentDayCount < MIN_DECLINE_DAY_COUNT)
    return { ...series, status: 'unconfirmed' };
  const { baseline } = baselines[0]!;
  return {
    ...series,
    status: 'ready',
    changeFraction: ratio - 1,
    values: baselines.length === 1 ? { baseline, current: baseline * ratio } : null,
  };
}

export function indexWeightTrend(
  trend: readonly TrendPoint[],
  startDay: number,
  today: number,
): IndexedSeries {
  if (trend.length === 0) return EMPTY_SERIES;
  const change = calculateTrendChange(trend, startDay, today);
  const points = trend
    .filter(({ epochDay }) => epochDay >= startDay)
    .map(
      ({ epochDay, trendKg }) =>
        [epochDay, (100 * trendKg) / (change?.startKg ?? trendKg)] as const,
    );
  const series = { ...EMPTY_SERIES, points, sampleCount: points.length };
  const latestPoint = findTrendPoint(trend, today);
  if (!latestPoint) return { ...series, status: 'stale' };
  if (!change || latestPoint.epochDay - points[0]![0] < MIN_SPAN_DAY_COUNT)
    return { ...series, status: 'waiting' };
  return {
    ...series,
    status: 'ready',
    changeFraction: change.changeKg / change.startKg,
    values: { baseline: change.startKg, current: change.endKg },
  };
}

export type Direction = 'down' | 'steady' | 'up';

/** Changes within these fractions are ordinary variation. */
const STEADY_FRACTIONS = { weight: 0.01, performance: 0.03 };

export function getDirection(
  { changeFraction }: IndexedSeries,
  kind: keyof typeof STEADY_FRACTIONS,
): Direction | null {
  if (changeFraction === null) return null;
  if (Math.abs(changeFraction) < STEADY_FRACTIONS[kind]) return 'steady';
  return changeFraction < 0 ? 'down' : 'up';
}
