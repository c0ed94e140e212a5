import type { SqlConnection } from './connection';
import { ACCOUNT_SCHEMA } from './schema/account';
import { ENTRY_SCHEMA } from './schema/entries';
import { HISTORY_SCHEMA } from './schema/history';
import { REPORT_SCHEMA } from './schema/reports';
import { SIGNATURE_SCHEMA } from './schema/signatures';
import { SYNC_SCHEMA } from './schema/sync';
import { TASK_SCHEMA } from './schema/tasks';
import { TEAM_SCHEMA } from './schema/team';

/** The statements of each format version, in order. A released version never changes. */
const MIGRATIONS: string[][] = [
  [
    ...ACCOUNT_SCHEMA,
    ...SYNC_SCHEMA,
    ...ENTRY_SCHEMA,
    ...HISTORY_SCHEMA,
    ...TEAM_SCHEMA,
    ...TASK_SCHEMA,
    ...SIGNATURE_SCHEMA,
    ...REPORT_SCHEMA,
  ],
];

/** Upgrades the database in one transaction. On a failure it rejects, and the data is untouched. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} is newer than this app's ${MIGRATIONS.length}.`);
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await connection.executeBatch(statements.map(sql => ({ sql, parameters: [] })));
  }
}
