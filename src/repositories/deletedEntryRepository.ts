import type { Entry } from '../api/types';
import type { SqlReader } from '../database/Database';
import { selectRecords } from './recordRepository';

/** Returns the most recently deleted entries first. */
export function listDeletedEntries(
  reader: SqlReader,
  logbookId: string,
  maxCount: number,
): Promise<Entry[]> {
  return selectRecords(
    reader,
    'entry',
    'WHERE logbook_id = ? AND is_deleted = 1 ORDER BY edited_at DESC LIMIT CAST(? AS INTEGER)',
    [logbookId, maxCount],
  );
}
