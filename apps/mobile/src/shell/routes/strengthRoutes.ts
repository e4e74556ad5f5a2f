import { EditStrengthWorkoutScreen } from '../../screens/strength/EditStrengthWorkoutScreen';
import { ExerciseScreen } from '../../screens/strength/ExerciseScreen';
import { ExercisesScreen } from '../../screens/strength/ExercisesScreen';
import { GymBuilderScreen } from '../../screens/strength/GymBuilderScreen';
import { PastStrengthWorkoutScreen } from '../../screens/strength/PastStrengthWorkoutScreen';
import { StrengthImportScreen } from '../../screens/strength/StrengthImportScreen';
import { StrengthLogScreen } from '../../screens/strength/StrengthLogScreen';
import { StrengthWorkoutScreen } from '../../screens/strength/StrengthWorkoutScreen';

export const STRENGTH_ROUTES = {
  EditStrengthWorkout: {
    screen: EditStrengthWorkoutScreen,
    linking: 'gym-workouts/:workoutId/edit',
  },
  // exerciseKey stays in the query: it may hold a dot, which makes the server take a path for a file.
  Exercise: { screen: ExerciseScreen, initialParams: { exerciseKey: '' } },
  Exercises: ExercisesScreen,
  GymBuilder: GymBuilderScreen,
  PastStrengthWorkout: PastStrengthWorkoutScreen,
  StrengthImport: StrengthImportScreen,
  StrengthLog: StrengthLogScreen,
  StrengthWorkout: { screen: StrengthWorkoutScreen, linking: 'gym-workouts/:workoutId' },
};
