import type { Change } from '../api/types';
import { AppError, hasErrorCode } from '../domain/errors';
import { MAX_PUSH_CHANGE_COUNT, MEGABYTE } from '../domain/limits';
import { getDefinition } from '../repositories/definitions';
import { listUnsettledItems, type StoredOutboxItem } from '../repositories/outboxRepository';
import type { SyncContext } from './context';
import { isBlocking, storeOutcomes, type PushOutcome } from './pushResults';
import { getTransferTimeout, runDuringRequest } from './timing';

// In UTF-16 code units, each at most 3 bytes of UTF-8, so a batch stays below the server's limit.
const MAX_BATCH_LENGTH = MEGABYTE;

const DEPENDENCY_HELD = {
  code: 'dependency_held',
  message: 'The parent, or an earlier change of the record, is held.',
  details: {},
} as const;

/** Returns the next items in order. A change longer than a batch travels alone. */
async function readBatch(
  context: SyncContext,
  workspaceId: string,
  afterSequence: number,
): Promise<StoredOutboxItem[]> {
  const items = await listUnsettledItems(
    context.database,
    workspaceId,
    afterSequence,
    MAX_PUSH_CHANGE_COUNT,
  );
  let length = 0;
  return items.filter((item, index) => {
    length += item.length;
    return index === 0 || length <= MAX_BATCH_LENGTH;
  });
}

function dependsOn(change: Change, recordIds: Set<string>): boolean {
  const parentIds = getDefinition(change.entity_type).listParentIds?.(change) ?? [];
  return [change.entity_id, ...parentIds].some(id => recordIds.has(id));
}

async function sendItems(
  context: SyncContext,
  workspaceId: string,
  items: StoredOutboxItem[],
): Promise<PushOutcome[]> {
  try {
    const { results } = await context.api.request('post', '/sync/push', {
      body: { workspace_id: workspaceId, changes: items.map(item => item.change) },
      signal: context.signal,
      timeout: getTransferTimeout(items.reduce((length, item) => length + item.length, 0)),
    });
    const outcomes = items.map((item, index) => {
      const result = results?.[index];
      if (result?.change_id !== item.change.change_id) {
        throw new AppError('network_unreachable', `The push response lacks result ${index}.`);
      }
      return { ...result, item };
    });
    context.status.setState({ isOnline: true });
    return outcomes;
  } catch (error) {
    if (hasErrorCode(error, 'not_a_member')) {
      return items.map(item => ({ item, status: 403, error, record: null }));
    }
    throw error;
  }
}

/** Sends the items that depend on none of `heldIds`, and adds the records that are held now. */
async function pushBatch(
  context: SyncContext,
  workspaceId: string,
  batch: StoredOutboxItem[],
  heldIds: Set<string>,
): Promise<PushOutcome[]> {
  const outcomes: PushOutcome[] = [];
  const itemsToSend: StoredOutboxItem[] = [];
  for (const item of batch) {
    if (item.state === 'invalid') {
      heldIds.add(item.change.entity_id);
    } else if (dependsOn(item.change, heldIds)) {
      heldIds.add(item.change.entity_id);
      outcomes.push({ item, status: 424, error: DEPENDENCY_HELD, record: null });
    } else {
      itemsToSend.push(item);
    }
  }
  if (itemsToSend.length > 0) {
    outcomes.push(...(await sendItems(context, workspaceId, itemsToSend)));
  }
  outcomes.filter(isBlocking).forEach(({ item }) => heldIds.add(item.change.entity_id));
  return outcomes;
}

/** Pushes the workspace's outbox once. It rejects if a change is left pending. */
export async function pushWorkspace(context: SyncContext, workspaceId: string): Promise<void> {
  const heldIds = new Set<string>();
  let hasServerFailure = false;
  let unstoredOutcomes: PushOutcome[] = [];
  let batch = await readBatch(context, workspaceId, 0);
  while (batch.length > 0) {
    const previousOutcomes = unstoredOutcomes;
    const lastSequence = batch.at(-1)?.sequence ?? 0;
    // While the server applies this batch, the device stores the previous one and reads the next.
    [unstoredOutcomes, batch] = await runDuringRequest(
      pushBatch(context, workspaceId, batch, heldIds),
      async () => {
        await storeOutcomes(context, workspaceId, previousOutcomes);
        return readBatch(context, workspaceId, lastSequence);
      },
    );
    hasServerFailure ||= unstoredOutcomes.some(outcome => outcome.status === 500);
  }
  await storeOutcomes(context, workspaceId, unstoredOutcomes);
  if (hasServerFailure) {
    throw new AppError(
      'internal_error',
      'The server failed to apply a change, which stays pending.',
    );
  }
}
