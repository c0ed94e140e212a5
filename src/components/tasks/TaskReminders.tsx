import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { planReminders } from '../../domain/tasks/reminders';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { formatTime } from '../../i18n/format';
import { listAssignedTasks, TASK_TABLES } from '../../repositories/taskRepository';
import { useWorkspace } from '../../store/contexts';
import { useSettingsStore } from '../../store/settingsStore';

/** Keeps the scheduled reminders equal to the open tasks of the user, in all their workspaces. */
export function TaskReminders() {
  const { t } = useTranslation();
  const { userId, platform } = useWorkspace();
  const isEnabled = useSettingsStore(settings => settings.showsTaskReminders);
  const { permission } = useNotificationPermission();
  const { data: tasks } = useLocalQuery(
    ['assignedTasks'],
    [...TASK_TABLES, 'workspaces'],
    database => listAssignedTasks(database, userId),
  );

  useEffect(() => {
    if (tasks === undefined || permission !== 'granted') {
      return;
    }
    const reminders = planReminders(isEnabled ? tasks : [], Date.now()).map(({ task, fireAt }) => ({
      id: task.id,
      title: task.title,
      body: task.schedule.due_time
        ? t('tasks.reminders.dueAt', { time: formatTime(task.due_at) })
        : t('tasks.reminders.dueToday'),
      path: `/tasks/${task.id}`,
      fireAt,
    }));
    platform.notifications
      .replaceReminders(reminders)
      .catch((error: Error) => platform.crashReporter.recordError(error));
  }, [tasks, isEnabled, permission, platform, t]);

  return null;
}
