/** Stores what a server and a device of this release hold, for `storedReleases.test.ts`. Run it once per release. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startBackend } from '../../../dev/backend';
import { version } from '../../../package.json';
import { addComment } from '../../../src/usecases/comments';
import { signEntry } from '../../../src/usecases/signatures';
import { createTask } from '../../../src/usecases/tasks';
import { importImage, importPhoto } from '../support/attachments';
import { addEntry, addLogbook, editEntry } from '../support/scenario';
import { ServerUser } from '../support/ServerUser';
import { openStoredDevice } from './openStoredDevice';

async function recordSyncedWork(device, logbookId) {
  const context = await device.getContext();
  const money = { amount: '612.40', direction: 'cost', currency: 'EUR' };
  const signedId = await addEntry(device, logbookId, {
    title: 'Hormigón',
    money,
    attachments: [await importPhoto(device.media)],
  });
  await editEntry(device, signedId, { text: 'Poured at 07:00' });
  await addComment(
    context,
    { logbook_id: logbookId, target_type: 'entry', target_id: signedId },
    'Pump booked',
    [],
  );
  await signEntry(context, await device.getRecord('entry', signedId), {
    typedName: 'Ana Ruiz',
    image: await importImage(device.media),
    isGuest: false,
  });
  const schedule = { start_date: null, due_date: '2027-01-15', due_time: null, time_zone: 'UTC' };
  await createTask(context, {
    logbook_id: logbookId,
    title: 'Strike formwork',
    instructions: '',
    assignee_id: device.userId,
    schedule,
    repeat: null,
    checklist: [],
  });
  const editedId = await addEntry(device, logbookId, { title: 'Before the offline edit' });
  await device.syncSuccessfully();
  return editedId;
}

function dumpDatabase(databaseUrl) {
  const dump = execFileSync('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-comments',
    databaseUrl.replace('+psycopg', ''),
  ]);
  // Comments and psql's own commands are not SQL that a driver can send.
  return dump
    .toString()
    .replace(/^(--|\\).*\n/gm, '')
    .replace(/\n{2,}/g, '\n');
}

function readServerFiles(directory) {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true }).filter(file =>
    file.isFile(),
  );
  const paths = files.map(file => path.join(file.parentPath, file.name));
  return Object.fromEntries(
    paths.map(filePath => [path.relative(directory, filePath), readFileSync(filePath, 'base64')]),
  );
}

async function readDeviceFiles({ files }) {
  const contents = {};
  for (const { name } of await files.listFiles()) {
    contents[name] = Buffer.from(await files.readBytes(name)).toString('base64');
  }
  return contents;
}

async function recordRelease() {
  const directory = path.join(__dirname, version);
  // Fails for a release that is already stored: those files never change.
  mkdirSync(directory);
  const backend = await startBackend();
  try {
    const owner = await ServerUser.createOwner({ apiUrl: backend.apiUrl });
    const device = await openStoredDevice(owner, path.join(directory, 'device.sqlite'));
    await device.syncSuccessfully();
    const logbookId = await addLogbook(device);
    const editedId = await recordSyncedWork(device, logbookId);
    await editEntry(device, editedId, { title: 'Edited offline' });
    await addEntry(device, logbookId, {
      title: 'Created offline',
      attachments: [await importPhoto(device.media)],
    });

    await device.database.close();
    writeFileSync(
      path.join(directory, 'server.sql'),
      dumpDatabase(backend.environment.DATABASE_URL),
    );
    const manifest = {
      email: owner.session.user.email,
      workspaceId: owner.workspaceId,
      serverFiles: readServerFiles(path.join(backend.environment.DATA_DIRECTORY, 'files')),
      deviceFiles: await readDeviceFiles(device),
    };
    writeFileSync(path.join(directory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  } finally {
    await backend.stop();
  }
}

void recordRelease();
