import { type Effort, suggestEffort } from '@cycling/core/recovery/suggestion';
import { getSuggestedWorkout } from '@cycling/core/workouts/builtInWorkouts';
import { calculateDurationSec } from '@cycling/core/workouts/workout';
import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePaidFeature } from '../../../context/paidFeature';
import { useCurrentThresholds } from '../../../context/useRider';
import { Card } from '../../../ui/Card';
import { formatDurationWords } from '../../../ui/format/numbers';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { RoadMarker } from '../../../ui/RoadMarker';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { RecoveryDay } from '../../../use-cases/recovery/recoveryDays';
import { describeSuggestion } from '../scoreText';
import { EffortScale } from './EffortScale';

const HEADLINES: Record<Effort, string> = {
  rest: 'Take a rest day',
  easy: 'Ride easy',
  moderate: 'Keep it moderate',
  hard: 'Go hard',
};

function SuggestedWorkout({ effort }: { readonly effort: Exclude<Effort, 'rest'> }): ReactNode {
  const { navigate } = useNavigation();
  const colors = useColors();
  const { id, name, blocks } = getSuggestedWorkout(effort, useCurrentThresholds().ftpW);
  const duration = formatDurationWords(calculateDurationSec(blocks));
  return (
    <Touchable
      aria-label={`Start suggested workout: ${name}, ${duration}`}
      onPress={() => navigate('RideSetup', { workoutId: id })}
      style={{
        padding: SPACE.md,
        marginTop: SPACE.xs,
        borderRadius: RADIUS,
        backgroundColor: colors.text,
      }}
    >
      <Row gap="sm">
        <Icon icon={Play} color="background" size={20} />
        <Text variant="heading" color="background" style={{ flex: 1 }}>
          {name}
        </Text>
        <Text variant="label" color="background">
          {duration}
        </Text>
      </Row>
    </Touchable>
  );
}

function FirstRideCard(): ReactNode {
  return (
    <Card>
      <Row gap="lg">
        <RoadMarker width={56}>
          <Icon icon={Bike} size={28} />
        </RoadMarker>
        <Stack gap="xs" fill>
          <Text role="heading" aria-level={2} variant="title">
            Record your first ride
          </Text>
          <Text color="muted">After it, this card tells you each morning how hard to ride.</Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function SuggestionCard({ day }: { readonly day: RecoveryDay }): ReactNode {
  const readiness = usePaidFeature('readiness').isUnlocked ? day.readiness : null;
  if (!day.hasRidden && readiness === null) return <FirstRideCard />;
  const { tsb = null, ctl = null } = day.previousTraining ?? {};
  const suggestion = suggestEffort({ readiness, tsb, ctl, todayLoad: day.training.load });
  const { effort, cause } = suggestion;
  return (
    <Card testID="suggestion">
      <View>
        <Text variant="label" color="muted">
          How hard should I ride today?
        </Text>
        <Text role="heading" aria-level={2} variant="display" style={{ marginBottom: -SPACE.md }}>
          {cause === 'completed' ? 'Done for today' : HEADLINES[effort]}
        </Text>
        <EffortScale effort={effort} />
      </View>
      <Text>{describeSuggestion(suggestion, day, readiness !== null)}</Text>
      {effort !== 'rest' && <SuggestedWorkout effort={effort} />}
    </Card>
  );
}
