import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaItemRow } from '../../components/tasks/AgendaItemRow';
import { useAssigneeLookup } from '../../components/tasks/useAssigneeLookup';
import { WeekAgenda } from '../../components/tasks/WeekAgenda';
import { WeekGrid } from '../../components/tasks/WeekGrid';
import {
  Button,
  ErrorState,
  Header,
  IconButton,
  Screen,
  ScrollContent,
  Sheet,
  SkeletonList,
  Stack,
  UnavailableScreen,
} from '../../components/ui';
import {
  buildWeek,
  getWeekStart,
  listWeekDates,
  listWeekRows,
  type AgendaItem,
} from '../../domain/tasks/agenda';
import { addDays } from '../../domain/tasks/recurrence';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useNow } from '../../hooks/useNow';
import { useAssignableMembers, useOpenTasks } from '../../hooks/useTasks';
import { formatDateRange } from '../../i18n/taskTexts';
import type { ScreenProps } from '../../navigation/routes';
import { listDoneTasksDueBetween, TASK_TABLES } from '../../repositories/taskRepository';
import { useWorkspace } from '../../store/contexts';
import { useIsWide } from '../../theme';

const DAYS_PER_WEEK = 7;

export function TaskWeekScreen({ navigation }: ScreenProps<'TaskWeek'>) {
  const { t } = useTranslation();
  const scope = useWorkspace();
  const now = useNow();
  const WeekLayout = useIsWide() ? WeekGrid : WeekAgenda;
  const members = useAssignableMembers([]);
  const getAssignee = useAssigneeLookup();
  const [weekOffset, setWeekOffset] = useState(0);
  const [itemSheet, setItemSheet] = useState<{ title: string; items: AgendaItem[] } | null>(null);
  const weekStart = addDays(getWeekStart(now.date), weekOffset * DAYS_PER_WEEK);
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);

  const { data: openTasks, error, refetch } = useOpenTasks();
  const { data: doneTasks } = useLocalQuery(['doneTasks', weekStart], TASK_TABLES, () =>
    listDoneTasksDueBetween(scope, weekStart, weekEnd),
  );
  const weeksByAssignee = useMemo(
    () => openTasks && buildWeek([...openTasks, ...(doneTasks ?? [])], weekStart, now),
    [openTasks, doneTasks, weekStart, now],
  );

  if (!scope.can('manage_tasks')) {
    return <UnavailableScreen title={t('tasks.week.title')} reason="notAllowed" />;
  }

  function openTask(taskId: string) {
    setItemSheet(null);
    navigation.navigate('TaskDetail', { taskId });
  }

  const rows =
    weeksByAssignee &&
    listWeekRows(
      weeksByAssignee,
      members.map(member => member.id),
    );
  return (
    <Screen
      header={
        <Header title={t('tasks.week.title')} subtitle={formatDateRange(weekStart, weekEnd)}>
          {weekOffset !== 0 && (
            <Button
              variant="link"
              size="compact"
              label={t('common.today')}
              onPress={() => setWeekOffset(0)}
            />
          )}
          <IconButton
            icon="chevron-back"
            label={t('tasks.week.previous')}
            onPress={() => setWeekOffset(weekOffset - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('tasks.week.next')}
            onPress={() => setWeekOffset(weekOffset + 1)}
          />
        </Header>
      }
    >
      {rows ? (
        <WeekLayout
          rows={rows.map(row => ({ ...row, assignee: getAssignee(row.assigneeId) }))}
          dates={listWeekDates(weekStart)}
          now={now}
          onOpenTask={openTask}
          onAddTask={(row, dueDate) =>
            navigation.navigate('TaskForm', { assigneeId: row.assigneeId ?? undefined, dueDate })
          }
          onShowItems={(title, items) => setItemSheet({ title, items })}
        />
      ) : (
        <ScrollContent>
          {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
        </ScrollContent>
      )}
      {itemSheet && (
        <Sheet title={itemSheet.title} onClose={() => setItemSheet(null)}>
          <Stack gap="xs">
            {itemSheet.items.map(item => (
              <AgendaItemRow
                key={item.task.id}
                item={item}
                now={now}
                onPress={() => openTask(item.task.id)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </Screen>
  );
}
