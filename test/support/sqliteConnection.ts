import type { SqlConnection } from '@cycling/mobile/src/services/database';
import SqliteDatabase from 'better-sqlite3';

export function createSqliteConnection(source: string | Buffer = ':memory:'): SqlConnection {
  const database = new SqliteDatabase(source);
  return {
    executeScript: async (sql) => void database.exec(sql),
    async execute(sql, parameters) {
      const statement = database.prepare(sql);
      if (!statement.reader) return { rows: [], changeCount: statement.run(parameters).changes };
      const rows = statement.all(parameters);
      return { rows, changeCount: statement.readonly ? 0 : rows.length };
    },
  };
}
