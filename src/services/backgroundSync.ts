import { useSettingsStore } from '../store/settingsStore';
import type { SessionService } from './SessionService';

/** Syncs the signed-in account once, also in a process that has rendered no screen. */
export async function syncInBackground(session: SessionService): Promise<void> {
  // The settings say whether uploads wait for Wi-Fi.
  await useSettingsStore.persist.rehydrate();
  await session.restoreSession();
  const state = session.state.getState();
  if (state.phase === 'signedIn') {
    await state.account.sync.syncNow();
  }
}
