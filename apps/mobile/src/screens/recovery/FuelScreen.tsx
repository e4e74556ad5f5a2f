import type { ReactNode } from 'react';
import { FuelStats, useFuelDays } from '../../features/nutrition/FuelStats';
import { FuelTrend } from '../../features/nutrition/FuelTrend';
import { NutritionSection } from '../../features/nutrition/NutritionSection';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

export function FuelScreen(): ReactNode {
  return (
    <Screen title="Fuel today">
      <QueryView query={useFuelDays()} skeletonHeight={380}>
        {(days) => (
          <>
            <FuelStats day={days.at(-1)!} />
            <FuelTrend days={days} />
          </>
        )}
      </QueryView>
      <NutritionSection />
    </Screen>
  );
}
