import type { Database, SqlReader } from '../database/Database';
import { getValue, setValue } from './keyValueRepository';

const KEY = 'currentWorkspaceId';

export function getCurrentWorkspaceId(reader: SqlReader): Promise<string | null> {
  return getValue<string>(reader, KEY);
}

export function setCurrentWorkspaceId(database: Database, workspaceId: string): Promise<void> {
  return database.write(transaction => setValue(transaction, KEY, workspaceId));
}

/** The tables of the records that a link can name. */
export const LINKED_TABLES = ['logbooks', 'entries', 'tasks'];

/** Returns the ID of the user's workspace that holds `recordId`, if exactly one does. */
export async function findWorkspaceOfRecord(
  reader: SqlReader,
  recordId: string,
): Promise<string | null> {
  const holders = LINKED_TABLES.map(table => `SELECT workspace_id FROM ${table} WHERE id = ?`);
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM workspaces WHERE id IN (${holders.join(' UNION ')})`,
    LINKED_TABLES.map(() => recordId),
  );
  return rows.length === 1 ? (rows[0]?.id ?? null) : null;
}
