/** Runs the library's own JavaScript on a stand-in for its native module. */
import { randomUUID } from 'node:crypto';

import Sqlite from 'better-sqlite3';
import { NativeModules } from 'react-native';

import { bindLikeAndroid } from '../../../test/support/oldestSqlite';
import { migrateDatabase } from '../../database/migrations';
import { openSqliteConnection } from './sqliteConnection';

jest.mock('expo-file-system', () => require('../../../test/support/expoFileSystem'));

let sqlite;

function executeStatement({ sql, params }) {
  try {
    const statement = sqlite.prepare(sql).bind(bindLikeAndroid(sql, params));
    return {
      type: 'success',
      result: statement.reader ? { rows: statement.all() } : statement.run(),
    };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

function insertNote(text) {
  return { sql: 'INSERT INTO notes (text) VALUES (?)', parameters: [text] };
}

async function openNotes() {
  const connection = await openSqliteConnection(randomUUID());
  await connection.executeBatch([{ sql: 'CREATE TABLE notes (text UNIQUE)', parameters: [] }]);
  return connection;
}

beforeEach(() => {
  sqlite = new Sqlite(':memory:');
  // Both native modules run every statement of a call, also those after a failed one.
  NativeModules.SQLite = {
    open: jest.fn((_options, succeed) => setImmediate(succeed)),
    close: jest.fn((_options, succeed) => setImmediate(succeed)),
    backgroundExecuteSqlBatch: jest.fn(({ executes }, succeed) =>
      setImmediate(() => succeed(executes.map(executeStatement))),
    ),
  };
});

it('migrates the app’s schema', async () => {
  const connection = await openSqliteConnection(randomUUID());
  await migrateDatabase(connection);
  expect(await connection.query('SELECT COUNT(*) AS count FROM entries')).toEqual([{ count: 0 }]);
});

it('commits a batch', async () => {
  const connection = await openNotes();
  await connection.executeBatch([insertNote('a'), insertNote(null), insertNote(7)]);
  expect(await connection.query('SELECT text FROM notes ORDER BY rowid')).toEqual([
    { text: 'a' },
    { text: null },
    { text: 7 },
  ]);
});

it('commits nothing of a batch in which a statement fails', async () => {
  const connection = await openNotes();
  const batch = [insertNote('a'), insertNote('a'), insertNote('b')];
  await expect(connection.executeBatch(batch)).rejects.toThrow('UNIQUE');
  expect(await connection.query('SELECT text FROM notes')).toEqual([]);
});

it('commits nothing after SQLite has rolled back by itself on a full disk', async () => {
  const connection = await openNotes();
  sqlite.pragma('max_page_count = 8');
  const batch = [insertNote('a'), insertNote('x'.repeat(100_000)), insertNote('b')];
  await expect(connection.executeBatch(batch)).rejects.toMatchObject({
    code: 'device_storage_full',
  });
  expect(await connection.query('SELECT text FROM notes')).toEqual([]);
});

it('hides a running batch from a query', async () => {
  const connection = await openNotes();
  const failure = connection.executeBatch([insertNote('a'), insertNote('a')]).catch(() => null);
  expect(await connection.query('SELECT text FROM notes')).toEqual([]);
  await failure;
});

it('rejects an invalid query and runs the next one', async () => {
  const connection = await openNotes();
  await expect(connection.query('SELECT * FROM absent')).rejects.toThrow('no such table');
  expect(await connection.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

it('rejects when the native call itself fails, which the unpatched library only logs', async () => {
  const connection = await openNotes();
  NativeModules.SQLite.backgroundExecuteSqlBatch.mockImplementation((_options, _succeed, fail) =>
    setImmediate(() => fail('database not open')),
  );
  await expect(connection.executeBatch([insertNote('a')])).rejects.toThrow('database not open');
  await expect(connection.query('SELECT 1')).rejects.toThrow('database not open');
});

it('rejects when the database does not open', async () => {
  NativeModules.SQLite.open.mockImplementation((_options, _succeed, fail) => setImmediate(fail));
  await expect(openSqliteConnection(randomUUID())).rejects.toThrow('Could not open');
});

it('closes after the running query', async () => {
  const connection = await openNotes();
  const rows = connection.query('SELECT 1 AS one');
  await connection.close();
  expect(await rows).toEqual([{ one: 1 }]);
  expect(NativeModules.SQLite.close).toHaveBeenCalledTimes(1);
});

it('rejects a query after closing, which the library would queue for ever', async () => {
  const connection = await openNotes();
  await connection.close();
  await expect(connection.query('SELECT 1')).rejects.toThrow('not open');
});
