import { bytesToHex } from '@noble/hashes/utils';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Linking, Platform as System } from 'react-native';
import { getLocales } from 'react-native-localize';

import type { AppConfig, Platform } from '../types';
import { createAudioAdapter } from './audioAdapter';
import { createCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { documentAdapter } from './documentAdapter';
import { createNetworkMonitor } from './networkMonitor';
import { createNotificationAdapter } from './notificationAdapter';
import { photoAdapter } from './photoAdapter';
import { secureStore } from './secureStore';
import { storageAdapter } from './storageAdapter';

function getDeviceName(): string {
  if (System.OS === 'android') {
    return `${System.constants.Model} (Android ${System.constants.Release})`;
  }
  const model = System.OS === 'ios' && System.isPad ? 'iPad' : 'iPhone';
  return `${model} (iOS ${System.Version})`;
}

/** Built from its parts, because `languageTag` can also hold a script. */
function getDeviceLocale(): string {
  const [locale] = getLocales();
  return locale ? `${locale.languageCode}-${locale.countryCode}` : 'en-US';
}

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return bytesToHex(new Uint8Array(hash));
}

export function createNativePlatform(config: AppConfig): Platform {
  return {
    config,
    crashReporter: createCrashReporter(),
    deviceName: getDeviceName(),
    deviceLocale: getDeviceLocale(),
    secureStore,
    storage: storageAdapter,
    network: createNetworkMonitor(),
    photos: photoAdapter,
    documents: documentAdapter,
    audio: createAudioAdapter(),
    notifications: createNotificationAdapter(),
    billing: null,
    computeSha256,
    // Skia is linked into the app.
    loadSkia: async () => undefined,
    openSettings: () => Linking.openSettings(),
    DateTimeInput,
    FileDropTarget: ({ children }) => children,
  };
}
