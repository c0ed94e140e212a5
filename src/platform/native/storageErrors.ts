import { Paths } from 'expo-file-system';

import { AppError } from '../../domain/errors';
import { MAX_FILE_BYTES } from '../../domain/limits';

const FULL_DISK_PATTERN = /ENOSPC|No space left|disk is full/i;

/** Native modules reject with an `Error`, a `{ message }` object or a string. */
export function getErrorMessage(error: unknown): string {
  return typeof error === 'object' && error !== null && 'message' in error
    ? String(error.message)
    : String(error);
}

/** iOS words its file errors in the user's language, so the free space decides there. */
export function isDiskFull(error: unknown): boolean {
  return (
    FULL_DISK_PATTERN.test(getErrorMessage(error)) || Paths.availableDiskSpace < MAX_FILE_BYTES
  );
}

/** Converts the failure of a native write. A full disk becomes `device_storage_full`. */
export function toWriteError(error: unknown): Error {
  const message = getErrorMessage(error);
  return isDiskFull(error) ? new AppError('device_storage_full', message) : new Error(message);
}
