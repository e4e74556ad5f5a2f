import type { BackupPage } from '@cycling/formats/backup/backupArchive';
import { writeSetting } from '../../storage/account/settingRepository';
import { describeBackupTables } from '../../storage/backup/backupTables';
import { countRows, forEachRowPage } from '../../storage/backup/tableRows';
import { MIGRATIONS } from '../../storage/schema';
import { runTransaction } from '../../storage/store';
import { getCurrentInstant } from '../riderContext';
import type { RiderSession } from '../riderSession';
import type { TransferOptions } from '../transferOptions';
import { assertNotRecording, createPageCounter, LAST_BACKUP_SETTING } from './transfer';

/** One transaction, so that a health sync or import cannot change the rows between two pages. */
function readAllPages(
  session: RiderSession,
  options: TransferOptions,
  writePage: (page: BackupPage) => Promise<void>,
): Promise<void> {
  return runTransaction(session.store, async (store) => {
    const tables = await describeBackupTables(store);
    const rowCountsByTable = new Map<string, number>();
    for (const table of tables) rowCountsByTable.set(table.name, await countRows(store, table));
    const countPage = createPageCounter(session, rowCountsByTable, options);
    for (const table of tables) {
      await forEachRowPage(store, table, async (rows) => {
        await writePage({ tableName: table.name, rows });
        countPage(table.name, rows.length);
      });
    }
  });
}

/** Streams every record of the rider to the share sheet. False when the rider dismisses it. */
export async function shareBackup(
  session: RiderSession,
  options: TransferOptions = {},
): Promise<boolean> {
  assertNotRecording(session);
  const { writeBackupArchive } = await import('@cycling/formats/fileCodecs');
  const { atMs, localDate } = getCurrentInstant(session);
  const header = { schemaVersion: MIGRATIONS.length, createdAtMs: atMs };
  const isShared = await session.services.fileSharer.shareFile({
    name: `cycling-backup-${localDate}.zip`,
    mimeType: 'application/zip',
    content: (writeChunk) =>
      writeBackupArchive(
        header,
        (writePage) => readAllPages(session, options, writePage),
        writeChunk,
      ),
  });
  if (isShared) await writeSetting(session.store, LAST_BACKUP_SETTING, atMs);
  return isShared;
}
