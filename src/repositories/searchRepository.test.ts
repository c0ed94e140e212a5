import { randomUUID } from 'node:crypto';

import contract from '../../contracts/search.json';
import {
  buildEntry,
  CREATED_AT,
  storeRecords,
  USER_ID,
  WORKSPACE_ID,
} from '../../test/support/records';
import { openTestDatabase } from '../../test/support/sqliteConnection';
import { createTag } from '../domain/entries/tags';
import { countMatches, listSearchPage } from './searchRepository';

function buildContractRecords(definition) {
  const clip = { id: randomUUID(), type: 'audio', comment: '', corrected_transcript: null };
  const photo = { id: randomUUID(), type: 'photo', comment: definition.photo_comment ?? '' };
  const entry = buildEntry({
    id: definition.key,
    logbook_id: definition.logbook,
    is_locked: definition.is_signed ?? false,
    deleted_at: definition.is_deleted ? CREATED_AT : null,
    content: {
      ...definition.content,
      tags: (definition.tags ?? []).map(label => createTag(WORKSPACE_ID, label)),
      responsible_id: definition.has_responsible ? USER_ID : null,
      attachments: definition.is_clip_removed ? [photo] : [photo, clip],
    },
  });
  const { id: entry_id, logbook_id } = entry;
  const transcript = definition.transcript ?? null;
  return {
    entry: [entry],
    media: [{ ...clip, changed_at: 1, entry_id, logbook_id, is_uploaded: true, transcript }],
    comment: (definition.comments ?? []).map(text => ({
      id: randomUUID(),
      changed_at: 1,
      logbook_id,
      target_type: 'entry',
      target_id: entry_id,
      author_id: USER_ID,
      created_at: CREATED_AT,
      mentioned_user_ids: [],
      text,
    })),
  };
}

function buildFilter({ logbook, tags, has_responsible, ...filter }) {
  return {
    ...filter,
    logbook_id: logbook,
    tag_ids: tags?.map(label => createTag(WORKSPACE_ID, label).id),
    responsible_id: has_responsible ? USER_ID : undefined,
  };
}

let database;

beforeAll(async () => {
  database = await openTestDatabase();
  for (const definition of contract.entries) {
    await storeRecords(database, buildContractRecords(definition));
  }
});

test.each(contract.cases)('search $name', async ({ filter, expected }) => {
  const { hits } = await listSearchPage(database, WORKSPACE_ID, buildFilter(filter));

  expect(hits.map(hit => hit.entry.id)).toEqual(expected);
});

test.each([
  ['comment', 'booked', 'Pump is booked'],
  ['transcript', 'firm', 'Formation is dry and firm'],
])('a hit carries its %s for the excerpt', async (_name, text, expected) => {
  const { hits } = await listSearchPage(database, WORKSPACE_ID, { text });

  expect(hits[0].related_texts).toEqual([expected]);
});

test('another workspace has no matches', async () => {
  expect(await countMatches(database, randomUUID(), { text: 'pump' })).toBe(0);
});

test('the longest query stays within the limits of SQLite', async () => {
  const text = Array.from({ length: 150 }, (_, index) => String.fromCharCode(0x4e00 + index)).join(
    ' ',
  );

  expect(await countMatches(database, WORKSPACE_ID, { text })).toBe(0);
});
