import { RAMP_TEST_ID } from '@cycling/core/workouts/builtInWorkouts';
import type { StepResult } from '@cycling/core/workouts/results';
import { type ReactNode, useState } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import {
  formatCount,
  formatDuration,
  formatNumber,
  formatQuantity,
  MISSING_VALUE,
} from '../../ui/format/numbers';
import { Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { loadRideWorkout } from '../../use-cases/workouts/rideWorkout';
import { ComplianceBadge } from './ComplianceBadge';
import { RampTestResult } from './RampTestResult';
import { formatRange, TARGET_UNITS } from './stepText';

const INITIAL_ROW_COUNT = 12;

function renderEffort(effort: string, durationSec: number): ReactNode {
  return (
    <>
      <Text variant="numeralSmall">{effort}</Text>
      <Text variant="caption" color="muted">
        {formatDuration(durationSec)}
      </Text>
    </>
  );
}

function formatPlannedEffort({ step, target }: StepResult): string {
  if (!target) return 'Free';
  return `${'zoneIndex' in step.target ? formatRange(target.range) : target.value} ${TARGET_UNITS[target.kind]}`;
}

const COLUMNS: TableColumn<StepResult>[] = [
  { title: 'Step', flex: 0.35, renderCell: ({ stepIndex }) => String(stepIndex + 1) },
  {
    title: 'Planned',
    flex: 1.1,
    align: 'left',
    renderCell: (result) => renderEffort(formatPlannedEffort(result), result.step.durationSec),
  },
  {
    title: 'Actual',
    flex: 0.75,
    align: 'left',
    renderCell: ({ actualValue, target, startIndex, endIndex }) =>
      renderEffort(
        formatQuantity({
          value: formatNumber(actualValue),
          unit: TARGET_UNITS[target?.kind ?? 'power'],
        }),
        endIndex - startIndex,
      ),
  },
  {
    title: 'Result',
    renderCell: ({ compliance }) =>
      compliance ? <ComplianceBadge compliance={compliance} /> : MISSING_VALUE,
  },
];

/** Renders nothing for a ride without a workout. */
export function PlannedVersusActual({ rideId }: { readonly rideId: string }): ReactNode {
  const { data, error, refetch } = useRiderQuery(loadRideWorkout, [rideId]);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (!data) return <ErrorBanner error={error} onRetry={refetch} />;
  const { run, results, proposedFtpW } = data;
  const hasCompliance = results.some(({ compliance }) => compliance !== null);
  const onTargetCount = results.filter(({ compliance }) => compliance === 'within').length;
  return (
    <>
      {run.workoutId === RAMP_TEST_ID && (
        <RampTestResult
          proposedFtpW={proposedFtpW}
          hasReachedTop={results.some(({ stepIndex }) => stepIndex === run.steps.length - 2)}
          localDate={data.localDate}
        />
      )}
      <Section title="Planned and actual">
        <Stack gap="none">
          <Text variant="strong">{run.name}</Text>
          <Text variant="caption" color="muted">
            You rode {results.length} of {formatCount(run.steps.length, 'step')}
            {hasCompliance && `, ${onTargetCount} on target`}.
          </Text>
        </Stack>
        <Table label="Workout steps" columns={COLUMNS} rows={results.slice(0, rowCount)} />
        {results.length > rowCount && (
          <Button
            variant="quiet"
            label="Show more steps"
            onPress={() => setRowCount(4 * rowCount)}
          />
        )}
      </Section>
    </>
  );
}
