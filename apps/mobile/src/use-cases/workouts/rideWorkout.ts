import { getSampleTimeMs } from '@cycling/core/rides/segments';
import type { LocalDate } from '@cycling/core/time/localDate';
import { calculateRampTestFtp } from '@cycling/core/workouts/rampTest';
import { calculateStepResults, type StepResult } from '@cycling/core/workouts/results';
import { finishRun, type WorkoutRun } from '@cycling/core/workouts/run';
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

/**
 * Moves the run of an ended recording to its ride, or drops it if there is none. Without `saved`,
 * as after a crash, the stored ride's samples are taken to be the recording's.
 */
export function archiveRun(
  store: Store,
  { rideId, run }: RideRun,
  saved?: { readonly rideId: string; readonly sampleTimesMs: readonly number[] },
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await deleteRecordingRun(transaction, rideId);
    const storedRide = await findStoredRide(transaction, saved?.rideId ?? rideId);
    if (!storedRide) return;
    const { ride, streams } = storedRide;
    const sampleTimesMs =
      saved?.sampleTimesMs ??
      Array.from(streams.offsetsSec, (_, index) => getSampleTimeMs(streams, index));
    await upsertRun(transaction, 'rideWorkout', {
      rideId: ride.id,
      run: finishRun(run, sampleTimesMs),
    });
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
