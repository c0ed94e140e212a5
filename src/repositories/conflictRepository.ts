import type { Conflict } from '../api/types';
import type { SqlReader } from '../database/Database';
import { selectRecords } from './recordRepository';

/** The tables that `listOpenConflicts` reads. */
export const CONFLICT_TABLES = ['conflicts', 'outbox'];

/** Returns the user's conflicts, of one entry or of all, that no change in the outbox resolves. */
export function listOpenConflicts(
  reader: SqlReader,
  workspaceId: string,
  entryId?: string,
): Promise<Conflict[]> {
  return selectRecords(
    reader,
    'conflict',
    `WHERE workspace_id = ? ${entryId ? 'AND entry_id = ?' : ''} AND NOT EXISTS (
      SELECT 1 FROM outbox WHERE entity_id = conflicts.entry_id AND state <> 'rejected'
      AND instr(change, conflicts.id) > 0
    ) ORDER BY changed_at`,
    entryId ? [workspaceId, entryId] : [workspaceId],
  );
}
