import type { SqlConnection, SqlValue } from '../services/database';

type Row = Record<string, SqlValue>;

interface HexQuery {
  readonly sql: string;
  readonly blobColumns: readonly string[];
}

/** SQLite's `hex` writes upper case. */
function decodeHex(hex: string): Uint8Array {
  const readDigit = (index: number): number => {
    const code = hex.charCodeAt(index);
    return code < 65 ? code - 48 : code - 55;
  };
  return new Uint8Array(hex.length / 2).map(
    (_, index) => 16 * readDigit(2 * index) + readDigit(2 * index + 1),
  );
}

/** Null when `rows` hold no blob. */
function createHexQuery(sql: string, rows: readonly Row[]): HexQuery | null {
  const columns = Object.keys(rows[0] ?? {});
  const blobColumns = columns.filter((column) =>
    rows.some((row) => row[column] instanceof Uint8Array),
  );
  if (blobColumns.length === 0) return null;
  const selections = columns.map((column) =>
    blobColumns.includes(column)
      ? `iif("${column}" is null, null, hex("${column}")) as "${column}"`
      : `"${column}"`,
  );
  return { sql: `select ${selections.join(', ')} from (${sql})`, blobColumns };
}

/**
 * On the web, expo-sqlite returns a blob as a view of SQLite's heap. The next row overwrites it, and
 * posting it from the worker copies the whole heap. So once a query is seen to return blobs, it is
 * repeated, and from then on run, with those columns as hexadecimal text.
 */
export function readBlobsAsHex(connection: SqlConnection): SqlConnection {
  const hexQueriesBySql = new Map<string, HexQuery>();
  return {
    executeScript: connection.executeScript,
    async execute(sql, parameters) {
      let hexQuery = hexQueriesBySql.get(sql) ?? null;
      if (!hexQuery) {
        const result = await connection.execute(sql, parameters);
        hexQuery = createHexQuery(sql, result.rows as Row[]);
        if (!hexQuery) return result;
        hexQueriesBySql.set(sql, hexQuery);
      }
      const result = await connection.execute(hexQuery.sql, parameters);
      for (const row of result.rows as Row[]) {
        for (const column of hexQuery.blobColumns) {
          const hex = row[column];
          if (typeof hex === 'string') row[column] = decodeHex(hex);
        }
      }
      return result;
    },
  };
}
