import type { Store } from '../../storage/store';
import type { UploadKey } from '../../storage/uploads/schema';
import {
  deleteUploadRow,
  listUploads,
  type RideUpload,
  saveUpload,
} from '../../storage/uploads/uploadRepository';
import type { RiderContext } from '../riderContext';
import { loadConnections } from './connections';

const QUEUED_STATE = { status: 'queued', activityUrl: null, failureReason: null } as const;

/** Runs in the transaction that saves a recorded ride. */
export async function enqueueAutomaticUploads(transaction: Store, rideId: string): Promise<void> {
  for (const { platform, autoUpload } of await loadConnections({ store: transaction })) {
    if (autoUpload) await saveUpload(transaction, { ...QUEUED_STATE, rideId, platform }, true);
  }
}

/** Also retries a failed upload. */
export function enqueueUpload(
  { store }: RiderContext,
  { rideId, platform }: UploadKey,
): Promise<void> {
  return saveUpload(store, { ...QUEUED_STATE, rideId, platform }, false);
}

/** Works offline: the cancellation reaches the server at the next synchronization. */
export function cancelUpload({ store }: RiderContext, key: UploadKey): Promise<void> {
  return deleteUploadRow(store, 'upload', key);
}

/** The uploads of `rideId`; without it, all that are not delivered. */
export function loadUploads({ store }: RiderContext, rideId?: string): Promise<RideUpload[]> {
  return listUploads(store, rideId);
}
