import { UserFacingError } from '@cycling/core/errors';
import type { SqlConnection } from '../services/database';

export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const { rows } = await connection.execute('pragma user_version', []);
  const storedVersion = (rows[0] as { user_version: number }).user_version;
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
      'Your records were saved by a newer version of the app. Update the app to open them. Nothing was changed.',
    );
  }
  for (const [version, scripts] of migrations.entries()) {
    if (version < storedVersion) continue;
    await connection.executeScript('begin');
    try {
      await connection.executeScript(`${scripts.join('\n')} pragma user_version = ${version + 1};`);
      await connection.executeScript('commit');
    } catch (error) {
      await rollBackTransaction(connection);
      throw error;
    }
  }
}

/** SQLite rolls back by itself after a full disk; the failure of a second rollback must not mask that cause. */
export async function rollBackTransaction(connection: SqlConnection): Promise<void> {
  await connection.executeScript('rollback').catch(console.warn);
}
