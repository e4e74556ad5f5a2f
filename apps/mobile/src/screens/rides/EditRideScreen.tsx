import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RideForm } from '../../features/rides/RideForm';
import { RideLoader } from '../../features/rides/RideLoader';

export function EditRideScreen({ route }: StaticScreenProps<{ rideId: string }>): ReactNode {
  return <RideLoader rideId={route.params.rideId}>{(ride) => <RideForm ride={ride} />}</RideLoader>;
}
