/** Today's code must open, whole, what every release stored. */
import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startBackend } from '../../../dev/backend';
import { ServerUser } from '../support/ServerUser';
import { computeSha256 } from '../support/TestDevice';
import { openStoredDevice } from './openStoredDevice';

const RELEASES = readdirSync(__dirname).filter(name => /^\d+\.\d+\.\d+$/.test(name));

function listTitles(entries) {
  return entries.map(entry => entry.content.title).sort();
}

describe.each(RELEASES)('the data of release %s', release => {
  const directory = path.join(__dirname, release);
  const manifest = JSON.parse(readFileSync(path.join(directory, 'manifest.json'), 'utf8'));
  let backend, owner, device, storedView, storedDeviceEntries;

  async function restoreServer() {
    backend = await startBackend({ dumpPath: path.join(directory, 'server.sql') });
    for (const [key, content] of Object.entries(manifest.serverFiles)) {
      const filePath = path.join(backend.environment.DATA_DIRECTORY, 'files', key);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content, 'base64');
    }
    owner = await ServerUser.signIn(backend.apiUrl, manifest.workspaceId, manifest.email);
  }

  async function restoreDevice() {
    const databasePath = path.join(backend.environment.DATA_DIRECTORY, 'device.sqlite');
    copyFileSync(path.join(directory, 'device.sqlite'), databasePath);
    device = await openStoredDevice(owner, databasePath);
    for (const [name, content] of Object.entries(manifest.deviceFiles)) {
      await device.files.writeBytes(name, new Uint8Array(Buffer.from(content, 'base64')));
    }
  }

  beforeAll(async () => {
    await restoreServer();
    await restoreDevice();
    storedView = await owner.loadView();
    storedDeviceEntries = await device.listRecords('entry');
    await device.syncSuccessfully();
  });
  afterAll(() => backend.stop());

  test('the server serves its records', () => {
    expect(listTitles(storedView.entry)).toEqual(['Before the offline edit', 'Hormigón']);
    expect(storedView).toMatchObject({
      comment: [{ text: 'Pump booked' }],
      signature: [{ typed_name: 'Ana Ruiz' }],
      task: [{ title: 'Strike formwork' }],
    });
  });

  test('the server serves its history', async () => {
    const entry = storedView.entry.find(({ content }) => content.title === 'Hormigón');

    expect(await owner.listVersions(entry.id)).toMatchObject([
      { content: { text: 'Poured at 07:00' } },
      { content: { text: '', money: { amount: '612.40' } } },
    ]);
  });

  test('the device shows its synced and its pending entries', () => {
    expect(listTitles(storedDeviceEntries)).toEqual([
      'Created offline',
      'Edited offline',
      'Hormigón',
    ]);
  });

  test('the pending outbox reaches the server', async () => {
    expect(listTitles(await owner.listEntries())).toEqual([
      'Created offline',
      'Edited offline',
      'Hormigón',
    ]);
    expect(await device.sync.hasUnsyncedWork()).toBe(false);
  });

  test('the stored photo and the pending photo download intact', async () => {
    const photos = (await owner.listEntries()).flatMap(entry => entry.content.attachments);
    const checksums = await Promise.all(
      photos.map(async photo => computeSha256(await owner.downloadMedia(photo.id))),
    );

    expect(checksums).toEqual([photos[0].sha256, photos[1].sha256]);
  });
});
