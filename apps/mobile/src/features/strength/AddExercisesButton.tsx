import { createExercise, type Exercise } from '@cycling/core/strength/exercise';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format/numbers';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { ExerciseSearch } from './ExerciseSearch';
import { describeExercise } from './labels';

interface AddExercisesProps {
  /** Their exercises cannot be added again. */
  readonly items: readonly { readonly exercise: Exercise }[];
  readonly onAdd: (exercises: Exercise[]) => void;
}

function ExercisePicker({
  items,
  onAdd,
  onClose,
}: AddExercisesProps & { readonly onClose: () => void }): ReactNode {
  const { height } = useWindowDimensions();
  const [selection, setSelection] = useState<Exercise[]>([]);
  const selectExercise = (exercise: Exercise): void =>
    setSelection([...selection, createExercise(exercise)]);

  function renderRow(exercise: Exercise): ReactNode {
    const isAdded = items.some((item) => item.exercise.key === exercise.key);
    const isChecked = isAdded || selection.some(({ key }) => key === exercise.key);
    return (
      <Touchable
        key={exercise.key}
        role="checkbox"
        aria-label={exercise.name}
        aria-checked={isChecked}
        disabled={isAdded}
        onPress={() =>
          isChecked
            ? setSelection(selection.filter(({ key }) => key !== exercise.key))
            : selectExercise(exercise)
        }
      >
        <ListRow
          title={exercise.name}
          subtitle={describeExercise(exercise)}
          trailing={
            <Icon
              icon={isChecked ? SquareCheck : Square}
              color={isChecked ? 'positive' : 'outline'}
              size={26}
            />
          }
        />
      </Touchable>
    );
  }

  const footer = (
    <Button
      label={selection.length > 0 ? `Add ${formatCount(selection.length, 'exercise')}` : 'Add'}
      isDisabled={selection.length === 0}
      onPress={() => {
        onAdd(selection);
        onClose();
      }}
    />
  );
  return (
    <Sheet title="Add exercises" onClose={onClose} footer={footer}>
      {/* minHeight keeps the search box still while the number of matches changes. */}
      <View style={{ minHeight: height }}>
        <ExerciseSearch renderRow={renderRow} onCreated={selectExercise} />
      </View>
    </Sheet>
  );
}

export function AddExercisesButton(props: AddExercisesProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label="Add exercises"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExercisePicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
