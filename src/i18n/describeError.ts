import { t } from 'i18next';

import { AppError, type ErrorCode } from '../domain/errors';

/** Returns the user's words for an error code, or for a refusal that the outbox stored. */
export function describeErrorCode(code: ErrorCode, details: Record<string, unknown> = {}): string {
  return t(`errors.${code}`, { replace: details, defaultValue: t('errors.internal_error') });
}

export function describeError(error: unknown): string {
  return error instanceof AppError
    ? describeErrorCode(error.code, error.details)
    : t('errors.internal_error');
}
