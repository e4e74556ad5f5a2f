import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { Banner } from '../../ui/Banner';

export function HrRecoveryNotice({ rideId }: { readonly rideId: string }): ReactNode {
  if (useObservable(useSession().recorder.hrRecoveryRideId) !== rideId) return null;
  return (
    <Banner
      icon={HeartPulse}
      title="Ride saved"
      message="Keep your heart rate sensor on for a minute to measure your recovery."
    />
  );
}
