import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Entry } from '../api/types';
import type { Database } from '../database/Database';
import { listOpenConflicts } from '../repositories/conflictRepository';
import { listDeletionNotices } from '../repositories/deletionNoticeRepository';
import { getRecord } from '../repositories/recordRepository';
import {
  countUnsyncedRecords,
  UNSYNCED_WORK_TABLES,
  type UnsyncedCounts,
} from '../repositories/unsyncedWorkRepository';
import { useAccount } from '../store/contexts';
import { useLocalQuery } from './useLocalQuery';

export interface SyncOverview extends UnsyncedCounts {
  conflicts: { entry: Entry; otherEditorId: string }[];
  deletedEntries: Entry[];
  /** Everything that waits for the user's decision. */
  attentionCount: number;
}

async function loadOverview(database: Database, workspaceId: string): Promise<SyncOverview> {
  const counts = await countUnsyncedRecords(database);
  const deletedEntries = await listDeletionNotices(database, workspaceId);
  const editorIdsByEntry = new Map(
    (await listOpenConflicts(database, workspaceId)).map(conflict => [
      conflict.entry_id,
      conflict.other_editor_id,
    ]),
  );
  const conflicts: SyncOverview['conflicts'] = [];
  for (const [entryId, otherEditorId] of editorIdsByEntry) {
    const entry = await getRecord(database, workspaceId, 'entry', entryId);
    if (entry?.deleted_at === null) {
      conflicts.push({ entry, otherEditorId });
    }
  }
  const attentionCount = counts.problemCount + conflicts.length + deletedEntries.length;
  return { ...counts, conflicts, deletedEntries, attentionCount };
}

export function useSyncOverview(): UseQueryResult<SyncOverview> {
  return useLocalQuery(['syncOverview'], [...UNSYNCED_WORK_TABLES, 'entries'], loadOverview);
}

/** Reads the account's unsynced work, which needs no open workspace. */
export function useUnsyncedWork<Result>(
  key: readonly unknown[],
  read: (database: Database, userId: string) => Promise<Result>,
): UseQueryResult<Result> {
  const { database, userId } = useAccount();
  return useQuery({
    queryKey: ['unsyncedWork', ...key],
    queryFn: () => read(database, userId),
    meta: { tables: [...UNSYNCED_WORK_TABLES, 'workspaces'] },
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
