import { hashText } from '@cycling/mobile/src/adapters/spotifyGateway';
import { haptics, speech } from '@cycling/mobile/src/adapters/coaching';
import type { PermissionStatus } from '@cycling/mobile/src/services/permission';
import { createFakeClock, type FakeClock } from '@cycling/test/fakes/clock';
import { type CoachingFakes, createCoachingFakes } from '@cycling/test/fakes/coaching';
import {
  createFakeEarbudHrSource,
  type FakeEarbudHrSource,
} from '@cycling/test/fakes/earbudHrSource';
import {
  createFakeEntitlementSource,
  type FakeEntitlementSource,
  INITIAL_STORE_STATE,
} from '@cycling/test/fakes/entitlementSource';
import {
  createFakeLocationSource,
  type FakeLocationSource,
} from '@cycling/test/fakes/locationSource';
import { createFakeSensorSource, type FakeSensorSource } from '@cycling/test/fakes/sensorSource';
import {
  createFakeHealthSource,
  type FakeHealthSource,
  INITIAL_HEALTH_STATE,
} from '@cycling/test/fakes/healthSource';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '@cycling/test/fakes/reminderScheduler';
import {
  createFakeSpotify,
  type FakeSpotify,
  INITIAL_SPOTIFY_STATE,
} from '@cycling/test/fakes/spotify';
import { createFakeWatch, type FakeWatch, INITIAL_WATCH_CONTROLS } from '@cycling/test/fakes/watch';
import { createFakeHrPeripheral, type FakeHrPeripheral } from '@cycling/test/fakes/hrPeripheral';
import { createPersistentState } from './persistentState';
import { createRideSimulator, type RideSimulator } from './simulator/rideSimulator';

/** Each replaces the service of the same name. */
export interface StandIns extends CoachingFakes {
  readonly clock: FakeClock;
  readonly locationSource: FakeLocationSource;
  readonly sensorSource: FakeSensorSource;
  /** Not a service: it feeds `locationSource` and `sensorSource`. */
  readonly rideSimulator: RideSimulator;
  readonly entitlementSource: FakeEntitlementSource;
  readonly healthSource: FakeHealthSource;
  readonly hrPeripheral: FakeHrPeripheral;
  readonly reminderScheduler: FakeReminderScheduler;
  readonly spotify: FakeSpotify;
  readonly watchLink: FakeWatch;
  readonly earbudHrSource: FakeEarbudHrSource;
}

export function createStandIns(): StandIns {
  const clock = createFakeClock(
    createPersistentState('clock', { realMs: 0, simulatedMs: 0, speed: 1 }),
  );
  const locationSource = createFakeLocationSource(
    createPersistentState<PermissionStatus>('locationPermission', 'undetermined'),
  );
  const sensorSource = createFakeSensorSource(
    createPersistentState<PermissionStatus>('bluetoothPermission', 'undetermined'),
  );
  const rideSimulator = createRideSimulator(
    { clock, locationSource, sensorSource },
    createPersistentState,
  );
  return {
    clock,
    locationSource,
    sensorSource,
    rideSimulator,
    ...createCoachingFakes({ speech, haptics }),
    entitlementSource: createFakeEntitlementSource(
      createPersistentState('store', INITIAL_STORE_STATE),
    ),
    healthSource: createFakeHealthSource(createPersistentState('health', INITIAL_HEALTH_STATE)),
    hrPeripheral: createFakeHrPeripheral(),
    reminderScheduler: createFakeReminderScheduler(
      clock,
      createPersistentState<PermissionStatus>('notificationPermission', 'undetermined'),
    ),
    spotify: createFakeSpotify(hashText, createPersistentState('spotify', INITIAL_SPOTIFY_STATE)),
    watchLink: createFakeWatch(
      clock,
      rideSimulator.startWearable,
      createPersistentState('watch', INITIAL_WATCH_CONTROLS),
    ),
    earbudHrSource: createFakeEarbudHrSource(rideSimulator.startWearable),
  };
}
