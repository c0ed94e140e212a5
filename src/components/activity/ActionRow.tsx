import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordMap } from '../../hooks/useLocalQuery';
import type { ActionDescription, ActionKind } from '../../i18n/activityTexts';
import { formatTime } from '../../i18n/format';
import { createStyles, radius, spacing, type Tone } from '../../theme';
import { Avatar, IconTile, Stack, Text, Touchable, type IconName, type Person } from '../ui';

const KIND_ICONS: Record<ActionKind, [IconName, Tone]> = {
  entry_added: ['add', 'info'],
  entry_edited: ['pencil', 'neutral'],
  entry_deleted: ['trash', 'danger'],
  correction_proposed: ['pencil', 'warning'],
  commented: ['chatbubble', 'info'],
  mentioned: ['at', 'info'],
  task_assigned: ['checkbox', 'info'],
  task_completed: ['checkmark-done', 'success'],
  signature_requested: ['ribbon', 'warning'],
  signature_signed: ['ribbon', 'success'],
  signature_declined: ['close', 'danger'],
  member_joined: ['person-add', 'violet'],
  member_left: ['person-remove', 'neutral'],
  member_removed: ['person-remove', 'neutral'],
  role_changed: ['key', 'violet'],
  access_changed: ['key', 'violet'],
};
const MAX_EXCERPT_LENGTH = 300;

interface ActionRowProps {
  actor: Person;
  description: ActionDescription;
  at: string;
  logbookId: string | null;
  isUnread?: boolean;
  onPress?: () => void;
}

/** What one person did, in the activity feed or the inbox. */
export function ActionRow({
  actor,
  description,
  at,
  logbookId,
  isUnread,
  onPress,
}: ActionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const logbook = useRecordMap('logbook').get(logbookId ?? '');
  const { kind, headline, subject, excerpt } = description;
  const [icon, tone] = KIND_ICONS[kind];

  const content = (
    <>
      <View>
        <Avatar person={actor} />
        <View style={styles.kindIcon}>
          <IconTile name={icon} tone={tone} size={24} />
        </View>
      </View>
      <Stack gap="xxs" fill>
        <Text variant="secondary" color="secondary">
          {headline}
        </Text>
        {subject ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        {excerpt ? (
          <Text variant="secondary" numberOfLines={2} style={styles.excerpt}>
            {excerpt.slice(0, MAX_EXCERPT_LENGTH)}
          </Text>
        ) : null}
        <Text variant="caption" color="muted" numberOfLines={1}>
          {logbook ? `${formatTime(at)} · ${logbook.name}` : formatTime(at)}
        </Text>
      </Stack>
      {isUnread && <View role="img" aria-label={t('activity.unread')} style={styles.unreadDot} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  kindIcon: {
    position: 'absolute',
    right: -10,
    bottom: -14,
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  excerpt: {
    marginVertical: spacing.xxs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.strongBorder,
  },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.link,
  },
}));
