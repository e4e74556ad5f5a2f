import { createLiveActivity } from 'expo-widgets';
import type { LockScreen } from '../../services/lockScreen';
import { RideActivityLayout } from './RideActivityLayout';
import { createRideContent, LIVE_RIDE_URL } from './rideContent';

/** iOS drops updates that come faster, even with frequent updates enabled. */
const UPDATE_INTERVAL_MS = 15_000;
/** A Live Activity outlives a suspended or killed app, whose last readings must not pass as current. */
const STALE_AFTER_MS = 4 * UPDATE_INTERVAL_MS;

export function createLockScreen(): LockScreen | null {
  const factory = createLiveActivity('RideActivity', RideActivityLayout);

  async function endActivity(): Promise<void> {
    await Promise.all(factory.getInstances().map((instance) => instance.end('immediate')));
  }

  return {
    updateIntervalMs: UPDATE_INTERVAL_MS,
    async showActivity(activity) {
      // On iOS, the Bluetooth background modes keep HR recovery and a broadcast running.
      if (!('movingSec' in activity)) return endActivity();
      const content = createRideContent(activity);
      const staleDate = new Date(activity.atMs + STALE_AFTER_MS);
      const [instance] = factory.getInstances();
      if (instance) await instance.update(content, staleDate);
      else factory.start(content, LIVE_RIDE_URL, staleDate);
    },
    endActivity,
    registerBackgroundTask: null,
  };
}
