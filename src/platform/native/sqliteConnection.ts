import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { SqlConnection, SqlStatement, SqlValue } from '../../database/connection';
import { getErrorMessage, toWriteError } from './storageErrors';

/** On iOS, `default` is a directory that backups exclude. */
const LOCATION = 'default';

/** `readTransaction` sends no BEGIN and, unlike `executeSql`, fails once the database is closed. */
function query<Row>(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    database.readTransaction(
      transaction => {
        transaction.executeSql(sql, parameters, (_transaction, { rows }) => resolve(rows.raw()));
      },
      error => reject(new Error(getErrorMessage(error))),
    );
  });
}

/**
 * Sends each statement from the success callback of the one before it. `sqlBatch` would run on
 * after a failure, and once SQLite has rolled back by itself, as it may on a full disk, the
 * remaining statements would commit one by one. An `await` between them would commit early.
 */
function executeBatch(database: SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
  return new Promise((resolve, reject) => {
    // The transaction's error names a failed ROLLBACK instead of its cause.
    let statementError: unknown;
    database.transaction(
      transaction => {
        function executeStatement(index: number): void {
          const statement = statements[index];
          if (statement) {
            transaction.executeSql(
              statement.sql,
              statement.parameters,
              () => executeStatement(index + 1),
              error => (statementError = error),
            );
          }
        }
        executeStatement(0);
      },
      error => reject(toWriteError(statementError ?? error)),
      () => resolve(),
    );
  });
}

/** The library refuses to close while a statement runs, and runs statements in order. */
async function closeDatabase(database: SQLiteDatabase): Promise<void> {
  await new Promise(resolve => database.readTransaction(() => undefined, resolve, resolve));
  await new Promise<void>((resolve, reject) => {
    database.close(resolve, error => reject(new Error(getErrorMessage(error))));
  });
}

export async function openSqliteConnection(name: string): Promise<SqlConnection> {
  const database = await new Promise<SQLiteDatabase>((resolve, reject) => {
    SQLite.openDatabase({ name, location: LOCATION }, resolve, error =>
      reject(toWriteError(error)),
    );
  });
  // In WAL mode the systems' default, NORMAL, can lose the last commits when the power fails.
  await query(database, 'PRAGMA synchronous = FULL');
  return {
    query: (sql, parameters) => query(database, sql, parameters),
    executeBatch: statements => executeBatch(database, statements),
    close: () => closeDatabase(database),
  };
}

export function deleteSqliteDatabase(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    SQLite.deleteDatabase({ name, location: LOCATION }, resolve, error =>
      reject(new Error(getErrorMessage(error))),
    );
  });
}
