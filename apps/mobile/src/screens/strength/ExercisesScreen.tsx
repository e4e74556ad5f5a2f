import type { Exercise } from '@cycling/core/strength/exercise';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ExerciseSearch } from '../../features/strength/ExerciseSearch';
import { describeExercise } from '../../features/strength/labels';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

export function ExercisesScreen(): ReactNode {
  const { navigate } = useNavigation();
  const openExercise = ({ key }: Exercise): void => navigate('Exercise', { exerciseKey: key });
  return (
    <Screen title="Exercises">
      <ExerciseSearch
        onCreated={openExercise}
        renderRow={(exercise) => (
          <ListRow
            key={exercise.key}
            title={exercise.name}
            subtitle={describeExercise(exercise)}
            onPress={() => openExercise(exercise)}
          />
        )}
      />
    </Screen>
  );
}
