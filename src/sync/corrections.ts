/** A change that the server refused as invalid is replaced by its combination with the record's next update. */
import type { Change } from '../api/types';
import type { Transaction } from '../database/Database';
import { deleteOutboxItems, type OutboxItem } from '../repositories/outboxRepository';
import type { SyncedRecord } from '../repositories/serverCopyRepository';
import { deleteUploadsOfChanges } from '../repositories/uploadRepository';
import { deleteVersions } from '../repositories/versionRepository';
import { replayChanges, type RecordState } from './WorkingSet';

type Edits = Record<string, { base_value: unknown; new_value: unknown } | null | undefined>;

function isUpdate(change: Change): boolean {
  return change.operation.startsWith('update_');
}

/** Returns one edit for each field, from its first base value to its last new value. */
function combineEdits(changes: Change[]): Edits {
  const combined: Edits = {};
  for (const [name, edit] of changes.flatMap(change => Object.entries(change.fields as Edits))) {
    if (edit) {
      combined[name] = { ...(combined[name] ?? edit), new_value: edit.new_value };
    }
  }
  return combined;
}

/** Returns null for operations that cannot be combined. */
function combineChanges(
  invalidChange: Change,
  update: Change,
  updatedRecord: SyncedRecord,
): Change | null {
  const envelope = {
    ...invalidChange,
    change_id: update.change_id,
    client_created_at: update.client_created_at,
  };
  if (invalidChange.operation.startsWith('create_')) {
    const values: Record<string, unknown> = updatedRecord;
    const fields = Object.entries(invalidChange.fields).map(([name, value]) => [
      name,
      name in values ? values[name] : value,
    ]);
    return { ...envelope, fields: Object.fromEntries(fields) };
  }
  if (isUpdate(invalidChange) || invalidChange.operation === 'restore_entry') {
    return { ...envelope, fields: combineEdits([invalidChange, update]) } as Change;
  }
  return null;
}

/**
 * Replaces the record's invalid item and the update after it with one pending item at the same
 * index, which the caller stores. Returns null if the record has no such pair.
 */
export function applyCorrection(
  transaction: Transaction,
  state: RecordState,
  userId: string,
): OutboxItem | null {
  const index = state.items.findIndex(item => item.state === 'invalid');
  const [invalidItem, update] = index < 0 ? [] : state.items.slice(index);
  if (!invalidItem || !update || update.state === 'rejected' || !isUpdate(update.change)) {
    return null;
  }
  const updatedRecord = replayChanges({ ...state, items: state.items.slice(0, index + 2) }, userId);
  const change = updatedRecord && combineChanges(invalidItem.change, update.change, updatedRecord);
  if (!change) {
    return null;
  }
  const replacedIds = [invalidItem.change.change_id, update.change.change_id];
  deleteOutboxItems(transaction, [invalidItem, update]);
  deleteUploadsOfChanges(transaction, replacedIds);
  deleteVersions(transaction, replacedIds);
  const replacement: OutboxItem = {
    sequence: invalidItem.sequence,
    state: 'pending',
    error: null,
    change,
  };
  state.items = [...state.items.slice(0, index), replacement, ...state.items.slice(index + 2)];
  return replacement;
}
