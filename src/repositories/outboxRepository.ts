/** The changes that the server has not settled, in the order of their saves. */
import type { Change, EntityType, RecordOf } from '../api/types';
import { queryByIds, type SqlReader, type Transaction } from '../database/Database';
import type { AppError } from '../domain/errors';

/** The topic of a commit that gives the sync engine something to send. */
export const UNSENT_WORK_TOPIC = 'unsent_work';

export type SyncError = Pick<AppError, 'code' | 'message' | 'details'>;

/**
 * `waiting` is held by a plan limit or by another change, and is tried on every sync. `invalid` is
 * held until the user corrects or retries it.
 */
export type OutboxState = 'pending' | 'waiting' | 'invalid' | 'rejected';

export interface OutboxItem {
  /** Null until the item is stored. */
  sequence: number | null;
  state: OutboxState;
  error: SyncError | null;
  change: Change;
}

export interface NewOutboxItem extends OutboxItem {
  /** The record as the user saved it. */
  snapshot: RecordOf<EntityType> | null;
}

export interface StoredOutboxItem extends OutboxItem {
  sequence: number;
  /** The length of the change's JSON. */
  length: number;
}

interface OutboxRow {
  sequence: number;
  state: OutboxState;
  error: string | null;
  change: string;
}

const ITEM_COLUMNS = 'sequence, state, error, change';

export function serializeError(error: SyncError | null): string | null {
  return (
    error && JSON.stringify({ code: error.code, message: error.message, details: error.details })
  );
}

export function parseError(json: string | null): SyncError | null {
  return json === null ? null : (JSON.parse(json) as SyncError);
}

function parseItem(row: OutboxRow): StoredOutboxItem {
  return {
    sequence: row.sequence,
    state: row.state,
    error: parseError(row.error),
    change: JSON.parse(row.change) as Change,
    length: row.change.length,
  };
}

/** Appends `items`. One that has a `sequence` replaces the item at that index. */
export function storeOutboxItems(
  transaction: Transaction,
  workspaceId: string,
  items: NewOutboxItem[],
): void {
  transaction.replaceRows(
    'outbox',
    items.map(({ sequence, state, error, change, snapshot }) => ({
      sequence,
      change_id: change.change_id,
      workspace_id: workspaceId,
      entity_type: change.entity_type,
      entity_id: change.entity_id,
      state,
      error: serializeError(error),
      change: JSON.stringify(change),
      snapshot: JSON.stringify(snapshot),
    })),
  );
}

export function updateOutboxItem(transaction: Transaction, item: OutboxItem): void {
  transaction.execute(
    'outbox',
    'UPDATE outbox SET change_id = ?, state = ?, error = ?, change = ? WHERE sequence = ?',
    [
      item.change.change_id,
      item.state,
      serializeError(item.error),
      JSON.stringify(item.change),
      item.sequence,
    ],
  );
}

export function deleteOutboxItems(transaction: Transaction, items: OutboxItem[]): void {
  transaction.executeByIds(
    'outbox',
    sequences => `DELETE FROM outbox WHERE sequence IN (${sequences})`,
    [],
    items.map(item => item.sequence),
  );
}

export async function listItemsOfRecords(
  reader: SqlReader,
  workspaceId: string,
  entityType: EntityType,
  entityIds: string[],
): Promise<StoredOutboxItem[]> {
  const rows = await queryByIds<OutboxRow>(
    reader,
    ids => `SELECT ${ITEM_COLUMNS} FROM outbox
      WHERE workspace_id = ? AND entity_type = ? AND entity_id IN (${ids}) ORDER BY sequence`,
    [workspaceId, entityType],
    entityIds,
  );
  return rows.map(parseItem);
}

/** Returns the next `limit` items after `afterSequence` that are not rejected. */
export async function listUnsettledItems(
  reader: SqlReader,
  workspaceId: string,
  afterSequence: number,
  limit: number,
): Promise<StoredOutboxItem[]> {
  const rows = await reader.query<OutboxRow>(
    `SELECT ${ITEM_COLUMNS} FROM outbox
      WHERE workspace_id = ? AND sequence > CAST(? AS INTEGER) AND state <> 'rejected'
      ORDER BY sequence LIMIT CAST(? AS INTEGER)`,
    [workspaceId, afterSequence, limit],
  );
  return rows.map(parseItem);
}

export async function listWorkspaceIdsToPush(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ workspace_id: string }>(
    `SELECT DISTINCT workspace_id FROM outbox WHERE state IN ('pending', 'waiting')`,
  );
  return rows.map(row => row.workspace_id);
}
