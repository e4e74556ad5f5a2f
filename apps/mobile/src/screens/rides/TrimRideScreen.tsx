import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RideLoader } from '../../features/rides/RideLoader';
import { TrimEditor } from '../../features/rides/TrimEditor';

export function TrimRideScreen({ route }: StaticScreenProps<{ rideId: string }>): ReactNode {
  // The key resets the selected sample indexes if a merge replaces the ride's samples.
  return (
    <RideLoader rideId={route.params.rideId}>
      {(ride) => <TrimEditor key={ride.movingSec} ride={ride} />}
    </RideLoader>
  );
}
