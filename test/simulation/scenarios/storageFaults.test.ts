import { AppError } from '../../../src/domain/errors';
import { importPhoto } from '../support/attachments';
import { addEntry, createWorkspace, editEntry } from '../support/scenario';
import { TestDevice } from '../support/TestDevice';

const LONG_TEXT = 'x'.repeat(100_000);

let owner, device, logbookId;

beforeEach(async () => {
  ({ owner, device, logbookId } = await createWorkspace());
});

/** Makes SQLite itself fail with `SQLITE_FULL` when the database needs another page. */
async function fillDisk({ connection }) {
  await connection.query('PRAGMA max_page_count = 1');
  return () => connection.query('PRAGMA max_page_count = 1000000');
}

it('rejects a save on a full disk, and keeps the entry as it was', async () => {
  const entryId = await addEntry(device, logbookId, { text: 'Before' });
  const freeDisk = await fillDisk(device);

  await expect(editEntry(device, entryId, { text: LONG_TEXT })).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  await freeDisk();
  await device.syncSuccessfully();

  const expected = [{ version: 1, content: { text: 'Before' } }];
  expect(await device.listRecords('entry')).toMatchObject(expected);
  expect(await owner.listEntries()).toMatchObject(expected);
});

it('reports a pull that finds the disk full, and repeats its page later', async () => {
  const otherDevice = await TestDevice.open(owner);
  await addEntry(otherDevice, logbookId, { text: LONG_TEXT });
  await otherDevice.syncSuccessfully();
  const freeDisk = await fillDisk(device);

  await device.sync.syncNow();
  expect(device.sync.status.getState().error).toMatchObject({ code: 'SQLITE_FULL' });
  await freeDisk();
  await device.syncSuccessfully();

  expect(await device.listRecords('entry')).toHaveLength(1);
});

it('rejects a photo that exceeds the quota, and leaves no trace of it', async () => {
  device.files.writeBytes = () =>
    Promise.reject(new AppError('device_storage_full', 'QuotaExceededError'));

  await expect(importPhoto(device.media)).rejects.toMatchObject({ code: 'device_storage_full' });

  expect(await device.database.query('SELECT * FROM local_files')).toEqual([]);
});
