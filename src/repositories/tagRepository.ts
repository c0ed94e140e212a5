import type { Tag } from '../api/types';
import type { SqlReader } from '../database/Database';
import { listRecords, selectRecords } from './recordRepository';

/**
 * Returns the tags by label. The server makes a tag's record, so a tag that only unsynced entries
 * hold is taken from them, with `changed_at` 0.
 */
export async function listTags(reader: SqlReader, workspaceId: string): Promise<Tag[]> {
  const [storedTags, unsyncedEntries] = await Promise.all([
    listRecords(reader, workspaceId, 'tag'),
    selectRecords(reader, 'entry', "WHERE workspace_id = ? AND sync_state <> 'synced'", [
      workspaceId,
    ]),
  ]);
  const unsyncedTags = unsyncedEntries
    .flatMap(entry => entry.content.tags)
    .map((tag): Tag => ({ ...tag, changed_at: 0, color: null, archived: false }));
  const tagsById = new Map([...unsyncedTags, ...storedTags].map(tag => [tag.id, tag]));
  return [...tagsById.values()].sort((first, second) => first.label.localeCompare(second.label));
}
