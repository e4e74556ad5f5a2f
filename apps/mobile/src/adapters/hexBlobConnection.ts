import type { SqlConnection, SqlValue } from '../services/database';

type Row = Record<string, SqlValue>;

interface HexQuery {
  readonly sql: string;
  readonly blobColumns: readonly string[];
}

const DIGITS_BY_CHAR_CODE = Uint8Array.from({ length: 128 }, (_, charCode) =>
  parseInt(String.fromCharCode(charCode), 16),
);

function decodeHex(hex: string): Uint8Array {
  const bytes = new Uint8Array(hex.length / 2);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] =
      16 * DIGITS_BY_CHAR_CODE[hex.charCodeAt(2 * index)]! +
      DIGITS_BY_CHAR_CODE[hex.charCodeAt(2 * index + 1)]!;
  }
  return bytes;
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
