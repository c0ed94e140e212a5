import type { ChangeOf, Entry, EntryVersion } from '../api/types';
import type { SqlReader, Transaction } from '../database/Database';

const ACTIONS_BY_OPERATION: Record<ChangeOf<'entry'>['operation'], EntryVersion['action']> = {
  create_entry: 'create',
  update_entry: 'edit',
  restore_entry: 'restore',
  resolve_conflicts: 'resolve',
  delete_entry: 'delete',
  undelete_entry: 'undelete',
};

/** Returns the current version of `entry`. */
export function toVersion(entry: Entry, action?: EntryVersion['action']): EntryVersion {
  const inferredAction = entry.deleted_at ? 'delete' : entry.version === 1 ? 'create' : 'edit';
  return {
    id: entry.version_id,
    entry_id: entry.id,
    version: entry.version,
    action: action ?? inferredAction,
    applied: true,
    unapplied_reason: null,
    editor_id: entry.editor_id,
    client_created_at: entry.edited_at,
    created_at: entry.edited_at,
    content: entry.content,
  };
}

export function storeVersions(
  transaction: Transaction,
  workspaceId: string,
  versions: EntryVersion[],
): void {
  transaction.replaceRows(
    'entry_versions',
    versions.map(version => ({
      id: version.id,
      workspace_id: workspaceId,
      entry_id: version.entry_id,
      data: JSON.stringify(version),
    })),
  );
}

/** Caches the copy that `change` starts from, and stores the version that it makes. */
export function storeLocalVersions(
  transaction: Transaction,
  workspaceId: string,
  change: ChangeOf<'entry'>,
  { before, after }: { before: Entry | null; after: Entry },
): void {
  if (before) {
    transaction.execute(
      'entry_versions',
      'INSERT OR IGNORE INTO entry_versions (id, workspace_id, entry_id, data) VALUES (?, ?, ?, ?)',
      [before.version_id, workspaceId, before.id, JSON.stringify(toVersion(before))],
    );
  }
  if (after.version_id === change.change_id) {
    storeVersions(transaction, workspaceId, [
      toVersion(after, ACTIONS_BY_OPERATION[change.operation]),
    ]);
  }
}

export async function listVersions(reader: SqlReader, entryId: string): Promise<EntryVersion[]> {
  const rows = await reader.query<{ data: string }>(
    'SELECT data FROM entry_versions WHERE entry_id = ?',
    [entryId],
  );
  return rows.map(row => JSON.parse(row.data) as EntryVersion);
}

/** Stores the version that the server made of `change`, unless the device predicted its number. */
export function correctLocalVersion(
  transaction: Transaction,
  workspaceId: string,
  change: ChangeOf<'entry'>,
  serverCopy: Entry,
): void {
  if (
    serverCopy.version_id === change.change_id &&
    serverCopy.version !== change.base_version + 1
  ) {
    storeVersions(transaction, workspaceId, [
      toVersion(serverCopy, ACTIONS_BY_OPERATION[change.operation]),
    ]);
  }
}

export function deleteVersions(transaction: Transaction, versionIds: string[]): void {
  transaction.executeByIds(
    'entry_versions',
    ids => `DELETE FROM entry_versions WHERE id IN (${ids})`,
    [],
    versionIds,
  );
}

export function deleteVersionsOfEntries(transaction: Transaction, entryIds: string[]): void {
  transaction.executeByIds(
    'entry_versions',
    ids => `DELETE FROM entry_versions WHERE entry_id IN (${ids})`,
    [],
    entryIds,
  );
}
