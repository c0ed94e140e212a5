/** Notices that the user edited an entry which someone else had deleted. */
import type { Entry } from '../api/types';
import type { SqlReader, Transaction } from '../database/Database';

/** `deletedEntry` is the server copy, so its `editor_id` names who deleted it. */
export function storeDeletionNotice(
  transaction: Transaction,
  workspaceId: string,
  deletedEntry: Entry,
): void {
  transaction.replaceRows('deletion_notices', [
    { entry_id: deletedEntry.id, workspace_id: workspaceId, data: JSON.stringify(deletedEntry) },
  ]);
}

export async function listDeletionNotices(
  reader: SqlReader,
  workspaceId: string,
): Promise<Entry[]> {
  const rows = await reader.query<{ data: string }>(
    'SELECT data FROM deletion_notices WHERE workspace_id = ?',
    [workspaceId],
  );
  return rows.map(row => JSON.parse(row.data) as Entry);
}

export function deleteDeletionNotices(transaction: Transaction, entryIds: string[]): void {
  transaction.executeByIds(
    'deletion_notices',
    ids => `DELETE FROM deletion_notices WHERE entry_id IN (${ids})`,
    [],
    entryIds,
  );
}
