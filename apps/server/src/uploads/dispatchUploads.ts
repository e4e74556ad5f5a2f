import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { offsetNow } from '../database/time';

const REDISPATCH_TIMEOUT_SEC = 15;
const MAX_BATCH_SIZE = 500;

/** A condition on the table `uploads`: the next attempt may be made now. */
export const IS_UPLOAD_DUE = sql<boolean>`(
  uploads.status = 'pending' and uploads.next_attempt_at <= now()
  and not exists (
    select from platform_pauses
    where platform = uploads.platform and resume_at > now()
      and is_polling = (uploads.platform_upload_id is not null))
  and not exists (
    select from connections
    where user_id = uploads.user_id and platform = uploads.platform and is_revoked))`;

/**
 * Adds a job for each due upload. The table, and not the job, holds the schedule, because
 * graphile-worker keeps the job of a killed process locked for four hours. A running attempt locks
 * its row and is skipped; a job that is still waiting is deduplicated by its key.
 */
export async function dispatchUploads({ database, uploaders }: ServerContext): Promise<void> {
  await sql`
    with dispatched as (
      update uploads set dispatched_at = now()
      where id in (
        select id from uploads
        where ${IS_UPLOAD_DUE} and platform = any(${Object.keys(uploaders)})
          and (dispatched_at is null or dispatched_at < ${offsetNow(-REDISPATCH_TIMEOUT_SEC)})
        order by next_attempt_at limit ${MAX_BATCH_SIZE} for update skip locked)
      returning id)
    select graphile_worker.add_job(
      'deliverUpload', json_build_object('uploadId', id::text), max_attempts := 1,
      job_key := 'upload:' || id, job_key_mode := 'preserve_run_at')
    from dispatched`.execute(database);
}
