import {
  buildEntry,
  buildEntryContent,
  buildLogbook,
  buildWorkspace,
  CREATED_AT,
  LOGBOOK_ID,
  storeRecords,
  TEAMMATE_ID,
  USER_ID,
  WORKSPACE_ID,
} from '../../test/support/records';
import { openTestDatabase } from '../../test/support/sqliteConnection';
import { createTag } from '../domain/entries/tags';
import { getRecord } from '../repositories/recordRepository';
import { listTags } from '../repositories/tagRepository';
import { createEntry, deleteEntry, undeleteEntry, updateEntry } from './entries';
import { deleteLogbook } from './logbooks';

async function createContext(role, entries = []) {
  const database = await openTestDatabase();
  await storeRecords(database, { logbook: [buildLogbook()], entry: entries });
  return { database, userId: USER_ID, workspace: buildWorkspace({ role }) };
}

async function listQueuedChanges({ database }) {
  const rows = await database.query('SELECT change FROM outbox ORDER BY sequence');
  return rows.map(row => JSON.parse(row.change));
}

it('refuses a viewer’s entry', async () => {
  await expect(
    createEntry(await createContext('viewer'), LOGBOOK_ID, buildEntryContent()),
  ).rejects.toMatchObject({ code: 'permission_denied' });
});

it('refuses an entry without a title, text or media', async () => {
  await expect(
    createEntry(await createContext('member'), LOGBOOK_ID, buildEntryContent({ title: '' })),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

it('offers the new tag of an unsynced entry', async () => {
  const context = await createContext('member');

  await createEntry(
    context,
    LOGBOOK_ID,
    buildEntryContent({ tags: [createTag(WORKSPACE_ID, 'Concrete')] }),
  );

  expect(await listTags(context.database, WORKSPACE_ID)).toMatchObject([{ label: 'Concrete' }]);
});

it('queues nothing for a save that changes nothing', async () => {
  const entry = buildEntry();
  const context = await createContext('member', [entry]);

  await updateEntry(context, entry, { ...entry.content });

  expect(await listQueuedChanges(context)).toEqual([]);
});

it('bases an edit on what the user saw, not on what arrived since', async () => {
  const seenEntry = buildEntry({ content: { title: 'Seen' } });
  const pulledEntry = {
    ...seenEntry,
    content: buildEntryContent({ title: 'Pulled', text: 'New' }),
  };
  const context = await createContext('member', [pulledEntry]);

  await updateEntry(context, seenEntry, { ...seenEntry.content, title: 'Typed' });

  const [change] = await listQueuedChanges(context);
  expect(change.fields).toEqual({ title: { base_value: 'Seen', new_value: 'Typed' } });
});

it.each([
  ['a teammate’s entry', { author_id: TEAMMATE_ID }, 'permission_denied'],
  ['their own signed entry', { is_locked: true }, 'entry_locked'],
])('does not let a member delete %s', async (_name, fields, code) => {
  const entry = buildEntry(fields);
  await expect(deleteEntry(await createContext('member', [entry]), entry.id)).rejects.toMatchObject(
    { code },
  );
});

it('lets a member undo their own deletion', async () => {
  const entry = buildEntry();
  const context = await createContext('member', [entry]);
  await deleteEntry(context, entry.id);

  await undeleteEntry(context, entry.id);

  expect(await getRecord(context.database, WORKSPACE_ID, 'entry', entry.id)).toMatchObject({
    deleted_at: null,
  });
});

it('does not let a member undo an admin’s deletion', async () => {
  const entry = buildEntry({ deleted_at: CREATED_AT, editor_id: TEAMMATE_ID });
  await expect(
    undeleteEntry(await createContext('member', [entry]), entry.id),
  ).rejects.toMatchObject({ code: 'permission_denied' });
});

it('keeps a logbook whose only entry can still be restored', async () => {
  const context = await createContext('owner', [buildEntry({ deleted_at: CREATED_AT })]);
  await expect(deleteLogbook(context, LOGBOOK_ID)).rejects.toMatchObject({
    code: 'logbook_not_empty',
  });
});
