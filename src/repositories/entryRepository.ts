import Big from 'big.js';

import type { Entry, Money } from '../api/types';
import type { SqlReader } from '../database/Database';
import { convertCentsToAmount } from '../domain/entries/decimals';
import { getLocalTimestamp } from '../domain/entries/occurrence';
import { createCondition, joinConditions, type SqlCondition } from './entryFilterSql';
import { selectRecords, type Local } from './recordRepository';

export const ENTRY_PAGE_SIZE = 40;

/** The sort key of the last entry of a page. */
export interface EntryCursor {
  localTimestamp: string;
  id: string;
}

export interface EntryPage {
  entries: Local<'entry'>[];
  /** Null on the last page. */
  nextCursor: EntryCursor | null;
}

function getCursor(entry: Entry): EntryCursor {
  return { localTimestamp: getLocalTimestamp(entry.content.occurred), id: entry.id };
}

/** Returns the entries after `cursor`, newest first. A page costs the same at any depth. */
export async function listEntryPage(
  reader: SqlReader,
  condition: SqlCondition,
  cursor: EntryCursor | null = null,
): Promise<EntryPage> {
  const { sql, parameters } = cursor
    ? joinConditions([
        condition,
        createCondition('entries.local_timestamp <= ?', cursor.localTimestamp),
        createCondition(
          'entries.local_timestamp < ? OR entries.id < ?',
          cursor.localTimestamp,
          cursor.id,
        ),
      ])
    : condition;
  const entries = await selectRecords(
    reader,
    'entry',
    `WHERE ${sql} ORDER BY entries.local_timestamp DESC, entries.id DESC LIMIT ${ENTRY_PAGE_SIZE}`,
    parameters,
  );
  const lastEntry = entries[ENTRY_PAGE_SIZE - 1];
  return { entries, nextCursor: lastEntry ? getCursor(lastEntry) : null };
}

export async function countEntries(reader: SqlReader, condition: SqlCondition): Promise<number> {
  const [row] = await reader.query<{ entry_count: number }>(
    `SELECT COUNT(*) AS entry_count FROM entries WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row?.entry_count ?? 0;
}

/** Amounts with two decimals. `net` is `income` minus `cost`. */
export interface CurrencyTotal {
  currency: string;
  income: string;
  cost: string;
  net: string;
}

function sumCents(direction: Money['direction']): string {
  // As text, because a sum can exceed what a JavaScript number holds exactly.
  return `CAST(SUM(CASE amount_direction WHEN '${direction}' THEN amount_cents ELSE 0 END) AS TEXT)`;
}

export async function listCurrencyTotals(
  reader: SqlReader,
  condition: SqlCondition,
): Promise<CurrencyTotal[]> {
  const rows = await reader.query<{ currency: string; income_cents: string; cost_cents: string }>(
    `SELECT currency, ${sumCents('income')} AS income_cents, ${sumCents('cost')} AS cost_cents
     FROM entries WHERE currency IS NOT NULL AND ${condition.sql}
     GROUP BY currency ORDER BY currency`,
    condition.parameters,
  );
  return rows.map(row => {
    const income = convertCentsToAmount(row.income_cents);
    const cost = convertCentsToAmount(row.cost_cents);
    return { currency: row.currency, income, cost, net: new Big(income).minus(cost).toFixed(2) };
  });
}
