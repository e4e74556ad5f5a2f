import type { ReactNode } from 'react';
import { CoachingSwitch } from '../../features/coaching/CoachingSwitch';
import { HrAlertSection } from '../../features/coaching/HrAlertSection';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function CoachingScreen(): ReactNode {
  return (
    <Screen title="Voice and alerts">
      <Section title="Voice" gap="none">
        <CoachingSwitch name="isVoiceEnabled" />
        <CoachingSwitch name="speaksIntervals" />
        <CoachingSwitch name="speaksDistance" />
        <CoachingSwitch name="ducksMusic" />
      </Section>
      <HrAlertSection />
      <Section title="Haptics" gap="none">
        <CoachingSwitch name="hasHaptics" />
      </Section>
    </Screen>
  );
}
