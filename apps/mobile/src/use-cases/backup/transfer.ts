import { sumValues } from '@cycling/core/collections';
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

/** Roughly the transfer time of a row, relative to a row of any other table. */
const ROW_WEIGHTS: Partial<Record<string, number>> = {
  dailyMetrics: 10,
  healthDay: 10,
  ride: 10,
  rideStreams: 75,
  strengthEntry: 4,
};

export type PageCounter = (tableName: string, rowCount: number) => void;

function weighRows(tableName: string, rowCount: number): number {
  return (ROW_WEIGHTS[tableName] ?? 1) * rowCount;
}

/** Returns the function to call after each page. It throws once the transfer must end. */
export function createPageCounter(
  session: RiderSession,
  rowCountsByTable: ReadonlyMap<string, number>,
  { signal, onProgress }: TransferOptions,
): PageCounter {
  const totalWeight = sumValues([...rowCountsByTable].map((entry) => weighRows(...entry)));
  let weight = 0;
  return (tableName, rowCount) => {
    weight += weighRows(tableName, rowCount);
    onProgress?.(weight / totalWeight);
    assertNotAborted(signal);
    // A watch can start a ride at any time.
    assertNotRecording(session);
  };
}
