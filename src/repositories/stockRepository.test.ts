import cases from '../../contracts/stock.json';
import {
  buildEntry,
  CREATED_AT,
  LOGBOOK_ID,
  storeRecords,
  WORKSPACE_ID,
} from '../../test/support/records';
import { openTestDatabase } from '../../test/support/sqliteConnection';
import { buildMovementCondition, listStockBalances } from './stockRepository';

const DELIVERY = { item_name: 'Cement', unit: 'bags', direction: 'in', quantity: '10' };

function buildMovementEntry(movement, index = 0) {
  const occurred = {
    at: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
    utc_offset_minutes: 0,
  };
  return buildEntry({
    content: { occurred, details: { kind: 'item_movement', sku: '', ...movement } },
  });
}

async function listBalances(entries) {
  const database = await openTestDatabase();
  await storeRecords(database, { entry: entries });
  const balances = await listStockBalances(
    database,
    buildMovementCondition(WORKSPACE_ID, LOGBOOK_ID),
  );
  return balances.map(({ latestMovement: { item_name, unit }, balance }) => ({
    item_name,
    unit,
    balance,
  }));
}

it.each(cases)('$name', async ({ movements, balances }) => {
  expect(await listBalances(movements.map(buildMovementEntry))).toEqual(balances);
});

it.each([
  ['a deleted entry', { deleted_at: CREATED_AT }],
  ['another logbook', { logbook_id: 'other' }],
])('does not count %s', async (_name, fields) => {
  const [stock] = await listBalances([
    buildMovementEntry(DELIVERY),
    { ...buildMovementEntry(DELIVERY), ...fields },
  ]);
  expect(stock.balance).toBe('10');
});
