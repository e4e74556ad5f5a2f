import type { BackupRow, BackupValue } from '@cycling/formats/backup/backupArchive';
import type { TableDescription } from '../../storage/backup/tableCatalog';
import { listColumnValues } from '../../storage/backup/tableRows';
import type { TableName } from '../../storage/database';
import type { DeviceDatabase } from '../../storage/schema';
import type { Store } from '../../storage/store';
import { IS_HEALTH_CONNECTED } from '../health/healthSync';

/**
 * Records that are restored whole or not at all: where the device has one, the backup's rows under
 * it are skipped too, or a trimmed ride would regain its best efforts. The columns identify the same
 * record under another id, as after importing one file on two devices.
 */
const IDENTITY_COLUMNS: Partial<Record<string, readonly string[]>> = {
  ride: ['id'],
  strengthTemplate: ['name', 'itemsJson'],
  strengthWorkout: ['atMs', 'title'],
  weightEntry: ['atMs', 'weightKg'],
  workout: ['name', 'blocksJson'],
} satisfies { [Name in TableName]?: (keyof DeviceDatabase[Name])[] };

/** The ids of the backup's records that the device already has, by table name. */
export type SkippedIds = Map<string, Set<BackupValue | undefined>>;

/** Returns the test of whether to insert a row. Call it for parent tables first, before any insert. */
export async function createRowFilter(
  store: Store,
  table: TableDescription,
  skippedIds: SkippedIds,
): Promise<(row: BackupRow) => boolean> {
  // This device's health store may be another person's, so the rider connects it explicitly.
  if (table.name === 'setting') return ({ key }) => key !== IS_HEALTH_CONNECTED.key;
  const identityColumns = IDENTITY_COLUMNS[table.name];
  if (!identityColumns) {
    return (row) =>
      !table.parents.some(({ parentName, column }) => skippedIds.get(parentName)?.has(row[column]));
  }
  const getIdentity = (row: BackupRow): string =>
    JSON.stringify(identityColumns.map((column) => row[column]));
  const storedRows = await listColumnValues(store, table, ['id', ...identityColumns]);
  const storedKeys = new Set(storedRows.flatMap((row) => [row.id, getIdentity(row)]));
  const ids = new Set<BackupValue | undefined>();
  skippedIds.set(table.name, ids);
  return (row) => {
    const isStored = storedKeys.has(row.id) || storedKeys.has(getIdentity(row));
    if (isStored) ids.add(row.id);
    return !isStored;
  };
}
