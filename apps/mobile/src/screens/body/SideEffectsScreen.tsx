import type { ReactNode } from 'react';
import { SymptomPatternsSection } from '../../features/insights/SymptomPatternsSection';
import { CheckInLog } from '../../features/medication/CheckInSection';
import { SymptomsByStepSection } from '../../features/medication/SymptomsByStepSection';
import { Screen } from '../../ui/Screen';
import { MedicationGate } from './MedicationGate';

export function SideEffectsScreen(): ReactNode {
  return (
    <MedicationGate>
      <Screen title="Side effects">
        <SymptomPatternsSection />
        <SymptomsByStepSection />
        <CheckInLog />
      </Screen>
    </MedicationGate>
  );
}
