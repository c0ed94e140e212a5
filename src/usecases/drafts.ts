import type { Entry, EntryContent, Logbook } from '../api/types';
import type { Transaction } from '../database/Database';
import { createEmptyContent, duplicateContent } from '../domain/entries/content';
import { toContent, toFormValues, type Draft, type EditorTarget } from '../domain/entries/form';
import { DEFAULT_ENTRY_KINDS } from '../domain/logbooks';
import { deleteDraft, getDraft } from '../repositories/draftRepository';
import { getRecord } from '../repositories/recordRepository';
import type { ChangeContext } from './context';
import { createEntry, updateEntry } from './entries';

export interface OpenedDraft {
  draft: Draft;
  isRecovered: boolean;
  /** Null if the device no longer has it, which only a recovered draft survives. */
  logbook: Logbook | null;
  /** The entry that is edited or duplicated. */
  source: Entry | null;
}

function getInitialContent(target: EditorTarget, source: Entry | null): EntryContent {
  if (!source) {
    return createEmptyContent();
  }
  return target.entryId ? source.content : duplicateContent(source.content);
}

/** Returns the stored draft of `target` or a new one, or null if what it names is missing. */
export async function openDraft(
  { database, workspace }: ChangeContext,
  target: EditorTarget,
  decimalSeparator: string,
): Promise<OpenedDraft | null> {
  const sourceId = target.entryId ?? target.duplicateOfId;
  const [storedDraft, logbook, source] = await Promise.all([
    getDraft(database, workspace.id, target),
    getRecord(database, workspace.id, 'logbook', target.logbookId),
    sourceId ? getRecord(database, workspace.id, 'entry', sourceId) : null,
  ]);
  if (storedDraft) {
    return { draft: storedDraft, isRecovered: true, logbook, source };
  }
  if (!logbook || (sourceId && !source)) {
    return null;
  }
  const content = getInitialContent(target, source);
  const values = toFormValues(content, { currency: workspace.currency, decimalSeparator });
  const draft = {
    target,
    baseContent: target.entryId ? content : null,
    values: source ? values : { ...values, kind: DEFAULT_ENTRY_KINDS[logbook.type] },
  };
  return { draft, isRecovered: false, logbook, source };
}

/** Saves the entry and deletes its draft in one transaction. Returns the entry's ID. */
export async function commitDraft(context: ChangeContext, draft: Draft): Promise<string> {
  const { target, baseContent } = draft;
  const content = toContent(draft.values);
  function removeDraft(transaction: Transaction) {
    deleteDraft(transaction, context.workspace.id, target);
  }
  if (target.entryId && baseContent) {
    await updateEntry(context, { id: target.entryId, content: baseContent }, content, removeDraft);
    return target.entryId;
  }
  return createEntry(context, target.logbookId, content, removeDraft);
}

export function discardDraft(
  { database, workspace }: ChangeContext,
  target: EditorTarget,
): Promise<void> {
  return database.write(transaction => deleteDraft(transaction, workspace.id, target));
}
