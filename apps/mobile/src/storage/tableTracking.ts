import { SqliteQueryCompiler } from 'kysely';
import type { SqlConnection } from '../services/database';
import type { Store } from './store';

const WRITTEN_TABLE_PATTERN =
  /\b(?:(?:insert(?:\s+or\s+\w+)?|replace)\s+into|update(?:\s+or\s+\w+)?|delete\s+from)\s+"?(\w+)/i;
const READ_TABLE_PATTERN = /\b(?:from|join)\s+"?(\w+)/gi;
const DELETING_STATEMENT_PATTERN = /^(?:delete|replace|insert\s+or\s+replace)/i;

/** Returns a function from a statement to the tables it can change, through foreign keys too. */
export async function createWrittenTableResolver(
  connection: SqlConnection,
): Promise<(sql: string) => string[]> {
  const { rows } = await connection.execute(
    `select tables.name as child, keys."table" as parent
     from sqlite_master as tables, pragma_foreign_key_list(tables.name) as keys
     where tables.type = 'table'`,
    [],
  );
  const foreignKeys = rows as { child: string; parent: string }[];

  return (sql) => {
    const match = WRITTEN_TABLE_PATTERN.exec(sql);
    if (!match) return [];
    const tables = new Set([match[1]!]);
    if (DELETING_STATEMENT_PATTERN.test(match[0])) {
      for (const table of tables) {
        for (const { child, parent } of foreignKeys) if (parent === table) tables.add(child);
      }
    }
    return [...tables];
  };
}

/** Returns a store that adds each table that its queries read to `readTables`. */
export function trackReadTables(store: Store, readTables: Set<string>): Store {
  const db = store.db.withPlugin({
    transformQuery: ({ node, queryId }) => {
      const { sql } = new SqliteQueryCompiler().compileQuery(node, queryId);
      for (const match of sql.matchAll(READ_TABLE_PATTERN)) readTables.add(match[1]!);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  return { db, userId: store.userId };
}
