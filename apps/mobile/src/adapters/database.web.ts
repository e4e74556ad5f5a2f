import { UserFacingError } from '@cycling/core/errors';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../services/database';
import { readBlobsAsHex } from './hexBlobConnection';
import { createSqlConnection, DATABASE_NAME } from './sqlConnection';

/** Covers a reload, during which the previous page still holds the lock. */
const LOCK_TIMEOUT_MS = 3000;

let isLockHeld = false;

/** The database file admits one tab. The lock is held until this page closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        isLockHeld = true;
        resolve();
        return new Promise(() => {});
      })
      .catch((cause: unknown) =>
        reject(
          new UserFacingError(
            `Another tab holds the lock ${DATABASE_NAME}`,
            'The app is already open in another tab or window. Close it there, then try again.',
            { cause },
          ),
        ),
      );
  });
}

export async function openDatabase(): Promise<SqlConnection> {
  if (!isSecureContext) {
    throw new UserFacingError(
      `The origin-private file system needs a secure context, received ${location.origin}`,
      'This browser only stores your records on a secure page. Open the app at its https:// address.',
    );
  }
  if (!isLockHeld) await acquireTabLock();
  void navigator.storage.persist();
  return readBlobsAsHex(createSqlConnection(await openDatabaseAsync(DATABASE_NAME)));
}
