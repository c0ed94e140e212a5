import { bytesToHex } from '@noble/hashes/utils';

import type { AppConfig, NetworkMonitor, Platform } from '../types';
import { createAudioAdapter } from './audioAdapter';
import { DateTimeInput } from './DateTimeInput';
import { documentAdapter } from './documentAdapter';
import { FileDropTarget } from './FileDropTarget';
import { createNotificationAdapter } from './notificationAdapter';
import { photoAdapter } from './photoAdapter';
import { storageAdapter } from './storageAdapter';
import { WebShell } from './WebShell';

// In order: a user agent also names the products that it imitates.
const BROWSER_NAMES = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEM_NAMES = {
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Windows: 'Windows',
  Mac: 'Mac',
  Linux: 'Linux',
};

function findUserAgentName(namesByToken: Record<string, string>): string {
  return (
    Object.entries(namesByToken).find(([token]) => navigator.userAgent.includes(token))?.[1] ??
    'Web'
  );
}

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener({ isConnected: navigator.onLine, isMetered: false });
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export function createWebPlatform(config: AppConfig): Platform {
  return {
    config,
    deviceName: `${findUserAgentName(BROWSER_NAMES)} · ${findUserAgentName(SYSTEM_NAMES)}`,
    deviceLocale: navigator.language,
    secureStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    storage: storageAdapter,
    network: networkMonitor,
    photos: photoAdapter,
    documents: documentAdapter,
    audio: createAudioAdapter(),
    notifications: createNotificationAdapter(),
    billing: null,
    crashReporter: { recordError: error => console.error(error) },
    computeSha256: async bytes =>
      bytesToHex(
        new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)),
      ),
    async loadSkia() {
      const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
      await LoadSkiaWeb({ locateFile: fileName => `/vendor/${fileName}` });
    },
    openSettings: null,
    Shell: WebShell,
    DateTimeInput,
    FileDropTarget,
  };
}

/** Caches the built app, so that it starts without a network. */
export function registerServiceWorker(): void {
  navigator.serviceWorker
    .register('/service-worker.js')
    .catch(error => console.warn('Offline start is unavailable:', error));
}
