import type { AppConfig } from '../../src/platform/types';

export const API_PORT = 8000;
export const METRO_PORT = 8081;

/** `host` is the computer that runs `npm run dev`. */
export function createDevelopmentConfig(host: string): AppConfig {
  return {
    apiUrl: `http://${host}:${API_PORT}`,
    webUrl: `http://${host}:${METRO_PORT}`,
    privacyUrl: 'https://example.com/privacy',
    termsUrl: 'https://example.com/terms',
  };
}
