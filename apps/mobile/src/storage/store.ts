import type { Kysely } from 'kysely';
import type { DeviceDatabase } from './schema';

/** The records of one rider. Every repository function takes it as its first parameter. */
export interface Store {
  readonly db: Kysely<DeviceDatabase>;
  readonly userId: string;
}

/**
 * Runs `task` atomically, or inside the transaction that `store` already belongs to. The database has
 * one connection, so `task` must use only the store that it receives: the outer one would deadlock.
 */
export function runTransaction<T>(store: Store, task: (store: Store) => Promise<T>): Promise<T> {
  if (store.db.isTransaction) return task(store);
  return store.db.transaction().execute((db) => task({ db, userId: store.userId }));
}

/** SQLite binds at most 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

/** Splits the rows of a multi-row insert, or the values of an `in` list, into statements. */
export function splitIntoBatches<T>(rows: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, batchIndex) =>
    rows.slice(batchIndex * ROWS_PER_STATEMENT, (batchIndex + 1) * ROWS_PER_STATEMENT),
  );
}
