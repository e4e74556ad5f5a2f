import type { LocalDate } from '@cycling/core/time/localDate';
import { calculateRampTestFtp } from '@cycling/core/workouts/rampTest';
import { calculateStepResults, type StepResult } from '@cycling/core/workouts/results';
import type { WorkoutRun } from '@cycling/core/workouts/run';
import { findRide } from '../../storage/rides/rideRepository';
import { runTransaction, type Store } from '../../storage/store';
import {
  deleteRecordingRun,
  findRideRun,
  type RideRun,
  upsertRun,
} from '../../storage/workouts/runRepository';
import type { RiderContext } from '../riderContext';
import { findStoredRide } from '../rides/storedRide';

interface RideWorkout {
  readonly localDate: LocalDate;
  readonly run: WorkoutRun;
  /** The ridden steps only. */
  readonly results: readonly StepResult[];
  readonly proposedFtpW: number | null;
}

/** Moves the run of an ended recording to the ride `savedRideId`, or drops it if there is none. */
export function archiveRun(
  store: Store,
  { rideId, run }: RideRun,
  savedRideId = rideId,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    if (await findRide(transaction, savedRideId))
      await upsertRun(transaction, 'rideWorkout', { rideId: savedRideId, run });
    await deleteRecordingRun(transaction, rideId);
  });
}

export async function loadRideWorkout(
  { store }: RiderContext,
  rideId: string,
): Promise<RideWorkout | null> {
  const run = await findRideRun(store, rideId);
  const storedRide = run && (await findStoredRide(store, rideId));
  if (!run || !storedRide) return null;
  const { ride, streams } = storedRide;
  const results = calculateStepResults(run, streams);
  return {
    localDate: ride.localDate,
    run,
    results: results.filter(({ startIndex, endIndex }) => endIndex > startIndex),
    proposedFtpW: calculateRampTestFtp(run, results, streams),
  };
}
