import type { Platform } from '@cycling/api/connections';
import type { Selectable } from 'kysely';
import type { RideSummary } from '../rides/schema';
import type { Store } from '../store';
import type { UploadKey, UploadState, UploadTables } from './schema';

export type RideUpload = Selectable<UploadTables['upload']> &
  Pick<RideSummary, 'title' | 'type' | 'localDate'>;

const UNDELIVERED_STATUSES: UploadState['status'][] = ['queued', 'pending', 'failed'];

/** The uploads of `rideId`; without it, all that are not delivered. */
export function listUploads({ db, userId }: Store, rideId?: string): Promise<RideUpload[]> {
  return db
    .selectFrom('upload')
    .innerJoin('ride', (join) =>
      join.onRef('ride.userId', '=', 'upload.userId').onRef('ride.id', '=', 'rideId'),
    )
    .selectAll('upload')
    .select(['title', 'type', 'localDate'])
    .where('upload.userId', '=', userId)
    .where((builder) =>
      rideId ? builder('rideId', '=', rideId) : builder('status', 'in', UNDELIVERED_STATUSES),
    )
    .orderBy('atMs')
    .execute();
}

export async function saveUpload(
  { db, userId }: Store,
  state: UploadState,
  isAutomatic: boolean,
): Promise<void> {
  await db
    .replaceInto('upload')
    .values({ ...state, userId, isAutomatic: isAutomatic ? 1 : 0 })
    .execute();
}

/** Does nothing if the upload was cancelled in the meantime. */
export async function updateUpload(
  { db, userId }: Store,
  { rideId, platform, ...changes }: UploadKey & Partial<UploadState>,
): Promise<void> {
  await db
    .updateTable('upload')
    .set(changes)
    .where((builder) => builder.and({ userId, rideId, platform }))
    .execute();
}

/** A requeued upload is not automatic, so that it stays if `autoUpload` has been turned off since. */
export async function requeuePendingUploads({ db, userId }: Store, rideId?: string): Promise<void> {
  await db
    .updateTable('upload')
    .set({ status: 'queued', isAutomatic: 0 })
    .where((builder) => builder.and({ userId, status: 'pending', ...(rideId && { rideId }) }))
    .execute();
}

export async function deleteUploadRow(
  { db, userId }: Store,
  table: keyof UploadTables,
  { rideId, platform }: UploadKey,
): Promise<void> {
  await db
    .deleteFrom(table)
    .where((builder) => builder.and({ userId, rideId, platform }))
    .execute();
}

export async function deleteUndeliveredUploads(
  { db, userId }: Store,
  platform: Platform,
): Promise<void> {
  await db
    .deleteFrom('upload')
    .where((builder) => builder.and({ userId, platform }))
    .where('status', 'in', UNDELIVERED_STATUSES)
    .execute();
}

export function listServerUploads({ db, userId }: Store): Promise<UploadKey[]> {
  return db
    .selectFrom('serverUpload')
    .select(['rideId', 'platform'])
    .where('userId', '=', userId)
    .execute();
}

export async function saveServerUpload(
  { db, userId }: Store,
  { rideId, platform }: UploadKey,
): Promise<void> {
  await db.insertInto('serverUpload').orIgnore().values({ userId, rideId, platform }).execute();
}
