import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { splitMentions } from '../../domain/comments/mentions';
import { useAction } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useMembers';
import { formatDayAndTime } from '../../i18n/format';
import type { Local } from '../../repositories/recordRepository';
import { useWorkspace } from '../../store/contexts';
import { requestConfirmation } from '../../store/feedbackStore';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { deleteComment } from '../../usecases/comments';
import { Avatar, Card, Icon, Notice, Pill, Row, Stack, Text, Touchable } from '../ui';

interface CommentCardProps {
  comment: Local<'comment'>;
  /** True if the user had not seen the comment before opening this screen. */
  isNew: boolean;
}

export function CommentCard({ comment, isNew }: CommentCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const context = useWorkspace();
  const { getPerson } = useMembers();
  const author = getPerson(comment.author_id);
  const segments = splitMentions(comment.text, comment.mentioned_user_ids.map(getPerson));
  const isRefused = comment.syncState === 'held' || comment.syncState === 'rejected';
  const canDelete = context.can(author.id === context.userId ? 'comment' : 'edit_any_entry');

  const remove = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('comments.delete.title'),
      message: t('comments.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteComment(context, comment);
    }
  });

  return (
    <Row align="flex-start">
      <Avatar person={author} size={30} />
      <Card style={styles.card}>
        <Row align="flex-start" gap="none">
          <Stack gap="xxs" fill>
            <Row gap="xs" wrap>
              <Text variant="captionStrong" color="secondary">
                {author.display_name}
              </Text>
              <Text variant="caption" color="muted">
                · {formatDayAndTime(comment.created_at)}
              </Text>
              {comment.syncState === 'pending' && (
                <Icon
                  name="cloud-upload-outline"
                  size={15}
                  color="warning"
                  label={t('comments.pending')}
                />
              )}
              {isNew && <Pill tone="info" label={t('comments.new')} />}
            </Row>
            <Text selectable>
              {segments.map(({ text, userIds }, index) =>
                userIds.length === 0 ? (
                  text
                ) : (
                  <Text
                    key={index}
                    variant="bodyStrong"
                    color="link"
                    style={userIds.includes(context.userId) && styles.ownMention}
                  >
                    {text}
                  </Text>
                ),
              )}
            </Text>
          </Stack>
          {canDelete && !isRefused && (
            <Touchable
              aria-label={t('comments.delete.action', { name: author.display_name })}
              onPress={() => remove.run()}
              style={styles.deleteButton}
            >
              <Icon name="trash-outline" size={16} color="muted" />
            </Touchable>
          )}
        </Row>
        {isRefused && (
          <Notice
            tone="warning"
            message={t('comments.refused')}
            action={{
              label: t('comments.seeReason'),
              onPress: () => navigation.navigate('SyncStatus'),
            }}
          />
        )}
      </Card>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  card: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
  ownMention: { backgroundColor: colors.infoTint },
  deleteButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    marginTop: -10,
    marginRight: -spacing.md,
  },
}));
