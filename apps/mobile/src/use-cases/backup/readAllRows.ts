import type { BackupArchive, BackupRow } from '@cycling/formats/backup/backupArchive';
import type { TableName } from '../../storage/database';

/** Holds the whole table in memory, so it suits only tables without blobs. */
export async function readAllRows<Row>(
  archive: BackupArchive,
  tableName: TableName,
): Promise<(Row & BackupRow)[]> {
  const allRows: BackupRow[] = [];
  await archive.forEachPage(tableName, async (rows) => void allRows.push(...rows));
  return allRows as (Row & BackupRow)[];
}
