import type { Platform } from '@cycling/api/connections';
import type { ServerContext } from '../context';
import type { Credentials } from '../platforms/platformUploader';

export interface ConnectionKey {
  readonly userId: string;
  readonly platform: Platform;
}

export interface StoredCredentials extends ConnectionKey {
  readonly encryptedCredentials: string;
}

const EXPIRY_MARGIN_MS = 300_000;

export function encryptCredentials(
  { keyring }: ServerContext,
  { userId }: ConnectionKey,
  credentials: Credentials,
): Promise<string> {
  return keyring.encryptText(JSON.stringify(credentials), userId);
}

export async function decryptCredentials(
  { keyring }: ServerContext,
  { userId, encryptedCredentials }: StoredCredentials,
): Promise<Credentials | null> {
  const json = await keyring.decryptText(encryptedCredentials, userId);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

function isUsable({ accessToken, expiresAtMs }: Credentials, rejectedToken?: string): boolean {
  return accessToken !== rejectedToken && (expiresAtMs ?? Infinity) > Date.now() + EXPIRY_MARGIN_MS;
}

/**
 * Returns credentials that are neither about to expire nor `rejectedToken`. If there are none, marks
 * the connection as revoked and returns null. A refresh invalidates the previous refresh token, so
 * the row lock serializes refreshes across replicas, and the result is committed before its use.
 */
export function acquireCredentials(
  context: ServerContext,
  { userId, platform }: ConnectionKey,
  rejectedToken?: string,
): Promise<Credentials | null> {
  return context.database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('connections')
      .select(['userId', 'platform', 'encryptedCredentials'])
      .where((builder) => builder.and({ userId, platform, isRevoked: false }))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!row) return null;
    const storedCredentials = await decryptCredentials(context, row);
    if (storedCredentials && isUsable(storedCredentials, rejectedToken)) return storedCredentials;

    const refreshedCredentials =
      storedCredentials &&
      (await context.uploaders[platform]?.refreshCredentials?.(storedCredentials));
    const isRevoked = !refreshedCredentials || refreshedCredentials.accessToken === rejectedToken;
    const encryptedCredentials = refreshedCredentials
      ? await encryptCredentials(context, row, refreshedCredentials)
      : row.encryptedCredentials;
    await transaction
      .updateTable('connections')
      .set({ encryptedCredentials, isRevoked })
      .where((builder) => builder.and({ userId, platform }))
      .execute();
    return isRevoked ? null : refreshedCredentials;
  });
}
