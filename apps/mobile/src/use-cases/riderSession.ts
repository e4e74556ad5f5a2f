import type { BackgroundJob } from './backgroundJob';
import type { HrBroadcast } from './broadcast/hrBroadcast';
import type { Coach } from './coaching/coach';
import type { MusicPlayer } from './music/musicPlayer';
import type { HealthSync } from './health/healthSync';
import type { RideImporter } from './import/rideImporter';
import type { Recorder } from './recording/recorder';
import type { RiderContext } from './riderContext';
import type { EarbudHr } from './sensors/earbudHr';
import type { SensorManager } from './sensors/sensorManager';
import type { StrengthLog } from './strength/strengthLog';
import type { EntitlementMonitor } from './subscription/entitlementMonitor';
import type { UploadQueue } from './uploads/uploadQueue';
import type { WatchSync } from './watch/watchSync';
import type { WidgetSync } from './widgets/widgetSync';
import type { WorkoutRunner } from './workouts/workoutRunner';

/** The long-lived objects of a signed-in rider. They exist without any mounted component. */
export interface RiderSession extends RiderContext {
  readonly entitlement: EntitlementMonitor;
  readonly sensors: SensorManager;
  readonly recorder: Recorder;
  readonly workoutRunner: WorkoutRunner;
  readonly coach: Coach;
  readonly hrBroadcast: HrBroadcast;
  readonly widgets: WidgetSync;
  readonly watch: WatchSync | null;
  readonly earbuds: EarbudHr;
  readonly strengthLog: StrengthLog;
  readonly music: MusicPlayer | null;
  readonly healthSync: HealthSync;
  readonly doseReminders: BackgroundJob;
  readonly uploads: UploadQueue;
  readonly rideImporter: RideImporter;
  /** Ends all background work. Runs at sign-out and before the rider's records are deleted. */
  stop(): Promise<void>;
}
