import { randomUUID } from 'node:crypto';

import {
  buildEntry,
  storeRecords,
  TEAMMATE_ID,
  USER_ID,
  WORKSPACE_ID,
} from '../../test/support/records';
import { openTestDatabase } from '../../test/support/sqliteConnection';
import { buildComment } from '../../test/support/teamRecords';
import { FEED_PAGE_SIZE, listFeedPage } from './feedRepository';

const NO_FILTER = { actorId: null, logbookId: null };

const entry = buildEntry({ edited_at: '2027-01-08T09:00:00.000Z' });
const comment = buildComment(entry, { created_at: '2027-01-08T11:00:00.000Z' });
const roleChange = {
  id: randomUUID(),
  changed_at: 1,
  kind: 'role_changed',
  actor_id: USER_ID,
  target_user_id: TEAMMATE_ID,
  logbook_id: null,
  entry_id: null,
  task_id: null,
  subject: 'admin',
  created_at: '2027-01-08T10:00:00.000Z',
};

async function listItems(filter) {
  const database = await openTestDatabase();
  await storeRecords(database, { entry: [entry], comment: [comment], activity: [roleChange] });
  await storeRecords(database, { entry: [buildEntry()] }, randomUUID());
  return listFeedPage(database, WORKSPACE_ID, { ...NO_FILTER, ...filter }, null);
}

it.each([
  ['no filter', {}, ['comment', 'activity', 'entry']],
  ['a person', { actorId: USER_ID }, ['activity', 'entry']],
  ['a logbook', { logbookId: entry.logbook_id }, ['comment', 'entry']],
])('merges the records of the workspace, newest first, with %s', async (_name, filter, types) => {
  expect((await listItems(filter)).map(item => item.type)).toEqual(types);
});

it('gives a comment the entry that it belongs to', async () => {
  const [item] = await listItems({ actorId: TEAMMATE_ID });
  expect(item.target.id).toBe(entry.id);
});

it('pages through records with one timestamp, and lists each once', async () => {
  const database = await openTestDatabase();
  const entries = Array.from({ length: FEED_PAGE_SIZE }, () => buildEntry());
  const comments = entries.map(target => buildComment(target, { created_at: target.edited_at }));
  await storeRecords(database, { entry: entries, comment: comments });

  const firstPage = await listFeedPage(database, WORKSPACE_ID, NO_FILTER, null);
  const secondPage = await listFeedPage(database, WORKSPACE_ID, NO_FILTER, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(item => item.id).sort()).toEqual(
    [...entries, ...comments].map(record => record.id).sort(),
  );
});
