import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import {
  ReadingCountdown,
  ReadingResult,
  ReadingSteps,
} from '../../features/recovery/MorningReadingGuide';
import { useMorningReading } from '../../features/recovery/useMorningReading';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { loadMorningReading } from '../../use-cases/recovery/morningReading';

export function MorningReadingScreen(): ReactNode {
  const { navigate, goBack } = useNavigation();
  const { sensor, progress, error, startReading, cancelReading } = useMorningReading();
  const { data: reading, error: loadError } = useRiderQuery(loadMorningReading, []);
  if (progress) {
    return (
      <Screen
        title="Morning reading"
        footer={<Button variant="secondary" label="Cancel" onPress={cancelReading} />}
      >
        <ReadingCountdown {...progress} />
      </Screen>
    );
  }
  const isConnected = sensor?.status === 'connected';
  const footer = sensor ? (
    <>
      {reading && <Button label="Done" onPress={goBack} />}
      <Button
        variant={reading ? 'secondary' : 'primary'}
        label={reading ? 'Measure again' : 'Start reading'}
        isDisabled={!isConnected}
        onPress={startReading}
      />
    </>
  ) : (
    <Button label="Pair a chest strap" onPress={() => navigate('Sensors')} />
  );
  return (
    <Screen title="Morning reading" footer={footer}>
      <ErrorBanner error={error ?? loadError} />
      {reading && <ReadingResult reading={reading} />}
      <ReadingSteps />
      {sensor && (
        <Section title="Chest strap" gap="none">
          <ListRow
            icon={HeartPulse}
            title={sensor.name}
            subtitle={isConnected ? 'Connected' : 'Searching. Put the strap on to wake it.'}
            onPress={() => navigate('Sensors')}
          />
        </Section>
      )}
    </Screen>
  );
}
