import { linearRegression } from 'simple-statistics';

export interface DailyWeight {
  readonly epochDay: number;
  readonly meanKg: number;
}

export interface TrendPoint extends DailyWeight {
  readonly trendKg: number;
}

const DAILY_DECAY = 0.9;
/** Weights older than this carry under 0.01 % of the trend, so a reader may leave them out. */
export const TREND_WARM_UP_DAY_COUNT = 90;
/** A trend point stands for this many days after it. */
export const MAX_TREND_AGE_DAY_COUNT = 14;
const RATE_WINDOW_DAY_COUNT = 28;
const MIN_RATE_POINT_COUNT = 3;
const MIN_RATE_SPAN_DAY_COUNT = 7;

/** Exponential smoothing with α = 1 − 0.9^days, seeded with the first weight. */
export function calculateWeightTrend(dailyWeights: readonly DailyWeight[]): TrendPoint[] {
  let previousPoint: TrendPoint | undefined;
  return [...dailyWeights]
    .sort((first, second) => first.epochDay - second.epochDay)
    .map(({ epochDay, meanKg }) => {
      const lagKg = previousPoint
        ? (previousPoint.trendKg - meanKg) * DAILY_DECAY ** (epochDay - previousPoint.epochDay)
        : 0;
      return (previousPoint = { epochDay, meanKg, trendKg: meanKg + lagKg });
    });
}

/** The latest point on or before `epochDay`, or null when that one is stale. */
export function findTrendPoint(trend: readonly TrendPoint[], epochDay: number): TrendPoint | null {
  const point = trend.findLast((candidate) => candidate.epochDay <= epochDay);
  return point && epochDay - point.epochDay <= MAX_TREND_AGE_DAY_COUNT ? point : null;
}

export interface WeeklyRate {
  readonly kgPerWeek: number;
  readonly fractionPerWeek: number;
  readonly sampleCount: number;
}

/** The least-squares slope of the trend in the 28 days through `epochDay`. Null with too few points. */
export function calculateWeeklyRate(
  trend: readonly TrendPoint[],
  epochDay: number,
): WeeklyRate | null {
  const points = trend.filter(
    (point) => point.epochDay <= epochDay && point.epochDay > epochDay - RATE_WINDOW_DAY_COUNT,
  );
  const latestPoint = findTrendPoint(points, epochDay);
  if (!latestPoint || points.length < MIN_RATE_POINT_COUNT) return null;
  if (latestPoint.epochDay - points[0]!.epochDay < MIN_RATE_SPAN_DAY_COUNT) return null;
  const kgPerWeek =
    7 * linearRegression(points.map((point) => [point.epochDay - epochDay, point.trendKg])).m;
  return {
    kgPerWeek,
    fractionPerWeek: kgPerWeek / latestPoint.trendKg,
    sampleCount: points.length,
  };
}

export interface TrendChange {
  readonly startKg: number;
  readonly endKg: number;
  readonly changeKg: number;
  readonly kgPerWeek: number;
}

/** From the trend at `fromDay`, else its first point after that, to its last point by `toDay`. */
export function calculateTrendChange(
  trend: readonly TrendPoint[],
  fromDay: number,
  toDay: number,
): TrendChange | null {
  const start = findTrendPoint(trend, fromDay) ?? trend.find(({ epochDay }) => epochDay > fromDay);
  const end = trend.findLast(({ epochDay }) => epochDay <= toDay);
  if (!start || !end || end.epochDay <= start.epochDay) return null;
  const changeKg = end.trendKg - start.trendKg;
  return {
    startKg: start.trendKg,
    endKg: end.trendKg,
    changeKg,
    kgPerWeek: (7 * changeKg) / (end.epochDay - start.epochDay),
  };
}
