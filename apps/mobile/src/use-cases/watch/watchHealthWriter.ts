import { HealthStoreLockedError } from '../../services/health';
import { readSetting } from '../../storage/account/settingRepository';
import { type BackgroundJob, startBackgroundJob } from '../backgroundJob';
import { writeRides } from '../health/healthRides';
import { IS_HEALTH_CONNECTED } from '../health/healthSync';
import type { RiderContext } from '../riderContext';
import { listWatchRideIds } from './rideJournal';

/**
 * The watch asks for permission to write workouts but discards its own, so its rides are written
 * also for a rider who has never connected health data. Connecting or disconnecting ends this.
 */
export function startWatchHealthWriter(context: RiderContext): BackgroundJob {
  const { store, services } = context;
  return startBackgroundJob(context, { tables: ['setting'], onForeground: true }, async () => {
    const source = services.healthSource;
    const isConnected = await readSetting<boolean | null>(store, {
      ...IS_HEALTH_CONNECTED,
      defaultValue: null,
    });
    if (!source || isConnected !== null) return;
    const rideIds = await listWatchRideIds(store);
    if (rideIds.length === 0) return;
    try {
      await writeRides({ ...context, source, readableTypes: [] }, rideIds);
    } catch (error) {
      if (!(error instanceof HealthStoreLockedError)) throw error;
    }
  });
}
