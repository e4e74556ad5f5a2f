import type { Workout, WorkoutPlan } from '@cycling/core/workouts/workout';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePaidFeature } from '../../context/paidFeature';
import { useSession } from '../../context/runtimeContext';
import { useRiderQuery } from '../../context/useRiderQuery';
import { LockedScreen } from '../../features/subscription/LockedScreen';
import { IntervalBuilder } from '../../features/workouts/builder/IntervalBuilder';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { loadWorkout, saveWorkout } from '../../use-cases/workouts/library';

/** `workoutId` edits that workout; `templateId` starts a new one as its copy. */
type IntervalBuilderProps = StaticScreenProps<
  { workoutId?: string; templateId?: string } | undefined
>;

function createInitialPlan(source: Workout | null, isCopy: boolean): WorkoutPlan {
  const { name = '', description = '', blocks = [] } = source ?? {};
  return { name: source && isCopy ? `${name} (copy)` : name, description, blocks };
}

export function IntervalBuilderScreen({ route }: IntervalBuilderProps): ReactNode {
  const { workoutId, templateId } = route.params ?? {};
  const navigation = useNavigation();
  const session = useSession();
  const { isUnlocked } = usePaidFeature('intervalBuilder');
  const query = useRiderQuery(loadWorkout, [workoutId ?? templateId ?? null]);

  async function savePlan(plan: WorkoutPlan): Promise<void> {
    const savedId = await saveWorkout(session, plan, workoutId);
    navigation.dispatch(StackActions.popTo('WorkoutDetail', { workoutId: savedId }));
  }

  if (!isUnlocked) return <LockedScreen feature="intervalBuilder" />;
  if (query.data === undefined) return <FallbackScreen title="Interval builder" query={query} />;
  return (
    <IntervalBuilder initialPlan={createInitialPlan(query.data, !workoutId)} onSave={savePlan} />
  );
}
