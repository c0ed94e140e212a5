import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { isOpen } from '../../domain/tasks/status';
import { useRecord } from '../../hooks/useLocalQuery';
import { useTask } from '../../hooks/useTasks';
import { useWorkspace } from '../../store/contexts';
import { Button, EmptyState, ErrorState, Header, Screen, ScrollContent } from '../ui';
import { TaskDetailBody } from './TaskDetailBody';
import { TaskMenu } from './TaskMenu';
import { useReopenTask } from './useReopenTask';

function MainButton({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reopen = useReopenTask();
  return isOpen(task) ? (
    <Button
      fill
      icon="trending-up"
      label={t('tasks.progress.add')}
      onPress={() => navigation.navigate('AddProgress', { taskId: task.id })}
    />
  ) : (
    <Button
      fill
      variant="secondary"
      icon="refresh"
      label={t('tasks.actions.reopen')}
      isBusy={reopen.isBusy}
      onPress={() => reopen.run(task)}
    />
  );
}

interface TaskDetailViewProps {
  /** Undefined in a pane while nothing is selected. */
  taskId: string | undefined;
  /** True beside the list, on the wide layout. */
  isPane?: boolean;
  onOpenTask: (taskId: string) => void;
}

export function TaskDetailView({ taskId, isPane, onOpenTask }: TaskDetailViewProps) {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { data: task, error, refetch } = useTask(taskId);
  const { data: logbook } = useRecord('logbook', task?.logbook_id);
  const canManage = can('manage_tasks');
  const emptyKey = taskId ? 'notFound' : 'noSelection';
  return (
    <Screen
      background={isPane ? 'surface' : 'background'}
      header={
        taskId && (
          <Header
            title={t('tasks.task')}
            subtitle={logbook?.name}
            leading={isPane ? 'none' : 'back'}
          >
            {task && canManage && <TaskMenu task={task} />}
          </Header>
        )
      }
      footer={task && (isOpen(task) || canManage) && <MainButton task={task} />}
    >
      <ScrollContent key={taskId}>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {task === null && (
          <EmptyState
            icon={taskId ? 'help-outline' : 'checkmark-done'}
            title={t(`tasks.empty.${emptyKey}.title`)}
            message={t(`tasks.empty.${emptyKey}.message`)}
          />
        )}
        {task && <TaskDetailBody task={task} onOpenTask={onOpenTask} />}
      </ScrollContent>
    </Screen>
  );
}
