export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** The subset of a SQLite connection that the repository needs. Calls must not overlap. */
export interface SqlDriver {
  /** Executes one or more statements without parameters. */
  executeScript(script: string): Promise<void>;
  /** Executes one statement and returns its rows, if any. */
  executeStatement(statement: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Deletes the database file. The next call opens an empty database. */
  deleteDatabase(): Promise<void>;
}
