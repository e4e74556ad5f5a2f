import { calculateMeanValue, sumBy } from '@cycling/core/collections';
import { FUELLING_WINDOW_DAY_COUNT, needsFuellingNotice } from '@cycling/core/insights/fuelling';
import { addDays, getTrailingRange } from '@cycling/core/time/localDate';
import type { WeeklyRate } from '@cycling/core/weight/trend';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { listDailyLoads } from '../../storage/rides/rideTotalsRepository';
import { getToday, type RiderContext } from '../riderContext';
import { loadWeightSummary } from '../weight/weightTrend';
import { listMetricValues } from './vitalValues';

interface Intake {
  readonly dailyMean: number;
  readonly dayCount: number;
}

export interface Fuelling {
  readonly needsNotice: boolean;
  readonly rate: WeeklyRate;
  readonly trendKg: number;
  readonly weeklyLoad: number;
  readonly rideDayCount: number;
  readonly energyKcal: Intake | null;
  readonly proteinG: Intake | null;
}

/** Null until the weight trend has a weekly rate. */
export async function loadFuelling(context: RiderContext): Promise<Fuelling | null> {
  const summary = await loadWeightSummary(context);
  if (!summary?.rate) return null;
  const { rate, trendKg } = summary;
  const today = getToday(context);
  const loads = await listDailyLoads(
    context.store,
    getTrailingRange(today, FUELLING_WINDOW_DAY_COUNT),
  );
  const weeklyLoad = (7 * sumBy(loads, ({ load }) => load)) / FUELLING_WINDOW_DAY_COUNT;
  // Today's food log is incomplete and would lower the means.
  const days = await listDailyMetrics(
    context.store,
    getTrailingRange(addDays(today, -1), FUELLING_WINDOW_DAY_COUNT),
  );

  function summarizeIntake(metric: 'dietaryEnergyKcal' | 'proteinG'): Intake | null {
    const values = listMetricValues(days, metric);
    const dailyMean = calculateMeanValue(values);
    return dailyMean === null ? null : { dailyMean, dayCount: values.length };
  }

  return {
    needsNotice: needsFuellingNotice(rate.fractionPerWeek, weeklyLoad),
    rate,
    trendKg,
    weeklyLoad,
    rideDayCount: loads.length,
    energyKcal: summarizeIntake('dietaryEnergyKcal'),
    proteinG: summarizeIntake('proteinG'),
  };
}
