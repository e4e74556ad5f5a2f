import { createObservable, type Observable } from '@cycling/core/observable';
import type { RecordedSample } from '@cycling/core/recording/sample';
import type { RideProgress } from '@cycling/core/recording/timeline';
import { resolveThresholds } from '@cycling/core/rider/thresholds';
import type { RideType } from '@cycling/core/rides/streams';
import { RAMP_TEST_ID } from '@cycling/core/workouts/builtInWorkouts';
import { hasFailedRamp, skipRampTestPhase } from '@cycling/core/workouts/rampTest';
import {
  changeIntensity,
  createWorkoutRun,
  extendStep,
  findRunPosition,
  listStepBoundaries,
  skipToStep,
  type WorkoutRun,
} from '@cycling/core/workouts/run';
import { hasPowerTargets, requiresFtp, type Workout } from '@cycling/core/workouts/workout';
import { getRider } from '../../storage/account/profileRepository';
import { readSetting, type Setting } from '../../storage/account/settingRepository';
import { listRecordingRuns, type RideRun, upsertRun } from '../../storage/workouts/runRepository';
import type { Recorder } from '../recording/recorder';
import type { RecorderDependencies } from '../recording/rideInputs';
import { getToday } from '../riderContext';
import { createLiveWorkout, type LiveWorkout } from './liveWorkout';
import { archiveRun } from './rideWorkout';
import { startTrainerController } from './trainerController';

export const ERG_SETTING: Setting<boolean> = { key: 'ergMode', defaultValue: true };

/** Below this, holding the power would raise the torque until the pedals lock. */
const MIN_ERG_CADENCE_RPM = 40;

export interface WorkoutRunner {
  /** Null unless the ride in progress has a workout. */
  readonly liveWorkout: Observable<LiveWorkout | null>;
  readonly trainerFailure: Observable<string | null>;
  /** Resolves to the started ride's id, or to null where the rider must first enter an FTP. */
  startWorkout(workout: Workout, type: RideType): Promise<string | null>;
  /** In the ramp test, skips the whole ramp. */
  skipStep(): void;
  extendStep(extensionSec: number): void;
  changeIntensity(changePercent: number): void;
  setErgEnabled(isErgEnabled: boolean): void;
  stop(): Promise<void>;
}

function skipCurrentStep(run: WorkoutRun, sampleIndex: number): WorkoutRun {
  return run.workoutId === RAMP_TEST_ID
    ? skipRampTestPhase(run, sampleIndex)
    : skipToStep(run, sampleIndex, findRunPosition(run, sampleIndex).stepIndex + 1);
}

export async function startWorkoutRunner(
  dependencies: RecorderDependencies,
  recorder: Recorder,
): Promise<WorkoutRunner> {
  const { store, services, sensors } = dependencies;
  const runsByRideId = new Map<string, WorkoutRun>();
  for (const rideRun of await listRecordingRuns(store)) {
    if (rideRun.rideId === recorder.getState().ride?.id)
      runsByRideId.set(rideRun.rideId, rideRun.run);
    else await archiveRun(store, rideRun).catch(console.error);
  }
  const wasControlling = [...runsByRideId.values()].some(({ isErgEnabled }) => isErgEnabled);
  const trainer = startTrainerController(sensors.trainer, services.clock, wasControlling);
  const liveWorkout = createObservable<LiveWorkout | null>(null);
  let samples: readonly RecordedSample[] = [];
  let lastLapIndex = 0;
  let hasSeenCadence = false;

  function findActiveRun(rideId = recorder.getState().ride?.id ?? ''): RideRun | null {
    const run = runsByRideId.get(rideId);
    return run ? { rideId, run } : null;
  }

  function isPedalling({ cadenceRpm, powerW }: RideProgress): boolean {
    hasSeenCadence ||= Boolean(cadenceRpm);
    // A trainer that cannot measure cadence may report a constant 0.
    if (cadenceRpm === null || (!hasSeenCadence && Boolean(powerW))) return true;
    return cadenceRpm >= MIN_ERG_CADENCE_RPM;
  }

  function startDueLaps(run: WorkoutRun): void {
    for (const sampleIndex of listStepBoundaries(run)) {
      if (sampleIndex > lastLapIndex && sampleIndex <= samples.length)
        recorder.startLap((lastLapIndex = sampleIndex));
    }
  }

  /** Reads the recorder's state rather than its events, because an auto-pause takes samples back. */
  function updateLiveWorkout(): void {
    const { status, progress } = recorder.getState();
    const run = findActiveRun()?.run;
    const isRunning = status === 'recording';
    samples = recorder.actor.getSnapshot().context.recording?.log.samples ?? [];
    if (run && hasFailedRamp(run, samples)) return adjustRun(skipCurrentStep);
    const previousSnapshot = liveWorkout.getSnapshot();
    if (!run) liveWorkout.setValue(null);
    else if (
      previousSnapshot?.run !== run ||
      previousSnapshot.elapsedSec !== samples.length ||
      previousSnapshot.isRunning !== isRunning
    ) {
      liveWorkout.setValue(createLiveWorkout(run, samples.length, isRunning));
      if (isRunning) startDueLaps(run);
    }
    const target = isRunning && run?.isErgEnabled ? liveWorkout.getSnapshot()?.target : null;
    trainer.setTarget(target?.kind === 'power' && isPedalling(progress) ? target.value : null);
  }

  function adjustRun(createRun: (run: WorkoutRun, sampleIndex: number) => WorkoutRun): void {
    const activeRun = findActiveRun();
    if (!activeRun) return;
    const run = createRun(activeRun.run, samples.length);
    runsByRideId.set(activeRun.rideId, run);
    upsertRun(store, 'recordingWorkout', { ...activeRun, run }).catch(console.warn);
    updateLiveWorkout();
  }

  const subscriptions = [
    recorder.actor.subscribe(updateLiveWorkout).unsubscribe,
    recorder.onEvent((event) => {
      if (event.type !== 'finished' && event.type !== 'discarded') return;
      const endedRun = findActiveRun(event.rideId);
      if (!endedRun) return;
      const saved =
        event.type === 'finished'
          ? { rideId: event.savedRideId, sampleTimesMs: samples.map(({ atMs }) => atMs) }
          : undefined;
      archiveRun(store, endedRun, saved).catch(console.error);
      runsByRideId.clear();
      lastLapIndex = 0;
      hasSeenCadence = false;
    }),
  ];
  updateLiveWorkout();

  return {
    liveWorkout,
    trainerFailure: trainer.failureMessage,
    async startWorkout(workout, type) {
      const thresholds = resolveThresholds(await getRider(store), getToday(dependencies));
      if (thresholds.ftpW === null && requiresFtp(workout)) return null;
      const rideId = services.generateId();
      const isErgEnabled =
        type !== 'outdoor' && hasPowerTargets(workout) && (await readSetting(store, ERG_SETTING));
      const run = createWorkoutRun(workout, thresholds, isErgEnabled);
      await upsertRun(store, 'recordingWorkout', { rideId, run });
      runsByRideId.set(rideId, run);
      return recorder.startRide({ id: rideId, type, title: workout.name });
    },
    skipStep: () => adjustRun(skipCurrentStep),
    extendStep: (extensionSec) => adjustRun((run, index) => extendStep(run, index, extensionSec)),
    changeIntensity: (percent) => adjustRun((run, index) => changeIntensity(run, index, percent)),
    setErgEnabled: (isErgEnabled) => adjustRun((run) => ({ ...run, isErgEnabled })),
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return trainer.stop();
    },
  };
}
