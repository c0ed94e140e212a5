/** Predicts the effect of a pending change on an entry. The server's merge has the last word. */
import isEqual from 'fast-deep-equal';

import type { Attachment, ChangeOf, Entry, EntryContent, EntryEdits } from '../../api/types';
import { applyFieldEdits } from '../fieldEdits';

type EntryChange = ChangeOf<'entry'>;

/** Applies the additions, removals and changes of `edit`, and keeps what others did to `current`. */
function mergeElements<Element extends { id: string }>(
  current: Element[],
  edit: { base_value: Element[]; new_value: Element[] } | null | undefined,
): Element[] {
  if (!edit) {
    return current;
  }
  if (isEqual(current, edit.base_value)) {
    return edit.new_value;
  }
  const merged = new Map(current.map(element => [element.id, element]));
  const baseById = new Map(edit.base_value.map(element => [element.id, element]));
  const newIds = new Set(edit.new_value.map(element => element.id));
  edit.base_value
    .filter(element => !newIds.has(element.id))
    .forEach(element => merged.delete(element.id));
  edit.new_value
    .filter(element => !isEqual(element, baseById.get(element.id)))
    .forEach(element => merged.set(element.id, element));
  return [...merged.values()];
}

export function applyEntryEdits(content: EntryContent, edits: EntryEdits): EntryContent {
  return {
    ...applyFieldEdits(content, edits),
    tags: mergeElements(content.tags, edits.tags),
    attachments: mergeElements(content.attachments, edits.attachments),
  };
}

export function getEntryEdits(change: EntryChange): EntryEdits {
  switch (change.operation) {
    case 'update_entry':
    case 'restore_entry':
      return change.fields;
    case 'resolve_conflicts':
      return change.fields.edits;
    default:
      return {};
  }
}

function getDeletionTime(entry: Entry, change: EntryChange): string | null {
  switch (change.operation) {
    case 'delete_entry':
      return change.client_created_at;
    case 'undelete_entry':
    case 'restore_entry':
      return null;
    default:
      return entry.deleted_at;
  }
}

export function applyEntryChange(
  entry: Entry | null,
  change: EntryChange,
  userId: string,
): Entry | null {
  const authorship = {
    version_id: change.change_id,
    editor_id: userId,
    edited_at: change.client_created_at,
  };
  if (change.operation === 'create_entry') {
    const unsynced = {
      changed_at: 0,
      entry_number: null,
      version: 1,
      deleted_at: null,
      is_locked: false,
    };
    return (
      entry ?? {
        id: change.entity_id,
        author_id: userId,
        ...change.fields,
        ...authorship,
        ...unsynced,
      }
    );
  }
  if (entry === null) {
    return null;
  }
  const content = applyEntryEdits(entry.content, getEntryEdits(change));
  const deletedAt = getDeletionTime(entry, change);
  const isUnchanged = isEqual(content, entry.content) && deletedAt === entry.deleted_at;
  if (
    entry.version_id === change.change_id ||
    (isUnchanged && change.operation !== 'restore_entry')
  ) {
    return entry;
  }
  return { ...entry, ...authorship, content, deleted_at: deletedAt, version: entry.version + 1 };
}

export function listAddedAttachments(change: EntryChange): Attachment[] {
  if (change.operation === 'create_entry') {
    return change.fields.content.attachments;
  }
  const edit = getEntryEdits(change).attachments;
  const baseIds = new Set(edit?.base_value.map(attachment => attachment.id));
  return edit?.new_value.filter(attachment => !baseIds.has(attachment.id)) ?? [];
}
