import type { ReactNode } from 'react';
import { usePaidFeature } from '../../context/paidFeature';
import { LoadRecoveryTrend } from '../../features/recovery/LoadRecoveryTrend';
import { MetricTrend } from '../../features/recovery/MetricTrend';
import { ScoreComponents } from '../../features/recovery/ScoreComponents';
import { StrainComponents } from '../../features/recovery/StrainComponents';
import { StressComponents } from '../../features/recovery/StressComponents';
import { LockedScreen } from '../../features/subscription/LockedScreen';
import { MetricScreen } from './MetricScreen';
import { useDoseMarkers } from './useDoseMarkers';

function PaidScoreScreen({ metric }: { readonly metric: 'readiness' | 'recovery' }): ReactNode {
  const markers = useDoseMarkers();
  if (!usePaidFeature(metric).isUnlocked) return <LockedScreen feature={metric} />;
  return (
    <MetricScreen metric={metric}>
      {(days) => (
        <>
          <ScoreComponents day={days.at(-1)!} includesForm={metric === 'readiness'} />
          {metric === 'recovery' && <LoadRecoveryTrend markers={markers} />}
          <MetricTrend metric={metric} markers={markers} />
        </>
      )}
    </MetricScreen>
  );
}

export function ReadinessScreen(): ReactNode {
  return <PaidScoreScreen metric="readiness" />;
}

export function RecoveryScreen(): ReactNode {
  return <PaidScoreScreen metric="recovery" />;
}

export function StrainScreen(): ReactNode {
  return (
    <MetricScreen metric="strain">
      {(days) => (
        <>
          <StrainComponents day={days.at(-1)!} />
          <MetricTrend metric="strain" />
        </>
      )}
    </MetricScreen>
  );
}

export function StressScreen(): ReactNode {
  return (
    <MetricScreen metric="stress">
      {(days) => (
        <>
          <StressComponents days={days} />
          <MetricTrend metric="stress" />
        </>
      )}
    </MetricScreen>
  );
}
