import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { WorkoutForm } from '../../features/strength/WorkoutForm';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { loadStrengthWorkout } from '../../use-cases/strength/workouts';

export function EditStrengthWorkoutScreen({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const { goBack } = useNavigation();
  const query = useRiderQuery(loadStrengthWorkout, [route.params.workoutId]);
  if (!query.data) return <FallbackScreen title="Workout" query={query} />;
  return <WorkoutForm title="Edit workout" workout={query.data} onSaved={goBack} />;
}
