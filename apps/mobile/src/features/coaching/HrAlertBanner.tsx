import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { Banner } from '../../ui/Banner';
import { formatZone } from '../../ui/zones';

export function HrAlertBanner(): ReactNode {
  const zoneIndex = useObservable(useSession().coach.exceededZoneIndex);
  if (zoneIndex === null) return null;
  return (
    <Banner
      tone="danger"
      icon={HeartPulse}
      message={`Your heart rate is above ${formatZone(zoneIndex)}.`}
    />
  );
}
