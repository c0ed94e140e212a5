import { v4 as createId } from 'uuid';

import type { Comment } from '../api/types';
import { listMentionedUserIds, type Mentionable } from '../domain/comments/mentions';
import { AppError } from '../domain/errors';
import { MAX_COMMENT_LENGTH } from '../domain/limits';
import { removeUnstorableCharacters } from '../domain/text';
import { storeReadMarks, type UnreadComment } from '../repositories/commentRepository';
import { listUnreadCommentNotificationIds } from '../repositories/notificationRepository';
import { commitChanges } from '../sync/commitChanges';
import { requirePermission, type ChangeContext } from './context';
import { markNotificationsRead } from './notifications';

export type CommentTarget = Pick<Comment, 'logbook_id' | 'target_type' | 'target_id'>;

/** Saves a comment. `readers` are the people whom it may mention. */
export async function addComment(
  context: ChangeContext,
  target: CommentTarget,
  typedText: string,
  readers: Mentionable[],
): Promise<void> {
  requirePermission(context, 'comment');
  const text = removeUnstorableCharacters(typedText).trim();
  if (text === '' || text.length > MAX_COMMENT_LENGTH) {
    throw new AppError(
      'invalid_input',
      `The comment has ${text.length} characters, outside the range 1 to ${MAX_COMMENT_LENGTH}.`,
    );
  }
  await commitChanges(context, [
    {
      entity_type: 'comment',
      entity_id: createId(),
      operation: 'create_comment',
      fields: { ...target, text, mentioned_user_ids: listMentionedUserIds(text, readers) },
    },
  ]);
}

export async function deleteComment(context: ChangeContext, comment: Comment): Promise<void> {
  requirePermission(context, comment.author_id === context.userId ? 'comment' : 'edit_any_entry');
  await commitChanges(context, [
    { entity_type: 'comment', entity_id: comment.id, operation: 'delete_comment', fields: {} },
  ]);
}

/** Clears the unread marker of an entry or a task, and the inbox items of its comments. */
export async function markCommentsRead(
  context: ChangeContext,
  targetId: string,
  comments: UnreadComment[],
): Promise<void> {
  const { database, workspace } = context;
  await database.write(transaction => storeReadMarks(transaction, comments));
  await markNotificationsRead(
    context,
    await listUnreadCommentNotificationIds(database, workspace.id, targetId),
  );
}
