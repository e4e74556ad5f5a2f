import type { ReactNode } from 'react';
import { WearableGuide } from '../../features/wearables/WearableGuide';
import { Screen } from '../../ui/Screen';

export function WearablesScreen(): ReactNode {
  return (
    <Screen title="Heart rate sources">
      <WearableGuide />
    </Screen>
  );
}
