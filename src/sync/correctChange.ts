import type { Change } from '../api/types';
import type { SyncedRecord } from '../repositories/serverCopyRepository';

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

/**
 * Returns the change that replaces `invalidChange` and the later `updates` of its record, the last
 * of which is the correction. Returns null for operations that cannot be combined.
 */
export function correctChange(
  invalidChange: Change,
  updates: Change[],
  correctedRecord: SyncedRecord,
): Change | null {
  const correction = updates.at(-1);
  if (!correction || !updates.every(isUpdate)) {
    return null;
  }
  const envelope = {
    ...invalidChange,
    change_id: correction.change_id,
    client_created_at: correction.client_created_at,
  };
  if (invalidChange.operation.startsWith('create_')) {
    const values: Record<string, unknown> = correctedRecord;
    const fields = Object.entries(invalidChange.fields).map(([name, value]) => [
      name,
      name in values ? values[name] : value,
    ]);
    return { ...envelope, fields: Object.fromEntries(fields) };
  }
  if (isUpdate(invalidChange) || invalidChange.operation === 'restore_entry') {
    return { ...envelope, fields: combineEdits([invalidChange, ...updates]) } as Change;
  }
  return null;
}
