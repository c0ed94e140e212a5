import type { EntryContent } from '../../api/types';
import type { SqlRow } from '../../database/connection';
import { applyEntryChange, listAddedAttachments } from '../../domain/entries/changes';
import { getLocalTimestamp } from '../../domain/entries/occurrence';
import { listSearchableTexts } from '../../domain/entries/searchableTexts';
import { getSignedQuantity, getStockKey } from '../../domain/entries/stock';
import { normalizeText } from '../../domain/text';
import type { RecordDefinition } from './RecordDefinition';

function getSubjectColumns(details: EntryContent['details']): SqlRow {
  if (details.kind === 'item_movement') {
    const { itemKey, unitKey } = getStockKey(details);
    return { subject_key: itemKey, unit_key: unitKey, signed_quantity: getSignedQuantity(details) };
  }
  const personKey = details.kind === 'person' ? normalizeText(details.person_name) : null;
  return { subject_key: personKey, unit_key: null, signed_quantity: null };
}

export const entryDefinition: RecordDefinition<'entry'> = {
  table: 'entries',
  getColumns: ({ content, ...entry }) => ({
    logbook_id: entry.logbook_id,
    is_deleted: Number(entry.deleted_at !== null),
    is_locked: Number(entry.is_locked),
    local_timestamp: getLocalTimestamp(content.occurred),
    edited_at: entry.edited_at,
    editor_id: entry.editor_id,
    kind: content.details.kind,
    responsible_id: content.responsible_id,
    task_id: content.progress?.task_id ?? null,
    tag_ids: content.tags.map(tag => tag.id).join(' '),
    amount_cents: content.money && Number(content.money.amount.replace('.', '')),
    amount_direction: content.money?.direction ?? null,
    currency: content.money?.currency ?? null,
    supplier_key: normalizeText(content.supplier) || null,
    ...getSubjectColumns(content.details),
    search_text: normalizeText(listSearchableTexts(content).join(' ')),
  }),
  applyChange: applyEntryChange,
  listNewMedia: listAddedAttachments,
  listParentIds: change => (change.operation === 'create_entry' ? [change.fields.logbook_id] : []),
};
