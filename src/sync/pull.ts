import isEqual from 'fast-deep-equal';

import type { Schemas } from '../api/types';
import type { Transaction } from '../database/Database';
import { AppError, hasErrorCode } from '../domain/errors';
import { MEGABYTE } from '../domain/limits';
import { ENTITY_TYPES } from '../repositories/definitions';
import {
  deleteCursor,
  getCursor,
  markRecordsStale,
  storeCursor,
  takeStaleRecords,
  unmarkStaleRecords,
  type PullCursor,
} from '../repositories/pullRepository';
import { deleteWorkspace, getWorkspace, storeWorkspace } from '../repositories/workspaceRepository';
import type { SyncContext } from './context';
import { getTransferTimeout, runDuringRequest } from './timing';
import { WorkingSet } from './WorkingSet';

type Page = Schemas['PullResponse'];

const INITIAL_SINCE = '0';
// About the compressed size of a full page.
const PAGE_TIMEOUT_MS = getTransferTimeout(MEGABYTE / 4);

async function fetchPage(context: SyncContext, workspaceId: string, since: string): Promise<Page> {
  const page = await context.api.request('get', '/sync/pull', {
    query: { workspace_id: workspaceId, since },
    signal: context.signal,
    timeout: PAGE_TIMEOUT_MS,
  });
  if (page?.workspace?.id !== workspaceId) {
    throw new AppError('network_unreachable', `The pull response is not a page of ${workspaceId}.`);
  }
  context.status.setState({ isOnline: true });
  return page;
}

async function storeRecords(transaction: Transaction, userId: string, page: Page): Promise<void> {
  const workingSet = await WorkingSet.load(transaction, userId, page.workspace.id, [
    ...ENTITY_TYPES.flatMap(entityType =>
      page.records[entityType].map(({ id }) => ({ entityType, id })),
    ),
    ...page.tombstones.map(tombstone => ({
      entityType: tombstone.entity_type,
      id: tombstone.entity_id,
    })),
  ]);
  for (const tombstone of page.tombstones) {
    workingSet.removeServerCopy(tombstone.entity_type, tombstone.entity_id, tombstone.changed_at);
  }
  for (const entityType of ENTITY_TYPES) {
    page.records[entityType].forEach(record => workingSet.setServerCopy(entityType, record));
  }
  workingSet.save();
}

/** Commits `page` and the cursor that follows it together, and returns that cursor. */
function storePage(context: SyncContext, page: Page, cursor: PullCursor): Promise<PullCursor> {
  const workspaceId = page.workspace.id;
  const { fullPull } = cursor;
  const nextCursor = {
    ...cursor,
    since: page.next_since,
    fullPull: fullPull && {
      ...fullPull,
      entryCount: fullPull.entryCount + page.records.entry.length,
      totalEntryCount: page.total_entry_count ?? fullPull.totalEntryCount,
    },
  };
  return context.database.write(async transaction => {
    await storeRecords(transaction, context.userId, page);
    if (fullPull) {
      for (const entityType of ENTITY_TYPES) {
        unmarkStaleRecords(
          transaction,
          { workspaceId, entityType },
          page.records[entityType].map(record => record.id),
        );
      }
    }
    if (!isEqual(page.workspace, await getWorkspace(transaction, workspaceId))) {
      storeWorkspace(transaction, page.workspace);
    }
    if (!isEqual(nextCursor, cursor)) {
      storeCursor(transaction, workspaceId, nextCursor);
    }
    return nextCursor;
  });
}

function startFullPull(
  context: SyncContext,
  { workspace }: Page,
  previousCursor: PullCursor | null,
): Promise<PullCursor> {
  const isFirst = previousCursor === null || (previousCursor.fullPull?.isFirst ?? false);
  const cursor = {
    since: INITIAL_SINCE,
    accessVersion: workspace.access_version,
    fullPull: { isFirst, entryCount: 0, totalEntryCount: 0 },
  };
  return context.database.write(transaction => {
    markRecordsStale(transaction, workspace.id);
    storeCursor(transaction, workspace.id, cursor);
    return cursor;
  });
}

async function removeStaleRecords(
  transaction: Transaction,
  userId: string,
  workspaceId: string,
): Promise<void> {
  const keys = await takeStaleRecords(transaction, workspaceId);
  const workingSet = await WorkingSet.load(transaction, userId, workspaceId, keys);
  keys.forEach(key => workingSet.removeServerCopy(key.entityType, key.id));
  workingSet.save();
}

/** Deletes the workspace and its server copies. The outbox and the uploads stay. */
async function removeWorkspace(
  { database, userId }: SyncContext,
  workspaceId: string,
): Promise<void> {
  await database.write(transaction => {
    markRecordsStale(transaction, workspaceId);
    deleteCursor(transaction, workspaceId);
  });
  await database.write(async transaction => {
    await removeStaleRecords(transaction, userId, workspaceId);
    deleteWorkspace(transaction, workspaceId);
  });
}

function reportProgress(
  { status }: SyncContext,
  workspaceId: string,
  { fullPull }: PullCursor,
): void {
  if (fullPull?.isFirst) {
    const { entryCount, totalEntryCount } = fullPull;
    status.setState({ firstDownload: { workspaceId, entryCount, totalEntryCount } });
  }
}

async function pullPages(context: SyncContext, workspaceId: string): Promise<void> {
  let cursor = await getCursor(context.database, workspaceId);
  let page = await fetchPage(context, workspaceId, cursor?.since ?? INITIAL_SINCE);
  for (;;) {
    if (page.workspace.access_version !== cursor?.accessVersion) {
      const isPageFromStart = cursor === null;
      cursor = await startFullPull(context, page, cursor);
      if (!isPageFromStart) {
        page = await fetchPage(context, workspaceId, INITIAL_SINCE);
        continue;
      }
    }
    if (!page.has_more) {
      break;
    }
    // The server reads the next page while the device stores this one.
    const currentPage = page;
    const currentCursor: PullCursor = cursor;
    [page, cursor] = await runDuringRequest(fetchPage(context, workspaceId, page.next_since), () =>
      storePage(context, currentPage, currentCursor),
    );
    reportProgress(context, workspaceId, cursor);
  }
  const lastCursor = await storePage(context, page, cursor);
  if (lastCursor.fullPull) {
    await context.database.write(async transaction => {
      await removeStaleRecords(transaction, context.userId, workspaceId);
      storeCursor(transaction, workspaceId, { ...lastCursor, fullPull: null });
    });
  }
}

/** Brings the device's server copies of one workspace up to date. */
export async function pullWorkspace(context: SyncContext, workspaceId: string): Promise<void> {
  try {
    await pullPages(context, workspaceId);
  } catch (error) {
    if (!hasErrorCode(error, 'not_a_member')) {
      throw error;
    }
    await removeWorkspace(context, workspaceId);
  }
  if (context.status.getState().firstDownload?.workspaceId === workspaceId) {
    context.status.setState({ firstDownload: null });
  }
}
