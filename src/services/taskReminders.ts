import { t } from 'i18next';

import type { Task } from '../api/types';
import { planReminders } from '../domain/tasks/reminders';
import { formatTime } from '../i18n/format';
import type { NotificationAdapter } from '../platform/notifications';
import { useSettingsStore } from '../store/settingsStore';

/** Makes the scheduled reminders those of `assignedTasks`, or none if the user turned them off. */
export async function scheduleTaskReminders(
  assignedTasks: Task[],
  notifications: NotificationAdapter,
): Promise<void> {
  const tasks = useSettingsStore.getState().showsTaskReminders ? assignedTasks : [];
  await notifications.replaceReminders(
    planReminders(tasks, Date.now()).map(({ task, fireAt }) => ({
      id: task.id,
      title: task.title,
      body: task.schedule.due_time
        ? t('tasks.reminders.dueAt', { time: formatTime(task.due_at) })
        : t('tasks.reminders.dueToday'),
      path: `/tasks/${task.id}`,
      fireAt,
    })),
  );
}
