import { calculateRampTestFtp } from '@cycling/core/workouts/rampTest';
import { calculateStepResults, type StepResult } from '@cycling/core/workouts/results';
import type { WorkoutRun } from '@cycling/core/workouts/run';
import { findRide } from '../../storage/rides/rideRepository';
import { findRideStreams } from '../../storage/rides/streamRepository';
import { runTransaction, type Store } from '../../storage/store';
import { deleteRecordingRun, findRideRun, type RideRun, upsertRun } from '../../storage/workouts/runRepository';
import type { RiderContext } from '../riderContext';

export interface RideWorkout {
  readonly run: WorkoutRun;
  /** The ridden steps only. */
  readonly results: readonly StepResult[];
  readonly proposedFtpW: number | null;
}

/** Moves the run of an ended recording to the ride `savedRideId`, or drops it if there is none. */
export function archiveRun(store: Store, { rideId, run }: RideRun, savedRideId = rideId): Promise<void> {
  return runTransaction(store, async (transaction) => {
    if (await findRide(transaction, savedRideId))
      await upsertRun(transaction, 'rideWorkout', { rideId: savedRideId, run });
    await deleteRecordingRun(transaction, rideId);
  });
}

export async function loadRideWorkout({ store }: RiderContext, rideId: string): Promise<RideWorkout | null> {
  const run = await findRideRun(store, rideId);
  const streams = run && (await findRideStreams(store, rideId));
  if (!run || !streams) return null;
  const results = calculateStepResults(run, streams);
  return {
    run,
    results: results.filter(({ startIndex, endIndex }) => endIndex > startIndex),
    proposedFtpW: calculateRampTestFtp(run, results, streams),
  };
}
