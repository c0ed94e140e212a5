import moment from 'moment';

import type { Comment } from '../api/types';
import type { SqlReader, Transaction } from '../database/Database';
import { selectRecords, type Local } from './recordRepository';

/** Read marks stay on the device. Without this limit, a new device would show all history as unread. */
const UNREAD_WINDOW_DAYS = 14;

export interface UnreadComment extends Pick<Comment, 'id' | 'target_id' | 'created_at'> {}

function getUnreadWindowStart(): string {
  return moment().subtract(UNREAD_WINDOW_DAYS, 'days').toISOString();
}

/** Returns the comments of an entry or a task, oldest first. */
export function listComments(
  reader: SqlReader,
  workspaceId: string,
  targetId: string,
): Promise<Local<'comment'>[]> {
  return selectRecords(
    reader,
    'comment',
    'INDEXED BY comments_by_target WHERE target_id = ? AND workspace_id = ? ORDER BY created_at, id',
    [targetId, workspaceId],
  );
}

/** Returns the recent comments of others that this device has not shown to `userId`. */
export function listUnreadComments(
  reader: SqlReader,
  workspaceId: string,
  userId: string,
): Promise<UnreadComment[]> {
  return reader.query<UnreadComment>(
    `SELECT id, target_id, created_at FROM comments
     WHERE workspace_id = ? AND created_at > ? AND author_id <> ?
       AND id NOT IN (SELECT id FROM read_comments)`,
    [workspaceId, getUnreadWindowStart(), userId],
  );
}

export function storeReadMarks(transaction: Transaction, comments: UnreadComment[]): void {
  transaction.execute('read_comments', 'DELETE FROM read_comments WHERE created_at <= ?', [
    getUnreadWindowStart(),
  ]);
  transaction.replaceRows(
    'read_comments',
    comments.map(({ id, created_at }) => ({ id, created_at })),
  );
}
