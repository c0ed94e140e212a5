import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPlannedPercent, type Now } from '../../domain/tasks/agenda';
import { countCheckedItems } from '../../domain/tasks/checklist';
import { COMPLETE_PERCENT, isOpen } from '../../domain/tasks/status';
import { formatDay } from '../../i18n/format';
import { formatClosedStatus, formatDue, formatPercent } from '../../i18n/taskTexts';
import type { Local } from '../../repositories/recordRepository';
import { createStyles, radius, sizes, spacing, useColors } from '../../theme';
import { UnreadCommentMarker } from '../comments/UnreadCommentMarker';
import { SyncStateIcon } from '../entries/SyncStateIcon';
import { Card, ChoiceMark, Icon, IconButton, Pill, Row, Stack, Text, type IconName } from '../ui';
import { AssigneeAvatar } from './AssigneeAvatar';
import { getTaskAppearance } from './taskAppearance';
import type { Assignee } from './useAssigneeLookup';

const AVATAR_SIZE = 30;

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="muted" />
      <Text variant="caption" color="muted" isNumeric>
        {text}
      </Text>
    </Row>
  );
}

interface TaskCardProps {
  task: Local<'task'>;
  now: Now;
  logbookName?: string;
  /** Left out where every task is the user's own. */
  assignee?: Assignee;
  isSelected: boolean;
  /** Shows `isSelected` as a checkbox. */
  isSelecting: boolean;
  onPress: () => void;
  /** Puts a shortcut where the assignee would be. */
  onAddProgress?: () => void;
}

export function TaskCard(props: TaskCardProps) {
  const { task, now, logbookName, assignee, isSelected, isSelecting, onPress, onAddProgress } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, tone, stripe, barColor } = getTaskAppearance(task, now);
  const colors = useColors();
  const percent = task.last_progress_percent;
  const plannedPercent = isOpen(task) ? getPlannedPercent(task, now.instant) : null;
  const timeLabel = isOpen(task)
    ? formatDue(task.schedule, now.date)
    : `${formatClosedStatus(task)} · ${formatDay(task.closed_at)}`;
  const label = [
    task.title,
    phase === 'overdue' ? t('tasks.detail.overdue', { due: timeLabel }) : timeLabel,
    formatPercent(percent),
    assignee?.name,
    isSelecting && isSelected && t('tasks.selection.isSelected'),
  ];

  return (
    <View>
      <Card
        stripe={stripe}
        isSelected={isSelected}
        accessibilityLabel={label.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.card}
      >
        <Row gap="md">
          {isSelecting && <ChoiceMark control="checkbox" isChecked={isSelected} />}
          <Stack gap="xxs" fill style={onAddProgress && styles.besideShortcut}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {task.title}
            </Text>
            <Row wrap style={styles.facts}>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {logbookName}
              </Text>
              {task.checklist.length > 0 && (
                <Fact
                  icon="checkbox-outline"
                  text={`${countCheckedItems(task.checklist)}/${task.checklist.length}`}
                />
              )}
              {task.repeat && (
                <Fact icon="repeat" text={t(`tasks.repeat.${task.repeat.frequency}`)} />
              )}
              <UnreadCommentMarker targetId={task.id} />
              {task.syncState !== 'synced' && <SyncStateIcon state={task.syncState} />}
            </Row>
          </Stack>
          {assignee && <AssigneeAvatar person={assignee.person} size={AVATAR_SIZE} />}
        </Row>
        <Row gap="md">
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[barColor] }]}
            />
            {plannedPercent !== null && plannedPercent > 0 && plannedPercent < COMPLETE_PERCENT && (
              <View style={[styles.plannedMark, { left: `${plannedPercent}%` }]} />
            )}
          </View>
          <Text variant="captionStrong" color="muted" isNumeric style={styles.percent}>
            {formatPercent(percent)}
          </Text>
          <Pill label={timeLabel} tone={tone} />
        </Row>
      </Card>
      {onAddProgress && (
        <View style={styles.shortcut}>
          <IconButton
            icon="trending-up"
            color="link"
            label={t('tasks.progress.addTo', { title: task.title })}
            onPress={onAddProgress}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: 10, paddingVertical: spacing.md },
  facts: { rowGap: 0, columnGap: 10 },
  track: {
    flex: 1,
    minWidth: 40,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceAlt,
  },
  bar: { height: '100%', borderRadius: radius.full },
  plannedMark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    backgroundColor: colors.muted,
  },
  percent: { flexShrink: 0 },
  besideShortcut: { paddingRight: sizes.touchTarget + spacing.xs },
  shortcut: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.infoTint,
  },
}));
