import { CoachingScreen } from '../../screens/workouts/CoachingScreen';
import { IntervalBuilderScreen } from '../../screens/workouts/IntervalBuilderScreen';
import { WorkoutDetailScreen } from '../../screens/workouts/WorkoutDetailScreen';

export const WORKOUT_ROUTES = {
  WorkoutDetail: { screen: WorkoutDetailScreen, linking: 'workouts/:workoutId' },
  IntervalBuilder: IntervalBuilderScreen,
  Coaching: CoachingScreen,
};
