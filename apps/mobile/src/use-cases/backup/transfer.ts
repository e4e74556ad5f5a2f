import { UserFacingError } from '@cycling/core/errors';
import type { Setting } from '../../storage/account/settingRepository';
import type { RiderSession } from '../riderSession';
import { assertNotAborted, type TransferOptions } from '../transferOptions';

export const LAST_BACKUP_SETTING: Setting<number | null> = {
  key: 'lastBackupAtMs',
  defaultValue: null,
};

export const RIDE_IN_PROGRESS_MESSAGE =
  'A ride is recording. Backup and restore wait until you have finished it.';

/** A transfer holds the only database connection, which would keep the recorder from saving samples. */
export function assertNotRecording({ recorder }: RiderSession): void {
  const { status } = recorder.getState();
  if (status !== 'idle')
    throw new UserFacingError(
      `recorder status must be idle, received ${status}`,
      RIDE_IN_PROGRESS_MESSAGE,
    );
}

/** Returns the function to call after each page. It throws once the transfer must end. */
export function createPageCounter(
  session: RiderSession,
  totalRowCount: number,
  { signal, onProgress }: TransferOptions,
): (pageRowCount: number) => void {
  let rowCount = 0;
  return (pageRowCount) => {
    rowCount += pageRowCount;
    onProgress?.(rowCount / totalRowCount);
    assertNotAborted(signal);
    // A watch can start a ride at any time.
    assertNotRecording(session);
  };
}
