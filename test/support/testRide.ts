import type { LocationFix } from '@cycling/core/recording/gpsFilter';
import type { RideType } from '@cycling/core/rides/streams';
import { findStoredRide } from '@cycling/mobile/src/use-cases/rides/storedRide';
import { createFix } from './locationFixes';
import type { TestSession } from './testSession';

interface TestRide {
  /** Rides north with one fix a second. `overrides` change what the fixes report. */
  rideNorth(durationSec: number, speedMs: number, overrides?: Partial<LocationFix>): Promise<void>;
  finishRide(): ReturnType<typeof findStoredRide>;
}

export function createRideDriver({ services, recorder, store }: TestSession): TestRide {
  const { clock, locationSource } = services;
  let northM = 0;
  return {
    async rideNorth(durationSec, speedMs, overrides) {
      for (let second = 0; second < durationSec; second++) {
        await clock.advance(1000);
        locationSource.emitFixes([
          createFix(clock.getNowMs(), (northM += speedMs), { speedMs, ...overrides }),
        ]);
      }
    },
    finishRide: async () => findStoredRide(store, await recorder.finishRide()),
  };
}

/** Resolves once the sensors are connected and location updates run. */
export async function startTestRide(
  session: TestSession,
  type: RideType = 'outdoor',
): Promise<TestRide> {
  await session.recorder.startRide({ type });
  await session.services.clock.advance(0);
  return createRideDriver(session);
}
