import type { ReactNode } from 'react';
import { SensorsSection } from '../../features/sensors/SensorsSection';
import { WheelSizeSection } from '../../features/sensors/WheelSizeSection';
import { WearablesSection } from '../../features/wearables/WearablesSection';
import { Screen } from '../../ui/Screen';

export function SensorsScreen(): ReactNode {
  return (
    <Screen title="Sensors">
      <SensorsSection title="Saved sensors" canForget />
      <WearablesSection />
      <WheelSizeSection />
    </Screen>
  );
}
