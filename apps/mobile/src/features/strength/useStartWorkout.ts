import type { StrengthTemplate } from '@cycling/core/strength/workout';
import { useNavigation } from '@react-navigation/native';
import { useRiderMutation } from '../../context/useRiderMutation';
import { startStrengthWorkout } from '../../use-cases/strength/liveWorkout';

/** Returns a function that starts a workout and opens its log. */
export function useStartWorkout(): (template?: Omit<StrengthTemplate, 'id'>) => void {
  const { navigate } = useNavigation();
  return useRiderMutation(startStrengthWorkout, () => navigate('StrengthLog')).run;
}
