import type { Entry } from '../api/types';
import type { SqlReader } from '../database/Database';
import { getStockKey, sumQuantities, type Movement, type StockKey } from '../domain/entries/stock';
import {
  buildEntryCondition,
  createCondition,
  joinConditions,
  type SqlCondition,
} from './entryFilterSql';

/** An item in one unit, spelled as in its latest movement. */
export interface StockBalance extends StockKey {
  latestMovement: Movement;
  latestTimestamp: string;
  movementCount: number;
  balance: string;
}

/** Selects the movements of a logbook, or those of one of its items. */
export function buildMovementCondition(
  workspaceId: string,
  logbookId: string,
  key?: StockKey,
): SqlCondition {
  return joinConditions([
    buildEntryCondition(workspaceId, { logbook_id: logbookId, kind: 'item_movement' }),
    key
      ? createCondition('subject_key = ? AND unit_key = ?', key.itemKey, key.unitKey)
      : createCondition('subject_key IS NOT NULL'),
  ]);
}

/** Returns the balances of the movements that `condition` selects, by item name. */
export async function listStockBalances(
  reader: SqlReader,
  condition: SqlCondition,
): Promise<StockBalance[]> {
  // SQLite sums in floats, so it only collects the quantities. Beside MAX, `rowid` is that row's.
  const rows = await reader.query<{ data: string; latest_timestamp: string; quantities: string }>(
    `SELECT entries.data, latest_timestamp, quantities
     FROM (
       SELECT rowid AS latest_rowid, MAX(local_timestamp) AS latest_timestamp,
              GROUP_CONCAT(signed_quantity) AS quantities
       FROM entries INDEXED BY entries_by_subject
       WHERE ${condition.sql} GROUP BY subject_key, unit_key
     ) JOIN entries ON entries.rowid = latest_rowid
     ORDER BY subject_key, unit_key`,
    condition.parameters,
  );
  return rows.map(row => {
    const latestMovement = (JSON.parse(row.data) as Entry).content.details as Movement;
    const quantities = row.quantities.split(',');
    return {
      ...getStockKey(latestMovement),
      latestMovement,
      latestTimestamp: row.latest_timestamp,
      movementCount: quantities.length,
      balance: sumQuantities(quantities),
    };
  });
}
