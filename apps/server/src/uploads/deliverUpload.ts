import { type Selectable, sql, type UpdateObject } from 'kysely';
import { acquireCredentials } from '../connections/credentials';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../database/schema';
import { offsetNow, SECONDS_PER_HOUR } from '../database/time';
import type { Credentials, PlatformUploader, UploadResult } from '../platforms/platformUploader';
import { IS_UPLOAD_DUE } from './dispatchUploads';

type UploadRow = Selectable<Tables['uploads']>;
type UploadChanges = UpdateObject<Tables, 'uploads'>;

const INITIAL_BACKOFF_SEC = 3;
const MAX_BACKOFF_SEC = SECONDS_PER_HOUR;
const MAX_REASON_LENGTH = 300;

/** A finished upload keeps neither its file nor its title. */
const FINAL_CHANGES: UploadChanges = {
  content: null,
  title: '',
  platformUploadId: null,
  attemptCount: 0,
};

function scheduleAttempt(attemptCount: number): UploadChanges {
  const backoffSec = Math.min(INITIAL_BACKOFF_SEC * 2 ** attemptCount, MAX_BACKOFF_SEC);
  const jitterFactor = 1 - Math.random() / 4;
  return { attemptCount: attemptCount + 1, nextAttemptAt: offsetNow(backoffSec * jitterFactor) };
}

function getChanges(
  { attemptCount, platformUploadId }: UploadRow,
  result: UploadResult,
): UploadChanges {
  switch (result.type) {
    case 'delivered':
      return { ...FINAL_CHANGES, status: 'delivered', activityUrl: result.activityUrl };
    case 'rejected':
      return {
        ...FINAL_CHANGES,
        status: 'failed',
        failureReason: result.reason.slice(0, MAX_REASON_LENGTH),
      };
    case 'processing':
      return {
        ...scheduleAttempt(platformUploadId === null ? 0 : attemptCount),
        platformUploadId: result.platformUploadId,
      };
    case 'missing':
      return { ...scheduleAttempt(attemptCount), platformUploadId: null };
    case 'unauthorized':
    case 'unavailable':
      return scheduleAttempt(attemptCount);
  }
}

async function pausePlatform(
  database: Database,
  upload: UploadRow,
  untilMs: number,
): Promise<void> {
  const isPolling = upload.platformUploadId !== null;
  await database
    .insertInto('platformPauses')
    .values({ platform: upload.platform, isPolling, resumeAt: new Date(untilMs) })
    .onConflict((conflict) =>
      conflict
        .columns(['platform', 'isPolling'])
        .doUpdateSet({ resumeAt: sql`greatest(platform_pauses.resume_at, excluded.resume_at)` }),
    )
    .execute();
}

/**
 * Runs `attemptUpload` under the upload's row lock and stores its result. The lock keeps other
 * replicas away, and PostgreSQL releases it at once if this process is killed.
 */
function recordAttempt(
  database: Database,
  uploadId: string,
  attemptUpload: (upload: UploadRow) => Promise<UploadResult>,
): Promise<UploadResult | null> {
  return database.transaction().execute(async (transaction) => {
    const upload = await transaction
      .selectFrom('uploads')
      .selectAll()
      .where('id', '=', uploadId)
      .where(IS_UPLOAD_DUE)
      .forUpdate()
      .executeTakeFirst();
    if (!upload) return null;
    const result = await attemptUpload(upload);
    await transaction
      .updateTable('uploads')
      .set({ ...getChanges(upload, result), dispatchedAt: null })
      .where('id', '=', uploadId)
      .execute();
    if (result.pauseUntilMs) await pausePlatform(transaction, upload, result.pauseUntilMs);
    return result;
  });
}

function callPlatform(
  uploader: PlatformUploader,
  credentials: Credentials,
  { rideId, title, isIndoor, content, platformUploadId }: UploadRow,
): Promise<UploadResult> {
  return platformUploadId !== null && uploader.pollUpload
    ? uploader.pollUpload(credentials, platformUploadId)
    : uploader.uploadRide(credentials, { rideId, title, isIndoor, content: content! });
}

/** Makes one attempt: sends the file, or polls a file that the platform is processing. */
export async function deliverUpload(context: ServerContext, uploadId: string): Promise<void> {
  const { database, logger, uploaders } = context;
  const key = await database
    .selectFrom('uploads')
    .select(['userId', 'platform'])
    .where('id', '=', uploadId)
    .where(IS_UPLOAD_DUE)
    .executeTakeFirst();
  const uploader = key && uploaders[key.platform];
  if (!uploader) return;

  const logFailure = async (err: unknown): Promise<UploadResult> => {
    logger.warn({ err, uploadId, platform: key.platform }, 'upload attempt failed');
    return { type: 'unavailable' };
  };
  // Never under the upload's lock: a disconnect locks the connection first and would deadlock.
  const credentials = await acquireCredentials(context, key).catch(async (error: unknown) => {
    await recordAttempt(database, uploadId, () => logFailure(error));
    return null;
  });
  if (!credentials) return;
  const result = await recordAttempt(database, uploadId, (upload) =>
    callPlatform(uploader, credentials, upload).catch(logFailure),
  );
  if (result?.type === 'unauthorized')
    await acquireCredentials(context, key, credentials.accessToken);
}
