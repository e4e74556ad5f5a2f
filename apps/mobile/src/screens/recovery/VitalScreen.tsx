import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isVital } from '../../features/recovery/metrics';
import { MetricTrend } from '../../features/recovery/MetricTrend';
import { VitalSource } from '../../features/recovery/VitalSource';
import { MetricScreen } from './MetricScreen';
import { useDoseMarkers } from './useDoseMarkers';

export function VitalScreen({
  route: { params },
}: StaticScreenProps<{ vital: string }>): ReactNode {
  const markers = useDoseMarkers();
  const vital = isVital(params.vital) ? params.vital : 'hrvMs';
  return (
    <MetricScreen metric={vital}>
      {(days) => (
        <>
          <MetricTrend metric={vital} markers={markers} />
          <VitalSource vital={vital} days={days} />
        </>
      )}
    </MetricScreen>
  );
}
