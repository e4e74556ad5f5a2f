import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import type { StrengthWorkoutSummary } from '../../storage/strength/summaryRepository';
import { joinDetails } from '../../ui/format/details';
import { formatCount, formatDurationWords } from '../../ui/format/numbers';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { DateMarker } from '../../ui/RoadMarker';
import { RADIUS, useColors } from '../../ui/theme';

export function StrengthWorkoutRow({
  workout,
}: {
  readonly workout: StrengthWorkoutSummary;
}): ReactNode {
  const { navigate } = useNavigation();
  const { weight } = useUnits();
  const colors = useColors();
  const figures = [
    workout.durationSec && formatDurationWords(workout.durationSec),
    formatCount(workout.workingSetCount, 'set'),
    workout.volumeKg && weight.format(workout.volumeKg, 0),
  ];
  return (
    <ListRow
      testID="strength-row"
      leading={<DateMarker localDate={workout.localDate} />}
      title={workout.title}
      subtitle={joinDetails(...figures)}
      trailing={
        <Stack style={{ padding: 14, borderRadius: RADIUS, backgroundColor: colors.panel }}>
          <Icon icon={Dumbbell} color="muted" />
        </Stack>
      }
      onPress={() => navigate('StrengthWorkout', { workoutId: workout.id })}
    />
  );
}
