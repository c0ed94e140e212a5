import {
  buildEntry,
  CREATED_AT,
  LOGBOOK_ID,
  storeRecords,
  TEAMMATE_ID,
  WORKSPACE_ID,
} from '../../test/support/records';
import { openTestDatabase } from '../../test/support/sqliteConnection';
import { buildEntryCondition } from './entryFilterSql';
import { listCurrencyTotals, listEntryPage } from './entryRepository';
import { getLogbookStatistics } from './logbookRepository';
import { listSuggestions } from './suggestionRepository';

async function createDatabase(entries) {
  const database = await openTestDatabase();
  await storeRecords(database, { entry: entries });
  return database;
}

function buildCondition(filter = {}) {
  return buildEntryCondition(WORKSPACE_ID, { logbook_id: LOGBOOK_ID, ...filter });
}

async function listTitles(contents, filter) {
  const database = await createDatabase(contents.map(content => buildEntry({ content })));
  const { entries } = await listEntryPage(database, buildCondition(filter));
  return entries.map(entry => entry.content.title).sort();
}

function buildPaidEntry(amount, direction, currency = 'EUR') {
  return buildEntry({ content: { money: { amount, direction, currency } } });
}

it('files 23:30 in Mexico City under its local day, not the UTC one', async () => {
  const contents = [
    { title: 'Late', occurred: { at: '2027-01-11T05:30:00.000Z', utc_offset_minutes: -360 } },
  ];

  expect(await listTitles(contents, { date_from: '2027-01-10', date_to: '2027-01-10' })).toEqual([
    'Late',
  ]);
  expect(await listTitles(contents, { date_from: '2027-01-11' })).toEqual([]);
});

it('matches an entry that has any of the tags', async () => {
  const contents = ['a', 'b', 'c'].map(id => ({ title: id, tags: [{ id, label: id }] }));
  expect(await listTitles(contents, { tag_ids: ['a', 'c'] })).toEqual(['a', 'c']);
});

it('filters by the responsible member', async () => {
  const contents = [{ title: 'Luis', responsible_id: TEAMMATE_ID }, { title: 'Nobody' }];
  expect(await listTitles(contents, { responsible_id: TEAMMATE_ID })).toEqual(['Luis']);
});

it('pages through entries of one instant without a gap or a repeat', async () => {
  const entries = Array.from({ length: 95 }, () => buildEntry());
  const database = await createDatabase(entries);

  const listedIds = [];
  let cursor = null;
  do {
    const page = await listEntryPage(database, buildCondition(), cursor);
    listedIds.push(...page.entries.map(entry => entry.id));
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedIds).toEqual(
    entries
      .map(entry => entry.id)
      .sort()
      .reverse(),
  );
});

it('reads a later page from the index, without sorting', async () => {
  const database = await createDatabase([]);
  const query = jest.spyOn(database, 'query');
  await listEntryPage(database, buildCondition(), { localTimestamp: '2027-01-01', id: 'x' });
  const [sql, parameters] = query.mock.calls[0];

  const plan = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(plan.map(step => step.detail)).toEqual([
    expect.stringMatching(/entries_by_logbook .*local_timestamp</),
  ]);
});

it('totals each currency apart', async () => {
  const database = await createDatabase([
    buildPaidEntry('0.10', 'income'),
    buildPaidEntry('0.20', 'income'),
    buildPaidEntry('612.40', 'cost'),
    buildPaidEntry('5.00', 'income', 'MXN'),
  ]);

  expect(await listCurrencyTotals(database, buildCondition())).toEqual([
    { currency: 'EUR', income: '0.30', cost: '612.40', net: '-612.10' },
    { currency: 'MXN', income: '5.00', cost: '0.00', net: '5.00' },
  ]);
});

it('keeps a total exact beyond the range of a float', async () => {
  const database = await createDatabase(
    Array.from({ length: 101 }, () => buildPaidEntry('999999999999.99', 'income')),
  );

  const [total] = await listCurrencyTotals(database, buildCondition());

  expect(total.net).toBe('100999999999998.99');
});

it('leaves deleted entries out of a logbook’s count', async () => {
  const database = await createDatabase([buildEntry(), buildEntry({ deleted_at: CREATED_AT })]);

  expect(await getLogbookStatistics(database, WORKSPACE_ID)).toEqual({
    [LOGBOOK_ID]: { entryCount: 1, lastActivityAt: CREATED_AT },
  });
});

it('suggests each earlier supplier once, in its latest spelling', async () => {
  const database = await createDatabase(
    ['GRUAS DEL NORTE', 'Grúas del Norte', 'Combustibles Vega'].map((supplier, index) =>
      buildEntry({
        content: {
          supplier,
          occurred: { at: `2027-01-0${index + 1}T09:00:00.000Z`, utc_offset_minutes: 0 },
        },
      }),
    ),
  );

  const suggestions = await listSuggestions(database, WORKSPACE_ID, 'supplier', 'gru');

  expect(suggestions.map(content => content.supplier)).toEqual(['Grúas del Norte']);
});
