import type { Upload } from '@cycling/api/uploads';
import pg from 'pg';
import type { ConnectionKey } from '../connections/credentials';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { HttpError } from '../http/errors';
import type { RideFile } from '../platforms/platformUploader';

type UploadKey = ConnectionKey & { readonly rideId: string };

const MAX_PENDING_UPLOAD_COUNT = 100;
const MAX_PENDING_BYTES = 50_000_000;
const FOREIGN_KEY_VIOLATION = '23503';

/** One prepared statement, so that the quota check and the insert take a single round trip. */
const INSERT_UPLOAD = {
  name: 'insertUpload',
  text: `
    insert into uploads (user_id, platform, ride_id, title, is_indoor, content)
    select $1, $2, $3, $4, $5, $6::bytea from lock_upload_usage($1)
    where upload_count < ${MAX_PENDING_UPLOAD_COUNT}
      and byte_count + octet_length($6::bytea) <= ${MAX_PENDING_BYTES}
    on conflict (user_id, platform, ride_id) do update
    set title = excluded.title, is_indoor = excluded.is_indoor, content = excluded.content,
      status = default, failure_reason = null, next_attempt_at = default, created_at = default
    where uploads.status = 'failed'
      or (uploads.platform_upload_id is null and uploads.content <> excluded.content)`,
};

export function listUploads(
  database: Database,
  filter: Partial<UploadKey> & { readonly userId: string },
): Promise<Upload[]> {
  return database
    .selectFrom('uploads')
    .select(['platform', 'rideId', 'status', 'activityUrl', 'failureReason'])
    .where((builder) => builder.and(filter))
    .orderBy('id')
    .execute();
}

/** Ignores a repeat. Replaces a failed upload, or another file that the platform has not accepted. */
export async function enqueueUpload(
  { database, pool }: ServerContext,
  { userId, platform }: ConnectionKey,
  { rideId, title, isIndoor, content }: RideFile,
): Promise<Upload> {
  const { rowCount } = await pool
    .query({ ...INSERT_UPLOAD, values: [userId, platform, rideId, title, isIndoor, content] })
    .catch((error: unknown) => {
      const isDisconnected =
        error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
      throw isDisconnected ? new HttpError('not_connected', `${platform} is not connected`) : error;
    });
  if (rowCount)
    return { platform, rideId, status: 'pending', activityUrl: null, failureReason: null };
  const [existingUpload] = await listUploads(database, { userId, platform, rideId });
  if (existingUpload && existingUpload.status !== 'failed') return existingUpload;
  throw new HttpError(
    'quota_exceeded',
    `an account may queue ${MAX_PENDING_UPLOAD_COUNT} uploads of ${MAX_PENDING_BYTES} bytes in total`,
  );
}

/** Waits for a running attempt. A file that the platform has already accepted cannot be recalled. */
export async function cancelUpload(database: Database, key: UploadKey): Promise<void> {
  await database
    .deleteFrom('uploads')
    .where((builder) => builder.and(key))
    .where('status', '!=', 'delivered')
    .where('platformUploadId', 'is', null)
    .execute();
}
