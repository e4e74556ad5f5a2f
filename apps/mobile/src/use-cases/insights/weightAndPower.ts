import { groupBy } from '@cycling/core/collections';
import {
  BEST_WINDOW_DAY_COUNT,
  type IndexedSeries,
  indexRollingBest,
  indexWeightTrend,
} from '@cycling/core/insights/indexedSeries';
import { type DosePeriod, listDosePeriods } from '@cycling/core/medication/timeline';
import { addDays, type DateRange, type LocalDate, toEpochDay } from '@cycling/core/time/localDate';
import { findTrendPoint } from '@cycling/core/weight/trend';
import { readSetting, type Setting, writeSetting } from '../../storage/account/settingRepository';
import { listDailyOneRepMaxes } from '../../storage/strength/summaryRepository';
import { findFirstWeightDate } from '../../storage/weight/weightRepository';
import { loadVisibleMedications } from '../medication/visibility';
import { getToday, type RiderContext } from '../riderContext';
import { readWeightTrend } from '../weight/weightTrend';
import { readRideSamples } from './rideSamples';

/** Null: the start of treatment, else the first weight, at most 26 weeks ago. */
const INDEX_START_DATE: Setting<LocalDate | null> = {
  key: 'indexStartDate',
  defaultValue: null,
};
const MAX_DEFAULT_DAY_COUNT = 182;

export type IndexedMetric = 'weight' | 'power' | 'wattsPerKg' | 'oneRepMax';

export interface WeightAndPower extends DateRange {
  readonly series: Record<IndexedMetric, IndexedSeries>;
  readonly periods: readonly DosePeriod[];
}

export async function loadWeightAndPower(context: RiderContext): Promise<WeightAndPower> {
  const { store } = context;
  const toDate = getToday(context);
  const periods = listDosePeriods(await loadVisibleMedications(context), toDate);
  const earliestDate = addDays(toDate, -MAX_DEFAULT_DAY_COUNT);
  const firstDate =
    periods.find((period) => period.toDate >= earliestDate)?.fromDate ??
    (await findFirstWeightDate(store)) ??
    earliestDate;
  const fromDate =
    (await readSetting(store, INDEX_START_DATE)) ??
    (firstDate > earliestDate ? firstDate : earliestDate);

  const range = { fromDate: addDays(fromDate, 1 - BEST_WINDOW_DAY_COUNT), toDate };
  const trend = await readWeightTrend(store, range);
  const { maximalEfforts } = await readRideSamples(store, range);
  const relativeEfforts = maximalEfforts.flatMap(({ epochDay, value }) => {
    const point = findTrendPoint(trend, epochDay);
    return point ? [{ epochDay, value: value / point.trendKg }] : [];
  });
  const liftsByExercise = groupBy(
    await listDailyOneRepMaxes(store, range),
    ({ exerciseKey }) => exerciseKey,
  );
  const oneRepMaxes = [...liftsByExercise.values()].map((lifts) =>
    lifts.map(({ localDate, oneRepMaxKg }) => ({
      epochDay: toEpochDay(localDate),
      value: oneRepMaxKg,
    })),
  );
  const startDay = toEpochDay(fromDate);
  const today = toEpochDay(toDate);
  return {
    fromDate,
    toDate,
    periods: periods.filter((period) => period.toDate >= fromDate),
    series: {
      weight: indexWeightTrend(trend, startDay, today),
      power: indexRollingBest([maximalEfforts], startDay, today),
      wattsPerKg: indexRollingBest([relativeEfforts], startDay, today),
      oneRepMax: indexRollingBest(oneRepMaxes, startDay, today),
    },
  };
}

export function saveIndexStartDate(
  { store }: RiderContext,
  startDate: LocalDate | null,
): Promise<void> {
  return writeSetting(store, INDEX_START_DATE, startDate);
}
