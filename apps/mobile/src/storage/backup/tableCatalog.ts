import { sql } from 'kysely';
import type { Store } from '../store';

export interface ParentReference {
  readonly parentName: string;
  /** The column that holds the parent's key, besides `userId`. */
  readonly column: string;
}

/** No list includes `userId`. */
export interface TableDescription {
  readonly name: string;
  readonly columns: readonly string[];
  readonly keyColumns: readonly string[];
  readonly parents: readonly ParentReference[];
}

function sortParentsFirst(tables: readonly TableDescription[]): TableDescription[] {
  const visitedNames = new Set<string>();
  const visitTable = (name: string): TableDescription[] => {
    const table = tables.find((candidate) => candidate.name === name);
    if (!table || visitedNames.has(name)) return [];
    visitedNames.add(name);
    return [...table.parents.flatMap(({ parentName }) => visitTable(parentName)), table];
  };
  return tables.flatMap(({ name }) => visitTable(name));
}

/** Every table of the live schema, each after the tables that it references. */
export async function describeTables({ db }: Store): Promise<TableDescription[]> {
  const columns = await sql<{ tableName: string; name: string; keyPosition: number }>`
    select tables.name as tableName, columns.name, columns.pk as keyPosition
    from sqlite_master as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name not like 'sqlite_%' and columns.name <> 'userId'
    order by tables.name, columns.pk, columns.cid`.execute(db);
  const references = await sql<ParentReference & { tableName: string }>`
    select tables.name as tableName, keys."table" as parentName, keys."from" as "column"
    from sqlite_master as tables, pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and keys."from" <> 'userId'`.execute(db);

  const tableNames = new Set(columns.rows.map(({ tableName }) => tableName));
  return sortParentsFirst(
    [...tableNames].map((tableName) => {
      const ownColumns = columns.rows.filter((column) => column.tableName === tableName);
      return {
        name: tableName,
        columns: ownColumns.map(({ name }) => name),
        keyColumns: ownColumns.filter(({ keyPosition }) => keyPosition > 0).map(({ name }) => name),
        parents: references.rows.filter((reference) => reference.tableName === tableName),
      };
    }),
  );
}
