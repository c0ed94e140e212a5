import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { listAssignedTasks, TASK_TABLES } from '../../repositories/taskRepository';
import { scheduleTaskReminders } from '../../services/taskReminders';
import { useWorkspace } from '../../store/contexts';
import { useSettingsStore } from '../../store/settingsStore';

/** Keeps the scheduled reminders equal to the open tasks of the user, in all their workspaces. */
export function TaskReminders() {
  const { language } = useTranslation().i18n;
  const { userId, platform } = useWorkspace();
  const isEnabled = useSettingsStore(settings => settings.showsTaskReminders);
  const { permission } = useNotificationPermission();
  const { data: tasks } = useLocalQuery(
    ['assignedTasks'],
    [...TASK_TABLES, 'workspaces'],
    database => listAssignedTasks(database, userId),
  );

  useEffect(() => {
    if (tasks && permission === 'granted') {
      scheduleTaskReminders(tasks, platform.notifications).catch((error: Error) =>
        platform.crashReporter.recordError(error),
      );
    }
  }, [tasks, isEnabled, language, permission, platform]);

  return null;
}
