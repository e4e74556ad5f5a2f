import type { ReactNode } from 'react';
import { ConnectionList } from '../../features/integrations/ConnectionList';
import { PrivacySection } from '../../features/integrations/PrivacySection';
import { MusicSection } from '../../features/music/MusicSection';
import { NutritionSection } from '../../features/nutrition/NutritionSection';
import { Screen } from '../../ui/Screen';

export function PlatformsScreen(): ReactNode {
  return (
    <Screen title="Connected platforms">
      <ConnectionList />
      <PrivacySection />
      <MusicSection />
      <NutritionSection />
    </Screen>
  );
}
