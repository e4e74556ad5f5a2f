import type { ReactNode } from 'react';
import { useRecorderState } from '../../context/useRecorderState';
import { Banner } from '../../ui/Banner';
import { LocationNotice } from './LocationNotice';
import { SensorNotice } from './SensorNotice';

export function RideNotices(): ReactNode {
  const isInterrupted = useRecorderState(({ status }) => status === 'interrupted');
  const locationProblem = useRecorderState((state) => state.locationProblem);
  const hasStorageFailure = useRecorderState((state) => state.hasStorageFailure);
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
      <SensorNotice />
      {locationProblem && <LocationNotice problem={locationProblem} />}
    </>
  );
}
