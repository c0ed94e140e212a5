import { CHUNK_BYTES } from '../../../src/sync/uploaders/uploadFile';
import { discardUploads, retryRecord } from '../../../src/usecases/unsyncedWork';
import { importPhoto } from '../support/attachments';
import { addEntry, createWorkspace, interceptRequests } from '../support/scenario';
import { computeSha256, createNetworkError, sendOverHttp, TestDevice } from '../support/TestDevice';

const TWO_CHUNKS = CHUNK_BYTES + 1000;

let owner, device, logbookId;

beforeEach(async () => {
  ({ owner, device, logbookId } = await createWorkspace());
});

async function findFileName(photo) {
  return (await device.files.listFiles()).find(file => file.name.startsWith(photo.id)).name;
}

async function expectOnServer(photos) {
  for (const photo of photos) {
    expect(await computeSha256(await owner.downloadMedia(photo.id))).toBe(photo.sha256);
  }
}

it('resumes at the offset after a disconnect during the third of seven photos and a restart', async () => {
  const photos = [];
  while (photos.length < 7) {
    photos.push(await importPhoto(device.media, TWO_CHUNKS));
  }
  const entryId = await addEntry(device, logbookId, { attachments: photos });
  const thirdUrl = `/media/${photos[2].id}`;
  interceptRequests(device, thirdUrl, config =>
    config.params.offset > 0 ? Promise.reject(createNetworkError(config)) : sendOverHttp(config),
  );
  await device.sync.syncNow();
  device.restart();
  expect(await device.getRecord('entry', entryId)).toMatchObject({ syncState: 'pending' });

  const offsets = [];
  interceptRequests(device, thirdUrl, config => {
    offsets.push(config.params.offset);
    return sendOverHttp(config);
  });
  await device.syncSuccessfully();

  expect(offsets).toEqual([CHUNK_BYTES]);
  await expectOnServer(photos);
});

it('continues from the server’s offset when a chunk’s response was lost', async () => {
  const photo = await importPhoto(device.media, TWO_CHUNKS);
  await addEntry(device, logbookId, { attachments: [photo] });
  const stopIntercepting = interceptRequests(device, '/media', async config => {
    await sendOverHttp(config);
    throw createNetworkError(config);
  });
  await device.sync.syncNow();

  stopIntercepting();
  await device.syncSuccessfully();

  await expectOnServer([photo]);
});

describe('a queued photo whose local file is missing', () => {
  let missingPhoto, otherPhoto, entryId;

  beforeEach(async () => {
    missingPhoto = await importPhoto(device.media);
    otherPhoto = await importPhoto(device.media);
    entryId = await addEntry(device, logbookId, { attachments: [missingPhoto, otherPhoto] });
    await device.files.deleteFile(await findFileName(missingPhoto));
    await device.syncSuccessfully();
  });

  it('shows as failed, and never as uploaded', async () => {
    expect(await device.listProblems()).toMatchObject([
      {
        entityId: entryId,
        problem: { kind: 'uploadFailed', error: { code: 'media_file_missing' } },
      },
    ]);
    expect(await device.getRecord('media', missingPhoto.id)).toMatchObject({ is_uploaded: false });
  });

  it('does not block the next photo', async () => {
    await expectOnServer([otherPhoto]);
  });

  it('leaves its entry when it is discarded', async () => {
    await discardUploads(device, (await device.listProblems())[0]);
    await device.syncSuccessfully();

    expect(await device.getRecord('entry', entryId)).toMatchObject({
      syncState: 'synced',
      content: { attachments: [{ id: otherPhoto.id }] },
    });
  });
});

it('fails an upload that was damaged in transit, and completes it on a retry', async () => {
  const photo = await importPhoto(device.media, 1000);
  await addEntry(device, logbookId, { attachments: [photo] });
  const stopIntercepting = interceptRequests(device, '/media', config => {
    new Uint8Array(config.data)[500] ^= 1;
    return sendOverHttp(config);
  });
  await device.syncSuccessfully();
  const [unsynced] = await device.listProblems();
  expect(unsynced.problem.error.code).toBe('checksum_mismatch');

  stopIntercepting();
  await retryRecord(device, unsynced);
  await device.syncSuccessfully();

  await expectOnServer([photo]);
});

