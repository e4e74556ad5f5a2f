import type { ReactNode } from 'react';
import { HealthConnectionSection } from '../../features/recovery/health/HealthConnectionSection';
import { HealthPrivacyText } from '../../features/recovery/health/HealthPrivacyText';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function HealthDataScreen(): ReactNode {
  return (
    <Screen title="Health data">
      <HealthConnectionSection />
      <Section title="Privacy">
        <HealthPrivacyText />
      </Section>
    </Screen>
  );
}
