import type { Entry } from '../api/types';
import type { Transaction } from '../database/Database';
import { getDefinition } from '../repositories/definitions';
import type { NewOutboxItem, OutboxItem } from '../repositories/outboxRepository';
import { queueUpload } from '../repositories/uploadRepository';
import { storeLocalVersions } from '../repositories/versionRepository';
import { replayChanges, type RecordState } from './WorkingSet';

/** Writes the local version and the uploads of `item`, one of `state.items`, and returns it ready to store. */
export function stageItem(
  transaction: Transaction,
  { userId, workspaceId }: { userId: string; workspaceId: string },
  state: RecordState,
  item: OutboxItem,
): NewOutboxItem {
  const { change } = item;
  const earlierItems = state.items.slice(0, state.items.indexOf(item));
  const before = replayChanges({ ...state, items: earlierItems }, userId);
  const after = replayChanges({ ...state, items: [...earlierItems, item] }, userId);
  if (change.entity_type === 'entry' && after) {
    storeLocalVersions(transaction, workspaceId, change, {
      before: before as Entry | null,
      after: after as Entry,
    });
  }
  const owner = { workspaceId, entityType: state.entityType, entityId: state.id };
  for (const reference of getDefinition(state.entityType).listNewMedia?.(change) ?? []) {
    queueUpload(transaction, owner, change.change_id, reference);
  }
  return { ...item, snapshot: after ?? before };
}
