import { sumBy } from '@cycling/core/collections';
import { estimateVo2Max, type Vo2MaxEstimate } from '@cycling/core/load/estimates';
import type { TrainingDay } from '@cycling/core/load/trainingDays';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getTrailingRange,
  getWeekStart,
  type LocalDate,
} from '@cycling/core/time/localDate';
import { getRider } from '../../storage/account/profileRepository';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { findFirstRideDate } from '../../storage/rides/rideRepository';
import {
  listDailyTotals,
  type PeriodTotals,
  sumZoneSeconds,
  type ZoneSeconds,
} from '../../storage/rides/rideTotalsRepository';
import type { RiderContext } from '../riderContext';
import { loadTrainingDays } from './trainingLoad';

const MIN_TREND_DAY_COUNT = 42;
const MAX_TREND_POINT_COUNT = 400;

export type TrendPeriod = number | 'all';

/** `period` counts days. */
export function getTrendRange(
  period: TrendPeriod,
  firstRideDate: LocalDate,
  today: LocalDate,
): DateRange {
  const dayCount = period === 'all' ? countDaysBetween(firstRideDate, today) + 2 : period;
  return getTrailingRange(today, Math.max(MIN_TREND_DAY_COUNT, dayCount));
}

export function loadFirstRideDate({ store }: RiderContext): Promise<LocalDate | null> {
  return findFirstRideDate(store);
}

/** The days of `range` to plot, ending with its last. Steps of whole weeks keep the weekly rhythm from aliasing. */
function listPlottedDayIndexes({ fromDate, toDate }: DateRange): number[] {
  const lastIndex = countDaysBetween(fromDate, toDate);
  const step =
    lastIndex < MAX_TREND_POINT_COUNT ? 1 : 7 * Math.ceil(lastIndex / (7 * MAX_TREND_POINT_COUNT));
  return Array.from(
    { length: Math.floor(lastIndex / step) + 1 },
    (_, pointIndex) => (lastIndex % step) + pointIndex * step,
  );
}

export async function loadFitnessTrend(
  context: RiderContext,
  range: DateRange,
): Promise<TrainingDay[]> {
  const days = await loadTrainingDays(context, range);
  return listPlottedDayIndexes(range).map((dayIndex) => days[dayIndex]!);
}

export function loadDailyTotals(
  { store }: RiderContext,
  range: DateRange,
): Promise<PeriodTotals[]> {
  return listDailyTotals(store, range);
}

export function sumTotals(localDate: LocalDate, periods: readonly PeriodTotals[]): PeriodTotals {
  const sumFigure = (figure: Exclude<keyof PeriodTotals, 'localDate'>): number =>
    sumBy(periods, (period) => period[figure]);
  return {
    localDate,
    rideCount: sumFigure('rideCount'),
    load: sumFigure('load'),
    movingSec: sumFigure('movingSec'),
    distanceM: sumFigure('distanceM'),
    workKj: sumFigure('workKj'),
  };
}

/** Every week that `range` touches, from its Monday, including those without a ride. */
export async function loadWeeklyTotals(
  { store }: RiderContext,
  range: DateRange,
): Promise<PeriodTotals[]> {
  const fromDate = getWeekStart(range.fromDate);
  const getWeekIndex = (localDate: LocalDate): number =>
    Math.floor(countDaysBetween(fromDate, localDate) / 7);
  const weeks = Array.from({ length: getWeekIndex(range.toDate) + 1 }, (): PeriodTotals[] => []);
  for (const day of await listDailyTotals(store, { ...range, fromDate })) {
    weeks[getWeekIndex(day.localDate)]!.push(day);
  }
  return weeks.map((days, weekIndex) => sumTotals(addDays(fromDate, 7 * weekIndex), days));
}

export function loadZoneTotals({ store }: RiderContext, range: DateRange): Promise<ZoneSeconds> {
  return sumZoneSeconds(store, range);
}

export async function loadVo2MaxTrend(
  { store }: RiderContext,
  range: DateRange,
): Promise<Vo2MaxEstimate[]> {
  const rider = await getRider(store);
  const days = await listDailyMetrics(store, { ...range, fromDate: addDays(range.fromDate, -6) });
  const restingHrByDate = new Map(days.map(({ localDate, restingHr }) => [localDate, restingHr]));
  return listPlottedDayIndexes(range).map((dayIndex) =>
    estimateVo2Max(rider, restingHrByDate, addDays(range.fromDate, dayIndex)),
  );
}
