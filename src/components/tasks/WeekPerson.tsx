import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AgendaItem, Now, PersonWeek } from '../../domain/tasks/agenda';
import { radius, sizes } from '../../theme';
import { Pill, Row, Stack, Text, Touchable } from '../ui';
import { AssigneeAvatar } from './AssigneeAvatar';
import type { Assignee } from './useAssigneeLookup';

export type WeekRow = PersonWeek & { assignee: Assignee };

/** What the agenda and the grid both receive. */
export interface WeekLayoutProps {
  rows: WeekRow[];
  dates: string[];
  now: Now;
  onOpenTask: (taskId: string) => void;
  onAddTask: (row: WeekRow, date: string) => void;
  onShowItems: (title: string, items: AgendaItem[]) => void;
}

export function WeekPerson({ row }: { row: WeekRow }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.person}>
      <AssigneeAvatar person={row.assignee.person} size={34} />
      <Stack gap="none" fill>
        <Text variant="secondaryStrong" numberOfLines={1}>
          {row.assignee.name}
        </Text>
        <Text variant="caption" color="muted">
          {t('tasks.taskCount', { count: row.days.flat().length })}
        </Text>
      </Stack>
    </Row>
  );
}

/** Lists the person's overdue tasks, also those from before the week. */
export function OverdueButton({
  row,
  onShowItems,
}: { row: WeekRow } & Pick<WeekLayoutProps, 'onShowItems'>) {
  const { t } = useTranslation();
  const title = t('tasks.week.overdueOf', { name: row.assignee.name });
  const label = t('tasks.overdueCount', { count: row.overdueTasks.length });
  const items = row.overdueTasks.map(task => ({ task, isProjected: false }));
  return (
    items.length > 0 && (
      <Touchable
        aria-label={`${row.assignee.name}: ${label}`}
        onPress={() => onShowItems(title, items)}
        style={styles.overdue}
      >
        <Pill tone="danger" icon="alert-circle" label={label} />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  person: { flexGrow: 1, flexShrink: 1 },
  overdue: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
