export type SqlValue = string | number | null;

/** One connection to a SQLite database. It does not serialize concurrent callers. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
