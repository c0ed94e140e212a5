import { useTranslation } from 'react-i18next';

import type { AgendaItem, Now } from '../../domain/tasks/agenda';
import { formatDue, formatPercent } from '../../i18n/taskTexts';
import { createStyles, radius, sizes, spacing, tones, useColors } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';
import { getTaskAppearance } from './taskAppearance';

const PHASE_ICONS: Record<string, IconName | undefined> = {
  overdue: 'alert-circle',
  done: 'checkmark-circle',
};

interface AgendaItemRowProps {
  item: AgendaItem;
  now: Now;
  /** Leaves out the details, for a cell of the grid. */
  isCompact?: boolean;
  onPress: () => void;
}

/** A task of the week view. A projected occurrence has a dashed outline. */
export function AgendaItemRow({
  item: { task, isProjected },
  now,
  isCompact,
  onPress,
}: AgendaItemRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { phase, tone } = getTaskAppearance(task, now);
  const { foreground, tint } = tones[phase === 'upcoming' ? 'info' : tone];
  const color = isProjected ? 'muted' : foreground;
  const icon = isProjected ? 'repeat' : PHASE_ICONS[phase];
  const due =
    phase === 'overdue'
      ? t('tasks.detail.overdue', { due: formatDue(task.schedule, now.date) })
      : task.schedule.due_time;
  const details = isProjected
    ? t('tasks.week.projected')
    : [due, formatPercent(task.last_progress_percent)].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={`${task.title}, ${details}`}
      onPress={() => onPress()}
      style={[
        styles.item,
        isCompact && styles.compact,
        isProjected ? styles.projected : { backgroundColor: colors[tint] },
      ]}
    >
      {icon && <Icon name={icon} size={isCompact ? 14 : 16} color={color} />}
      <Text
        variant={isCompact ? 'badge' : 'secondaryStrong'}
        color={color}
        numberOfLines={2}
        style={styles.title}
      >
        {task.title}
      </Text>
      {!isCompact && (
        <Text variant="caption" color={color} align="right" isNumeric style={styles.details}>
          {details}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  compact: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  projected: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.strongBorder },
  title: { flex: 1 },
  details: { maxWidth: '50%' },
}));
