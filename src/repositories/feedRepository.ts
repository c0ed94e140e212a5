/** The activity feed: the latest change of each entry, the comments and the activity records. */
import type { Comment, Entry, RecordOf, Task } from '../api/types';
import type { SqlValue } from '../database/connection';
import { createPlaceholders, type SqlReader } from '../database/Database';
import { RECORD_DEFINITIONS } from './definitions';
import { selectRecords, type Local } from './recordRepository';

export const FEED_PAGE_SIZE = 40;

export interface FeedFilter {
  actorId: string | null;
  logbookId: string | null;
}

export interface FeedCursor {
  at: string;
  id: string;
}

export type FeedItem = FeedCursor & { actorId: string; logbookId: string | null } & (
    | { type: 'entry'; entry: Entry }
    | { type: 'comment'; comment: Comment; target: Entry | Task | null }
    | { type: 'activity'; activity: RecordOf<'activity'> }
  );

const SOURCE_COLUMNS = {
  entry: { time: 'edited_at', actor: 'editor_id' },
  comment: { time: 'created_at', actor: 'author_id' },
  activity: { time: 'created_at', actor: 'actor_id' },
};

function selectPage<Type extends keyof typeof SOURCE_COLUMNS>(
  reader: SqlReader,
  workspaceId: string,
  entityType: Type,
  filter: FeedFilter,
  cursor: FeedCursor | null,
): Promise<Local<Type>[]> {
  const { time, actor } = SOURCE_COLUMNS[entityType];
  const conditions = ['workspace_id = ?'];
  const parameters: SqlValue[] = [workspaceId];
  if (filter.actorId) {
    conditions.push(`${actor} = ?`);
    parameters.push(filter.actorId);
  }
  if (filter.logbookId) {
    conditions.push('logbook_id = ?');
    parameters.push(filter.logbookId);
  }
  if (cursor) {
    conditions.push(`${time} <= ? AND (${time} < ? OR id < ?)`);
    parameters.push(cursor.at, cursor.at, cursor.id);
  }
  return selectRecords(
    reader,
    entityType,
    `INDEXED BY ${RECORD_DEFINITIONS[entityType].table}_by_feed_order
     WHERE ${conditions.join(' AND ')} ORDER BY ${time} DESC, id DESC LIMIT ${FEED_PAGE_SIZE}`,
    parameters,
  );
}

async function loadTargets(
  reader: SqlReader,
  workspaceId: string,
  comments: Comment[],
): Promise<Map<string, Entry | Task>> {
  // The plus sign keeps the planner on the primary key, and off the indexes by workspace.
  const clause = `WHERE id IN (${createPlaceholders(comments.length)}) AND +workspace_id = ?`;
  const parameters = [...comments.map(comment => comment.target_id), workspaceId];
  const entries = await selectRecords(reader, 'entry', clause, parameters);
  const tasks = await selectRecords(reader, 'task', clause, parameters);
  return new Map([...entries, ...tasks].map(target => [target.id, target]));
}

/** Returns the items that follow `cursor`, newest first. */
export async function listFeedPage(
  reader: SqlReader,
  workspaceId: string,
  filter: FeedFilter,
  cursor: FeedCursor | null,
): Promise<FeedItem[]> {
  const [entries, comments, activities] = await Promise.all([
    selectPage(reader, workspaceId, 'entry', filter, cursor),
    selectPage(reader, workspaceId, 'comment', filter, cursor),
    selectPage(reader, workspaceId, 'activity', filter, cursor),
  ]);
  const targets = await loadTargets(reader, workspaceId, comments);
  const items: FeedItem[] = [
    ...entries.map(entry => ({
      type: 'entry' as const,
      id: entry.id,
      at: entry.edited_at,
      actorId: entry.editor_id,
      logbookId: entry.logbook_id,
      entry,
    })),
    ...comments.map(comment => ({
      type: 'comment' as const,
      id: comment.id,
      at: comment.created_at,
      actorId: comment.author_id,
      logbookId: comment.logbook_id,
      comment,
      target: targets.get(comment.target_id) ?? null,
    })),
    ...activities.map(activity => ({
      type: 'activity' as const,
      id: activity.id,
      at: activity.created_at,
      actorId: activity.actor_id,
      logbookId: activity.logbook_id,
      activity,
    })),
  ];
  return items
    .sort((first, second) => (first.at + first.id < second.at + second.id ? 1 : -1))
    .slice(0, FEED_PAGE_SIZE);
}
