import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { WorkoutActions } from '../../features/strength/WorkoutActions';
import { WorkoutOverview } from '../../features/strength/WorkoutOverview';
import { IconButton } from '../../ui/Button';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { Screen } from '../../ui/Screen';
import { loadStrengthWorkout } from '../../use-cases/strength/workouts';

export function StrengthWorkoutScreen({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const { navigate } = useNavigation();
  const query = useRiderQuery(loadStrengthWorkout, [route.params.workoutId]);
  const workout = query.data;
  if (!workout) return <FallbackScreen title="Workout" query={query} />;
  return (
    <Screen
      title={workout.title}
      actions={
        <IconButton
          icon={Pencil}
          label="Edit workout"
          onPress={() => navigate('EditStrengthWorkout', route.params)}
        />
      }
    >
      <WorkoutOverview workout={workout} />
      <WorkoutActions workout={workout} />
    </Screen>
  );
}
