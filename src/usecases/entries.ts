import { v4 as createUuid } from 'uuid';

import type { Entry, EntryContent } from '../api/types';
import type { Transaction } from '../database/Database';
import { requireValidContent } from '../domain/entries/validation';
import { AppError } from '../domain/errors';
import { getFieldEdits } from '../domain/fieldEdits';
import { canEditEntry } from '../domain/permissions';
import { getRecord } from '../repositories/recordRepository';
import { isEntryLocked } from '../repositories/signatureRepository';
import { commitChanges } from '../sync/commitChanges';
import { requirePermission, type ChangeContext } from './context';

type TransactionExtension = (transaction: Transaction) => void;

export function canChangeEntry({ workspace, userId }: ChangeContext, entry: Entry): boolean {
  return canEditEntry(workspace.role, {
    isAuthor: entry.author_id === userId,
    isLocked: entry.is_locked,
  });
}

/** Returns the entry as the device now has it, or rejects if the user may not change it. */
export async function loadChangeableEntry(context: ChangeContext, entryId: string): Promise<Entry> {
  const entry = await getRecord(context.database, context.workspace.id, 'entry', entryId);
  if (!entry) {
    throw new AppError('not_found', `Entry ${entryId} is not on this device.`);
  }
  const isLocked = await isEntryLocked(context.database, context.workspace.id, entry);
  if (!canChangeEntry(context, { ...entry, is_locked: isLocked })) {
    const isBlockedByLock = canChangeEntry(context, { ...entry, is_locked: false });
    throw new AppError(
      isBlockedByLock ? 'entry_locked' : 'permission_denied',
      `Role ${context.workspace.role} may not change entry ${entryId}.`,
    );
  }
  return entry;
}

/** Returns the new entry's ID. */
export async function createEntry(
  context: ChangeContext,
  logbookId: string,
  content: EntryContent,
  extendTransaction?: TransactionExtension,
): Promise<string> {
  requirePermission(context, 'create_entries');
  requireValidContent(content);
  const entryId = createUuid();
  const fields = { logbook_id: logbookId, content };
  await commitChanges(
    context,
    [{ entity_type: 'entry', entity_id: entryId, operation: 'create_entry', fields }],
    extendTransaction,
  );
  return entryId;
}

/**
 * Saves the fields in which `content` differs from `base`, the entry as the user saw it before
 * editing. So a field that changed meanwhile, and that the user left alone, keeps its new value.
 * Without a difference there is no change and no version.
 */
export async function updateEntry(
  context: ChangeContext,
  base: Pick<Entry, 'id' | 'content'>,
  content: EntryContent,
  extendTransaction?: TransactionExtension,
): Promise<void> {
  await loadChangeableEntry(context, base.id);
  requireValidContent(content);
  const fields = getFieldEdits(base.content, content);
  if (Object.keys(fields).length > 0) {
    await commitChanges(
      context,
      [{ entity_type: 'entry', entity_id: base.id, operation: 'update_entry', fields }],
      extendTransaction,
    );
  } else if (extendTransaction) {
    await context.database.write(extendTransaction);
  }
}

export async function deleteEntry(context: ChangeContext, entryId: string): Promise<void> {
  await loadChangeableEntry(context, entryId);
  await commitChanges(context, [
    { entity_type: 'entry', entity_id: entryId, operation: 'delete_entry', fields: {} },
  ]);
}

/** An admin's restore of a deleted entry, or the deleter's undo. */
export async function undeleteEntry(context: ChangeContext, entryId: string): Promise<void> {
  const entry = await loadChangeableEntry(context, entryId);
  if (entry.editor_id !== context.userId) {
    requirePermission(context, 'edit_any_entry');
  }
  await commitChanges(context, [
    { entity_type: 'entry', entity_id: entryId, operation: 'undelete_entry', fields: {} },
  ]);
}
