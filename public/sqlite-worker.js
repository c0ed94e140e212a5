// Runs one user's SQLite database on the origin private file system.
import initializeSqlite from './vendor/sqlite/index.mjs';

const HANDLE_RETRY_COUNT = 100;
const HANDLE_RETRY_DELAY_MS = 100;
const MAX_CACHED_STATEMENT_COUNT = 200;

const statementsBySql = new Map();
let sqlite;
let pool;
let database;

/**
 * Waits until no closing tab still holds a file of the pool. The library deletes the pool's
 * directory when it cannot open a file, so it must never meet one that is in use.
 */
async function waitForFiles(directory) {
  for await (const handle of directory.values()) {
    await (handle.kind === 'directory' ? waitForFiles(handle) : waitForFile(handle));
  }
}

async function waitForFile(handle) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      (await handle.createSyncAccessHandle()).close();
      return;
    } catch (error) {
      if (attemptCount === HANDLE_RETRY_COUNT) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, HANDLE_RETRY_DELAY_MS));
    }
  }
}

function finalizeStatements() {
  statementsBySql.forEach(statement => statement.finalize());
  statementsBySql.clear();
}

function prepareStatement(sql, parameters) {
  if (!statementsBySql.has(sql)) {
    if (statementsBySql.size === MAX_CACHED_STATEMENT_COUNT) {
      finalizeStatements();
    }
    statementsBySql.set(sql, database.prepare(sql));
  }
  const statement = statementsBySql.get(sql);
  return parameters.length > 0 ? statement.bind(parameters) : statement;
}

function runStatement({ sql, parameters }) {
  const statement = prepareStatement(sql, parameters);
  const rows = [];
  try {
    while (statement.step()) {
      rows.push(statement.get({}));
    }
  } catch (error) {
    // Resetting a failed statement would throw the same error again.
    statementsBySql.delete(sql);
    statement.finalize();
    throw error;
  }
  statement.reset(true);
  return rows;
}

const operations = {
  async open(directoryName) {
    const root = await navigator.storage.getDirectory();
    [sqlite] = await Promise.all([
      initializeSqlite(),
      waitForFiles(await root.getDirectoryHandle(directoryName, { create: true })),
    ]);
    pool = await sqlite.installOpfsSAHPoolVfs({ directory: directoryName });
    database = new pool.OpfsSAHPoolDb('/jornada.db');
    database.exec(`
      PRAGMA locking_mode = EXCLUSIVE;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA cache_size = -65536;
      PRAGMA temp_store = MEMORY;
    `);
  },
  query: runStatement,
  executeBatch(statements) {
    try {
      database.exec('BEGIN');
      statements.forEach(runStatement);
      database.exec('COMMIT');
    } catch (error) {
      // SQLite rolls back by itself when the disk is full.
      if (!sqlite.capi.sqlite3_get_autocommit(database)) {
        database.exec('ROLLBACK');
      }
      throw error;
    }
  },
  close() {
    finalizeStatements();
    database.close();
    pool.pauseVfs();
  },
};

self.onmessage = async ({ data: { requestId, operation, argument } }) => {
  try {
    self.postMessage({ requestId, result: await operations[operation](argument) });
  } catch (error) {
    self.postMessage({ requestId, error: String(error) });
  }
};
