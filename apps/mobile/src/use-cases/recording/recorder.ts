import { UserFacingError } from '@cycling/core/errors';
import { createObservable, type Observable, type Unsubscribe } from '@cycling/core/observable';
import type { RideProgress } from '@cycling/core/recording/timeline';
import { type ActorRefFrom, createActor, type SnapshotFrom } from 'xstate';
import { deleteRecording } from '../../storage/recording/recordingRepository';
import type { RideInProgress } from '../../storage/recording/schema';
import { startHrRecoveryMeasurement } from './hrRecovery';
import type { LocationProblem } from './locationUpdates';
import { type RecorderEvent, recorderMachine } from './recorderMachine';
import {
  createRecording,
  type Recording,
  restoreRecording,
  type RideOptions,
  saveRecording,
} from './recording';
import type { RecorderDependencies } from './rideInputs';

export interface RecorderState {
  /** `interrupted` is a ride found at launch, which waits to be resumed, finished or discarded. */
  readonly status: 'idle' | 'recording' | 'autoPaused' | 'paused' | 'interrupted' | 'finishing';
  readonly ride: RideInProgress | null;
  readonly progress: RideProgress;
  readonly locationProblem: LocationProblem | null;
  readonly hasStorageFailure: boolean;
}

export interface Recorder {
  readonly actor: ActorRefFrom<typeof recorderMachine>;
  /** The id of the finished ride whose HR recovery is being measured. */
  readonly hrRecoveryRideId: Observable<string | null>;
  getState(): RecorderState;
  onEvent(listener: (event: RecorderEvent) => void): Unsubscribe;
  /** Resolves to the ride's id. */
  startRide(options: RideOptions): Promise<string>;
  pauseRide(): void;
  resumeRide(): void;
  /** The lap starts at `sampleIndex`, by default at the next sample. */
  startLap(sampleIndex?: number): void;
  /** Resolves to the saved ride's id. After a failure the ride is paused, and nothing is lost. */
  finishRide(): Promise<string>;
  discardRide(): Promise<void>;
  /** Leaves a ride in progress stored, to be recovered by the next session. */
  stop(): Promise<void>;
}

export function getRecorderState({
  value,
  context,
}: SnapshotFrom<typeof recorderMachine>): RecorderState {
  return {
    status: typeof value === 'string' ? value : value.active,
    ride: context.recording?.ride ?? null,
    progress: context.progress,
    locationProblem: context.locationProblem,
    hasStorageFailure: context.hasStorageFailure,
  };
}

export async function startRecorder(dependencies: RecorderDependencies): Promise<Recorder> {
  const { clock } = dependencies.services;
  const actor = createActor(recorderMachine, { input: dependencies }).start();
  const hrRecoveryRideId = createObservable<string | null>(null);
  let stopHrRecovery: Unsubscribe | undefined;
  const getState = (): RecorderState => getRecorderState(actor.getSnapshot());

  /** Ends the ride with `commit`, which resolves to the saved ride's id, or to null for a discard. */
  async function endRide<Result extends string | null>(
    commit: (recording: Recording) => Promise<Result>,
  ): Promise<Result> {
    // A listener may call this while the actor is processing an event, which would defer `finish`.
    await Promise.resolve();
    const finishEvent = { type: 'finish', nowMs: clock.getNowMs() } as const;
    if (!actor.getSnapshot().can(finishEvent)) {
      throw new UserFacingError(
        `A ride cannot end in status ${getState().status}`,
        'This ride has already ended.',
      );
    }
    actor.send(finishEvent);
    const recording = actor.getSnapshot().context.recording!;
    try {
      await recording.writer.flushChanges();
      const savedRideId = await commit(recording);
      actor.send({ type: 'finished', savedRideId });
      return savedRideId;
    } catch (error) {
      actor.send({ type: 'finishFailed' });
      throw error;
    }
  }

  async function saveFinishedRide(recording: Recording): Promise<string> {
    const finishedAtMs = clock.getNowMs();
    const finishHr = getState().progress.hr;
    const rideId = await saveRecording(dependencies, recording);
    if (finishHr !== null) {
      hrRecoveryRideId.setValue(rideId);
      stopHrRecovery = startHrRecoveryMeasurement(
        dependencies,
        { rideId, finishedAtMs, finishHr },
        () => hrRecoveryRideId.setValue(null),
      );
    }
    return rideId;
  }

  const interruptedRecording = await restoreRecording(dependencies);
  if (interruptedRecording) actor.send({ type: 'recover', recording: interruptedRecording });

  return {
    actor,
    hrRecoveryRideId,
    getState,
    onEvent: (listener) => actor.on('*', listener).unsubscribe,
    async startRide(options) {
      const { status } = getState();
      if (status !== 'idle') {
        throw new UserFacingError(
          `status must be idle, received ${status}`,
          'Finish the ride in progress first.',
        );
      }
      const recording = await createRecording(dependencies, options);
      stopHrRecovery?.();
      actor.send({ type: 'start', recording, nowMs: clock.getNowMs() });
      return recording.ride.id;
    },
    pauseRide: () => actor.send({ type: 'pause', nowMs: clock.getNowMs() }),
    resumeRide: () => actor.send({ type: 'resume', nowMs: clock.getNowMs() }),
    startLap: (sampleIndex) => actor.send({ type: 'lap', sampleIndex, nowMs: clock.getNowMs() }),
    finishRide: () => endRide(saveFinishedRide),
    async discardRide() {
      await endRide(() => deleteRecording(dependencies.store).then(() => null));
    },
    async stop() {
      stopHrRecovery?.();
      actor.send({ type: 'pause', nowMs: clock.getNowMs() });
      actor.stop();
      await actor.getSnapshot().context.recording?.writer.flushChanges();
    },
  };
}
