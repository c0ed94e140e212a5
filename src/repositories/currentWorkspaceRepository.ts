import type { Database, SqlReader } from '../database/Database';
import { getValue, setValue } from './keyValueRepository';

const KEY = 'currentWorkspaceId';

export function getCurrentWorkspaceId(reader: SqlReader): Promise<string | null> {
  return getValue<string>(reader, KEY);
}

export function setCurrentWorkspaceId(database: Database, workspaceId: string): Promise<void> {
  return database.write(transaction => setValue(transaction, KEY, workspaceId));
}
