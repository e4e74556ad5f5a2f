import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../services/database';
import { createSqlConnection, DATABASE_NAME } from './sqlConnection';

export async function openDatabase(): Promise<SqlConnection> {
  return createSqlConnection(await openDatabaseAsync(DATABASE_NAME));
}
