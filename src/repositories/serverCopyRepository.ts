/** The sync engine's reads and writes of visible rows, and of the server copies behind them. */
import type { EntityType, RecordOf } from '../api/types';
import { queryByIds, type SqlReader, type Transaction } from '../database/Database';
import { getDefinition } from './definitions';
import type { SyncState } from './recordRepository';

export type SyncedRecord = RecordOf<EntityType>;

/** One table's records in one workspace. */
export interface RecordScope {
  workspaceId: string;
  entityType: EntityType;
}

function parseRecords(rows: { data: string }[]): SyncedRecord[] {
  return rows.map(row => JSON.parse(row.data) as SyncedRecord);
}

export async function listVisibleRecords(
  reader: SqlReader,
  scope: RecordScope,
  recordIds: string[],
): Promise<SyncedRecord[]> {
  const { table } = getDefinition(scope.entityType);
  const createSql = (ids: string) =>
    `SELECT data FROM ${table} WHERE workspace_id = ? AND id IN (${ids})`;
  return parseRecords(await queryByIds(reader, createSql, [scope.workspaceId], recordIds));
}

export function storeVisibleRecords(
  transaction: Transaction,
  scope: RecordScope,
  rows: { record: SyncedRecord; syncState: SyncState }[],
): void {
  const definition = getDefinition(scope.entityType);
  transaction.replaceRows(
    definition.table,
    rows.map(({ record, syncState }) => ({
      id: record.id,
      workspace_id: scope.workspaceId,
      changed_at: record.changed_at,
      sync_state: syncState,
      data: JSON.stringify(record),
      ...definition.getColumns?.(record),
    })),
  );
}

export function deleteVisibleRecords(
  transaction: Transaction,
  scope: RecordScope,
  recordIds: string[],
): void {
  const { table } = getDefinition(scope.entityType);
  const createSql = (ids: string) =>
    `DELETE FROM ${table} WHERE workspace_id = ? AND id IN (${ids})`;
  transaction.executeByIds(table, createSql, [scope.workspaceId], recordIds);
}

/** Derives `sync_state` from the outbox, uploads and conflicts as the transaction has left them. */
export function updateSyncStates(
  transaction: Transaction,
  scope: RecordScope,
  recordIds: string[],
): void {
  const { table } = getDefinition(scope.entityType);
  const ownRows = `entity_id = ${table}.id AND entity_type = '${scope.entityType}'`;
  const syncState = `CASE
    WHEN EXISTS (SELECT 1 FROM outbox WHERE ${ownRows} AND state = 'rejected') THEN 'rejected'
    WHEN EXISTS (SELECT 1 FROM outbox WHERE ${ownRows} AND state <> 'pending') THEN 'held'
    WHEN EXISTS (SELECT 1 FROM outbox WHERE ${ownRows}) THEN 'pending'
    WHEN EXISTS (SELECT 1 FROM conflicts WHERE entry_id = ${table}.id) THEN 'conflict'
    WHEN EXISTS (SELECT 1 FROM uploads WHERE ${ownRows} AND state <> 'pending') THEN 'held'
    WHEN EXISTS (SELECT 1 FROM uploads WHERE ${ownRows}) THEN 'pending'
    ELSE 'synced' END`;
  transaction.executeByIds(
    table,
    ids => `UPDATE ${table} SET sync_state = ${syncState}
      WHERE workspace_id = ? AND id IN (${ids}) AND sync_state <> ${syncState}`,
    [scope.workspaceId],
    recordIds,
  );
}

export async function listServerCopies(
  reader: SqlReader,
  scope: RecordScope,
  recordIds: string[],
): Promise<SyncedRecord[]> {
  const createSql = (ids: string) =>
    `SELECT data FROM server_copies WHERE workspace_id = ? AND entity_type = ? AND id IN (${ids})`;
  return parseRecords(
    await queryByIds(reader, createSql, [scope.workspaceId, scope.entityType], recordIds),
  );
}

export function storeServerCopies(
  transaction: Transaction,
  scope: RecordScope,
  records: SyncedRecord[],
): void {
  transaction.replaceRows(
    'server_copies',
    records.map(record => ({
      id: record.id,
      workspace_id: scope.workspaceId,
      entity_type: scope.entityType,
      data: JSON.stringify(record),
    })),
  );
}

export function deleteServerCopies(
  transaction: Transaction,
  scope: RecordScope,
  recordIds: string[],
): void {
  transaction.executeByIds(
    'server_copies',
    ids =>
      `DELETE FROM server_copies WHERE workspace_id = ? AND entity_type = ? AND id IN (${ids})`,
    [scope.workspaceId, scope.entityType],
    recordIds,
  );
}
