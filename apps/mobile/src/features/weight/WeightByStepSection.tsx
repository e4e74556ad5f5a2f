import { formatDose } from '@cycling/core/medication/timeline';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { formatDate } from '../../ui/format/dates';
import { formatNumber, formatPercent, formatSigned } from '../../ui/format/numbers';
import { Grid } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { loadWeightByStep, type WeightByStep } from '../../use-cases/medication/stepSummaries';
import { WeightChart } from './WeightChart';

function WeightByStepView({
  weights: { trend, total, steps },
}: {
  readonly weights: WeightByStep;
}): ReactNode {
  const { weight } = useUnits();
  if (!total)
    return (
      <Text color="muted">
        Weigh in on two days during this treatment to see the change at each step.
      </Text>
    );
  const formatChange = (changeKg: number | undefined, digits: number): string =>
    formatSigned(changeKg && weight.fromSi(changeKg), digits);
  const columns: TableColumn<WeightByStep['steps'][number]>[] = [
    {
      title: 'Step',
      flex: 1.6,
      renderCell: ({ doseMg, fromDate }) => (
        <>
          <Text variant="numeralSmall">{formatDose(doseMg)}</Text>
          <Text variant="caption" color="muted">
            {formatDate(fromDate)}
          </Text>
        </>
      ),
    },
    { title: weight.unit, renderCell: (step) => formatChange(step.weight?.changeKg, 1) },
    { title: `${weight.unit}/week`, renderCell: (step) => formatChange(step.weight?.kgPerWeek, 2) },
  ];
  if (total.goalShare !== null)
    columns.push({ title: 'Of goal', renderCell: (step) => formatPercent(step.weight?.goalShare) });
  return (
    <>
      <Grid columnCount={3}>
        <Stat label="Change" value={formatChange(total.changeKg, 1)} unit={weight.unit} />
        <Stat
          label="Of start weight"
          value={formatSigned((100 * total.changeKg) / total.startKg, 1)}
          unit="%"
        />
        {total.goalShare !== null && (
          <Stat label="Of your goal" value={formatNumber(100 * total.goalShare)} unit="%" />
        )}
      </Grid>
      <WeightChart trend={trend} periods={steps} />
      <Table label="Weight trend by dose step" rows={steps} columns={columns} />
    </>
  );
}

export function WeightByStepSection({
  medicationId,
}: {
  readonly medicationId: string;
}): ReactNode {
  return (
    <Section title="Weight by dose step">
      <QueryView query={useRiderQuery(loadWeightByStep, [medicationId])}>
        {(weights) => <WeightByStepView weights={weights} />}
      </QueryView>
    </Section>
  );
}
