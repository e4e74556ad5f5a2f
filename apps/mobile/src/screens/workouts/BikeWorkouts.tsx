import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ProBadge, usePaidFeature } from '../../context/paidFeature';
import { ImportWorkoutsRow } from '../../features/workouts/ImportWorkoutsRow';
import { WorkoutLibrary } from '../../features/workouts/WorkoutLibrary';
import { ListRow } from '../../ui/ListRow';

export function BikeWorkouts(): ReactNode {
  const { navigate } = useNavigation();
  const { isUnlocked, showUpgradeSheet } = usePaidFeature('intervalBuilder');
  return (
    <WorkoutLibrary
      onSelect={(workoutId) => navigate('WorkoutDetail', { workoutId })}
      actions={
        <>
          <ListRow
            icon={Plus}
            title="Interval builder"
            trailing={!isUnlocked && <ProBadge />}
            onPress={isUnlocked ? () => navigate('IntervalBuilder') : showUpgradeSheet}
          />
          <ImportWorkoutsRow />
        </>
      }
    />
  );
}
