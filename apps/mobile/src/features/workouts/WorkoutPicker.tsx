import type { Workout } from '@cycling/core/workouts/workout';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { WorkoutLibrary } from './WorkoutLibrary';
import { WorkoutRow } from './WorkoutRow';

interface WorkoutPickerProps {
  readonly workout: Workout | null;
  readonly onSelect: (workoutId: string) => void;
}

export function WorkoutPicker({ workout, onSelect }: WorkoutPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  return (
    <>
      {workout ? (
        <WorkoutRow workout={workout} onPress={openSheet} />
      ) : (
        <ListRow
          icon={ChartColumns}
          title="Choose a workout"
          subtitle="Optional"
          onPress={openSheet}
        />
      )}
      {isOpen && (
        <Sheet title="Choose a workout" onClose={() => setIsOpen(false)}>
          <WorkoutLibrary
            onSelect={(workoutId) => {
              setIsOpen(false);
              onSelect(workoutId);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
