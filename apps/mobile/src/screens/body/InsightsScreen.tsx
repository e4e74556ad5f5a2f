import type { ReactNode } from 'react';
import { PaidGate } from '../../context/paidFeature';
import { DoseWeekSection } from '../../features/insights/DoseWeekSection';
import { FuellingSection } from '../../features/insights/FuellingSection';
import { WeightAndPowerSection } from '../../features/insights/WeightAndPowerSection';
import { Screen } from '../../ui/Screen';

export function InsightsScreen(): ReactNode {
  return (
    <Screen title="Insights">
      <PaidGate feature="insights">
        <WeightAndPowerSection />
        <DoseWeekSection />
        <FuellingSection />
      </PaidGate>
    </Screen>
  );
}
