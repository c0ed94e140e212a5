import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from '../types';

function getService(key: string): string {
  return `app.jornada.${key}`;
}

export const secureStore: SecureStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      // A background sync reads the tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}".`);
    }
  },
  async removeItem(key) {
    if (!(await resetGenericPassword({ service: getService(key) }))) {
      throw new Error(`The keychain did not remove key "${key}".`);
    }
  },
};
