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

interface SessionWorker {
  stop(): unknown;
}

/** Adds each worker to `workers` as it starts. */
async function startWorkers(
  context: RiderContext,
  workers: SessionWorker[],
): Promise<Omit<RiderSession, 'stop'>> {
  function addWorker<T extends SessionWorker | null>(worker: T): T {
    if (worker) workers.push(worker);
    return worker;
  }

  const entitlement = addWorker(await startEntitlementMonitor(context));
  const sensors = addWorker(startSensorManager(context));
  const sensorContext = { ...context, sensors };
  const recorder = addWorker(await startRecorder(sensorContext));
  const workoutRunner = addWorker(await startWorkoutRunner(sensorContext, recorder));
  const coach = addWorker(startCoach(context, recorder, workoutRunner));
  const hrBroadcast = addWorker(createHrBroadcast(context, sensors));
  const widgets = addWorker(startWidgetSync(context, entitlement));
  addWorker(startLockScreenSync(context, { recorder, hrBroadcast }));
  const watch = addWorker(await startWatchSync(sensorContext, { recorder, hrBroadcast, widgets }));
  const earbuds = addWorker(startEarbudHr(sensorContext, { recorder, hrBroadcast }));
  const strengthLog = addWorker(await startStrengthLog(context));
  addWorker(startRideRecalculation(context));

  return {
    ...sensorContext,
    entitlement,
    recorder,
    workoutRunner,
    coach,
    hrBroadcast,
    widgets,
    watch,
    earbuds,
    strengthLog,
    music: addWorker(createMusicPlayer(context.services)),
    doseReminders: addWorker(startDoseReminders(context)),
    uploads: addWorker(startUploadQueue(context)),
    healthSync: addWorker(startHealthSync(context)),
    rideImporter: addWorker(createRideImporter(context)),
  };
}

export async function createRiderSession(context: RiderContext): Promise<RiderSession> {
  const workers: SessionWorker[] = [];

  async function stopWorkers(): Promise<void> {
    for (const worker of workers.splice(0).reverse()) {
      try {
        await worker.stop();
      } catch (error) {
        console.error(error);
      }
    }
  }

  try {
    return { ...(await startWorkers(context, workers)), stop: stopWorkers };
  } catch (error) {
    // A retry must not run beside the recorder of the failed start.
    await stopWorkers();
    throw error;
  }
}
