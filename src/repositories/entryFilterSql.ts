import type { SqlValue } from '../database/connection';
import type { EntryFilter } from '../domain/entries/filter';
import { normalizeText } from '../domain/text';

/** A condition for a `WHERE` clause, with the values of its placeholders. */
export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export function createCondition(sql: string, ...parameters: SqlValue[]): SqlCondition {
  return { sql, parameters };
}

export function joinConditions(conditions: SqlCondition[], operator = 'AND'): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

// Android binds the parameters of a SELECT as strings.
function compareAmount(operator: '>=' | '<=', amount: string): SqlCondition {
  return createCondition(
    `entries.amount_cents ${operator} CAST(? AS INTEGER)`,
    amount.replace('.', ''),
  );
}

/** Selects the entries that are not deleted and match every field of `filter` but `text`. */
export function buildEntryCondition(workspaceId: string, filter: EntryFilter): SqlCondition {
  const supplierKey = normalizeText(filter.supplier ?? '');
  const tagConditions = (filter.tag_ids ?? []).map(tagId =>
    createCondition('instr(entries.tag_ids, ?) > 0', tagId),
  );
  const conditions = [
    createCondition('entries.workspace_id = ? AND entries.is_deleted = 0', workspaceId),
    filter.logbook_id && createCondition('entries.logbook_id = ?', filter.logbook_id),
    filter.kind && createCondition('entries.kind = ?', filter.kind),
    tagConditions.length > 0 && joinConditions(tagConditions, 'OR'),
    filter.date_from && createCondition('entries.local_timestamp >= ?', filter.date_from),
    filter.date_to && createCondition('entries.local_timestamp < ?', `${filter.date_to}T24`),
    filter.amount_min && compareAmount('>=', filter.amount_min),
    filter.amount_max && compareAmount('<=', filter.amount_max),
    supplierKey && createCondition('instr(entries.supplier_key, ?) > 0', supplierKey),
    filter.responsible_id && createCondition('entries.responsible_id = ?', filter.responsible_id),
    filter.is_signed !== undefined &&
      createCondition(`entries.is_locked = ${Number(filter.is_signed)}`),
  ];
  return joinConditions(conditions.filter(condition => typeof condition === 'object'));
}
