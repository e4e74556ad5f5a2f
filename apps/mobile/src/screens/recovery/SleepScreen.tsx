import type { ReactNode } from 'react';
import { MetricTrend } from '../../features/recovery/MetricTrend';
import { NightDetails } from '../../features/recovery/NightDetails';
import { Screen } from '../../ui/Screen';

export function SleepScreen(): ReactNode {
  return (
    <Screen title="Sleep">
      <NightDetails />
      <MetricTrend metric="sleepMin" />
    </Screen>
  );
}
