import type { AppConfig } from './platform/types';

/** Returns the settings that Metro inlined from the environment of this release build. */
export function readConfig(): AppConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  if (!apiUrl || !webUrl) {
    throw new Error('Set EXPO_PUBLIC_API_URL and EXPO_PUBLIC_WEB_URL when building the app.');
  }
  return {
    apiUrl,
    webUrl,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  };
}
