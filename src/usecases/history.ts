import type { ApiClient } from '../api/client';
import type { Conflict, Entry } from '../api/types';
import { getRestoredContent, type HistoryItem } from '../domain/entries/history';
import { requireValidContent } from '../domain/entries/validation';
import { getFieldEdits } from '../domain/fieldEdits';
import { getRecord } from '../repositories/recordRepository';
import { storeVersions } from '../repositories/versionRepository';
import { commitChanges } from '../sync/commitChanges';
import { requirePermission, type ChangeContext } from './context';
import { loadChangeableEntry } from './entries';

/** Caches the versions that the server has, so that History also shows them offline. */
export async function downloadVersions(
  { api, database, workspace }: ChangeContext & { api: ApiClient },
  entryId: string,
): Promise<void> {
  const versions = await api.request(
    'get',
    '/workspaces/{workspace_id}/entries/{entry_id}/versions',
    {
      path: { workspace_id: workspace.id, entry_id: entryId },
    },
  );
  await database.write(async transaction => {
    // The user may have lost access to the entry during the request.
    if (await getRecord(transaction, workspace.id, 'entry', entryId)) {
      storeVersions(transaction, workspace.id, versions);
    }
  });
}

/** Adds a new version with the content of `item`. */
export async function restoreVersion(context: ChangeContext, item: HistoryItem): Promise<void> {
  const entry = await loadChangeableEntry(context, item.version.entry_id);
  if (entry.deleted_at !== null) {
    requirePermission(context, 'edit_any_entry');
  }
  const content = getRestoredContent(entry.content, item);
  requireValidContent(content);
  await commitChanges(context, [
    {
      entity_type: 'entry',
      entity_id: entry.id,
      operation: 'restore_entry',
      fields: getFieldEdits(entry.content, content),
    },
  ]);
}

/** Closes `conflicts`. Those in `ownChoices` take the user's value, and the rest keep that of `entry`. */
export async function resolveConflicts(
  context: ChangeContext,
  entry: Entry,
  conflicts: Conflict[],
  ownChoices: Conflict[],
): Promise<void> {
  const ownValues = Object.fromEntries(
    ownChoices.map(({ field, content }) => [field, content[field]]),
  );
  const content = { ...entry.content, ...ownValues };
  if (ownChoices.length > 0) {
    await loadChangeableEntry(context, entry.id);
    requireValidContent(content);
  }
  const fields = {
    conflict_ids: conflicts.map(conflict => conflict.id),
    edits: getFieldEdits(entry.content, content),
  };
  await commitChanges(context, [
    { entity_type: 'entry', entity_id: entry.id, operation: 'resolve_conflicts', fields },
  ]);
}
