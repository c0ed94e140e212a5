import { openSqliteConnection, openTestDatabase } from '../../test/support/sqliteConnection';
import { queryByIds } from './Database';
import { migrateDatabase } from './migrations';

function buildRows(count) {
  return Array.from({ length: count }, (_, index) => ({ key: `key ${index}`, value: '1' }));
}

it('commits none of a transaction’s statements when one fails', async () => {
  const database = await openTestDatabase();

  const write = database.write(transaction => {
    transaction.replaceRows('key_values', buildRows(1));
    transaction.replaceRows('key_values', [{ key: 'invalid', value: null }]);
  });

  await expect(write).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_NOTNULL' });
  expect(await database.query('SELECT * FROM key_values')).toEqual([]);
});

it('writes and reads more rows than one statement has parameters', async () => {
  const database = await openTestDatabase();
  const rows = buildRows(2500);

  await database.write(transaction => transaction.replaceRows('key_values', rows));

  const createSql = keys => `SELECT key FROM key_values WHERE value = ? AND key IN (${keys})`;
  expect(
    await queryByIds(
      database,
      createSql,
      ['1'],
      rows.map(row => row.key),
    ),
  ).toHaveLength(2500);
});

it('refuses the database of a newer app, and leaves its data', async () => {
  const connection = openSqliteConnection();
  const statements = [
    'CREATE TABLE kept (a)',
    'INSERT INTO kept VALUES (1)',
    'PRAGMA user_version = 99',
  ];
  await connection.executeBatch(statements.map(sql => ({ sql, parameters: [] })));

  await expect(migrateDatabase(connection)).rejects.toThrow('newer');

  expect(await connection.query('SELECT a FROM kept')).toEqual([{ a: 1 }]);
});
