import type { ReactNode } from 'react';
import { SymptomPatternsSection } from '../../features/insights/SymptomPatternsSection';
import { CheckInLog } from '../../features/medication/CheckInSection';
import { SymptomsByStepSection } from '../../features/medication/SymptomsByStepSection';
import { Screen } from '../../ui/Screen';

export function SideEffectsScreen(): ReactNode {
  return (
    <Screen title="Side effects">
      <SymptomPatternsSection />
      <SymptomsByStepSection />
      <CheckInLog />
    </Screen>
  );
}
