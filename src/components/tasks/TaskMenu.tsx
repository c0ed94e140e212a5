import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { isOpen } from '../../domain/tasks/status';
import { useAction } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useMembers';
import { useWorkspace } from '../../store/contexts';
import { requestConfirmation, showToast } from '../../store/feedbackStore';
import { cancelTask, endTaskSeries, skipTask } from '../../usecases/tasks';
import { MenuButton } from '../entries/MenuButton';
import { TaskBatchSheet, type BatchOperation } from './TaskBatchSheet';
import { useReopenTask } from './useReopenTask';

/** What an admin can do to a task. */
export function TaskMenu({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWorkspace();
  const { isSolo } = useMembers();
  const [operation, setOperation] = useState<BatchOperation | null>(null);
  const isTaskOpen = isOpen(task);
  const hasFollowers = isTaskOpen && task.repeat !== null;

  const reopen = useReopenTask();
  const cancel = useAction(async () => {
    await cancelTask(context, task);
    showToast({
      message: t('tasks.actions.cancelled'),
      action: { label: t('common.undo'), onPress: () => reopen.run(task) },
    });
  });
  const skip = useAction(async () => {
    await skipTask(context, task);
    showToast({ message: t('tasks.actions.skipped') });
  });
  const endSeries = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('tasks.actions.endSeriesTitle'),
      message: t('tasks.actions.endSeriesMessage'),
      confirmLabel: t('tasks.actions.endSeries'),
    });
    if (isConfirmed) {
      await endTaskSeries(context, task);
      showToast({ message: t('tasks.actions.seriesEnded') });
    }
  });

  return (
    <>
      <MenuButton
        title={task.title}
        actions={[
          isTaskOpen && {
            icon: 'create-outline',
            label: t('common.edit'),
            onPress: () => navigation.navigate('TaskForm', { taskId: task.id }),
          },
          isTaskOpen &&
            !isSolo && {
              icon: 'person-outline',
              label: t('tasks.actions.reassign'),
              onPress: () => setOperation('reassign'),
            },
          isTaskOpen && {
            icon: 'calendar-outline',
            label: t('tasks.actions.reschedule'),
            onPress: () => setOperation('reschedule'),
          },
          {
            icon: 'copy-outline',
            label: t('tasks.actions.duplicate'),
            onPress: () => navigation.navigate('TaskForm', { duplicateOfId: task.id }),
          },
          hasFollowers && {
            icon: 'play-skip-forward-outline',
            label: t('tasks.actions.skip'),
            description: t('tasks.actions.skipHint'),
            onPress: skip.run,
          },
          hasFollowers && {
            icon: 'stop-circle-outline',
            label: t('tasks.actions.endSeries'),
            onPress: endSeries.run,
          },
          isTaskOpen && {
            icon: 'close-circle-outline',
            label: t('tasks.actions.cancel'),
            description: hasFollowers ? t('tasks.actions.cancelHint') : undefined,
            isDestructive: true,
            onPress: cancel.run,
          },
        ]}
      />
      {operation && (
        <TaskBatchSheet operation={operation} tasks={[task]} onClose={() => setOperation(null)} />
      )}
    </>
  );
}
