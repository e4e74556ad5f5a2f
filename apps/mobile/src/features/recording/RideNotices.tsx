import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRecorderState } from '../../context/useRecorderState';
import { Banner } from '../../ui/Banner';
import { LocationNotice } from './LocationNotice';

export function RideNotices(): ReactNode {
  const isInterrupted = useRecorderState(({ status }) => status === 'interrupted');
  const locationProblem = useRecorderState((state) => state.locationProblem);
  const hasStorageFailure = useRecorderState((state) => state.hasStorageFailure);
  const lostSensorNames = useObservable(useSession().sensors.savedSensors)
    .filter(({ status }) => status === 'lost')
    .map(({ name }) => name);
  return (
    <>
      {isInterrupted && (
        <Banner message="The app closed during this ride. It is all still here, and the time away counts as a pause." />
      )}
      {hasStorageFailure && (
        <Banner
          tone="danger"
          message="Still recording, but the ride can't be stored. Free up some space and keep the app running."
        />
      )}
      {lostSensorNames.length > 0 && (
        <Banner
          tone="warning"
          icon={BluetoothOff}
          message={`No signal from ${lostSensorNames.join(' and ')}. Reconnecting…`}
        />
      )}
      {locationProblem && <LocationNotice problem={locationProblem} />}
    </>
  );
}
