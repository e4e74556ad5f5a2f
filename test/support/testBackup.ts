import { createMemoryFile } from '@cycling/formats/inputFile';
import {
  openBackup,
  restoreBackup,
  type RestoreResult,
} from '@cycling/mobile/src/use-cases/backup/restoreBackup';
import { shareBackup } from '@cycling/mobile/src/use-cases/backup/shareBackup';
import type { TransferOptions } from '@cycling/mobile/src/use-cases/transferOptions';
import type { TestSession } from './testSession';

export async function createBackupBytes(session: TestSession): Promise<Uint8Array> {
  await shareBackup(session);
  return session.services.fileSharer.sharedFiles.at(-1)!.bytes;
}

export async function restoreBytes(
  session: TestSession,
  bytes: Uint8Array,
  options?: TransferOptions,
): Promise<RestoreResult> {
  return restoreBackup(session, await openBackup(createMemoryFile('backup.zip', bytes)), options);
}
