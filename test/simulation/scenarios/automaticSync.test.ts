import { importPhoto } from '../support/attachments';
import { addEntry, createWorkspace, interceptRequests, waitUntil } from '../support/scenario';
import { createNetworkError, TestDevice } from '../support/TestDevice';

let owner, device, logbookId, member, memberDevice;

beforeEach(async () => {
  ({ owner, device, logbookId } = await createWorkspace());
  member = await owner.addMember('member');
  memberDevice = await TestDevice.open(member);
  device.sync.start();
  memberDevice.sync.start();
});

afterEach(() => Promise.all([device.sync.stop(), memberDevice.sync.stop()]));

it('brings a save to a second online device', async () => {
  const entryId = await addEntry(device, logbookId);

  await waitUntil(() => memberDevice.getRecord('entry', entryId));

  expect(await memberDevice.getRecord('entry', entryId)).toMatchObject({ entry_number: 1 });
});

it('syncs on reconnect', async () => {
  device.setNetworkState({ isConnected: false });
  await addEntry(device, logbookId);
  expect(device.sync.status.getState().isOnline).toBe(false);

  device.setNetworkState({ isConnected: true });
  await waitUntil(async () => !(await device.sync.hasUnsyncedWork()));

  expect(await owner.listEntries()).toHaveLength(1);
});

it('retries by itself after a failure', async () => {
  let failureCount = 0;
  const stopIntercepting = interceptRequests(device, '/sync/push', config => {
    if (++failureCount === 3) {
      stopIntercepting();
    }
    return Promise.reject(createNetworkError(config));
  });

  await addEntry(device, logbookId);
  await waitUntil(async () => !(await device.sync.hasUnsyncedWork()));

  expect(await owner.listEntries()).toHaveLength(1);
});

it('caches the thumbnail of another person’s photo', async () => {
  const photo = await importPhoto(device.media);

  await addEntry(device, logbookId, { attachments: [photo] });
  await waitUntil(async () => (await memberDevice.files.listFiles()).length > 0);

  expect(await memberDevice.files.listFiles()).toMatchObject([
    { name: `${photo.id}-thumbnail.png` },
  ]);
});

it('deletes a removed member’s records and cached files', async () => {
  await addEntry(device, logbookId, { attachments: [await importPhoto(device.media)] });
  await waitUntil(async () => (await memberDevice.files.listFiles()).length > 0);

  await owner.removeMember(member);
  await waitUntil(async () => (await memberDevice.files.listFiles()).length === 0);

  expect(await memberDevice.listRecords('entry')).toEqual([]);
});
