import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));

const ERROR = new TypeError('Invalid text "Paid Luis\n  at the north gate"');
const originalHandler = ErrorUtils.getGlobalHandler();

function createReporter({ isLinked }) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isLinked ? {} : null);
  return createCrashReporter();
}

function expectStackWithoutContent(report) {
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('crashReporter.test');
  expect(report.stack).not.toMatch(/Luis|north gate/);
}

afterEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(originalHandler);
});

it('does not call Firebase in a build that lacks it', () => {
  createReporter({ isLinked: false }).recordError(ERROR);
  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('reports the type and the stack of an error, and no entry content', () => {
  createReporter({ isLinked: true }).recordError(ERROR);
  expectStackWithoutContent(recordError.mock.lastCall[1]);
});

it('removes entry content from an uncaught error too', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createReporter({ isLinked: true });

  ErrorUtils.getGlobalHandler()(ERROR, true);

  expectStackWithoutContent(crashlyticsHandler.mock.lastCall[0]);
});
