import type { Workspace } from '../api/types';
import type { SqlReader, Transaction } from '../database/Database';

export async function listWorkspaces(reader: SqlReader): Promise<Workspace[]> {
  const rows = await reader.query<{ data: string }>('SELECT data FROM workspaces');
  return rows
    .map(row => JSON.parse(row.data) as Workspace)
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function storeWorkspace(transaction: Transaction, workspace: Workspace): void {
  transaction.replaceRows('workspaces', [{ id: workspace.id, data: JSON.stringify(workspace) }]);
}

export async function getWorkspace(reader: SqlReader, id: string): Promise<Workspace | null> {
  const [row] = await reader.query<{ data: string }>('SELECT data FROM workspaces WHERE id = ?', [
    id,
  ]);
  return row ? (JSON.parse(row.data) as Workspace) : null;
}

export function deleteWorkspace(transaction: Transaction, id: string): void {
  transaction.execute('workspaces', 'DELETE FROM workspaces WHERE id = ?', [id]);
}
