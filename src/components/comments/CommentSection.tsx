import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Comment, Member } from '../../api/types';
import { hasPermission } from '../../domain/permissions';
import { useComments, useNewCommentIds } from '../../hooks/useComments';
import { useRecord } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { useTask } from '../../hooks/useTasks';
import { useWorkspace } from '../../store/contexts';
import { Button, ErrorNotice, Section } from '../ui';
import { CommentCard } from './CommentCard';
import { CommentComposer } from './CommentComposer';

const COMMENT_PAGE_SIZE = 20;

interface CommentSectionProps {
  targetType: Comment['target_type'];
  targetId: string;
  logbookId: string;
}

/** Returns the other people who can read the target: for a task, the admins and its assignee. */
function useOtherReaders({ targetType, targetId, logbookId }: CommentSectionProps): Member[] {
  const { userId } = useWorkspace();
  const { listLogbookMembers } = useMembers();
  const { data: task } = useTask(targetType === 'task' ? targetId : null);
  return listLogbookMembers(logbookId).filter(
    member =>
      member.id !== userId &&
      (targetType === 'entry' ||
        member.id === task?.assignee_id ||
        hasPermission(member.role, 'manage_tasks')),
  );
}

/** The comments of an entry or a task, and the box to write one. */
export function CommentSection(props: CommentSectionProps) {
  const { targetType, targetId, logbookId } = props;
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { data: comments = [], error } = useComments(targetId);
  const { data: entry } = useRecord('entry', targetType === 'entry' ? targetId : null);
  const newCommentIds = useNewCommentIds(targetId);
  const readers = useOtherReaders(props);
  const [visibleCount, setVisibleCount] = useState(COMMENT_PAGE_SIZE);
  const canComment = can('comment') && !entry?.deleted_at;

  if (comments.length === 0 && !canComment && !error) {
    return null;
  }
  return (
    <Section
      title={
        comments.length > 0
          ? t('comments.titleWithCount', { total: comments.length })
          : t('comments.title')
      }
    >
      <ErrorNotice error={error} />
      {comments.length > visibleCount && (
        <Button
          variant="link"
          size="compact"
          label={t('comments.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + COMMENT_PAGE_SIZE)}
        />
      )}
      {comments.slice(-visibleCount).map(comment => (
        <CommentCard
          key={comment.id}
          comment={comment}
          isNew={newCommentIds.includes(comment.id)}
        />
      ))}
      {canComment && (
        <CommentComposer
          target={{ target_type: targetType, target_id: targetId, logbook_id: logbookId }}
          readers={readers}
        />
      )}
    </Section>
  );
}
