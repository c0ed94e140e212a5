import { createEmptyContent } from '../../../src/domain/entries/content';
import { listOrphanedRecords } from '../../../src/repositories/unsyncedWorkRepository';
import { commitChanges } from '../../../src/sync/commitChanges';
import { discardChanges, retryRecord, saveAsNewEntry } from '../../../src/usecases/unsyncedWork';
import { importPhoto } from '../support/attachments';
import { addEntry, addLogbook, createWorkspace, editEntry } from '../support/scenario';
import { TestDevice } from '../support/TestDevice';

describe('a rejected change', () => {
  let owner, device, logbookId, member, memberDevice, photo, entryId;

  beforeEach(async () => {
    ({ owner, device, logbookId } = await createWorkspace());
    member = await owner.addMember('member');
    memberDevice = await TestDevice.open(member);
    photo = await importPhoto(memberDevice.media);
    entryId = await addEntry(memberDevice, logbookId, { title: 'Unsynced', attachments: [photo] });
  });

  async function rejectAsViewer() {
    await owner.setAccess(member, 'viewer');
    await memberDevice.syncSuccessfully();
    const [unsynced] = await memberDevice.listProblems();
    return unsynced;
  }

  it('keeps its content and says why', async () => {
    expect(await rejectAsViewer()).toMatchObject({
      record: { content: { title: 'Unsynced' } },
      problem: { kind: 'rejected', error: { code: 'permission_denied' } },
    });
    expect(await memberDevice.getRecord('entry', entryId)).toMatchObject({ syncState: 'rejected' });
  });

  it('syncs with its photo on a retry after the role is restored', async () => {
    const unsynced = await rejectAsViewer();
    await owner.setAccess(member, 'member');

    await retryRecord(memberDevice, unsynced);
    await memberDevice.syncSuccessfully();

    expect(await owner.loadView()).toMatchObject({
      entry: [{ id: entryId }],
      media: [{ is_uploaded: true }],
    });
    expect(await memberDevice.sync.hasUnsyncedWork()).toBe(false);
  });

  it('leaves nothing behind when it is discarded', async () => {
    await discardChanges(memberDevice, await rejectAsViewer());

    expect(await memberDevice.getRecord('entry', entryId)).toBeNull();
    expect(await memberDevice.sync.hasUnsyncedWork()).toBe(false);
  });

  it('can be saved with its photo as a new entry in another logbook', async () => {
    const otherLogbookId = await addLogbook(device, 'Yard');
    await device.syncSuccessfully();
    await owner.setAccess(member, 'member', [otherLogbookId]);
    await memberDevice.syncSuccessfully();
    const [unsynced] = await memberDevice.listProblems();

    await saveAsNewEntry(await memberDevice.getContext(), unsynced, otherLogbookId);
    await memberDevice.syncSuccessfully();

    expect(await owner.loadView()).toMatchObject({
      entry: [
        {
          logbook_id: otherLogbookId,
          content: { title: 'Unsynced', attachments: [{ sha256: photo.sha256 }] },
        },
      ],
      media: [{ is_uploaded: true }],
    });
    expect(await memberDevice.sync.hasUnsyncedWork()).toBe(false);
  });

  it('stays readable, with its photo, after the user is removed from the workspace', async () => {
    await owner.removeMember(member);

    await memberDevice.syncSuccessfully();

    expect(await memberDevice.listRecords('logbook')).toEqual([]);
    expect(await listOrphanedRecords(memberDevice.database, member.id, 10)).toMatchObject([
      { record: { content: { title: 'Unsynced' } }, problem: { error: { code: 'not_a_member' } } },
    ]);
    expect(await memberDevice.media.readBytes(owner.workspaceId, photo.id)).toHaveLength(
      photo.bytes,
    );
  });
});

it('keeps a photo reachable when its entry synced before the user was removed', async () => {
  const { owner, logbookId } = await createWorkspace();
  const member = await owner.addMember('member');
  const device = await TestDevice.open(member);
  const photo = await importPhoto(device.media);
  await addEntry(device, logbookId, { attachments: [photo] });
  device.uploadsOnWifiOnly = true;
  device.setNetworkState({ isMetered: true });
  await device.syncSuccessfully();

  await owner.removeMember(member);
  await device.syncSuccessfully();

  expect(await listOrphanedRecords(device.database, member.id, 10)).toMatchObject([
    { uploads: [{ reference: photo }] },
  ]);
  expect(await device.media.readBytes(owner.workspaceId, photo.id)).toHaveLength(photo.bytes);
});

describe('a logbook over the plan’s limit', () => {
  let owner, device, entryId;

  beforeEach(async () => {
    ({ owner, device } = await createWorkspace({ plan: 'free' }));
    const otherDevice = await TestDevice.open(owner);
    await addLogbook(otherDevice, 'Second');
    await addLogbook(otherDevice, 'Third');
    await otherDevice.syncSuccessfully();
    entryId = await addEntry(device, await addLogbook(device, 'Fourth'));
    await device.syncSuccessfully();
  });

  it('is held with its entry, and reports the limit', async () => {
    const problems = await device.listProblems();

    expect(problems.map(({ problem }) => problem.error.code)).toEqual([
      'logbook_limit_reached',
      'dependency_held',
    ]);
    expect(device.sync.status.getState().limitError.code).toBe('logbook_limit_reached');
  });

  it('syncs with its entry after an upgrade', async () => {
    await owner.grantProPlan();

    await device.syncSuccessfully();

    expect(await device.getRecord('entry', entryId)).toMatchObject({ syncState: 'synced' });
  });
});

describe('an invalid change', () => {
  const entryId = '00000000-0000-4000-8000-0000000000e1';
  let owner, device, logbookId;

  beforeEach(async () => {
    ({ owner, device, logbookId } = await createWorkspace());
    // The usecase would refuse this title, as an older app's might not.
    const content = { ...createEmptyContent(), title: 'x'.repeat(301), text: 'Kept' };
    await commitChanges(await device.getContext(), [
      {
        entity_type: 'entry',
        entity_id: entryId,
        operation: 'create_entry',
        fields: { logbook_id: logbookId, content },
      },
    ]);
  });

  it('is held without blocking another record', async () => {
    const otherEntryId = await addEntry(device, logbookId);

    await device.syncSuccessfully();

    expect(await device.getRecord('entry', entryId)).toMatchObject({ syncState: 'held' });
    expect(await owner.listEntries()).toMatchObject([{ id: otherEntryId }]);
  });

  it('is replaced by the next save of its record', async () => {
    await device.syncSuccessfully();

    await editEntry(device, entryId, { title: 'Corrected' });
    await device.syncSuccessfully();

    expect(await owner.listEntries()).toMatchObject([
      { version: 1, content: { title: 'Corrected', text: 'Kept' } },
    ]);
    expect(await device.sync.hasUnsyncedWork()).toBe(false);
  });

  it('is replaced by a correction that was saved before the refusal', async () => {
    await editEntry(device, entryId, { title: 'Corrected' });

    await device.syncSuccessfully();
    await device.syncSuccessfully();

    expect(await owner.listEntries()).toMatchObject([
      { content: { title: 'Corrected', text: 'Kept' } },
    ]);
  });
});
