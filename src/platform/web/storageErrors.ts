import { AppError } from '../../domain/errors';

// The OPFS driver reports an exceeded quota as a failed write.
const STORAGE_FULL = /QuotaExceededError|SQLITE_FULL|SQLITE_IOERR/;

/** Returns `device_storage_full` for the browser's and SQLite's reports of no space, else `error`. */
export function toStorageError(error: unknown): unknown {
  return STORAGE_FULL.test(String(error))
    ? new AppError('device_storage_full', String(error))
    : error;
}
