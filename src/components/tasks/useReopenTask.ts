import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { reopenTask } from '../../usecases/tasks';

export function useReopenTask(): ReturnType<typeof useAction<Task>> {
  const { t } = useTranslation();
  const context = useWorkspace();
  return useAction(async (task: Task) => {
    await reopenTask(context, task);
    showToast({ message: t('tasks.actions.reopened') });
  });
}
