import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../services/database';
import { rollBackTransaction } from './migrate';

export interface WriteObserver {
  /** The tables that `sql` can change; empty for a read. */
  getWrittenTables(sql: string): readonly string[];
  onCommit(changedTables: ReadonlySet<string>): void;
}

function createDriver(sqlConnection: SqlConnection, observer: WriteObserver): Driver {
  let uncommittedTables: Set<string> | null = null;

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, changeCount } = await sqlConnection.execute(sql, parameters as SqlValue[]);
      const tables = changeCount > 0 ? observer.getWrittenTables(sql) : [];
      if (uncommittedTables) for (const table of tables) uncommittedTables.add(table);
      else if (tables.length > 0) observer.onCommit(new Set(tables));
      return { rows: rows as Row[], numAffectedRows: BigInt(changeCount) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not stream rows; page the query by its key');
    },
  };

  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    destroy: async () => {},
    async beginTransaction() {
      await sqlConnection.executeScript('begin immediate');
      uncommittedTables = new Set();
    },
    async commitTransaction() {
      await sqlConnection.executeScript('commit');
      const changedTables = uncommittedTables;
      uncommittedTables = null;
      if (changedTables?.size) observer.onCommit(changedTables);
    },
    async rollbackTransaction() {
      uncommittedTables = null;
      await rollBackTransaction(sqlConnection);
    },
  };
}

/** Kysely serializes queries and transactions, because `SqliteAdapter` declares one connection. */
export function createDialect(connection: SqlConnection, observer: WriteObserver): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection, observer),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
