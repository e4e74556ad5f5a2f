import { type DraftEntry, moveEntry, updateEntry } from '@cycling/core/strength/draft';
import type { ReactNode } from 'react';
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

/** The editable exercises and sets of a workout. */
export function EntryList({
  workout,
  entries,
  onChange,
  onCompleteSet,
}: EntryListProps): ReactNode {
  const addition = useRiderMutation(prefillEntries, (newEntries) =>
    onChange((current) => [...current, ...newEntries]),
  );
  return (
    <Stack>
      {entries.map((entry, index) => {
        const { key } = entry.exercise;
        const createMove = (toIndex: number): (() => void) | null =>
          entries[toIndex] ? () => onChange((current) => moveEntry(current, index, toIndex)) : null;
        return (
          <EntryEditor
            key={key}
            workout={workout}
            entry={entry}
            onChange={(change) => onChange((current) => updateEntry(current, key, change))}
            onMoveUp={createMove(index - 1)}
            onMoveDown={createMove(index + 1)}
            onRemove={() =>
              onChange((current) => current.filter(({ exercise }) => exercise.key !== key))
            }
            onCompleteSet={onCompleteSet && ((setId) => onCompleteSet(entry, setId))}
          />
        );
      })}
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
