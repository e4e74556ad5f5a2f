import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { RideSummary } from '../../storage/rides/schema';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { loadRide } from '../../use-cases/rides/rideDetail';

interface RideLoaderProps {
  readonly rideId: string;
  /** Renders a whole screen. */
  readonly children: (ride: RideSummary) => ReactNode;
}

/** The loading, failed and deleted states of a screen about one ride. */
export function RideLoader({ rideId, children }: RideLoaderProps): ReactNode {
  const query = useRiderQuery(loadRide, [rideId]);
  if (query.data) return children(query.data);
  return (
    <Screen title="Ride">
      <QueryView query={query} skeletonHeight={400}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="Ride not found"
            message="It was deleted, or it is stored on another device."
          />
        )}
      </QueryView>
    </Screen>
  );
}
