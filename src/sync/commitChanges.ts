import { v4 as createUuid } from 'uuid';

import type { Change, Entry } from '../api/types';
import type { Transaction } from '../database/Database';
import { removeUnstorableCharacters } from '../domain/text';
import { getDefinition } from '../repositories/definitions';
import {
  deleteOutboxItems,
  storeOutboxItems,
  UNSENT_WORK_TOPIC,
  type OutboxItem,
} from '../repositories/outboxRepository';
import type { SyncedRecord } from '../repositories/serverCopyRepository';
import { deleteUploadsOfChanges, queueUpload } from '../repositories/uploadRepository';
import { deleteVersions, storeLocalVersions } from '../repositories/versionRepository';
import type { ChangeContext } from '../usecases/context';
import { correctChange } from './correctChange';
import { replayChanges, WorkingSet, type RecordState } from './WorkingSet';

type WithoutEnvelope<Member> = Member extends unknown
  ? Omit<Member, 'change_id' | 'base_version' | 'client_created_at'>
  : never;
export type ChangeRequest = WithoutEnvelope<Change>;

function createChange(request: ChangeRequest, record: SyncedRecord | null): Change {
  const json = JSON.stringify(request, (_, value: unknown) =>
    typeof value === 'string' ? removeUnstorableCharacters(value) : value,
  );
  return {
    ...(JSON.parse(json) as ChangeRequest),
    change_id: createUuid(),
    base_version: record && 'version' in record ? record.version : 0,
    client_created_at: new Date().toISOString(),
  };
}

/** Removes the items that the server refused as invalid if `item` corrects them, and returns their replacement. */
function replaceInvalidItems(
  transaction: Transaction,
  state: RecordState,
  item: OutboxItem,
  userId: string,
): OutboxItem | null {
  const invalidIndex = state.items.findIndex(({ state }) => state === 'invalid');
  const invalidItem = state.items[invalidIndex];
  const correctedRecord =
    invalidItem && replayChanges({ ...state, items: [...state.items, item] }, userId);
  if (!invalidItem || !correctedRecord) {
    return null;
  }
  const laterItems = state.items
    .slice(invalidIndex + 1)
    .filter(({ state }) => state !== 'rejected');
  const updates = [...laterItems, item].map(({ change }) => change);
  const change = correctChange(invalidItem.change, updates, correctedRecord);
  if (!change) {
    return null;
  }
  const replacedItems = [invalidItem, ...laterItems];
  const replacedIds = replacedItems.map(replaced => replaced.change.change_id);
  deleteOutboxItems(transaction, replacedItems);
  deleteUploadsOfChanges(transaction, replacedIds);
  deleteVersions(transaction, replacedIds);
  state.items = state.items.filter(kept => !replacedItems.includes(kept));
  return { ...item, sequence: invalidItem.sequence, change };
}

function addChange(
  transaction: Transaction,
  { userId, workspace }: ChangeContext,
  state: RecordState,
  request: ChangeRequest,
) {
  const newItem: OutboxItem = {
    sequence: null,
    state: 'pending',
    error: null,
    change: createChange(request, replayChanges(state, userId)),
  };
  const item = replaceInvalidItems(transaction, state, newItem, userId) ?? newItem;
  const { change } = item;
  const before = replayChanges(state, userId);
  state.items = [...state.items, item];
  const after = replayChanges(state, userId);

  if (change.entity_type === 'entry' && after) {
    storeLocalVersions(transaction, workspace.id, change, {
      before: before as Entry | null,
      after: after as Entry,
    });
  }
  const owner = { workspaceId: workspace.id, entityType: state.entityType, entityId: state.id };
  for (const reference of getDefinition(state.entityType).listNewMedia?.(change) ?? []) {
    queueUpload(transaction, owner, change.change_id, reference);
  }
  return { ...item, snapshot: after ?? before };
}

/**
 * Saves user actions. The visible rows, their local versions, their outbox changes, their upload
 * queue and the statements of `extendTransaction` commit together. Unstorable characters are removed.
 */
export function commitChanges(
  context: ChangeContext,
  requests: ChangeRequest[],
  extendTransaction?: (transaction: Transaction) => void,
): Promise<Change[]> {
  return context.database.write(async transaction => {
    const keys = requests.map(request => ({
      entityType: request.entity_type,
      id: request.entity_id,
    }));
    const workingSet = await WorkingSet.load(
      transaction,
      context.userId,
      context.workspace.id,
      keys,
    );
    const items = requests.map(request =>
      addChange(
        transaction,
        context,
        workingSet.getState(request.entity_type, request.entity_id),
        request,
      ),
    );
    storeOutboxItems(transaction, context.workspace.id, items);
    workingSet.save();
    extendTransaction?.(transaction);
    transaction.notify(UNSENT_WORK_TOPIC);
    return items.map(item => item.change);
  });
}
