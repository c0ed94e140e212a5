import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TabHeader } from '../../components/shell/TabHeader';
import { TaskDetailView } from '../../components/tasks/TaskDetailView';
import { TaskFilterChips } from '../../components/tasks/TaskFilterChips';
import { TaskList } from '../../components/tasks/TaskList';
import { TaskListEmptyState } from '../../components/tasks/TaskListEmptyState';
import { TaskSelectionBar } from '../../components/tasks/TaskSelectionBar';
import {
  TASK_LIST_NAMES,
  useTaskList,
  type TaskListName,
} from '../../components/tasks/useTaskList';
import {
  Button,
  EmptyState,
  FloatingButton,
  Row,
  Screen,
  ScrollContent,
  SegmentedControl,
  SplitView,
  Stack,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { TabParams } from '../../navigation/routes';
import type { TaskFilter } from '../../repositories/taskRepository';
import { useWorkspace } from '../../store/contexts';
import { useIsWide } from '../../theme';

interface TaskBrowserProps {
  /** The task in the detail pane. */
  openTaskId?: string;
  onOpenTask: (taskId: string) => void;
}

function toggleId(ids: ReadonlySet<string>, id: string): Set<string> {
  const toggledIds = new Set(ids);
  return toggledIds.delete(id) ? toggledIds : toggledIds.add(id);
}

function TaskBrowser({ openTaskId, onOpenTask }: TaskBrowserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const now = useNow();
  const canManage = useWorkspace().can('manage_tasks');
  const [listName, setListName] = useState<TaskListName>('open');
  const [filter, setFilter] = useState<TaskFilter>({});
  // Null unless the admin is choosing tasks to change together.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const list = useTaskList(listName, filter, now);
  const tasks = list.sections?.flatMap(section => section.data) ?? [];
  const canSelect = listName === 'open' && tasks.length > 0 && !selectedIds;
  const isFiltered = filter.assigneeId !== undefined || filter.logbookId !== undefined;

  function openForm() {
    navigation.navigate('TaskForm', {
      logbookId: filter.logbookId,
      assigneeId: filter.assigneeId ?? undefined,
    });
  }

  const listHeader = (
    <Stack gap="sm">
      {canManage && (
        <TaskFilterChips
          filter={filter}
          onChange={setFilter}
          onStartSelection={canSelect ? () => setSelectedIds(new Set()) : undefined}
        />
      )}
      {!selectedIds && (
        <Row wrap>
          <Stack style={styles.listPicker}>
            <SegmentedControl
              label={t('tasks.lists.label')}
              options={TASK_LIST_NAMES.map(value => ({ value, label: t(`tasks.lists.${value}`) }))}
              value={listName}
              onChange={setListName}
            />
          </Stack>
          {canManage && (
            <Button
              size="compact"
              variant="secondary"
              icon="calendar-outline"
              label={t('tasks.week.title')}
              onPress={() => navigation.navigate('TaskWeek')}
            />
          )}
        </Row>
      )}
    </Stack>
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.tasks')}
          wideActions={
            canManage && (
              <Button size="compact" icon="add" label={t('tasks.newTask')} onPress={openForm} />
            )
          }
        />
      }
    >
      <TaskList
        list={list}
        now={now}
        header={listHeader}
        emptyState={
          <TaskListEmptyState
            listName={listName}
            onClearFilter={isFiltered ? () => setFilter({}) : undefined}
          />
        }
        selectedIds={selectedIds ?? new Set([openTaskId])}
        isSelecting={selectedIds !== null}
        onPressTask={id =>
          selectedIds ? setSelectedIds(toggleId(selectedIds, id)) : onOpenTask(id)
        }
      />
      {selectedIds && (
        <TaskSelectionBar
          tasks={tasks.filter(task => selectedIds.has(task.id))}
          onSelectAll={() => setSelectedIds(new Set(tasks.map(task => task.id)))}
          onClose={() => setSelectedIds(null)}
        />
      )}
      {canManage &&
        !isWide &&
        !selectedIds &&
        (tasks.length > 0 || isFiltered || listName !== 'open') && (
          <FloatingButton
            isAboveTabBar
            showsLabel
            icon="add"
            label={t('tasks.newTask')}
            onPress={openForm}
          />
        )}
    </Screen>
  );
}

export function TasksScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Tasks'>) {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const { can } = useWorkspace();
  const isWide = useIsWide();

  if (!can('work_on_tasks')) {
    return (
      <Screen header={<TabHeader title={t('common.tabs.tasks')} />}>
        <ScrollContent>
          <EmptyState
            icon="eye-outline"
            title={t('tasks.empty.viewer.title')}
            message={t('tasks.empty.viewer.message')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  if (!isWide) {
    return <TaskBrowser onOpenTask={taskId => rootNavigation.navigate('TaskDetail', { taskId })} />;
  }
  const openTaskId = route.params?.taskId;
  const showTask = (taskId: string) => navigation.setParams({ taskId });
  return (
    <SplitView
      list={<TaskBrowser openTaskId={openTaskId} onOpenTask={showTask} />}
      detail={<TaskDetailView isPane taskId={openTaskId} onOpenTask={showTask} />}
    />
  );
}

const styles = StyleSheet.create({ listPicker: { flexGrow: 1, maxWidth: '100%' } });
