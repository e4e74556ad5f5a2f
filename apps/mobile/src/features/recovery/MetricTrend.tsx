import { calculateMean } from '@cycling/core/collections';
import { getSeriesKey } from '@cycling/core/recovery/baseline';
import { type ReactNode, useMemo } from 'react';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSeries, ChartSpec } from '../../ui/chart/chartSpec';
import { Grid } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';
import { getMetricValue, getNormalRange, isVital, type Metric, METRICS } from './metrics';
import { createPoints, listVisibleMarkers, type TrendProps, TrendSection } from './TrendSection';
import { useMetricFormatter } from './useMetricFormatter';

/** The measured days whose source and method are those of the latest one. */
function listComparableDays(metric: Metric, days: readonly RecoveryDay[]): RecoveryDay[] {
  const measuredDays = days.filter((day) => getMetricValue(metric, day) !== null);
  if (!isVital(metric)) return measuredDays;
  return measuredDays.filter(
    (day) => getSeriesKey(metric, day) === getSeriesKey(metric, measuredDays.at(-1)!),
  );
}

function useMetricSpec(metric: Metric, { days, dayCount, markers }: TrendProps): ChartSpec {
  const colors = useColors();
  const { unit, convertValue } = useMetricFormatter(metric);
  return useMemo(() => {
    const trend = { days, dayCount, markers };
    const { label, color, fractionDigits } = METRICS[metric];
    const comparableDays = new Set(listComparableDays(metric, days));
    const [points, otherPoints] = [true, false].map((isComparable) =>
      createPoints(trend, (day) => {
        const value = getMetricValue(metric, day);
        return value !== null && comparableDays.has(day) === isComparable
          ? convertValue(value)
          : null;
      }),
    );
    const isBar = metric === 'sleepMin' || metric === 'strain';
    const series: ChartSeries[] = [
      {
        name: label,
        type: isBar ? 'bar' : 'line',
        color: colors[color],
        // A line bridges days without a value, or one between two such days would be invisible.
        points: points!.filter(([, y]) => isBar || y !== null),
      },
    ];
    if (otherPoints!.some(([, y]) => y !== null))
      series.push({
        name: 'Another source',
        type: 'points',
        color: colors.outline,
        points: otherPoints!,
      });
    const range = getNormalRange(metric, days);
    return {
      series,
      xAxis: { kind: 'date', min: points![0]![0], max: points!.at(-1)![0] },
      yAxis: { unit, fractionDigits, includes: isVital(metric) ? [] : [0, 100] },
      bands: range
        ? [{ axis: 'y', from: convertValue(range.min), to: convertValue(range.max) }]
        : [],
      markers: listVisibleMarkers(trend),
    };
  }, [metric, days, dayCount, markers, colors, unit, convertValue]);
}

function MetricChart({ metric, ...trend }: TrendProps & { readonly metric: Metric }): ReactNode {
  const { days, dayCount } = trend;
  const spec = useMetricSpec(metric, trend);
  const { unit, formatValue } = useMetricFormatter(metric);
  const values = listComparableDays(metric, days.slice(-dayCount)).map((day) =>
    getMetricValue(metric, day)!,
  );
  if (values.length === 0)
    return <Text color="muted">Nothing to show for the last {dayCount} days.</Text>;
  const statistics = {
    Average: calculateMean(values)!,
    Lowest: Math.min(...values),
    Highest: Math.max(...values),
  };
  return (
    <>
      <Chart label={`${METRICS[metric].label} over ${dayCount} days`} spec={spec} />
      {!!spec.bands?.length && (
        <Text variant="caption" color="muted">
          The grey band is your normal range, from the last 30 days.
        </Text>
      )}
      <Grid columnCount={3}>
        {Object.entries(statistics).map(([label, value]) => (
          <Stat key={label} label={label} value={formatValue(value)} unit={unit} />
        ))}
      </Grid>
    </>
  );
}

export function MetricTrend(
  props: Pick<TrendProps, 'markers'> & { readonly metric: Metric },
): ReactNode {
  return (
    <TrendSection title="Trend">{(trend) => <MetricChart {...trend} {...props} />}</TrendSection>
  );
}
