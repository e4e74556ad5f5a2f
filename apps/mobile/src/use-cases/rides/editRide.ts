import { getRecordedIntervals, type SampleRange } from '@cycling/core/rides/segments';
import { sliceRideStreams } from '@cycling/core/rides/slice';
import { deleteRideRow, updateRide } from '../../storage/rides/rideRepository';
import type { RideAttributes } from '../../storage/rides/schema';
import { saveRideTombstone } from '../../storage/rides/tombstoneRepository';
import { runTransaction } from '../../storage/store';
import { requeuePendingUploads } from '../../storage/uploads/uploadRepository';
import type { RiderContext } from '../riderContext';
import { createDefaultTitle } from './defaultTitle';
import {
  findStoredRide,
  getStoredRide,
  recalculateStoredRide,
  replaceStoredRide,
} from './storedRide';

export type RideEdits = Pick<RideAttributes, 'title' | 'type' | 'rpe' | 'loadOverride'>;

/** An empty or default title becomes the default of the ride's new type. */
export function editRide(
  { store }: Pick<RiderContext, 'store'>,
  rideId: string,
  edits: Partial<RideEdits>,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const { ride, streams } = await getStoredRide(transaction, rideId);
    const editedRide = { ...ride, ...edits };
    if (!editedRide.title || editedRide.title === createDefaultTitle(ride.type, ride)) {
      editedRide.title = createDefaultTitle(editedRide.type, ride);
    }
    await recalculateStoredRide(transaction, editedRide, streams);
  });
}

/** Permanently removes the samples outside `range`, also from files that wait on the server. */
export function trimRide(
  { store }: RiderContext,
  rideId: string,
  range: SampleRange,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const { ride, streams } = await getStoredRide(transaction, rideId);
    const keptShare = (range.endIndex - range.startIndex) / ride.movingSec;
    const attributes: RideAttributes = {
      ...ride,
      isTrimmed: 1,
      hrRecovery: range.endIndex === ride.movingSec ? ride.hrRecovery : null,
      reportedDistanceM: ride.reportedDistanceM && ride.reportedDistanceM * keptShare,
    };
    await replaceStoredRide(transaction, attributes, sliceRideStreams(streams, range));
    await requeuePendingUploads(transaction, rideId);
  });
}

/** Does nothing if the ride was deleted during the 60 s of the measurement. */
export function saveHrRecovery(
  { store }: RiderContext,
  rideId: string,
  hrRecovery: number,
): Promise<void> {
  return updateRide(store, { id: rideId, hrRecovery: Math.round(hrRecovery) });
}

/** Leaves a tombstone, so that health sync does not create the ride again. */
export function deleteRide({ store }: RiderContext, rideId: string): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const existingRide = await findStoredRide(transaction, rideId);
    if (!existingRide) return;
    await saveRideTombstone(
      transaction,
      existingRide.ride,
      getRecordedIntervals(existingRide.streams),
    );
    await deleteRideRow(transaction, rideId);
  });
}
