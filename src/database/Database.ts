import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlRow, SqlStatement, SqlValue } from './connection';

export const MAX_PARAMETER_COUNT = 999;

export type SqlReader = Pick<SqlConnection, 'query'>;
type ChangeListener = (tables: ReadonlySet<string>) => void;

export function createPlaceholders(count: number): string {
  return Array<string>(count).fill('?').join(',');
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Splits a statement whose last parameters are `ids`. `createSql` receives their placeholders. */
function splitByIds(
  createSql: (placeholders: string) => string,
  parameters: SqlValue[],
  ids: SqlValue[],
): SqlStatement[] {
  return splitIntoChunks(ids, MAX_PARAMETER_COUNT - parameters.length).map(chunk => ({
    sql: createSql(createPlaceholders(chunk.length)),
    parameters: [...parameters, ...chunk],
  }));
}

/** Runs a query whose last parameters are `ids`, however many there are. */
export async function queryByIds<Row>(
  reader: SqlReader,
  createSql: (placeholders: string) => string,
  parameters: SqlValue[],
  ids: string[],
): Promise<Row[]> {
  const chunks = await Promise.all(
    splitByIds(createSql, parameters, ids).map(chunk =>
      reader.query<Row>(chunk.sql, chunk.parameters),
    ),
  );
  return chunks.flat();
}

/** Collects writes, which commit together at the end. `query` does not see them yet. */
export class Transaction {
  readonly statements: SqlStatement[] = [];
  readonly changedTables = new Set<string>();

  constructor(private readonly connection: SqlConnection) {}

  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.connection.query<Row>(sql, parameters);
  }

  /** `table` names what `sql` changes, so that screens that read it refresh. */
  execute(table: string, sql: string, parameters: SqlValue[] = []): void {
    this.statements.push({ sql, parameters });
    this.changedTables.add(table);
  }

  /** Adds a statement whose last parameters are `ids`, however many there are. */
  executeByIds(
    table: string,
    createSql: (placeholders: string) => string,
    parameters: SqlValue[],
    ids: SqlValue[],
  ): void {
    for (const chunk of splitByIds(createSql, parameters, ids)) {
      this.execute(table, chunk.sql, chunk.parameters);
    }
  }

  /** Adds `topic` to the names that listeners receive after the commit. */
  notify(topic: string): void {
    this.changedTables.add(topic);
  }

  /** Inserts or replaces `rows`, which must all have the same columns in the same order. */
  replaceRows(table: string, rows: SqlRow[]): void {
    const columns = Object.keys(rows[0] ?? {});
    const tuple = `(${createPlaceholders(columns.length)})`;
    for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
      this.execute(
        table,
        `INSERT OR REPLACE INTO ${table} (${columns.join(',')}) VALUES ${chunk.map(() => tuple).join(',')}`,
        chunk.flatMap(Object.values),
      );
    }
  }
}

/** One user's database. Writes run one at a time, and tell listeners which tables they changed. */
export class Database {
  private readonly writeMutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  constructor(private readonly connection: SqlConnection) {}

  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.connection.query<Row>(sql, parameters);
  }

  /** Runs `work` with no other writer, then commits its statements atomically. */
  write<Result>(work: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.writeMutex.runExclusive(async () => {
      const transaction = new Transaction(this.connection);
      const result = await work(transaction);
      if (transaction.statements.length > 0) {
        await this.connection.executeBatch(transaction.statements);
        this.listeners.forEach(listener => listener(transaction.changedTables));
      }
      return result;
    });
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.writeMutex.runExclusive(() => this.connection.close());
  }
}
