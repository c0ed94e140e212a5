/** The user's unsynced work by record, across all workspaces, for the badge and the Sync screen. */
import type { Change } from '../api/types';
import type { SqlValue } from '../database/connection';
import type { SqlReader } from '../database/Database';
import { getDefinition } from './definitions';
import { listItemsOfRecords, type OutboxItem, type SyncError } from './outboxRepository';
import { listVisibleRecords, type SyncedRecord } from './serverCopyRepository';
import { listUploadsOfRecord, type Upload, type UploadOwner } from './uploadRepository';

export const UNSYNCED_WORK_TABLES = ['outbox', 'uploads', 'conflicts', 'deletion_notices'];

export interface SyncProblem {
  kind: 'waiting' | 'invalid' | 'rejected' | 'uploadWaiting' | 'uploadFailed';
  error: SyncError;
}

export interface UnsyncedRecord extends UploadOwner {
  /** The record as the user saved it. Null for a logo, and for a record that the device lacks. */
  record: SyncedRecord | null;
  /** Null once only uploads remain. */
  operation: Change['operation'] | null;
  uploads: Upload[];
  problem: SyncProblem | null;
}

export interface UnsyncedCounts {
  /** Records whose work goes out by itself. */
  pendingCount: number;
  /** Records that are held, rejected or have a failed upload. */
  problemCount: number;
}

const WORK_BY_RECORD = `SELECT workspace_id AS workspaceId, entity_type AS entityType,
  entity_id AS entityId, MAX(state <> 'pending') AS hasProblem, MIN(position) AS position FROM (
    SELECT workspace_id, entity_type, entity_id, state, sequence AS position FROM outbox
    UNION ALL
    SELECT workspace_id, entity_type, entity_id, state, rowid FROM uploads
  ) GROUP BY entity_id, entity_type, workspace_id`;

export async function countUnsyncedRecords(reader: SqlReader): Promise<UnsyncedCounts> {
  const [row] = await reader.query<{ recordCount: number; problemCount: number | null }>(
    `SELECT COUNT(*) AS recordCount, SUM(hasProblem) AS problemCount FROM (${WORK_BY_RECORD})`,
  );
  const problemCount = row?.problemCount ?? 0;
  return { pendingCount: (row?.recordCount ?? 0) - problemCount, problemCount };
}

/** Returns the bytes that remain of the uploads that go out by themselves. */
export async function countRemainingBytes(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ byteCount: number }>(
    `SELECT TOTAL(bytes - uploaded_bytes) AS byteCount FROM uploads WHERE state = 'pending'
      AND entity_id NOT IN (SELECT entity_id FROM outbox WHERE state <> 'pending')`,
  );
  return row?.byteCount ?? 0;
}

function findProblem(items: OutboxItem[], uploads: Upload[]): SyncProblem | null {
  for (const { state, error } of items) {
    if (state !== 'pending' && error) {
      return { kind: state, error };
    }
  }
  for (const { state, error } of uploads) {
    if (state !== 'pending' && error) {
      return { kind: state === 'waiting' ? 'uploadWaiting' : 'uploadFailed', error };
    }
  }
  return null;
}

/** Replays the later `items` on the snapshot of the first, so that none of their values is hidden. */
async function loadSavedRecord(
  reader: SqlReader,
  userId: string,
  [first, ...laterItems]: OutboxItem[],
): Promise<SyncedRecord | null> {
  const [row] = await reader.query<{ snapshot: string }>(
    'SELECT snapshot FROM outbox WHERE sequence = CAST(? AS INTEGER)',
    [first?.sequence ?? 0],
  );
  return laterItems.reduce(
    (record, { change }) =>
      getDefinition(change.entity_type).applyChange?.(record, change, userId) ?? record,
    row ? (JSON.parse(row.snapshot) as SyncedRecord | null) : null,
  );
}

async function loadUnsyncedRecord(
  reader: SqlReader,
  userId: string,
  owner: UploadOwner,
): Promise<UnsyncedRecord> {
  const { workspaceId, entityType, entityId } = owner;
  const uploads = await listUploadsOfRecord(reader, entityId);
  let items: OutboxItem[] = [];
  let record: SyncedRecord | null = null;
  if (entityType !== 'workspace') {
    items = await listItemsOfRecords(reader, workspaceId, entityType, [entityId]);
    record =
      items.length > 0
        ? await loadSavedRecord(reader, userId, items)
        : ((await listVisibleRecords(reader, { workspaceId, entityType }, [entityId]))[0] ?? null);
  }
  const operation = items[0]?.change.operation ?? null;
  return {
    workspaceId,
    entityType,
    entityId,
    record,
    operation,
    uploads,
    problem: findProblem(items, uploads),
  };
}

async function selectUnsyncedRecords(
  reader: SqlReader,
  userId: string,
  clause: string,
  parameters: SqlValue[],
): Promise<UnsyncedRecord[]> {
  const owners = await reader.query<UploadOwner>(
    `SELECT * FROM (${WORK_BY_RECORD}) ${clause}`,
    parameters,
  );
  return Promise.all(owners.map(owner => loadUnsyncedRecord(reader, userId, owner)));
}

export function listPendingRecords(
  reader: SqlReader,
  userId: string,
  limit: number,
): Promise<UnsyncedRecord[]> {
  return selectUnsyncedRecords(
    reader,
    userId,
    'WHERE NOT hasProblem ORDER BY position LIMIT CAST(? AS INTEGER)',
    [limit],
  );
}

export function listProblemRecords(
  reader: SqlReader,
  userId: string,
  limit: number,
): Promise<UnsyncedRecord[]> {
  return selectUnsyncedRecords(
    reader,
    userId,
    'WHERE hasProblem ORDER BY position LIMIT CAST(? AS INTEGER)',
    [limit],
  );
}

/** Returns the work in workspaces that the user no longer belongs to. */
export function listOrphanedRecords(
  reader: SqlReader,
  userId: string,
  limit: number,
): Promise<UnsyncedRecord[]> {
  return selectUnsyncedRecords(
    reader,
    userId,
    'WHERE workspaceId NOT IN (SELECT id FROM workspaces) ORDER BY position LIMIT CAST(? AS INTEGER)',
    [limit],
  );
}

export function getUnsyncedEntry(
  reader: SqlReader,
  userId: string,
  workspaceId: string,
  entryId: string,
): Promise<UnsyncedRecord> {
  return loadUnsyncedRecord(reader, userId, {
    workspaceId,
    entityType: 'entry',
    entityId: entryId,
  });
}

export async function hasUnsyncedRows(reader: SqlReader): Promise<boolean> {
  const rows = await reader.query(
    'SELECT 1 FROM outbox UNION ALL SELECT 1 FROM uploads UNION ALL SELECT 1 FROM drafts LIMIT 1',
  );
  return rows.length > 0;
}
