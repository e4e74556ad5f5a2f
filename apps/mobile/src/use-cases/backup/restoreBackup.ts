import { UserFacingError } from '@cycling/core/errors';
import type { BackupArchive } from '@cycling/formats/backup/backupArchive';
import { createDamagedBackupError } from '@cycling/formats/backup/backupErrors';
import type { InputFile } from '@cycling/formats/inputFile';
import { readSetting, writeSetting } from '../../storage/account/settingRepository';
import { describeBackupTables } from '../../storage/backup/backupTables';
import { insertMissingRows } from '../../storage/backup/tableRows';
import { MIGRATIONS } from '../../storage/schema';
import { runTransaction, type Store } from '../../storage/store';
import type { RiderContext } from '../riderContext';
import type { RiderSession } from '../riderSession';
import type { TransferOptions } from '../transferOptions';
import { mergeRestoredMedications } from './mergeRestoredMedications';
import { discardOnboardingDefaults, reconcileHrThresholds } from './mergeRestoredProfile';
import { listRideSpans, mergeRestoredRides } from './mergeRestoredRides';
import { createRowFilter, type SkippedIds } from './rowFilter';
import {
  assertNotRecording,
  createPageCounter,
  LAST_BACKUP_SETTING,
  type PageCounter,
} from './transfer';

/** What the device lacked. */
export interface RestoreResult {
  readonly rideCount: number;
  readonly otherRecordCount: number;
}

/** Checks that `file` is a backup which this version can restore. */
export async function openBackup(file: InputFile): Promise<BackupArchive> {
  const { openBackupArchive } = await import('@cycling/formats/fileCodecs');
  return openBackupArchive(file, MIGRATIONS.length);
}

/** Null when the rider cancels the picker. */
export async function pickBackup({ services }: RiderContext): Promise<BackupArchive | null> {
  const [file] = await services.filePicker.pickFiles({ multiple: false });
  return file ? openBackup(file) : null;
}

async function mergeArchive(
  store: Store,
  archive: BackupArchive,
  countPage: PageCounter,
): Promise<RestoreResult> {
  const tables = await describeBackupTables(store);
  for (const tableName of archive.rowCountsByTable.keys()) {
    if (!tables.some(({ name }) => name === tableName))
      throw createDamagedBackupError(`tableName ${tableName} is not backed up`);
  }
  const lastBackupAtMs = (await readSetting(store, LAST_BACKUP_SETTING)) ?? 0;
  await writeSetting(store, LAST_BACKUP_SETTING, Math.max(lastBackupAtMs, archive.createdAtMs));

  await discardOnboardingDefaults(store, archive);
  await mergeRestoredMedications(store, archive, tables);
  const deviceRideIds = new Set((await listRideSpans(store)).map(({ id }) => id));
  const skippedIds: SkippedIds = new Map();
  let rideCount = 0;
  let otherRecordCount = 0;
  for (const table of tables) {
    const isMissing = await createRowFilter(store, table, skippedIds);
    const isPartOfRecord = table.parents.some(({ parentName }) => skippedIds.has(parentName));
    await archive.forEachPage(table.name, async (rows) => {
      const insertedCount = await insertMissingRows(store, table, rows.filter(isMissing));
      if (table.name === 'ride') rideCount += insertedCount;
      else if (!isPartOfRecord) otherRecordCount += insertedCount;
      countPage(table.name, rows.length);
    });
  }
  await reconcileHrThresholds(store, archive, tables);
  rideCount -= await mergeRestoredRides(store, tables, deviceRideIds);
  countPage('ride', 0);
  return { rideCount, otherRecordCount };
}

/** Adds the archive's records that the signed-in rider lacks, in one transaction. */
export async function restoreBackup(
  session: RiderSession,
  archive: BackupArchive,
  options: TransferOptions = {},
): Promise<RestoreResult> {
  assertNotRecording(session);
  const countPage = createPageCounter(session, archive.rowCountsByTable, options);
  try {
    return await runTransaction(session.store, (store) => mergeArchive(store, archive, countPage));
  } catch (cause) {
    if (cause instanceof UserFacingError) throw cause;
    throw new UserFacingError(
      `archive rows cannot be stored: ${String(cause)}`,
      'The records could not be saved, so nothing was restored. The device may be full, or the backup damaged.',
      { cause },
    );
  }
}
