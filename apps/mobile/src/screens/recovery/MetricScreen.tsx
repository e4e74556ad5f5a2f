import type { ReactNode } from 'react';
import { MetricHeadline } from '../../features/recovery/MetricHeadline';
import { type Metric, METRICS } from '../../features/recovery/metrics';
import { useRecentDays } from '../../features/recovery/useRecentDays';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';

/** The frame of each score's and vital's screen. */
export function MetricScreen({
  metric,
  children,
}: {
  readonly metric: Metric;
  readonly children: (days: readonly RecoveryDay[]) => ReactNode;
}): ReactNode {
  return (
    <Screen title={METRICS[metric].label}>
      <QueryView query={useRecentDays()} skeletonHeight={480}>
        {(days) => (
          <>
            <MetricHeadline metric={metric} days={days} />
            {children(days)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
