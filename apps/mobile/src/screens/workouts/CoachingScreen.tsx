import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { CoachingSwitch } from '../../features/coaching/CoachingSwitch';
import { HrAlertSection } from '../../features/coaching/HrAlertSection';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function CoachingScreen(): ReactNode {
  const { audioDucker } = useSession().services;
  return (
    <Screen title="Voice and alerts">
      <Section title="Voice" gap="none">
        <CoachingSwitch name="isVoiceEnabled" />
        <CoachingSwitch name="speaksIntervals" />
        <CoachingSwitch name="speaksDistance" />
        {audioDucker ? (
          <CoachingSwitch name="ducksMusic" />
        ) : (
          <ListRow title="Lower the music" subtitle="Not available on this device" />
        )}
      </Section>
      <HrAlertSection />
      <Section title="Haptics" gap="none">
        <CoachingSwitch name="hasHaptics" />
      </Section>
    </Screen>
  );
}
