import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { RideSummary } from '../../storage/rides/schema';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { loadRide } from '../../use-cases/rides/rideDetail';

interface RideLoaderProps {
  readonly rideId: string;
  /** Renders a whole screen. */
  readonly children: (ride: RideSummary) => ReactNode;
}

/** The loading, failed and deleted states of a screen about one ride. */
export function RideLoader({ rideId, children }: RideLoaderProps): ReactNode {
  const query = useRiderQuery(loadRide, [rideId]);
  return query.data ? children(query.data) : <FallbackScreen title="Ride" query={query} />;
}
