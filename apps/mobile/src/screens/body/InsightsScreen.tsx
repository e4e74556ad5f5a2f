import type { ReactNode } from 'react';
import { usePaidFeature } from '../../context/paidFeature';
import { DoseWeekSection } from '../../features/insights/DoseWeekSection';
import { FuellingSection } from '../../features/insights/FuellingSection';
import { WeightAndPowerSection } from '../../features/insights/WeightAndPowerSection';
import { LockedScreen } from '../../features/subscription/LockedScreen';
import { Screen } from '../../ui/Screen';

export function InsightsScreen(): ReactNode {
  if (!usePaidFeature('insights').isUnlocked) return <LockedScreen feature="insights" />;
  return (
    <Screen title="Insights">
      <WeightAndPowerSection />
      <DoseWeekSection />
      <FuellingSection />
    </Screen>
  );
}
