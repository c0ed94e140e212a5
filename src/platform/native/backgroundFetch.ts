import BackgroundFetch from 'react-native-background-fetch';

import type { SessionService } from '../../services/SessionService';
import { useSettingsStore } from '../../store/settingsStore';
import type { CrashReporter } from '../types';

/** The shortest interval that either system grants. */
const FETCH_INTERVAL_MINUTES = 15;

async function syncAccount(session: SessionService): Promise<void> {
  // No screen may have loaded the settings, which say whether uploads wait for Wi-Fi.
  await useSettingsStore.persist.rehydrate();
  await session.restoreSession();
  const state = session.state.getState();
  if (state.phase === 'signedIn') {
    await state.account.sync.syncNow();
  }
}

/**
 * Has the system start a sync periodically, on Android also after the app was closed. Call it while
 * the entry point loads, because a headless start renders nothing.
 */
export function registerBackgroundSync(
  session: SessionService,
  crashReporter: CrashReporter,
): void {
  // The system runs the app less often after a task that was not finished.
  async function runTask(taskId: string): Promise<void> {
    try {
      await syncAccount(session);
    } catch (error) {
      crashReporter.recordError(error as Error);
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
