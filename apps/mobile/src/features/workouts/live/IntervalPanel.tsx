import { sumBy } from '@cycling/core/collections';
import { SECONDS_PER_HOUR } from '@cycling/core/time/localDate';
import type { RunStep } from '@cycling/core/workouts/run';
import { getCompliance, type ResolvedTarget } from '@cycling/core/workouts/targets';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSession } from '../../../context/runtimeContext';
import { useObservable } from '../../../context/useObservable';
import { useRecorderState } from '../../../context/useRecorderState';
import { Banner } from '../../../ui/Banner';
import { joinDetails } from '../../../ui/format/details';
import { formatDuration } from '../../../ui/format/numbers';
import { Row, Stack } from '../../../ui/layout';
import { Figure } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import type { LiveWorkout } from '../../../use-cases/workouts/liveWorkout';
import { ComplianceBadge } from '../ComplianceBadge';
import { formatAbsoluteTarget, formatCadence, formatRange, TARGET_UNITS } from '../stepText';
import { WorkoutProfile } from '../WorkoutProfile';
import { IntervalControls } from './IntervalControls';

/** Fits a range above its badge, so that the panel keeps one height in every step. */
const TARGET_HEIGHT = 60;

function LiveCompliance({ target }: { readonly target: ResolvedTarget }): ReactNode {
  const value = useRecorderState(({ progress }) =>
    target.kind === 'hr' ? progress.hr : progress.powerW,
  );
  return (
    value !== null && (
      <ComplianceBadge compliance={getCompliance(Math.round(value), target.range)} />
    )
  );
}

function ProfileWithCursor({
  live: { run, elapsedSec },
}: {
  readonly live: LiveWorkout;
}): ReactNode {
  const colors = useColors();
  const steps = useMemo(
    () => run.steps.map(({ target, adjustedSec }) => ({ target, durationSec: adjustedSec })),
    [run.steps],
  );
  const totalSec = sumBy(steps, ({ durationSec }) => durationSec);
  const offset = `${(100 * elapsedSec) / totalSec}%` as const;
  return (
    <View
      role="progressbar"
      aria-label="Workout progress"
      aria-valuemin={0}
      aria-valuemax={totalSec}
      aria-valuenow={elapsedSec}
    >
      <WorkoutProfile steps={steps} height={28} />
      <View
        style={{
          position: 'absolute',
          height: '100%',
          width: offset,
          opacity: 0.6,
          backgroundColor: colors.background,
        }}
      />
      <View
        style={{
          position: 'absolute',
          height: '100%',
          left: offset,
          width: 3,
          backgroundColor: colors.text,
        }}
      />
    </View>
  );
}

function CurrentStep({
  live,
  step,
}: {
  readonly live: LiveWorkout;
  readonly step: RunStep;
}): ReactNode {
  const { run, stepIndex, stepElapsedSec, target, intensityPercent } = live;
  const nextStep = run.steps[stepIndex + 1];
  const isRange = 'zoneIndex' in step.target;
  const targetText = !target ? 'Free' : isRange ? formatRange(target.range) : String(target.value);
  const TargetLayout = isRange ? Stack : Row;
  const remainingSec = step.adjustedSec - stepElapsedSec;
  return (
    <Stack gap="none">
      <Row justify="space-between" gap="sm">
        <Text variant="label" numberOfLines={1}>
          {joinDetails(
            `Target ${stepIndex + 1} of ${run.steps.length}`,
            formatCadence(step),
            intensityPercent !== 100 && `${intensityPercent}%`,
          )}
        </Text>
        <Text variant="label" color="muted" numberOfLines={1}>
          {nextStep
            ? `Next ${joinDetails(formatDuration(nextStep.adjustedSec), formatAbsoluteTarget(nextStep.target, run.thresholds, intensityPercent))}`
            : 'Last step'}
        </Text>
      </Row>
      <Row justify="space-between" gap="sm">
        <TargetLayout fill gap={isRange ? 'none' : 'sm'} style={{ minHeight: TARGET_HEIGHT }}>
          <View testID="step-target">
            <Figure
              size={isRange ? 'regular' : 'large'}
              value={targetText}
              unit={target ? TARGET_UNITS[target.kind] : undefined}
            />
          </View>
          <View style={{ flexShrink: 1 }}>
            {target && live.isRunning && <LiveCompliance target={target} />}
          </View>
        </TargetLayout>
        <View role="timer" aria-label="Time left in step">
          <Figure
            size={remainingSec < SECONDS_PER_HOUR ? 'large' : 'regular'}
            value={formatDuration(remainingSec)}
          />
        </View>
      </Row>
    </Stack>
  );
}

export function IntervalPanel(): ReactNode {
  const live = useObservable(useSession().workoutRunner.liveWorkout);
  if (!live) return null;
  if (!live.step)
    return <Banner tone="positive" message="Workout complete. Ride on, or finish to save it." />;
  return (
    <Stack role="region" aria-label="Workout" gap="xs">
      <CurrentStep live={live} step={live.step} />
      <ProfileWithCursor live={live} />
      <IntervalControls live={live} />
    </Stack>
  );
}
