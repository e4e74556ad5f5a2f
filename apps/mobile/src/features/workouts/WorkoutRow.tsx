import { estimateTss } from '@cycling/core/workouts/estimate';
import {
  calculateDurationSec,
  type WorkoutStep,
  expandSteps,
  type Workout,
  type WorkoutBlock,
} from '@cycling/core/workouts/workout';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useCurrentThresholds } from '../../context/useRider';
import { joinDetails } from '../../ui/format/details';
import { formatDurationWords, formatNumber } from '../../ui/format/numbers';
import { ListRow } from '../../ui/ListRow';
import { WorkoutProfile } from './WorkoutProfile';

export function useWorkoutTotals(blocks: readonly WorkoutBlock[]): {
  steps: WorkoutStep[];
  durationSec: number;
  tss: number | null;
} {
  const thresholds = useCurrentThresholds();
  return useMemo(
    () => ({
      steps: expandSteps(blocks),
      durationSec: calculateDurationSec(blocks),
      tss: estimateTss(blocks, thresholds),
    }),
    [blocks, thresholds],
  );
}

interface WorkoutRowProps {
  readonly workout: Workout;
  readonly onPress: () => void;
}

export function WorkoutRow({ workout, onPress }: WorkoutRowProps): ReactNode {
  const { steps, durationSec, tss } = useWorkoutTotals(workout.blocks);
  return (
    <ListRow
      title={workout.name}
      subtitle={joinDetails(
        formatDurationWords(durationSec),
        tss !== null && `TSS ${formatNumber(tss)}`,
      )}
      leading={
        <View style={{ width: 108 }}>
          <WorkoutProfile steps={steps} height={44} />
        </View>
      }
      onPress={onPress}
    />
  );
}
