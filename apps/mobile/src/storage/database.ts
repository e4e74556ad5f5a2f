import { createEmitter, type Unsubscribe } from '@cycling/core/observable';
import { Kysely } from 'kysely';
import type { SqlConnection } from '../services/database';
import { createDialect } from './dialect';
import { migrateDatabase } from './migrate';
import { type DeviceDatabase, MIGRATIONS } from './schema';
import { createWrittenTableResolver } from './tableTracking';

export type TableName = keyof DeviceDatabase;

export interface Database {
  readonly db: Kysely<DeviceDatabase>;
  /** Fires after each commit that changed a row. */
  readonly onTablesChanged: (listener: (tables: ReadonlySet<string>) => void) => Unsubscribe;
}

export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection, MIGRATIONS);
  // secure_delete overwrites deleted rows, so deleted health records do not stay in free pages.
  await connection.executeScript('pragma foreign_keys = on; pragma secure_delete = on;');
  const changes = createEmitter<ReadonlySet<string>>();
  const dialect = createDialect(connection, {
    getWrittenTables: await createWrittenTableResolver(connection),
    onCommit: changes.emit,
  });
  return { db: new Kysely({ dialect }), onTablesChanged: changes.subscribe };
}
