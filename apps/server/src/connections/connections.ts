import { type Connection, type Platform, PLATFORMS } from '@cycling/api/connections';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { HttpError } from '../http/errors';
import type { Grant } from '../platforms/platformUploader';
import {
  type ConnectionKey,
  decryptCredentials,
  encryptCredentials,
  type StoredCredentials,
} from './credentials';

/** graphile-worker waits e^n seconds after attempt n, so the last one is made after 16 hours. */
const MAX_REVOCATION_ATTEMPT_COUNT = 12;

export async function listConnections(
  { database, uploaders }: ServerContext,
  userId: string,
): Promise<Connection[]> {
  const rows = await database
    .selectFrom('connections')
    .select(['platform', 'athleteName', 'autoUpload', 'isRevoked'])
    .where('userId', '=', userId)
    .execute();
  return PLATFORMS.flatMap((platform): Connection[] => {
    const authMethod = uploaders[platform]?.authenticator.method;
    if (!authMethod) return [];
    const row = rows.find((candidate) => candidate.platform === platform);
    if (!row) {
      return [
        { platform, authMethod, status: 'disconnected', athleteName: null, autoUpload: false },
      ];
    }
    const { isRevoked, ...fields } = row;
    return [{ ...fields, authMethod, status: isRevoked ? 'revoked' : 'connected' }];
  });
}

async function enqueueRevocation(database: Database, stored: StoredCredentials): Promise<void> {
  await sql`select graphile_worker.add_job(
    'revokeGrant', ${JSON.stringify(stored)}, max_attempts := ${MAX_REVOCATION_ATTEMPT_COUNT}
  )`.execute(database);
}

/** Reconnecting keeps the pending uploads and the automatic upload setting. */
export async function saveConnection(
  context: ServerContext,
  key: ConnectionKey,
  grant: Grant | null,
): Promise<void> {
  if (!grant) throw new HttpError('invalid_credentials', `${key.platform} refused the credentials`);
  const encryptedCredentials = await encryptCredentials(context, key, grant.credentials);
  if (!grant.canUpload) {
    await enqueueRevocation(context.database, { ...key, encryptedCredentials });
    throw new HttpError('missing_scope', `the upload scope of ${key.platform} was not granted`);
  }
  const values = { encryptedCredentials, athleteName: grant.athleteName, isRevoked: false };
  await context.database
    .insertInto('connections')
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(['userId', 'platform']).doUpdateSet(values))
    .execute();
}

/** Deletes one connection, or all without `platform`, with their uploads. A job revokes each. */
export async function deleteConnections(
  transaction: Database,
  filter: { readonly userId: string; readonly platform?: Platform },
): Promise<void> {
  const rows = await transaction
    .deleteFrom('connections')
    .where((builder) => builder.and(filter))
    .returning(['userId', 'platform', 'encryptedCredentials'])
    .execute();
  for (const row of rows) await enqueueRevocation(transaction, row);
}

export async function revokeGrant(
  context: ServerContext,
  stored: StoredCredentials,
): Promise<void> {
  const { userId, platform } = stored;
  // Platforms revoke per athlete and application, which would also end a newer connection.
  const newerConnection = await context.database
    .selectFrom('connections')
    .select('platform')
    .where((builder) => builder.and({ userId, platform }))
    .executeTakeFirst();
  const credentials = await decryptCredentials(context, stored);
  if (credentials && !newerConnection) {
    await context.uploaders[platform]?.revokeCredentials(credentials);
  }
}
