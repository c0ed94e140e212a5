/** How far each workspace has been pulled. */
import type { EntityType } from '../api/types';
import type { SqlReader, Transaction } from '../database/Database';
import { ENTITY_TYPES, getDefinition } from './definitions';
import type { RecordScope } from './serverCopyRepository';

export interface PullCursor {
  /** Issued by the server, and opaque. */
  since: string;
  accessVersion: number;
  /** Set until a pull from the start has stored its last page. */
  fullPull: { isFirst: boolean; entryCount: number; totalEntryCount: number } | null;
}

export interface RecordKey {
  entityType: EntityType;
  id: string;
}

export async function getCursor(
  reader: SqlReader,
  workspaceId: string,
): Promise<PullCursor | null> {
  const [row] = await reader.query<{ data: string }>(
    'SELECT data FROM pull_cursors WHERE workspace_id = ?',
    [workspaceId],
  );
  return row ? (JSON.parse(row.data) as PullCursor) : null;
}

export function storeCursor(
  transaction: Transaction,
  workspaceId: string,
  cursor: PullCursor,
): void {
  transaction.replaceRows('pull_cursors', [
    { workspace_id: workspaceId, data: JSON.stringify(cursor) },
  ]);
}

export function deleteCursor(transaction: Transaction, workspaceId: string): void {
  transaction.execute('pull_cursors', 'DELETE FROM pull_cursors WHERE workspace_id = ?', [
    workspaceId,
  ]);
}

/** Marks every server copy of the workspace as stale. */
export function markRecordsStale(transaction: Transaction, workspaceId: string): void {
  const sources = [
    'SELECT id, workspace_id, entity_type FROM server_copies WHERE workspace_id = ?',
    ...ENTITY_TYPES.map(
      entityType => `SELECT id, workspace_id, '${entityType}' FROM ${getDefinition(entityType).table}
        WHERE workspace_id = ? AND changed_at > 0`,
    ),
  ];
  for (const source of sources) {
    transaction.execute(
      'stale_records',
      `INSERT OR IGNORE INTO stale_records (id, workspace_id, entity_type) ${source}`,
      [workspaceId],
    );
  }
}

export function unmarkStaleRecords(
  transaction: Transaction,
  scope: RecordScope,
  recordIds: string[],
): void {
  transaction.executeByIds(
    'stale_records',
    ids =>
      `DELETE FROM stale_records WHERE workspace_id = ? AND entity_type = ? AND id IN (${ids})`,
    [scope.workspaceId, scope.entityType],
    recordIds,
  );
}

/** Returns the stale records, and clears their marks. */
export function takeStaleRecords(
  transaction: Transaction,
  workspaceId: string,
): Promise<RecordKey[]> {
  transaction.execute('stale_records', 'DELETE FROM stale_records WHERE workspace_id = ?', [
    workspaceId,
  ]);
  return transaction.query(
    'SELECT entity_type AS entityType, id FROM stale_records WHERE workspace_id = ?',
    [workspaceId],
  );
}
