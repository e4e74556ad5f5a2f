import { EXERCISE_CATALOGUE } from '@cycling/core/strength/catalogue';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useRiderQuery } from '../../context/useRiderQuery';
import { ExerciseRecords } from '../../features/strength/ExerciseRecords';
import { ExerciseSheet } from '../../features/strength/ExerciseSheet';
import { describeExercise } from '../../features/strength/labels';
import { RemovalRow } from '../../features/strength/RemovalRow';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { Screen } from '../../ui/Screen';
import { removeExercise } from '../../use-cases/strength/exercises';
import { loadExerciseProgress } from '../../use-cases/strength/progress';

export function ExerciseScreen({ route }: StaticScreenProps<{ exerciseKey: string }>): ReactNode {
  const session = useSession();
  const { navigate, goBack } = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const query = useRiderQuery(loadExerciseProgress, [route.params.exerciseKey]);
  if (!query.data) return <FallbackScreen title="Exercise" query={query} />;
  const { exercise, entries } = query.data;
  const isCustom = !EXERCISE_CATALOGUE.has(exercise.key);
  return (
    <Screen
      title={exercise.name}
      actions={
        isCustom && (
          <IconButton icon={Pencil} label="Edit exercise" onPress={() => setIsEditing(true)} />
        )
      }
    >
      <Badge label={describeExercise(exercise)} />
      <ExerciseRecords {...query.data} />
      {isCustom && entries.length === 0 && (
        <RemovalRow
          label="Delete exercise"
          warning="It disappears from your list of exercises."
          onRemove={() => removeExercise(session, exercise.key).then(goBack)}
        />
      )}
      {isEditing && (
        <ExerciseSheet
          exercise={exercise}
          onSaved={({ key }) => navigate('Exercise', { exerciseKey: key })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
