/** Search on the device. `contracts/search.json` keeps its matches equal to the server's. */
import type { Comment, Entry, Media } from '../api/types';
import { queryByIds, type SqlReader } from '../database/Database';
import type { EntryFilter } from '../domain/entries/filter';
import type { DeviceCopy, SearchHit } from '../domain/search/hits';
import { listSearchTerms } from '../domain/search/terms';
import {
  buildEntryCondition,
  createCondition,
  joinConditions,
  type SqlCondition,
} from './entryFilterSql';
import { countEntries, listEntryPage, type EntryCursor } from './entryRepository';

export const SEARCH_TABLES = ['entries', 'comments', 'media'];

export interface SearchPage {
  hits: SearchHit[];
  /** Null on the last page. */
  nextCursor: EntryCursor | null;
}

// `instr` has no wildcards, so `%` and `_` stay text. A transcript counts only while its entry
// still holds the clip.
const CONTAINS_TERM = `instr(entries.search_text, ?) > 0
  OR entries.id IN (
    SELECT target_id FROM comments WHERE workspace_id = ? AND instr(search_text, ?) > 0
  )
  OR entries.id IN (
    SELECT owner.id FROM media
    CROSS JOIN entries AS owner ON owner.id = media.entry_id AND owner.workspace_id = media.workspace_id
    WHERE media.workspace_id = ? AND instr(media.search_text, ?) > 0 AND instr(owner.data, media.id) > 0
  )`;

/** Selects the entries that match all of `filter`, its text included. */
export function buildSearchCondition(workspaceId: string, filter: EntryFilter): SqlCondition {
  return joinConditions([
    buildEntryCondition(workspaceId, filter),
    ...listSearchTerms(filter.text).map(term =>
      createCondition(CONTAINS_TERM, term, workspaceId, term, workspaceId, term),
    ),
  ]);
}

async function listByEntryIds<Item>(
  reader: SqlReader,
  workspaceId: string,
  table: 'comments' | 'media',
  entries: Entry[],
): Promise<Item[]> {
  const column = table === 'comments' ? 'target_id' : 'entry_id';
  const rows = await queryByIds<{ data: string }>(
    reader,
    ids => `SELECT data FROM ${table}
      WHERE workspace_id = ? AND search_text <> '' AND ${column} IN (${ids})`,
    [workspaceId],
    entries.map(entry => entry.id),
  );
  return rows.map(row => JSON.parse(row.data) as Item);
}

export async function listSearchPage(
  reader: SqlReader,
  workspaceId: string,
  filter: EntryFilter,
  cursor: EntryCursor | null = null,
): Promise<SearchPage> {
  const condition = buildSearchCondition(workspaceId, filter);
  const { entries, nextCursor } = await listEntryPage(reader, condition, cursor);
  const [comments, clips] = await Promise.all([
    listByEntryIds<Comment>(reader, workspaceId, 'comments', entries),
    listByEntryIds<Media>(reader, workspaceId, 'media', entries),
  ]);
  const transcripts = new Map(clips.map(clip => [clip.id, clip.transcript]));
  const hits = entries.map(entry => ({
    entry,
    related_texts: [
      ...comments.filter(comment => comment.target_id === entry.id).map(comment => comment.text),
      ...entry.content.attachments.flatMap(attachment => transcripts.get(attachment.id) ?? []),
    ],
  }));
  return { hits, nextCursor };
}

export function countMatches(
  reader: SqlReader,
  workspaceId: string,
  filter: EntryFilter,
): Promise<number> {
  return countEntries(reader, buildSearchCondition(workspaceId, filter));
}

/** Counts the matches that the server cannot have as the device shows them until the user acts. */
export function countBlockedMatches(
  reader: SqlReader,
  workspaceId: string,
  filter: EntryFilter,
): Promise<number> {
  // The first term lets SQLite use the partial index of unsynced entries.
  const isBlocked = createCondition(
    "entries.sync_state <> 'synced' AND entries.sync_state <> 'pending'",
  );
  return countEntries(
    reader,
    joinConditions([isBlocked, buildSearchCondition(workspaceId, filter)]),
  );
}

export async function getDeviceCopies(
  reader: SqlReader,
  workspaceId: string,
  entryIds: string[],
): Promise<Record<string, DeviceCopy>> {
  const rows = await queryByIds<{ id: string; changed_at: number; sync_state: string }>(
    reader,
    ids =>
      `SELECT id, changed_at, sync_state FROM entries WHERE workspace_id = ? AND id IN (${ids})`,
    [workspaceId],
    entryIds,
  );
  return Object.fromEntries(
    rows.map(row => [row.id, { changedAt: row.changed_at, isSynced: row.sync_state === 'synced' }]),
  );
}
