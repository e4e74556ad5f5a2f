import { SESSION_IDLE_TIMEOUT_SEC } from '../auth/sessions';
import type { Database } from '../database/schema';
import { offsetNow, SECONDS_PER_DAY } from '../database/time';

const UPLOAD_RETENTION_SEC = 30 * SECONDS_PER_DAY;

export async function purgeExpiredRows(database: Database): Promise<void> {
  const deletions = [
    database.deleteFrom('signInCodes').where('expiresAt', '<', offsetNow(0)),
    database.deleteFrom('oauthStates').where('expiresAt', '<', offsetNow(0)),
    database.deleteFrom('sessions').where('lastUsedAt', '<', offsetNow(-SESSION_IDLE_TIMEOUT_SEC)),
    database.deleteFrom('uploads').where('createdAt', '<', offsetNow(-UPLOAD_RETENTION_SEC)),
    database.deleteFrom('rateLimits').where('expire', '<', Date.now()),
  ];
  for (const deletion of deletions) await deletion.execute();
}
