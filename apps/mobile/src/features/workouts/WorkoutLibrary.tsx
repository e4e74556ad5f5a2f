import { BUILT_IN_WORKOUTS, RAMP_TEST_ID } from '@cycling/core/workouts/builtInWorkouts';
import { requiresFtp, type Workout } from '@cycling/core/workouts/workout';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Button } from '../../ui/Button';
import { Input } from '../../ui/forms/Input';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { loadSavedWorkouts } from '../../use-cases/workouts/library';
import { WorkoutRow } from './WorkoutRow';

const PAGE_SIZE = 10;
const GROUP_TITLES = ['By power', 'By heart rate', 'Find your FTP'] as const;

function getGroupTitle(workout: Workout): (typeof GROUP_TITLES)[number] {
  if (workout.id === RAMP_TEST_ID) return 'Find your FTP';
  return requiresFtp(workout) ? 'By power' : 'By heart rate';
}

/** The rider's own workouts, then the built-in ones. */
export function WorkoutLibrary({
  onSelect,
  actions,
}: {
  readonly onSelect: (workoutId: string) => void;
  /** Rows that add a workout, below the rider's own. */
  readonly actions?: ReactNode;
}): ReactNode {
  const [searchText, setSearchText] = useState<string | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = useRiderQuery(loadSavedWorkouts, [searchText ?? '', visibleCount + 1], {
    keepsPreviousData: true,
  });
  const isSearching = searchText !== null;
  const renderRow = (workout: Workout): ReactNode => (
    <WorkoutRow key={workout.id} workout={workout} onPress={() => onSelect(workout.id)} />
  );
  return (
    <>
      <QueryView query={query} skeletonHeight={0}>
        {(workouts) =>
          (workouts.length > 0 || isSearching || !!actions) && (
            <Section title="Your workouts" gap="none">
              {(workouts.length > PAGE_SIZE || isSearching) && (
                <Input
                  label="Search your workouts"
                  placeholder="Search"
                  icon={Search}
                  value={searchText ?? ''}
                  onChangeText={setSearchText}
                />
              )}
              {workouts.slice(0, visibleCount).map(renderRow)}
              {workouts.length === 0 && isSearching && (
                <Text color="muted" style={{ paddingTop: SPACE.md }}>
                  None of your workouts has that name.
                </Text>
              )}
              {workouts.length > visibleCount && (
                <Button
                  variant="quiet"
                  label="Show more"
                  onPress={() => setVisibleCount(2 * visibleCount)}
                />
              )}
              {actions}
            </Section>
          )
        }
      </QueryView>
      {GROUP_TITLES.map((title) => (
        <Section key={title} title={title} gap="none">
          {BUILT_IN_WORKOUTS.filter((workout) => getGroupTitle(workout) === title).map(renderRow)}
        </Section>
      ))}
    </>
  );
}
