import type { DatedValue } from '@cycling/core/insights/datedValue';
import { getSeriesKey } from '@cycling/core/recovery/baseline';
import type { DailyMetrics } from '@cycling/core/recovery/dailyMetrics';
import { toEpochDay } from '@cycling/core/time/localDate';

export function listMetricValues(
  days: readonly DailyMetrics[],
  metric: 'hrvMs' | 'restingHr' | 'dietaryEnergyKcal' | 'proteinG',
): DatedValue[] {
  return days.flatMap((day) => {
    const value = day[metric];
    return value === null ? [] : [{ epochDay: toEpochDay(day.localDate), value }];
  });
}

/** Only the values of the latest method and source, since the others are on another scale. */
export function listComparableValues(
  days: readonly DailyMetrics[],
  vital: 'hrvMs' | 'restingHr',
): DatedValue[] {
  const latestDay = days.findLast((day) => day[vital] !== null);
  const seriesKey = latestDay && getSeriesKey(vital, latestDay);
  return listMetricValues(
    days.filter((day) => getSeriesKey(vital, day) === seriesKey),
    vital,
  );
}
