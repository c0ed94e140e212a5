import BackgroundFetch from 'react-native-background-fetch';

import { applyLanguage } from '../../i18n';
import { listAssignedTasks } from '../../repositories/taskRepository';
import { announceInboxItems } from '../../services/inboxNotifications';
import type { SessionService } from '../../services/SessionService';
import { scheduleTaskReminders } from '../../services/taskReminders';
import { useSettingsStore } from '../../store/settingsStore';
import type { Platform } from '../types';

/** The shortest interval that either system grants. */
const FETCH_INTERVAL_MINUTES = 15;

/** Also does what mounted screens would do with the new records. */
async function syncAccount(session: SessionService, platform: Platform): Promise<void> {
  // The settings hold the language, and say whether uploads wait for Wi-Fi.
  await useSettingsStore.persist.rehydrate();
  applyLanguage(useSettingsStore.getState().language, platform.deviceLocale);
  await session.restoreSession();
  const state = session.state.getState();
  if (state.phase !== 'signedIn') {
    return;
  }
  const { sync, database, userId } = state.account;
  await sync.syncNow();
  if ((await platform.notifications.getPermission()) === 'granted') {
    await announceInboxItems(database, platform.notifications);
    await scheduleTaskReminders(await listAssignedTasks(database, userId), platform.notifications);
  }
}

/**
 * Has the system start a sync periodically, on Android also after the app was closed. Call it while
 * the entry point loads, because a headless start renders nothing.
 */
export function registerBackgroundSync(session: SessionService, platform: Platform): void {
  // The system runs the app less often after a task that was not finished.
  async function runTask(taskId: string): Promise<void> {
    try {
      await syncAccount(session, platform);
    } catch (error) {
      platform.crashReporter.recordError(error as Error);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) =>
    hasTimedOut ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
    // It rejects where the user has turned background refresh off. Foreground syncs still run.
  ).catch(() => undefined);
}
