/** The steps that the scenario tests share. */
import { setTimeout as sleep } from 'node:timers/promises';

import { createEmptyContent } from '../../../src/domain/entries/content';
import { createEntry, updateEntry } from '../../../src/usecases/entries';
import { createLogbook } from '../../../src/usecases/logbooks';
import { ServerUser } from './ServerUser';
import { sendOverHttp, TestDevice } from './TestDevice';

const WAIT_TIMEOUT_MS = 60_000;
const WAIT_INTERVAL_MS = 20;

export async function addLogbook(device, name = 'North site') {
  return createLogbook(await device.getContext(), { name, icon: 'construction', type: 'general' });
}

/** Returns an owner whose device has synced one logbook. */
export async function createWorkspace(options = undefined) {
  const owner = await ServerUser.createOwner(options);
  const device = await TestDevice.open(owner);
  const logbookId = await addLogbook(device);
  await device.syncSuccessfully();
  return { owner, device, logbookId };
}

export async function addEntry(device, logbookId, fields = {}) {
  const content = { ...createEmptyContent(), title: 'Slab poured', ...fields };
  return createEntry(await device.getContext(), logbookId, content);
}

export async function editEntry(device, entryId, fields) {
  const entry = await device.getRecord('entry', entryId);
  await updateEntry(await device.getContext(), entry, { ...entry.content, ...fields });
}

/** Sends the device's requests whose URL starts with `path` through `adapter`, until the result is called. */
export function interceptRequests(device, path, adapter) {
  device.sendRequest = config => (config.url.startsWith(path) ? adapter : sendOverHttp)(config);
  return () => {
    device.sendRequest = sendOverHttp;
  };
}

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`${isSatisfied} was not satisfied within ${WAIT_TIMEOUT_MS} ms.`);
    }
    await sleep(WAIT_INTERVAL_MS);
  }
}
