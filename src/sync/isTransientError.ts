import { hasErrorCode } from '../domain/errors';

/** True if `error` says nothing about the request itself, so that every other request fails too. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_unreachable',
    'rate_limited',
    'service_unavailable',
    'invalid_access_token',
    'invalid_refresh_token',
  );
}
