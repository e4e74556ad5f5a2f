import { startDoseReminders } from '../use-cases/medication/doseReminders';
import { createHrBroadcast } from '../use-cases/broadcast/hrBroadcast';
import { startCoach } from '../use-cases/coaching/coach';
import { createMusicPlayer } from '../use-cases/music/musicPlayer';
import { startHealthSync } from '../use-cases/health/healthSync';
import { createRideImporter } from '../use-cases/import/rideImporter';
import { startLockScreenSync } from '../use-cases/lock-screen/lockScreenSync';
import { startRecorder } from '../use-cases/recording/recorder';
import type { RiderContext } from '../use-cases/riderContext';
import type { RiderSession } from '../use-cases/riderSession';
import { startRideRecalculation } from '../use-cases/rides/rideRecalculation';
import { startEarbudHr } from '../use-cases/sensors/earbudHr';
import { startSensorManager } from '../use-cases/sensors/sensorManager';
import { startStrengthLog } from '../use-cases/strength/strengthLog';
import { startEntitlementMonitor } from '../use-cases/subscription/entitlementMonitor';
import { startUploadQueue } from '../use-cases/uploads/uploadQueue';
import { startWatchSync } from '../use-cases/watch/watchSync';
import { startWidgetSync } from '../use-cases/widgets/widgetSync';
import { startWorkoutRunner } from '../use-cases/workouts/workoutRunner';

export async function createRiderSession(context: RiderContext): Promise<RiderSession> {
  const entitlement = await startEntitlementMonitor(context);
  const sensors = startSensorManager(context);
  const recorder = await startRecorder({ ...context, sensors });
  const workoutRunner = await startWorkoutRunner({ ...context, sensors }, recorder);
  const coach = startCoach(context, recorder, workoutRunner);
  const hrBroadcast = createHrBroadcast(context, sensors);
  const widgets = startWidgetSync(context, entitlement);
  const watch = await startWatchSync({ ...context, sensors }, { recorder, hrBroadcast, widgets });
  const earbuds = startEarbudHr({ ...context, sensors }, { recorder, hrBroadcast });
  const strengthLog = await startStrengthLog(context);
  const music = createMusicPlayer(context.services);
  const healthSync = startHealthSync(context);
  const doseReminders = startDoseReminders(context);
  const uploads = startUploadQueue(context);
  const rideImporter = createRideImporter(context);

  /** In start order; they stop in reverse. */
  const workers: { stop(): unknown }[] = [
    entitlement,
    sensors,
    recorder,
    workoutRunner,
    coach,
    hrBroadcast,
    widgets,
    startLockScreenSync(context, { recorder, hrBroadcast }),
    ...(watch ? [watch] : []),
    earbuds,
    strengthLog,
    startRideRecalculation(context),
    doseReminders,
    uploads,
    healthSync,
    ...(music ? [music] : []),
    rideImporter,
  ];

  return {
    ...context,
    entitlement,
    sensors,
    recorder,
    workoutRunner,
    coach,
    hrBroadcast,
    widgets,
    watch,
    earbuds,
    strengthLog,
    music,
    doseReminders,
    healthSync,
    uploads,
    rideImporter,
    async stop() {
      for (const worker of workers.splice(0).reverse()) {
        try {
          await worker.stop();
        } catch (error) {
          console.error(error);
        }
      }
    },
  };
}
