/** The editor's unsaved input. It stays on this device. */
import type { SqlReader, Transaction } from '../database/Database';
import { getDraftId, type Draft, type EditorTarget } from '../domain/entries/form';

export async function listDrafts(reader: SqlReader, workspaceId: string): Promise<Draft[]> {
  const rows = await reader.query<{ data: string }>(
    'SELECT data FROM drafts WHERE workspace_id = ? ORDER BY rowid DESC',
    [workspaceId],
  );
  return rows.map(row => JSON.parse(row.data) as Draft);
}

export async function getDraft(
  reader: SqlReader,
  workspaceId: string,
  target: EditorTarget,
): Promise<Draft | null> {
  const drafts = await listDrafts(reader, workspaceId);
  return drafts.find(draft => getDraftId(draft.target) === getDraftId(target)) ?? null;
}

export function storeDraft(transaction: Transaction, workspaceId: string, draft: Draft): void {
  transaction.replaceRows('drafts', [
    { id: getDraftId(draft.target), workspace_id: workspaceId, data: JSON.stringify(draft) },
  ]);
}

export function deleteDraft(
  transaction: Transaction,
  workspaceId: string,
  target: EditorTarget,
): void {
  transaction.execute('drafts', 'DELETE FROM drafts WHERE id = ? AND workspace_id = ?', [
    getDraftId(target),
    workspaceId,
  ]);
}
