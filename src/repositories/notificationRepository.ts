import type { RecordOf } from '../api/types';
import type { SqlReader } from '../database/Database';

export const MAX_INBOX_ITEM_COUNT = 200;

export interface InboxItem extends RecordOf<'notification'> {
  /** Null unless the item announces a comment that this device holds. */
  commentText: string | null;
}

/** Returns the newest items, newest first. */
export async function listInboxItems(reader: SqlReader, workspaceId: string): Promise<InboxItem[]> {
  const rows = await reader.query<{ data: string; comment_data: string | null }>(
    `SELECT notifications.data, comments.data AS comment_data FROM notifications
     LEFT JOIN comments
       ON comments.id = notifications.comment_id AND comments.workspace_id = notifications.workspace_id
     WHERE notifications.workspace_id = ?
     ORDER BY notifications.created_at DESC, notifications.id LIMIT ${MAX_INBOX_ITEM_COUNT}`,
    [workspaceId],
  );
  return rows.map(row => ({
    ...(JSON.parse(row.data) as RecordOf<'notification'>),
    commentText: row.comment_data && (JSON.parse(row.comment_data) as RecordOf<'comment'>).text,
  }));
}

export async function listUnreadNotificationIds(
  reader: SqlReader,
  workspaceId: string,
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    'SELECT id FROM notifications WHERE workspace_id = ? AND is_read = 0',
    [workspaceId],
  );
  return rows.map(row => row.id);
}

/** Returns the unread notifications that announce a comment on the entry or task `targetId`. */
export async function listUnreadCommentNotificationIds(
  reader: SqlReader,
  workspaceId: string,
  targetId: string,
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM notifications WHERE workspace_id = ? AND is_read = 0
     AND comment_id IN (SELECT id FROM comments WHERE target_id = ?)`,
    [workspaceId, targetId],
  );
  return rows.map(row => row.id);
}
