import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import {
  listComments,
  listUnreadComments,
  type UnreadComment,
} from '../repositories/commentRepository';
import { useWorkspace } from '../store/contexts';
import { markCommentsRead } from '../usecases/comments';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

export function useComments(targetId: string) {
  return useLocalQuery(['comments', targetId], ['comments'], (database, workspaceId) =>
    listComments(database, workspaceId, targetId),
  );
}

/** All rows of a list share one query. */
export function useUnreadComments(targetId: string): UnreadComment[] {
  const { userId } = useWorkspace();
  const { data } = useLocalQuery(
    ['unreadComments'],
    ['comments', 'read_comments'],
    (database, workspaceId) => listUnreadComments(database, workspaceId, userId),
  );
  return useMemo(
    () => data?.filter(comment => comment.target_id === targetId) ?? [],
    [data, targetId],
  );
}

/** Marks the comments of `targetId` as read while they show. Returns those that were unread. */
export function useNewCommentIds(targetId: string): string[] {
  const context = useWorkspace();
  const isFocused = useIsFocused();
  const unreadComments = useUnreadComments(targetId);
  const [newIds, setNewIds] = useState<string[]>([]);
  const markRead = useAction((comments: UnreadComment[]) =>
    markCommentsRead(context, targetId, comments),
  );
  const handleUnreadComments = useEffectEvent((comments: UnreadComment[]) => {
    setNewIds(ids => [...ids, ...comments.map(comment => comment.id)]);
    markRead.run(comments);
  });

  useEffect(() => {
    if (isFocused && unreadComments.length > 0) {
      handleUnreadComments(unreadComments);
    }
  }, [isFocused, unreadComments]);
  return newIds;
}
