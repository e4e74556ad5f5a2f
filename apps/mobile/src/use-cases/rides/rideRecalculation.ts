import { resolveThresholds } from '@cycling/core/rider/thresholds';
import type { LocalDate } from '@cycling/core/time/localDate';
import { findRider } from '../../storage/account/profileRepository';
import {
  listCalculationRanges,
  listRidesByCalculation,
} from '../../storage/rides/calculationRepository';
import { runTransaction, type Store } from '../../storage/store';
import { type BackgroundJob, startBackgroundJob } from '../backgroundJob';
import type { RiderContext } from '../riderContext';
import { createCalculationKey, findStoredRide, recalculateStoredRide } from './storedRide';

/** Reads single rides only for a key that does not hold throughout the dates of its rides. */
async function listStaleRideIds(store: Store): Promise<string[]> {
  const rider = await findRider(store);
  if (!rider) return [];
  const staleRideIds: string[] = [];
  for (const { calculationKey, fromDate, toDate } of await listCalculationRanges(store)) {
    const isStale = (localDate: LocalDate): boolean =>
      createCalculationKey(resolveThresholds(rider, localDate)) !== calculationKey;
    const changeDates = rider.entries
      .map(({ effectiveDate }) => effectiveDate)
      .filter((effectiveDate) => effectiveDate > fromDate && effectiveDate < toDate);
    if (![fromDate, ...changeDates, toDate].some(isStale)) continue;
    for (const { id, localDate } of await listRidesByCalculation(store, calculationKey)) {
      if (isStale(localDate)) staleRideIds.push(id);
    }
  }
  return staleRideIds;
}

/**
 * Recalculates the summaries whose formula version or dated thresholds have changed, newest first.
 * Each ride has its own transaction, so screens and the recorder never wait long for the database.
 */
export function startRideRecalculation(context: RiderContext): BackgroundJob {
  // A restored backup adds `ride` rows that were calculated elsewhere.
  const tables = ['profile', 'threshold', 'ride'] as const;
  return startBackgroundJob(context, { tables }, async (signal) => {
    for (const rideId of await listStaleRideIds(context.store)) {
      if (signal.aborted) return;
      await runTransaction(context.store, async (transaction) => {
        const staleRide = await findStoredRide(transaction, rideId);
        if (staleRide) await recalculateStoredRide(transaction, staleRide.ride, staleRide.streams);
      }).catch(console.error);
    }
  });
}
