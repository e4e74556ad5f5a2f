import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { SqlConnection } from '../services/database';
import { getNativeModule } from './nativeModules';
import { openSqlConnection } from './sqlConnection';

export async function openDatabase(): Promise<SqlConnection> {
  // A full disk can refuse the attribute. That must not block the records, and every launch sets it again.
  await getNativeModule('BackupExclusion')
    .excludeDirectory(defaultDatabaseDirectory)
    .catch(console.error);
  return openSqlConnection();
}
