import { type DateRange, toEpochDay } from '@cycling/core/time/localDate';
import { type ReactNode, useMemo } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSpec } from '../../ui/chart/chartSpec';
import { QueryView } from '../../ui/QueryView';
import { useColors } from '../../ui/theme';
import { loadFitnessTrend } from '../../use-cases/load/trends';
import { LOAD_SERIES } from './loadSeries';

export function FitnessChart({ range }: { readonly range: DateRange }): ReactNode {
  const colors = useColors();
  const query = useRiderQuery(loadFitnessTrend, [range], { keepsPreviousData: true });
  const spec = useMemo(
    (): ChartSpec => ({
      series: LOAD_SERIES.map(({ key, name, type, color }) => ({
        name,
        type,
        color: colors[color],
        points: query.data?.map((day) => [toEpochDay(day.localDate), day[key]]) ?? [],
      })),
      xAxis: { kind: 'date' },
      yAxis: { unit: 'TSS/day' },
    }),
    [query.data, colors],
  );
  return (
    <QueryView query={query} skeletonHeight={263}>
      {() => <Chart label="Fitness, fatigue and form by day" spec={spec} height={240} />}
    </QueryView>
  );
}
