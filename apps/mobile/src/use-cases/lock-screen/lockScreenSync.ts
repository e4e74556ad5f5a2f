import type { Units } from '@cycling/core/units';
import type { OngoingActivity } from '../../services/lockScreen';
import { findRider } from '../../storage/account/profileRepository';
import { type BackgroundJob, startBackgroundJob } from '../backgroundJob';
import type { HrBroadcast } from '../broadcast/hrBroadcast';
import type { Recorder } from '../recording/recorder';
import type { RiderContext } from '../riderContext';

type ActivityStatus = OngoingActivity['status'];

interface ActivitySources {
  readonly recorder: Recorder;
  readonly hrBroadcast: HrBroadcast;
}

function getActivityStatus({ recorder, hrBroadcast }: ActivitySources): ActivityStatus | null {
  const { status } = recorder.getState();
  // Android could not start the service again for the HR recovery once the screen is off.
  if (status === 'finishing') return 'paused';
  if (status !== 'idle' && status !== 'interrupted') return status;
  if (recorder.hrRecoveryRideId.getSnapshot() !== null) return 'hrRecovery';
  return hrBroadcast.state.getSnapshot().isAdvertising ? 'broadcast' : null;
}

/** Synchronizes the lock screen with a ride, the HR recovery after it, and a broadcast. */
export function startLockScreenSync(
  context: RiderContext,
  sources: ActivitySources,
): Pick<BackgroundJob, 'stop'> {
  const { recorder, hrBroadcast } = sources;
  const { clock, lifecycle, lockScreen } = context.services;
  if (!lockScreen) return { stop: async () => {} };
  let units: Units = { distanceUnit: 'km', weightUnit: 'kg' };
  /** Null at launch, so that the first run ends an activity that a crash left behind. */
  let lastUpdate: { readonly status: ActivityStatus | null; readonly atMs: number } | null = null;

  function createActivity(status: ActivityStatus, atMs: number): OngoingActivity {
    if (status === 'hrRecovery' || status === 'broadcast') return { status };
    const { movingSec, distanceM, hr, powerW } = recorder.getState().progress;
    return { status, atMs, movingSec, distanceM, hr, powerW, units };
  }

  const unitsJob = startBackgroundJob(context, { tables: ['profile'] }, async () => {
    const { distanceUnit, weightUnit } = (await findRider(context.store)) ?? units;
    units = { distanceUnit, weightUnit };
  });

  const updateJob = startBackgroundJob(context, {}, async () => {
    const status = getActivityStatus(sources);
    const atMs = clock.getNowMs();
    const isCurrent =
      lastUpdate?.status === status &&
      (status === null || Math.abs(atMs - lastUpdate.atMs) < lockScreen.updateIntervalMs);
    if (isCurrent) return;
    lastUpdate = { status, atMs };
    // A refusal is expected in the background, and where the rider has switched Live Activities off.
    await (
      status ? lockScreen.showActivity(createActivity(status, atMs)) : lockScreen.endActivity()
    ).catch(console.warn);
  });

  const subscriptions = [
    recorder.actor.subscribe(updateJob.run).unsubscribe,
    recorder.hrRecoveryRideId.subscribe(updateJob.run),
    hrBroadcast.state.subscribe(updateJob.run),
    lifecycle.onForeground(() => {
      lastUpdate = null;
      void updateJob.run();
    }),
  ];

  return {
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all([unitsJob.stop(), updateJob.stop()]);
      await lockScreen.endActivity();
    },
  };
}
