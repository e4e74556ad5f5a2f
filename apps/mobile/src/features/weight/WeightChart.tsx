import type { DosePeriod } from '@cycling/core/medication/timeline';
import { toEpochDay } from '@cycling/core/time/localDate';
import type { TrendPoint } from '@cycling/core/weight/trend';
import { type ReactNode, useMemo } from 'react';
import { useUnits } from '../../context/useRider';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSpec } from '../../ui/chart/chartSpec';
import { createDoseBands } from '../../ui/chart/doseBands';
import { useColors } from '../../ui/theme';

const MAX_POINT_COUNT = 370;
const MIN_SPAN_DAY_COUNT = 7;

interface WeightChartProps {
  /** At least one point. */
  readonly trend: readonly TrendPoint[];
  readonly goalKg?: number;
  readonly periods?: readonly DosePeriod[];
}

export function WeightChart({ trend, goalKg, periods }: WeightChartProps): ReactNode {
  const colors = useColors();
  const { weight } = useUnits();
  const spec = useMemo((): ChartSpec => {
    const stride = Math.ceil(trend.length / MAX_POINT_COUNT);
    const points = trend.filter((_, index) => (trend.length - 1 - index) % stride === 0);
    const max = Math.max(
      trend.at(-1)!.epochDay,
      ...(periods ?? []).map(({ toDate }) => toEpochDay(toDate)),
    );
    const min = Math.min(
      trend[0]!.epochDay,
      max - MIN_SPAN_DAY_COUNT,
      ...(periods ?? []).map(({ fromDate }) => toEpochDay(fromDate)),
    );
    return {
      xAxis: { kind: 'date', min, max },
      yAxis: { unit: weight.unit, fractionDigits: 1 },
      series: [
        {
          name: 'Weighed',
          type: 'points',
          color: `${colors.outline}99`,
          points: points.map(({ epochDay, meanKg }) => [epochDay, weight.fromSi(meanKg)]),
        },
        {
          name: 'Trend',
          type: 'line',
          color: colors.text,
          points: points.map(({ epochDay, trendKg }) => [epochDay, weight.fromSi(trendKg)]),
        },
      ],
      bands: periods && createDoseBands(periods, min, max, colors),
      markers: goalKg
        ? [
            {
              axis: 'y',
              value: weight.fromSi(goalKg),
              color: colors.green,
              label: `Goal ${weight.format(goalKg)}`,
            },
          ]
        : [],
    };
  }, [trend, goalKg, periods, colors, weight]);
  return <Chart label={periods ? 'Weight by dose step' : 'Weight'} spec={spec} />;
}
