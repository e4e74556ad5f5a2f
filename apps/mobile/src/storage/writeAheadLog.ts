import { sql } from 'kysely';
import type { Store } from './store';

/** The log keeps earlier versions of the pages that secure_delete overwrote. A no-op without WAL. */
export async function truncateWriteAheadLog(db: Store['db']): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
