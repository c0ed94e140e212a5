/** Replaces the native views and modules that the screens use outside `Platform`. */
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import '../../src/i18n';

const PHONE_SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

configure({ asyncUtilTimeout: 20_000 });
Dimensions.set({ window: PHONE_SCREEN, screen: PHONE_SCREEN });

// The query cache's five-minute timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

// SQLite and the sync engine update screens at their own pace, as on a phone. Tests await the result.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