it('syncs the text on mobile data, and the photo on Wi-Fi, when uploads need Wi-Fi', async () => {
  device.uploadsOnWifiOnly = true;
  device.setNetworkState({ isMetered: true });
  const photo = await importPhoto(device.media);
  await addEntry(device, logbookId, { attachments: [photo] });

  await device.syncSuccessfully();
  expect(await owner.loadView()).toMatchObject({ entry: [{}], media: [{ is_uploaded: false }] });
  device.setNetworkState({ isMetered: false });
  await device.syncSuccessfully();

  await expectOnServer([photo]);
});

it('evicts only the files that the server has confirmed', async () => {
  await addEntry(device, logbookId, { attachments: [await importPhoto(device.media)] });
  await device.syncSuccessfully();
  const unsyncedPhoto = await importPhoto(device.media);
  await addEntry(device, logbookId, { attachments: [unsyncedPhoto] });

  await device.media.evictConfirmedFiles();

  expect(await device.files.listFiles()).toMatchObject([
    { name: await findFileName(unsyncedPhoto) },
  ]);
});

it('reads a downloaded logbook’s photos offline', async () => {
  const photo = await importPhoto(device.media);
  await addEntry(device, logbookId, { attachments: [photo] });
  await device.syncSuccessfully();
  const otherDevice = await TestDevice.open(owner);

  await otherDevice.media.downloadLogbook(owner.workspaceId, logbookId, () => undefined);
  interceptRequests(otherDevice, '/', config => Promise.reject(createNetworkError(config)));

  expect(await computeSha256(await otherDevice.media.readBytes(owner.workspaceId, photo.id))).toBe(
    photo.sha256,
  );
});

it('does not store a captive portal’s page as a photo', async () => {
  const photo = await importPhoto(device.media);
  await addEntry(device, logbookId, { attachments: [photo] });
  await device.syncSuccessfully();
  const otherDevice = await TestDevice.open(owner);
  const page = {
    status: 200,
    data: Buffer.from('<html>'),
    headers: { 'content-type': 'text/html' },
  };
  interceptRequests(otherDevice, '/media', async config => ({ ...page, config }));

  const download = otherDevice.media.readBytes(owner.workspaceId, photo.id);

  await expect(download).rejects.toMatchObject({ code: 'network_unreachable' });
  expect(await otherDevice.files.listFiles()).toEqual([]);
});

describe('the clean-up of orphaned files', () => {
  async function cleanUpAfterAWeek() {
    await device.database.write(transaction =>
      transaction.execute('local_files', 'UPDATE local_files SET created_at = ?', [
        new Date(Date.now() - 7 * 24 * 60 * 60 * 1000).toISOString(),
      ]),
    );
    await device.media.refreshCache(new AbortController().signal);
    return device.files.listFiles();
  }

  it('deletes a photo that was never saved', async () => {
    await importPhoto(device.media);

    expect(await cleanUpAfterAWeek()).toEqual([]);
  });

  it('keeps a photo that an open form may hold', async () => {
    await importPhoto(device.media);

    await device.media.refreshCache(new AbortController().signal);

    expect(await device.files.listFiles()).toHaveLength(1);
  });

  it('keeps the photo of a draft', async () => {
    const data = JSON.stringify({ attachments: [await importPhoto(device.media)] });
    await device.database.write(transaction =>
      transaction.replaceRows('drafts', [{ id: logbookId, workspace_id: owner.workspaceId, data }]),
    );

    expect(await cleanUpAfterAWeek()).toHaveLength(1);
  });

  it('keeps the photo of a pending entry', async () => {
    await addEntry(device, logbookId, { attachments: [await importPhoto(device.media)] });

    expect(await cleanUpAfterAWeek()).toHaveLength(1);
  });
});
