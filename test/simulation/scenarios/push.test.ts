import { once } from 'node:events';
import { createServer } from 'node:http';

import { AxiosError } from 'axios';

import { createTag } from '../../../src/domain/entries/tags';
import { listVersions } from '../../../src/repositories/versionRepository';
import { importPhoto } from '../support/attachments';
import { addEntry, createWorkspace, editEntry, interceptRequests } from '../support/scenario';
import { createNetworkError, sendOverHttp } from '../support/TestDevice';

const NOTHING_UNSYNCED = { pendingCount: 0, problemCount: 0 };
const ONE_PENDING = { pendingCount: 1, problemCount: 0 };

let owner, device, logbookId;

beforeEach(async () => {
  ({ owner, device, logbookId } = await createWorkspace());
});

it('makes one entry and one version of a push that arrives twice at once', async () => {
  const entryId = await addEntry(device, logbookId);
  interceptRequests(device, '/sync/push', async config => {
    const [response] = await Promise.all([sendOverHttp(config), sendOverHttp(config)]);
    return response;
  });

  await device.syncSuccessfully();

  expect(await owner.loadView()).toMatchObject({ entry: [{ id: entryId }], conflict: [] });
  expect(await owner.listVersions(entryId)).toHaveLength(1);
});

it('keeps a rename that is saved before the acknowledgement of the creation', async () => {
  const entryId = await addEntry(device, logbookId, { title: 'A' });
  const stopIntercepting = interceptRequests(device, '/sync/push', async config => {
    stopIntercepting();
    const response = await sendOverHttp(config);
    await editEntry(device, entryId, { title: 'B' });
    return response;
  });

  await device.syncSuccessfully();
  await device.syncSuccessfully();

  const expected = { version: 2, content: { title: 'B' } };
  expect(await device.getRecord('entry', entryId)).toMatchObject({
    ...expected,
    syncState: 'synced',
  });
  expect(await owner.listEntries()).toMatchObject([expected]);
});

it('applies a chain of edits once when the first response is lost', async () => {
  const entryId = await addEntry(device, logbookId, { title: 'A' });
  await editEntry(device, entryId, { title: 'B' });
  await editEntry(device, entryId, { title: 'C' });
  const stopIntercepting = interceptRequests(device, '/sync/push', async config => {
    await sendOverHttp(config);
    throw createNetworkError(config);
  });
  await device.sync.syncNow();

  stopIntercepting();
  await device.syncSuccessfully();

  expect(await device.getRecord('entry', entryId)).toMatchObject({
    version: 3,
    syncState: 'synced',
  });
  expect(await owner.listVersions(entryId)).toHaveLength(3);
});

it('times out a request that hangs, and syncs the next time', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  await addEntry(device, logbookId);
  const baseURL = `http://127.0.0.1:${silentServer.address().port}`;
  // The engine's own timeout ends the request, on a clock that runs 1,000 times faster.
  const stopIntercepting = interceptRequests(device, '/', config =>
    sendOverHttp({ ...config, baseURL, timeout: Math.ceil(config.timeout / 1000) }),
  );

  await device.sync.syncNow();
  expect(device.sync.status.getState().isOnline).toBe(false);
  silentServer.close();
  stopIntercepting();
  await device.syncSuccessfully();

  expect(await owner.listEntries()).toHaveLength(1);
});

it('keeps a change pending through 200 failed attempts, and then syncs it', async () => {
  await addEntry(device, logbookId);
  const stopIntercepting = interceptRequests(device, '/', config =>
    Promise.reject(createNetworkError(config)),
  );
  for (let attemptCount = 0; attemptCount < 200; attemptCount++) {
    await device.sync.syncNow();
  }
  expect(await device.countUnsyncedRecords()).toEqual(ONE_PENDING);

  stopIntercepting();
  await device.syncSuccessfully();

  expect(await device.countUnsyncedRecords()).toEqual(NOTHING_UNSYNCED);
  expect(await owner.listEntries()).toHaveLength(1);
});

it.each([
  ['a captive portal’s page', 200, '<html>Log in</html>'],
  ['a captive portal’s JSON', 200, '{"login":"required"}'],
  ['a proxy’s refusal', 403, 'Forbidden'],
  ['a gateway error', 502, 'Bad Gateway'],
])('leaves a change pending after %s', async (_, status, data) => {
  await addEntry(device, logbookId);
  interceptRequests(device, '/', async config => {
    const response = { status, data, headers: {}, config };
    if (status === 200) {
      return response;
    }
    throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  });

  await device.sync.syncNow();

  expect(await device.countUnsyncedRecords()).toEqual(ONE_PENDING);
  expect(device.sync.status.getState().isOnline).toBe(false);
});

it('counts an entry with two photos and a new tag as one record until its uploads finish', async () => {
  const attachments = [await importPhoto(device.media), await importPhoto(device.media)];
  await addEntry(device, logbookId, {
    attachments,
    tags: [createTag(owner.workspaceId, 'Concrete')],
  });
  expect(await device.countUnsyncedRecords()).toEqual(ONE_PENDING);
  const stopIntercepting = interceptRequests(device, '/media', config =>
    Promise.reject(createNetworkError(config)),
  );

  await device.sync.syncNow();
  expect(await device.countUnsyncedRecords()).toEqual(ONE_PENDING);
  stopIntercepting();
  await device.syncSuccessfully();

  expect(await device.countUnsyncedRecords()).toEqual(NOTHING_UNSYNCED);
});

it('pushes an outbox of several batches in order', async () => {
  const titles = Array.from({ length: 24 }, (_, index) => `Entry ${index}`);
  for (const title of titles) {
    await addEntry(device, logbookId, { title, text: 'x'.repeat(100_000) });
  }

  await device.syncSuccessfully();

  const entries = await device.listRecords('entry');
  entries.sort((first, second) => first.entry_number - second.entry_number);
  expect(entries.map(entry => entry.content.title)).toEqual(titles);
});

it('removes the characters that the server cannot store', async () => {
  await addEntry(device, logbookId, { title: 'a\0b\ud800c 👷' });

  await device.syncSuccessfully();

  expect(await owner.listEntries()).toMatchObject([{ content: { title: 'abc 👷' } }]);
});

it('stores a version for each offline save', async () => {
  const entryId = await addEntry(device, logbookId, { title: 'A' });
  await editEntry(device, entryId, { title: 'B' });

  const versions = await listVersions(device.database, entryId);

  expect(versions.map(({ version, content }) => [version, content.title]).sort()).toEqual([
    [1, 'A'],
    [2, 'B'],
  ]);
});
