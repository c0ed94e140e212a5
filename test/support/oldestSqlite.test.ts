import { openSqliteConnection } from './sqliteConnection';

describe('the SQLite connection of every test', () => {
  it.each([
    'INSERT INTO t VALUES (1) ON CONFLICT (a) DO UPDATE SET a = 2',
    'DELETE FROM t RETURNING a',
    'SELECT SUM(a) OVER (ORDER BY a) FROM t',
    'SELECT COUNT(*) FILTER (WHERE a > 1) FROM t',
    'SELECT a FROM t WHERE (a, b) < (1, 2)',
    "SELECT json_extract(a, '$.b') FROM t",
    'CREATE VIRTUAL TABLE s USING fts5(a)',
    'ALTER TABLE t DROP COLUMN a',
  ])('rejects %s, which Android 7 cannot run', async sql => {
    await expect(openSqliteConnection().query(sql)).rejects.toThrow('SQLite 3.9');
  });

  it('rejects a thousand parameters', async () => {
    const parameters = Array(1000).fill('a');
    const sql = `SELECT 1 WHERE 'a' IN (${parameters.map(() => '?')})`;
    await expect(openSqliteConnection().query(sql, parameters)).rejects.toThrow('999');
  });

  it('binds the numbers and nulls of a SELECT as text', async () => {
    const rows = await openSqliteConnection().query('SELECT ? AS number, ? AS absent', [7, null]);
    expect(rows).toEqual([{ number: '7', absent: '' }]);
  });
});
