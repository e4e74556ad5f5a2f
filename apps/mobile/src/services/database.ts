export type SqlValue = string | number | Uint8Array | null;

export interface SqlResult {
  readonly rows: unknown[];
  readonly changeCount: number;
}

/** One SQLite connection. Callers never run two statements on it concurrently. */
export interface SqlConnection {
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  /** Runs any number of statements without parameters. */
  executeScript(sql: string): Promise<void>;
}
