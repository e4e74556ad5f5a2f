import { findBuiltInWorkout, RAMP_TEST_ID } from '@cycling/core/workouts/builtInWorkouts';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { usePaidFeature } from '../../context/paidFeature';
import { useSession } from '../../context/runtimeContext';
import { useRiderQuery } from '../../context/useRiderQuery';
import { WorkoutOverview } from '../../features/workouts/WorkoutOverview';
import { Button, IconButton } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { Screen } from '../../ui/Screen';
import { loadWorkout, removeWorkout } from '../../use-cases/workouts/library';

export function WorkoutDetailScreen({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const { workoutId } = route.params;
  const { navigate, goBack } = useNavigation();
  const session = useSession();
  const query = useRiderQuery(loadWorkout, [workoutId]);
  const { isUnlocked, showUpgradeSheet } = usePaidFeature('intervalBuilder');
  const [isDeleting, setIsDeleting] = useState(false);
  const openBuilder = (params: { workoutId?: string; templateId?: string }): void =>
    isUnlocked ? navigate('IntervalBuilder', params) : showUpgradeSheet();
  if (!query.data) return <FallbackScreen title="Workout" query={query} />;

  const actions = (
    <>
      {workoutId !== RAMP_TEST_ID && (
        <IconButton
          icon={Copy}
          label="Duplicate workout"
          onPress={() => openBuilder({ templateId: workoutId })}
        />
      )}
      {!findBuiltInWorkout(workoutId) && (
        <>
          <IconButton
            icon={Pencil}
            label="Edit workout"
            onPress={() => openBuilder({ workoutId })}
          />
          <IconButton icon={Trash} label="Delete workout" onPress={() => setIsDeleting(true)} />
        </>
      )}
    </>
  );
  return (
    <Screen
      title="Workout"
      actions={actions}
      footer={
        <Button
          icon={Bike}
          label="Ride this workout"
          onPress={() => navigate('RideSetup', { workoutId })}
        />
      }
    >
      <WorkoutOverview workout={query.data} />
      {isDeleting && (
        <ConfirmDialog
          isDestructive
          title="Delete this workout?"
          message="Rides that followed it keep their plan and results."
          confirmLabel="Delete"
          onConfirm={() => removeWorkout(session, workoutId).then(goBack)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
