import type { RiderContext } from '@cycling/mobile/src/use-cases/riderContext';
import { loadLatestRide } from '@cycling/mobile/src/use-cases/rides/history';
import { getStoredRide } from '@cycling/mobile/src/use-cases/rides/storedRide';

/** As plain arrays, so that a browser test can compare what was stored with what was simulated. */
export async function loadLatestRideChannels(
  context: RiderContext,
): Promise<Record<string, number[]> | null> {
  const ride = await loadLatestRide(context);
  if (!ride) return null;
  const { streams } = await getStoredRide(context.store, ride.id);
  return Object.fromEntries(
    Object.entries(streams.channels).map(([channel, values]) => [channel, [...values]]),
  );
}
