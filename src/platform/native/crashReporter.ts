import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from '../types';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Returns an error with the type and the stack frames of `error`, and without its message. */
function removeMessage(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error('A value that is no Error was thrown.');
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  const redacted = new Error(error.name);
  redacted.stack = [error.name, ...frames].join('\n');
  return redacted;
}

/** A build without Firebase configuration files does not link Crashlytics, and reports nothing. */
export function createCrashReporter(): CrashReporter {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return { recordError: () => undefined };
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded only where it is linked.
  const firebase = require('@react-native-firebase/crashlytics') as CrashlyticsModule;
  const crashlytics = firebase.getCrashlytics();
  // Collection is off in debug builds, whose error screen needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    // `getCrashlytics` has installed a handler that would send the messages of uncaught errors.
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(removeMessage(error), isFatal),
    );
  }
  return { recordError: error => firebase.recordError(crashlytics, removeMessage(error)) };
}
