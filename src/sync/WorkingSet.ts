import type { Conflict, EntityType } from '../api/types';
import type { Transaction } from '../database/Database';
import { ENTITY_TYPES, getDefinition } from '../repositories/definitions';
import { deleteDeletionNotices } from '../repositories/deletionNoticeRepository';
import { revokeLocalFiles } from '../repositories/localFileRepository';
import { listItemsOfRecords, type OutboxItem } from '../repositories/outboxRepository';
import type { RecordKey } from '../repositories/pullRepository';
import {
  deleteServerCopies,
  deleteVisibleRecords,
  listServerCopies,
  listVisibleRecords,
  storeServerCopies,
  storeVisibleRecords,
  updateSyncStates,
  type RecordScope,
  type SyncedRecord,
} from '../repositories/serverCopyRepository';
import { deleteVersionsOfEntries } from '../repositories/versionRepository';

export interface RecordState extends RecordKey {
  serverCopy: SyncedRecord | null;
  /** The outbox items of the record, in order. Assign a new array to change them. */
  items: OutboxItem[];
}

/** Returns the visible record: the server copy with the user's changes replayed on top. */
export function replayChanges(state: RecordState, userId: string): SyncedRecord | null {
  const definition = getDefinition(state.entityType);
  // An entry that exists only on this device stays in its list after the server rejects it.
  const showsRejected = state.entityType === 'entry' && state.serverCopy === null;
  return state.items
    .filter(item => item.state !== 'rejected' || showsRejected)
    .reduce(
      (record, item) => definition.applyChange?.(record, item.change, userId) ?? null,
      state.serverCopy,
    );
}

/**
 * The records that one transaction changes. Callers edit their states in memory, and `save`
 * recomputes the visible rows of those that differ from what was loaded.
 */
export class WorkingSet {
  private readonly states = new Map<EntityType, Map<string, RecordState>>();
  private readonly loadedStates = new Map<RecordState, RecordState>();

  private constructor(
    private readonly transaction: Transaction,
    private readonly userId: string,
    private readonly workspaceId: string,
  ) {}

  static async load(
    transaction: Transaction,
    userId: string,
    workspaceId: string,
    keys: RecordKey[],
  ): Promise<WorkingSet> {
    const workingSet = new WorkingSet(transaction, userId, workspaceId);
    for (const entityType of ENTITY_TYPES) {
      const ids = keys.filter(key => key.entityType === entityType).map(key => key.id);
      if (ids.length > 0) {
        await workingSet.loadStates({ workspaceId, entityType }, [...new Set(ids)]);
      }
    }
    return workingSet;
  }

  getState(entityType: EntityType, id: string): RecordState {
    const state = this.states.get(entityType)?.get(id);
    if (!state) {
      throw new Error(`The ${entityType} ${id} is not in the working set.`);
    }
    return state;
  }

  /** Ignores a copy that is no newer than the device's. */
  setServerCopy(entityType: EntityType, record: SyncedRecord): void {
    const state = this.getState(entityType, record.id);
    if (record.changed_at > (state.serverCopy?.changed_at ?? -1)) {
      state.serverCopy = record;
    }
  }

  /** Keeps a copy that is newer than `removedAt`. */
  removeServerCopy(entityType: EntityType, id: string, removedAt = Infinity): void {
    const state = this.getState(entityType, id);
    if (state.serverCopy && state.serverCopy.changed_at <= removedAt) {
      state.serverCopy = null;
    }
  }

  /** Call it after the transaction's writes to the outbox and the uploads, which decide `sync_state`. */
  save(): void {
    for (const [entityType, states] of this.states) {
      const changedStates = [...states.values()].filter(state => {
        const loaded = this.loadedStates.get(state);
        return state.serverCopy !== loaded?.serverCopy || state.items !== loaded.items;
      });
      this.saveStates({ workspaceId: this.workspaceId, entityType }, changedStates);
    }
  }

  private async loadStates(scope: RecordScope, ids: string[]): Promise<void> {
    const { transaction } = this;
    const { entityType } = scope;
    const states = new Map<string, RecordState>(
      ids.map(id => [id, { entityType, id, serverCopy: null, items: [] }]),
    );
    this.states.set(entityType, states);
    for (const item of await listItemsOfRecords(transaction, scope.workspaceId, entityType, ids)) {
      this.getState(entityType, item.change.entity_id).items.push(item);
    }
    const hasItems = (id: string) => this.getState(entityType, id).items.length > 0;
    const serverCopies = await Promise.all([
      listServerCopies(transaction, scope, ids.filter(hasItems)),
      // Without changes, the visible record is the server copy.
      listVisibleRecords(
        transaction,
        scope,
        ids.filter(id => !hasItems(id)),
      ),
    ]);
    serverCopies.flat().forEach(record => this.setServerCopy(entityType, record));
    states.forEach(state => this.loadedStates.set(state, { ...state }));
  }

  private saveStates(scope: RecordScope, states: RecordState[]): void {
    const { transaction } = this;
    const rows: Parameters<typeof storeVisibleRecords>[2] = [];
    const removedIds: string[] = [];
    for (const state of states) {
      const record = replayChanges(state, this.userId);
      if (record) {
        rows.push({ record, syncState: state.items.length > 0 ? 'pending' : 'synced' });
      } else {
        removedIds.push(state.id);
      }
    }
    storeVisibleRecords(transaction, scope, rows);
    deleteVisibleRecords(transaction, scope, removedIds);
    updateSyncStates(
      transaction,
      scope,
      rows.map(row => row.record.id),
    );

    const hadServerCopy = (state: RecordState) => {
      const loaded = this.loadedStates.get(state);
      return Boolean(loaded?.serverCopy && loaded.items.length > 0);
    };
    deleteServerCopies(
      transaction,
      scope,
      states.filter(hadServerCopy).map(state => state.id),
    );
    storeServerCopies(
      transaction,
      scope,
      states.flatMap(state =>
        state.serverCopy && state.items.length > 0 ? [state.serverCopy] : [],
      ),
    );
    this.updateDependentRows(scope, states, removedIds);
  }

  private updateDependentRows(
    scope: RecordScope,
    states: RecordState[],
    removedIds: string[],
  ): void {
    const { transaction } = this;
    if (scope.entityType === 'entry') {
      deleteVersionsOfEntries(transaction, removedIds);
      deleteDeletionNotices(transaction, removedIds);
    } else if (scope.entityType === 'media') {
      revokeLocalFiles(transaction, removedIds);
    } else if (scope.entityType === 'conflict') {
      const conflicts = states.map(
        state => state.serverCopy ?? this.loadedStates.get(state)?.serverCopy,
      ) as Conflict[];
      updateSyncStates(
        transaction,
        { ...scope, entityType: 'entry' },
        conflicts.map(conflict => conflict.entry_id),
      );
    }
  }
}
