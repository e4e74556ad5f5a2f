import { type DateRange, SECONDS_PER_HOUR, toEpochDay } from '@cycling/core/time/localDate';
import { type ReactNode, useMemo, useState } from 'react';
import { useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSpec } from '../../ui/chart/chartSpec';
import { Choice } from '../../ui/Choice';
import { formatCount } from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { loadWeeklyTotals, sumTotals } from '../../use-cases/load/trends';
import { PeriodFigures } from './PeriodFigures';

const FIGURE_OPTIONS = [
  { value: 'load', label: 'TSS' },
  { value: 'movingSec', label: 'Hours' },
  { value: 'distanceM', label: 'Distance' },
] as const;

export function WeeklySection({ range }: { readonly range: DateRange }): ReactNode {
  const colors = useColors();
  const { distance } = useUnits();
  const [figure, setFigure] = useState<(typeof FIGURE_OPTIONS)[number]['value']>('load');
  const query = useRiderQuery(loadWeeklyTotals, [range], { keepsPreviousData: true });
  const spec = useMemo((): ChartSpec => {
    const { scale, ...yAxis } = {
      load: { unit: 'TSS', scale: 1 },
      movingSec: { unit: 'h', scale: 1 / SECONDS_PER_HOUR, fractionDigits: 1 },
      distanceM: { unit: distance.unit, scale: distance.fromSi(1) },
    }[figure];
    const points =
      query.data?.map((week) => [toEpochDay(week.localDate), week[figure] * scale] as const) ?? [];
    return {
      series: [{ name: 'Week from Monday', type: 'bar', color: colors.blue, points }],
      xAxis: { kind: 'date' },
      yAxis,
    };
  }, [query.data, figure, distance, colors]);
  const totals = sumTotals(range.fromDate, query.data ?? []);
  return (
    <Section
      title="Week by week"
      term={TERMS.tss}
      action={
        query.data && (
          <Text variant="label" color="muted">
            {formatCount(totals.rideCount, 'ride')}
          </Text>
        )
      }
    >
      <Choice label="Weekly figure" options={FIGURE_OPTIONS} value={figure} onChange={setFigure} />
      <QueryView query={query} skeletonHeight={267}>
        {() => (
          <>
            <Chart label="Weekly totals" spec={spec} height={180} />
            <PeriodFigures totals={totals} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
