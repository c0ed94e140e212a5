import Sqlite from 'better-sqlite3';

import { Database } from '../../src/database/Database';
import { migrateDatabase } from '../../src/database/migrations';
import { bindLikeAndroid, requireOldestSyntax } from './oldestSqlite';

/** A `SqlConnection` on real SQLite, for Node. It refuses and binds as the oldest Android does. */
export function openSqliteConnection(path = ':memory:') {
  const sqlite = new Sqlite(path);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  const statementsBySql = new Map();

  function prepareStatement(sql) {
    if (!statementsBySql.has(sql)) {
      requireOldestSyntax(sql);
      statementsBySql.set(sql, sqlite.prepare(sql));
    }
    return statementsBySql.get(sql);
  }

  const executeBatch = sqlite.transaction(statements => {
    statements.forEach(({ sql, parameters }) =>
      prepareStatement(sql).run(bindLikeAndroid(sql, parameters)),
    );
  });
  return {
    query: async (sql, parameters = []) =>
      prepareStatement(sql).all(bindLikeAndroid(sql, parameters)),
    executeBatch: async statements => executeBatch(statements),
    close: async () => void sqlite.close(),
  };
}

export async function openTestDatabase(path = ':memory:') {
  const connection = openSqliteConnection(path);
  await migrateDatabase(connection);
  return new Database(connection);
}
