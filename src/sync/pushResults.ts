import type { Entry, Schemas } from '../api/types';
import type { Transaction } from '../database/Database';
import { AppError } from '../domain/errors';
import { getDefinition } from '../repositories/definitions';
import { storeDeletionNotice } from '../repositories/deletionNoticeRepository';
import {
  deleteOutboxItems,
  storeOutboxItems,
  UNSENT_WORK_TOPIC,
  updateOutboxItem,
  type OutboxItem,
  type OutboxState,
  type SyncError,
} from '../repositories/outboxRepository';
import { reassignUploads } from '../repositories/uploadRepository';
import { correctLocalVersion, deleteVersions } from '../repositories/versionRepository';
import type { SyncContext } from './context';
import { applyCorrection } from './corrections';
import { stageItem } from './stageItem';
import { WorkingSet, type RecordState } from './WorkingSet';

export interface PushOutcome extends Pick<Schemas['ChangeResult'], 'status' | 'record'> {
  item: OutboxItem;
  error: SyncError | null;
}

const STATES_BY_STATUS: Partial<Record<PushOutcome['status'], OutboxState>> = {
  402: 'waiting',
  403: 'rejected',
  422: 'invalid',
  424: 'waiting',
};

/** True if the change stays in the outbox, so that the changes that depend on it must wait. */
export function isBlocking({ status }: PushOutcome): boolean {
  return status !== 200 && status !== 409 && status !== 403;
}

/** True if the change leaves the outbox. A refused read mark holds nothing for the user to recover. */
function isSettled({ status, item }: PushOutcome): boolean {
  return (
    status === 200 ||
    status === 409 ||
    (status === 403 && item.change.entity_type === 'notification')
  );
}

function updateOutbox(transaction: Transaction, state: RecordState, outcome: PushOutcome): void {
  const { error } = outcome;
  const newState = STATES_BY_STATUS[outcome.status] ?? 'pending';
  // The user may have discarded or corrected the change while its request was in flight.
  const item = state.items.find(({ change }) => change.change_id === outcome.item.change.change_id);
  if (!item) {
    return;
  }
  if (isSettled(outcome)) {
    state.items = state.items.filter(other => other !== item);
  } else if (item.state !== newState || item.error?.code !== error?.code) {
    const updatedItem = { ...item, state: newState, error };
    state.items = state.items.map(other => (other === item ? updatedItem : other));
    updateOutboxItem(transaction, updatedItem);
  }
}

function updateHistory(transaction: Transaction, workspaceId: string, outcome: PushOutcome): void {
  const { change } = outcome.item;
  const entry = outcome.record as Entry | null;
  if (change.entity_type !== 'entry') {
    return;
  }
  // The server did not make the version that the device predicted.
  if (outcome.status === 403 || outcome.status === 409) {
    deleteVersions(transaction, [change.change_id]);
  }
  if (entry) {
    correctLocalVersion(transaction, workspaceId, change, entry);
  }
  if (entry?.deleted_at && outcome.error?.code === 'entry_deleted') {
    storeDeletionNotice(transaction, workspaceId, entry);
  }
}

/** True if the server has stored a reference to files of the change, and so expects them. */
function expectsUploads({ status, error, item: { change } }: PushOutcome): boolean {
  const isStored = status === 200 || status === 409 || error?.code === 'entry_locked';
  return isStored && Boolean(getDefinition(change.entity_type).listNewMedia?.(change).length);
}

/** The user may have corrected an invalid change before the server refused it. */
function requeueIfCorrected(
  transaction: Transaction,
  scope: { userId: string; workspaceId: string },
  state: RecordState,
): void {
  const correction = applyCorrection(transaction, state, scope.userId);
  if (correction) {
    storeOutboxItems(transaction, scope.workspaceId, [
      stageItem(transaction, scope, state, correction),
    ]);
    transaction.notify(UNSENT_WORK_TOPIC);
  }
}

export async function storeOutcomes(
  context: SyncContext,
  workspaceId: string,
  outcomes: PushOutcome[],
): Promise<void> {
  await context.database.write(async transaction => {
    const keys = outcomes.map(({ item: { change } }) => ({
      entityType: change.entity_type,
      id: change.entity_id,
    }));
    const workingSet = await WorkingSet.load(transaction, context.userId, workspaceId, keys);
    for (const outcome of outcomes) {
      const { entity_type: entityType, entity_id: entityId } = outcome.item.change;
      updateOutbox(transaction, workingSet.getState(entityType, entityId), outcome);
      updateHistory(transaction, workspaceId, outcome);
      if (outcome.record) {
        workingSet.setServerCopy(entityType, outcome.record);
      } else if (outcome.status === 200) {
        workingSet.removeServerCopy(entityType, entityId);
      }
    }
    const settled = outcomes.filter(isSettled);
    deleteOutboxItems(
      transaction,
      settled.map(outcome => outcome.item),
    );
    reassignUploads(
      transaction,
      outcomes.filter(expectsUploads).map(({ item }) => item.change.change_id),
      null,
    );
    for (const { item } of outcomes.filter(({ status }) => status === 422)) {
      const state = workingSet.getState(item.change.entity_type, item.change.entity_id);
      requeueIfCorrected(transaction, { userId: context.userId, workspaceId }, state);
    }
    workingSet.save();
  });

  const limit = outcomes.find(
    ({ status, item }) => status === 402 && item.state === 'pending',
  )?.error;
  if (limit) {
    context.status.setState({ limitError: new AppError(limit.code, limit.message, limit.details) });
  }
}
