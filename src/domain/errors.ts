import type { ErrorBody } from '../api/types';

/** Failures that the device finds by itself. */
export type DeviceErrorCode =
  | 'network_unreachable'
  | 'device_storage_full'
  | 'camera_denied'
  | 'camera_unavailable'
  | 'microphone_denied'
  | 'image_unreadable'
  | 'image_too_large'
  | 'file_too_large'
  | 'file_empty'
  | 'file_unreadable'
  | 'media_file_missing';

export type ErrorCode = ErrorBody['code'] | DeviceErrorCode;

/** A failure with a stable code, which `describeError` turns into the user's words. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
