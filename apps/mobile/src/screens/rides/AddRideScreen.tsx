import type { ReactNode } from 'react';
import { RideForm } from '../../features/rides/RideForm';

export function AddRideScreen(): ReactNode {
  return <RideForm />;
}
