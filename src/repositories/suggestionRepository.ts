import type { EntryContent } from '../api/types';
import type { SqlReader } from '../database/Database';
import { normalizeText } from '../domain/text';
import { selectRecords } from './recordRepository';

const MAX_SUGGESTION_COUNT = 6;

const MOVEMENTS = "kind = 'item_movement' AND subject_key IS NOT NULL";
const SOURCES = {
  supplier: {
    index: 'entries_by_supplier',
    column: 'supplier_key',
    scope: 'supplier_key IS NOT NULL',
  },
  item_name: { index: 'entries_by_subject', column: 'subject_key', scope: MOVEMENTS },
  unit: {
    index: 'entries_by_subject',
    column: 'unit_key',
    scope: `${MOVEMENTS} AND unit_key <> ''`,
  },
  person_name: {
    index: 'entries_by_subject',
    column: 'subject_key',
    scope: "kind = 'person' AND subject_key IS NOT NULL",
  },
};

export type SuggestedField = keyof typeof SOURCES;

/** Returns the latest content with each value of `field` in which a word starts with `input`. */
export async function listSuggestions(
  reader: SqlReader,
  workspaceId: string,
  field: SuggestedField,
  input: string,
): Promise<EntryContent[]> {
  const { index, column, scope } = SOURCES[field];
  // Beside MAX, `rowid` is that row's.
  const entries = await selectRecords(
    reader,
    'entry',
    `JOIN (
       SELECT rowid AS latest_rowid, MAX(local_timestamp) AS latest_timestamp
       FROM entries INDEXED BY ${index}
       WHERE ${scope} AND workspace_id = ? AND is_deleted = 0 AND instr(' ' || ${column}, ?) > 0
       GROUP BY ${column} ORDER BY latest_timestamp DESC LIMIT ${MAX_SUGGESTION_COUNT}
     ) ON entries.rowid = latest_rowid ORDER BY latest_timestamp DESC`,
    [workspaceId, ` ${normalizeText(input)}`],
  );
  return entries.map(entry => entry.content);
}
