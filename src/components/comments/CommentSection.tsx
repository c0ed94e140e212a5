import type { Comment } from '../../api/types';

/** The comments of an entry or a task, and the box to write one. */
export function CommentSection(_props: {
  targetType: Comment['target_type'];
  targetId: string;
  logbookId: string;
}) {
  return null;
}
