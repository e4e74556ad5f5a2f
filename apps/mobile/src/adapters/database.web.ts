import { UserFacingError } from '@cycling/core/errors';
import type { SqlConnection } from '../services/database';
import { readBlobsAsHex } from './hexBlobConnection';
import { DATABASE_NAME, openSqlConnection } from './sqlConnection';

/** Covers a reload, during which the previous page still holds the lock. */
const LOCK_TIMEOUT_MS = 3000;

/**
 * These minimize file system calls, each of which is an inter-process call in a private window.
 * Exclusive locking removes the checks for another writer before each statement. Unlike WAL, a rollback
 * journal writes a new page once, needs no replay at launch and keeps no deleted row. Every commit
 * is still flushed. A negative cache_size is in KiB.
 */
const FILE_PRAGMAS = `
  pragma locking_mode = exclusive;
  pragma page_size = 32768;
  pragma journal_mode = truncate;
  pragma cache_size = -8192;`;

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
  return readBlobsAsHex(await openSqlConnection(FILE_PRAGMAS));
}
