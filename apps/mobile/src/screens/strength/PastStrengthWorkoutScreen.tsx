import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { WorkoutForm } from '../../features/strength/WorkoutForm';
import { createBlankWorkout } from '../../use-cases/strength/workouts';

export function PastStrengthWorkoutScreen(): ReactNode {
  const session = useSession();
  const { dispatch } = useNavigation();
  const [workout] = useState(() => createBlankWorkout(session));
  return (
    <WorkoutForm
      title="Past workout"
      workout={workout}
      onSaved={() => dispatch(StackActions.replace('StrengthWorkout', { workoutId: workout.id }))}
    />
  );
}
