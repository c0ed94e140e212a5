export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

/**
 * One open SQLite database.
 *
 * Android 7 has SQLite 3.9: no UPSERT, RETURNING, window functions, row values, JSON1 or FTS5, and
 * at most 999 parameters. It binds the parameters of a SELECT as text, so write
 * `CAST(? AS INTEGER)` for a number and a literal `IS NULL`.
 */
export interface SqlConnection {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one durable transaction, or none of them. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}
