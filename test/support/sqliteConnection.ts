import Sqlite from 'better-sqlite3';

import { Database } from '../../src/database/Database';
import { migrateDatabase } from '../../src/database/migrations';

/** A `SqlConnection` on real SQLite, for Node. */
export function openSqliteConnection(path = ':memory:') {
  const sqlite = new Sqlite(path);
  sqlite.pragma('journal_mode = WAL');
  const executeBatch = sqlite.transaction(statements => {
    statements.forEach(({ sql, parameters }) => sqlite.prepare(sql).run(parameters));
  });
  return {
    query: async (sql, parameters = []) => sqlite.prepare(sql).all(parameters),
    executeBatch: async statements => executeBatch(statements),
    close: async () => void sqlite.close(),
  };
}

export async function openTestDatabase(path = ':memory:') {
  const connection = openSqliteConnection(path);
  await migrateDatabase(connection);
  return new Database(connection);
}
