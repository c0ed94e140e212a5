import { v4 as createUuid } from 'uuid';

import type { Change } from '../api/types';
import type { Transaction } from '../database/Database';
import { removeUnstorableCharacters } from '../domain/text';
import {
  storeOutboxItems,
  UNSENT_WORK_TOPIC,
  type OutboxItem,
} from '../repositories/outboxRepository';
import type { SyncedRecord } from '../repositories/serverCopyRepository';
import type { ChangeContext } from '../usecases/context';
import { applyCorrection } from './corrections';
import { stageItem } from './stageItem';
import { replayChanges, WorkingSet } from './WorkingSet';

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

/**
 * Saves user actions. The visible rows, their local versions, their outbox changes, their upload
 * queue and the statements of `extendTransaction` commit together. Unstorable characters are removed.
 */
export function commitChanges(
  context: ChangeContext,
  requests: ChangeRequest[],
  extendTransaction?: (transaction: Transaction) => void,
): Promise<Change[]> {
  const { userId } = context;
  const workspaceId = context.workspace.id;
  return context.database.write(async transaction => {
    const keys = requests.map(request => ({
      entityType: request.entity_type,
      id: request.entity_id,
    }));
    const workingSet = await WorkingSet.load(transaction, userId, workspaceId, keys);
    const items = requests.map(request => {
      const state = workingSet.getState(request.entity_type, request.entity_id);
      const change = createChange(request, replayChanges(state, userId));
      const followsInvalidItem = state.items.at(-1)?.state === 'invalid';
      const item: OutboxItem = { sequence: null, state: 'pending', error: null, change };
      state.items = [...state.items, item];
      const correction = followsInvalidItem ? applyCorrection(transaction, state, userId) : null;
      return stageItem(transaction, { userId, workspaceId }, state, correction ?? item);
    });
    storeOutboxItems(transaction, workspaceId, items);
    workingSet.save();
    extendTransaction?.(transaction);
    transaction.notify(UNSENT_WORK_TOPIC);
    return items.map(item => item.change);
  });
}
