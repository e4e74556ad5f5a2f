import type { TableName } from '../database';
import type { Store } from '../store';
import { describeTables, type TableDescription } from './tableCatalog';

/** The state of this device rather than records of the rider. Every other table is backed up. */
const DEVICE_TABLES: ReadonlySet<string> = new Set<TableName>([
  'account',
  'healthChangeToken',
  'healthWeight',
  'pendingHealthDay',
  'recording',
  'recordingSample',
  'recordingWorkout',
  // iOS and browsers give a peripheral another id on each device.
  'sensor',
  'serverUpload',
  // A restored draft would reopen a workout that has been finished since.
  'strengthDraft',
  'upload',
]);

export async function describeBackupTables(store: Store): Promise<TableDescription[]> {
  return (await describeTables(store)).filter(({ name }) => !DEVICE_TABLES.has(name));
}
