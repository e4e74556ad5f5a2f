import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection } from '../services/database';

export const DATABASE_NAME = 'cycling.db';

/** Preparing and finalizing are two of a statement's round trips to the database thread. */
const MAX_CACHED_STATEMENT_COUNT = 128;

/** Without the limit, in bytes, the log keeps the size of the largest transaction, such as a restore. */
const WAL_PRAGMAS = 'pragma journal_mode = wal; pragma journal_size_limit = 8000000';

/** `filePragmas` suit the platform's file system, and run before the first read. */
export async function openSqlConnection(filePragmas = WAL_PRAGMAS): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(filePragmas);
  /** In order of last use. */
  const statements = new Map<string, SQLiteStatement>();

  async function cacheStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    statements.set(sql, statement);
    if (statements.size <= MAX_CACHED_STATEMENT_COUNT) return;
    const [oldestSql, oldestStatement] = statements.entries().next().value!;
    statements.delete(oldestSql);
    await oldestStatement.finalizeAsync();
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    async execute(sql, parameters) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      try {
        const result = await statement.executeAsync([...parameters]);
        const rows = await result.getAllAsync();
        await cacheStatement(sql, statement);
        return { rows, changeCount: result.changes };
      } catch (error) {
        // finalizeAsync rejects after a failed statement, which would mask the SQL error.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
  };
}
