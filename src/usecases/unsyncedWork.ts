/** The exits of a record whose changes are held or rejected, or whose upload has failed. */
import { v4 as createUuid } from 'uuid';

import type { Attachment, Entry, EntryContent } from '../api/types';
import type { Transaction } from '../database/Database';
import { createTag } from '../domain/entries/tags';
import { hasErrorCode } from '../domain/errors';
import {
  deleteOutboxItems,
  UNSENT_WORK_TOPIC,
  updateOutboxItem,
  type OutboxItem,
} from '../repositories/outboxRepository';
import { getRecord } from '../repositories/recordRepository';
import type { UnsyncedRecord } from '../repositories/unsyncedWorkRepository';
import {
  deleteUpload,
  deleteUploadsOfChanges,
  listUploadsOfRecord,
  reassignUploads,
  updateUpload,
  type Upload,
  type UploadOwner,
} from '../repositories/uploadRepository';
import { deleteVersions } from '../repositories/versionRepository';
import { getWorkspace } from '../repositories/workspaceRepository';
import { isTransientError } from '../sync/isTransientError';
import type { MediaLibrary } from '../sync/types';
import { updateOwnerState } from '../sync/uploaders/uploadQueue';
import { WorkingSet, type RecordState } from '../sync/WorkingSet';
import type { ChangeContext } from './context';
import { canChangeEntry, createEntry, updateEntry } from './entries';

/** These actions need no workspace, since the user may have been removed from the record's. */
type AccountContext = Pick<ChangeContext, 'userId' | 'database'>;

async function changeItems(
  transaction: Transaction,
  userId: string,
  { workspaceId, entityType, entityId }: UploadOwner,
  getItems: (state: RecordState) => OutboxItem[],
): Promise<void> {
  if (entityType !== 'workspace') {
    const workingSet = await WorkingSet.load(transaction, userId, workspaceId, [
      { entityType, id: entityId },
    ]);
    const state = workingSet.getState(entityType, entityId);
    state.items = getItems(state);
    workingSet.save();
  }
}

function requeueItem(transaction: Transaction, item: OutboxItem): OutboxItem {
  let { change } = item;
  // The server answers a known `change_id` with its stored refusal. It stores none for a non-member,
  // whose change may have been applied earlier, with the response lost.
  if (item.state === 'rejected' && item.error?.code !== 'not_a_member') {
    change = { ...change, change_id: createUuid() };
    reassignUploads(transaction, [item.change.change_id], change.change_id);
  }
  const pendingItem: OutboxItem = { ...item, state: 'pending', error: null, change };
  updateOutboxItem(transaction, pendingItem);
  return pendingItem;
}

export function retryRecord(
  { database, userId }: AccountContext,
  owner: UploadOwner,
): Promise<void> {
  return database.write(async transaction => {
    for (const upload of await listUploadsOfRecord(transaction, owner.entityId)) {
      updateUpload(transaction, { ...upload, state: 'pending', error: null });
    }
    await changeItems(transaction, userId, owner, state =>
      state.items.map(item => requeueItem(transaction, item)),
    );
    transaction.notify(UNSENT_WORK_TOPIC);
  });
}

/** Deletes the held and rejected changes and their uploads. The record returns to its server copy. */
export function discardChanges(
  { database, userId }: AccountContext,
  owner: UploadOwner,
): Promise<void> {
  return database.write(async transaction => {
    await changeItems(transaction, userId, owner, ({ items }) => {
      const discardedItems = items.filter(item => item.state !== 'pending');
      const changeIds = discardedItems.map(item => item.change.change_id);
      deleteOutboxItems(transaction, discardedItems);
      deleteUploadsOfChanges(transaction, changeIds);
      deleteVersions(transaction, changeIds);
      return items.filter(item => item.state === 'pending');
    });
    // Changes that waited for the discarded ones can go now.
    transaction.notify(UNSENT_WORK_TOPIC);
  });
}

/** Takes the attachments of `uploads` out of their entry, if the user may still edit it. */
async function removeAttachments(
  account: AccountContext,
  owner: UploadOwner,
  uploads: Upload[],
): Promise<void> {
  const workspace = await getWorkspace(account.database, owner.workspaceId);
  const entry = await getRecord(account.database, owner.workspaceId, 'entry', owner.entityId);
  if (workspace && entry?.deleted_at === null && canChangeEntry({ ...account, workspace }, entry)) {
    const attachments = entry.content.attachments.filter(
      ({ id }) => !uploads.some(upload => upload.mediaId === id),
    );
    await updateEntry({ ...account, workspace }, entry, { ...entry.content, attachments }).catch(
      error => {
        // An entry whose only content is the attachment cannot lose it.
        if (!hasErrorCode(error, 'invalid_input')) {
          throw error;
        }
      },
    );
  }
}

/** Gives up the record's held and failed uploads, or all of them if its workspace is gone. */
export async function discardUploads(account: AccountContext, owner: UploadOwner): Promise<void> {
  const isOrphaned = (await getWorkspace(account.database, owner.workspaceId)) === null;
  const uploads = (await listUploadsOfRecord(account.database, owner.entityId)).filter(
    upload => isOrphaned || upload.state !== 'pending',
  );
  await removeAttachments(account, owner, uploads);
  await account.database.write(transaction => {
    uploads.forEach(upload => deleteUpload(transaction, upload.mediaId));
    updateOwnerState(transaction, owner);
  });
}

/** A media file belongs to one entry, so each gets a new ID. A file that is gone for good is left out. */
async function copyAttachments(
  media: MediaLibrary,
  workspaceId: string,
  attachments: Attachment[],
): Promise<Attachment[]> {
  const copies = new Map<string | null, Attachment>();
  for (const attachment of attachments) {
    const bytes = await media.readBytes(workspaceId, attachment.id).catch(error => {
      if (isTransientError(error) || hasErrorCode(error, 'device_storage_full', 'internal_error')) {
        throw error;
      }
      return null;
    });
    if (bytes) {
      copies.set(attachment.id, {
        ...attachment,
        ...(await media.importBytes(bytes, attachment.mime)),
      });
    }
  }
  return [...copies.values()].map(copy =>
    copy.type === 'photo'
      ? { ...copy, marked_from_id: copies.get(copy.marked_from_id)?.id ?? null }
      : copy,
  );
}

/** Saves the entry of `unsynced` in a logbook of the context's workspace, then discards its changes. */
export async function saveAsNewEntry(
  context: ChangeContext & { media: MediaLibrary },
  unsynced: UnsyncedRecord,
  logbookId: string,
): Promise<string> {
  const entry = unsynced.record as Entry;
  const isSameLogbook = entry.logbook_id === logbookId;
  const content: EntryContent = {
    ...entry.content,
    responsible_id: isSameLogbook ? entry.content.responsible_id : null,
    progress: null,
    tags: entry.content.tags.map(tag => createTag(context.workspace.id, tag.label)),
    attachments: await copyAttachments(
      context.media,
      unsynced.workspaceId,
      entry.content.attachments,
    ),
  };
  const entryId = await createEntry(context, logbookId, content);
  await discardChanges(context, unsynced);
  return entryId;
}
