/** Reads of visible records that every feature shares. */
import type { EntityType, RecordOf } from '../api/types';
import type { SqlValue } from '../database/connection';
import type { SqlReader } from '../database/Database';
import { RECORD_DEFINITIONS } from './definitions';

/** `pending` lasts until the record's changes are accepted and its media has uploaded. */
export type SyncState = 'synced' | 'pending' | 'held' | 'rejected' | 'conflict';

export type Local<Type extends EntityType> = RecordOf<Type> & { syncState: SyncState };

/** Returns the records that `clause` selects. It follows `FROM <table>`, and may order and limit. */
export async function selectRecords<Type extends EntityType>(
  reader: SqlReader,
  entityType: Type,
  clause: string,
  parameters: SqlValue[],
): Promise<Local<Type>[]> {
  const { table } = RECORD_DEFINITIONS[entityType];
  const rows = await reader.query<{ data: string; sync_state: SyncState }>(
    `SELECT ${table}.data, ${table}.sync_state FROM ${table} ${clause}`,
    parameters,
  );
  return rows.map(row => ({
    ...(JSON.parse(row.data) as RecordOf<Type>),
    syncState: row.sync_state,
  }));
}

export function listRecords<Type extends EntityType>(
  reader: SqlReader,
  workspaceId: string,
  entityType: Type,
): Promise<Local<Type>[]> {
  return selectRecords(reader, entityType, 'WHERE workspace_id = ?', [workspaceId]);
}

export async function getRecord<Type extends EntityType>(
  reader: SqlReader,
  workspaceId: string,
  entityType: Type,
  id: string,
): Promise<Local<Type> | null> {
  const [record] = await selectRecords(reader, entityType, 'WHERE id = ? AND workspace_id = ?', [
    id,
    workspaceId,
  ]);
  return record ?? null;
}
