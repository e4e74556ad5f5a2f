import {
  appendEntries,
  type DraftEntry,
  moveEntry,
  updateEntry,
} from '@cycling/core/strength/draft';
import { memo, type ReactNode, useMemo } from 'react';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Stack } from '../../ui/layout';
import { prefillEntries } from '../../use-cases/strength/liveWorkout';
import { AddExercisesButton } from './AddExercisesButton';
import { type EditedWorkout, EntryEditor } from './EntryEditor';

interface EntryListProps {
  readonly workout: EditedWorkout;
  readonly entries: readonly DraftEntry[];
  readonly onChange: (change: (entries: readonly DraftEntry[]) => DraftEntry[]) => void;
  /** Absent for a finished workout. */
  readonly onCompleteSet?: (entry: DraftEntry, setId: number) => void;
}

interface EntryItemProps extends Omit<EntryListProps, 'entries'> {
  readonly entry: DraftEntry;
  readonly index: number;
  readonly isLast: boolean;
}

const EntryItem = memo(function EntryItem({
  workout,
  entry,
  index,
  isLast,
  onChange,
  onCompleteSet,
}: EntryItemProps): ReactNode {
  const { key } = entry.exercise;
  const moveToIndex = (toIndex: number): void =>
    onChange((current) => moveEntry(current, index, toIndex));
  return (
    <EntryEditor
      workout={workout}
      entry={entry}
      onChange={(change) => onChange((current) => updateEntry(current, key, change))}
      onMoveUp={index === 0 ? null : () => moveToIndex(index - 1)}
      onMoveDown={isLast ? null : () => moveToIndex(index + 1)}
      onRemove={() => onChange((current) => current.filter(({ exercise }) => exercise.key !== key))}
      onCompleteSet={onCompleteSet && ((setId) => onCompleteSet(entry, setId))}
    />
  );
});

/** The editable sets of a workout. With stable `handlers`, a keystroke renders one exercise only. */
export function EntryList({
  workout: { id, atMs, localDate },
  entries,
  ...handlers
}: EntryListProps): ReactNode {
  const workout = useMemo(() => ({ id, atMs, localDate }), [id, atMs, localDate]);
  const addition = useRiderMutation(prefillEntries, (newEntries) =>
    handlers.onChange((current) => appendEntries(current, newEntries)),
  );
  return (
    <Stack>
      {entries.map((entry, index) => (
        <EntryItem
          key={entry.exercise.key}
          workout={workout}
          entry={entry}
          index={index}
          isLast={index === entries.length - 1}
          {...handlers}
        />
      ))}
      <AddExercisesButton
        items={entries}
        onAdd={(exercises) =>
          addition.run(
            workout,
            exercises.map((exercise) => ({ exercise })),
          )
        }
      />
    </Stack>
  );
}
