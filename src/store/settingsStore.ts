import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../api/types';

/** This device's preferences. Change them with `useSettingsStore.setState`. */
export interface Settings {
  /** Null follows the device's language. */
  language: Language | null;
  appearance: 'system' | 'light' | 'dark';
  uploadsOnWifiOnly: boolean;
  showsInboxNotifications: boolean;
  showsTaskReminders: boolean;
}

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      language: null,
      appearance: 'system',
      uploadsOnWifiOnly: false,
      showsInboxNotifications: true,
      showsTaskReminders: true,
    }),
    { name: 'settings', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
