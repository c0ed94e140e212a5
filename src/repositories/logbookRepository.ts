import type { SqlReader } from '../database/Database';

export interface LogbookStatistics {
  entryCount: number;
  lastActivityAt: string;
}

/** Returns the statistics by logbook ID. A logbook without entries has none. */
export async function getLogbookStatistics(
  reader: SqlReader,
  workspaceId: string,
): Promise<Record<string, LogbookStatistics>> {
  const rows = await reader.query<LogbookStatistics & { logbookId: string }>(
    `SELECT logbook_id AS logbookId, COUNT(*) AS entryCount, MAX(edited_at) AS lastActivityAt
     FROM entries INDEXED BY entries_by_logbook
     WHERE workspace_id = ? AND is_deleted = 0 GROUP BY logbook_id`,
    [workspaceId],
  );
  return Object.fromEntries(rows.map(({ logbookId, ...statistics }) => [logbookId, statistics]));
}

/** A deleted entry counts, because it can still be restored. */
export async function hasEntries(
  reader: SqlReader,
  workspaceId: string,
  logbookId: string,
): Promise<boolean> {
  const rows = await reader.query(
    'SELECT 1 FROM entries WHERE logbook_id = ? AND workspace_id = ? LIMIT 1',
    [logbookId, workspaceId],
  );
  return rows.length > 0;
}
