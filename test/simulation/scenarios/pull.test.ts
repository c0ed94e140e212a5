import { listOpenConflicts } from '../../../src/repositories/conflictRepository';
import { listDeletionNotices } from '../../../src/repositories/deletionNoticeRepository';
import { listVersions } from '../../../src/repositories/versionRepository';
import { migrateDatabase } from '../../../src/database/migrations';
import { deleteEntry, updateEntry } from '../../../src/usecases/entries';
import {
  addEntry,
  addLogbook,
  createWorkspace,
  editEntry,
  interceptRequests,
} from '../support/scenario';
import { createNetworkError, sendOverHttp, TestDevice } from '../support/TestDevice';

let owner, device, logbookId, member, memberDevice, entryId;

beforeEach(async () => {
  ({ owner, device, logbookId } = await createWorkspace());
  member = await owner.addMember('member');
  memberDevice = await TestDevice.open(member);
  entryId = await addEntry(memberDevice, logbookId, { title: 'Original' });
  await memberDevice.syncSuccessfully();
  await device.syncSuccessfully();
});

async function addEntries(count) {
  for (let index = 0; index < count; index++) {
    await addEntry(device, logbookId);
  }
  await device.syncSuccessfully();
}

it('leaves a pending edit untouched when a pull brings a newer copy', async () => {
  await editEntry(memberDevice, entryId, { title: 'Mine' });
  await editEntry(device, entryId, { title: 'Theirs', text: 'Added' });
  await device.syncSuccessfully();
  interceptRequests(memberDevice, '/sync/push', config =>
    Promise.reject(createNetworkError(config)),
  );

  await memberDevice.sync.syncNow();

  expect(await memberDevice.getRecord('entry', entryId)).toMatchObject({
    syncState: 'pending',
    content: { title: 'Mine', text: 'Added' },
  });
});

it('keeps both edits when a pull arrives while the editor is open', async () => {
  const shownEntry = await memberDevice.getRecord('entry', entryId);
  await editEntry(device, entryId, { text: 'Added' });
  await device.syncSuccessfully();
  await memberDevice.syncSuccessfully();

  await updateEntry(await memberDevice.getContext(), shownEntry, {
    ...shownEntry.content,
    title: 'Mine',
  });
  await memberDevice.syncSuccessfully();

  expect(await owner.listEntries()).toMatchObject([{ content: { title: 'Mine', text: 'Added' } }]);
});

it('marks the entry as a conflict on the second device to sync the same field', async () => {
  await editEntry(device, entryId, { title: 'First' });
  await editEntry(memberDevice, entryId, { title: 'Second' });

  await device.syncSuccessfully();
  await memberDevice.syncSuccessfully();

  expect(await memberDevice.getRecord('entry', entryId)).toMatchObject({
    syncState: 'conflict',
    content: { title: 'First' },
  });
  expect(await listOpenConflicts(memberDevice.database, owner.workspaceId)).toMatchObject([
    { field: 'title', content: { title: 'Second' } },
  ]);
});

describe('an offline member who edits an entry that an admin has deleted, and creates another', () => {
  let otherEntryId;

  beforeEach(async () => {
    await deleteEntry(await device.getContext(), entryId);
    await device.syncSuccessfully();
    await editEntry(memberDevice, entryId, { title: 'Edited offline' });
    otherEntryId = await addEntry(memberDevice, logbookId);
    await memberDevice.syncSuccessfully();
  });

  it('syncs the other entry', async () => {
    expect(await memberDevice.getRecord('entry', otherEntryId)).toMatchObject({
      syncState: 'synced',
    });
  });

  it('can recover the edit from History', async () => {
    expect(await member.listVersions(entryId)).toContainEqual(
      expect.objectContaining({
        applied: false,
        content: expect.objectContaining({ title: 'Edited offline' }),
      }),
    );
  });

  it('is told who deleted it', async () => {
    expect(await listDeletionNotices(memberDevice.database, owner.workspaceId)).toMatchObject([
      { id: entryId, editor_id: owner.id },
    ]);
  });
});

it('removes the records and versions of a logbook that the user may no longer read', async () => {
  const otherLogbookId = await addLogbook(device, 'Yard');
  await device.syncSuccessfully();
  await owner.setAccess(member, 'member', [otherLogbookId]);

  await memberDevice.syncSuccessfully();

  expect(await memberDevice.listRecords('logbook')).toMatchObject([{ id: otherLogbookId }]);
  expect(await memberDevice.listRecords('entry')).toEqual([]);
  expect(await listVersions(memberDevice.database, entryId)).toEqual([]);
});

it('deletes nothing while the pull after an access change is incomplete', async () => {
  await addEntries(30);
  await memberDevice.syncSuccessfully();
  await owner.setAccess(member, 'viewer');
  let requestCount = 0;
  interceptRequests(memberDevice, '/sync/pull', config =>
    ++requestCount > 2 ? Promise.reject(createNetworkError(config)) : sendOverHttp(config),
  );

  await memberDevice.sync.syncNow();

  expect(await memberDevice.listRecords('entry')).toHaveLength(31);
});

it('reports the progress of a first download', async () => {
  await addEntries(30);
  const newDevice = new TestDevice(member);
  await migrateDatabase(newDevice.connection);
  const reports = [];
  newDevice.sync.status.subscribe(status => reports.push(status.firstDownload));

  await newDevice.syncSuccessfully();

  expect(reports).toContainEqual(expect.objectContaining({ totalEntryCount: 31 }));
  expect(reports.at(-1)).toBeNull();
});
