import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { usePaidFeature } from '../../context/paidFeature';
import { ImportWorkoutsButton } from '../../features/workouts/ImportWorkoutsButton';
import { WorkoutLibrary } from '../../features/workouts/WorkoutLibrary';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function BikeWorkouts(): ReactNode {
  const { navigate } = useNavigation();
  const { isUnlocked, showUpgradeSheet } = usePaidFeature('intervalBuilder');
  return (
    <>
      <Stack gap="sm">
        <Row gap="sm">
          <Button
            fill
            icon={isUnlocked ? Plus : Lock}
            label="Interval builder"
            onPress={isUnlocked ? () => navigate('IntervalBuilder') : showUpgradeSheet}
          />
          <ImportWorkoutsButton />
        </Row>
        <Text variant="caption" color="muted">
          Build your own, or import ZWO, ERG and MRC files.
        </Text>
      </Stack>
      <WorkoutLibrary onSelect={(workoutId) => navigate('WorkoutDetail', { workoutId })} />
    </>
  );
}
