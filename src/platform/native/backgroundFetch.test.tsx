import { randomUUID } from 'node:crypto';

import BackgroundFetch from 'react-native-background-fetch';

import { buildPullPage, createPhone } from '../../../test/support/phone';
import {
  buildEntry,
  buildEntryContent,
  LOGBOOK_ID,
  TEAMMATE_ID,
} from '../../../test/support/records';
import { listRecords } from '../../repositories/recordRepository';
import { commitChanges } from '../../sync/commitChanges';
import { registerBackgroundSync } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

async function startProcess(options) {
  jest.clearAllMocks();
  const phone = await createPhone({ isOnline: true, ...options });
  registerBackgroundSync(phone.session, phone.platform);
  const [config, runFetchTask, handleTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { ...phone, config, runFetchTask, handleTimeout, runHeadlessTask };
}

async function listEntries(phone) {
  return listRecords((await phone.getContext()).database, phone.workspace.id, 'entry');
}

it('asks to run also after the app is closed and after a restart', async () => {
  const { config } = await startProcess();
  expect(config).toMatchObject({ enableHeadless: true, stopOnTerminate: false, startOnBoot: true });
});

it('pushes an entry that was saved offline', async () => {
  const phone = await startProcess();
  await commitChanges(await phone.getContext(), [
    {
      entity_type: 'entry',
      entity_id: randomUUID(),
      operation: 'create_entry',
      fields: { logbook_id: LOGBOOK_ID, content: buildEntryContent() },
    },
  ]);

  await phone.runFetchTask('task');

  expect(await listEntries(phone)).toMatchObject([{ syncState: 'synced' }]);
  expect(BackgroundFetch.finish.mock.calls).toEqual([['task']]);
});

it('opens the cached session and pulls in a headless start', async () => {
  const phone = await startProcess();
  const entry = buildEntry();
  phone.server.routes['GET /sync/pull'] = buildPullPage(phone.workspace, { entry: [entry] });

  await phone.runHeadlessTask({ taskId: 'task', timeout: false });

  expect(await listEntries(phone)).toMatchObject([{ id: entry.id }]);
});

it('announces a pulled inbox item in the user’s language', async () => {
  const phone = await startProcess({ settings: { language: 'es' } });
  const notification = {
    id: randomUUID(),
    changed_at: 2,
    kind: 'task_assigned',
    actor_id: TEAMMATE_ID,
    task_id: randomUUID(),
    subject: 'Revisar la bomba',
    is_read: false,
    created_at: new Date().toISOString(),
  };
  phone.server.routes['GET /sync/pull'] = buildPullPage(phone.workspace, {
    notification: [notification],
  });

  await phone.runHeadlessTask({ taskId: 'task', timeout: false });

  expect(phone.platform.notifications.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: expect.stringMatching(/^Luis.*tarea/),
      body: 'Revisar la bomba',
    }),
  );
});

it('cancels the reminders when no task remains assigned', async () => {
  const phone = await startProcess();
  await phone.runFetchTask('task');
  expect(phone.platform.notifications.replaceReminders).toHaveBeenCalledWith([]);
});

it('finishes without a request when nobody is signed in', async () => {
  const phone = await startProcess({ isSignedIn: false });
  await phone.runFetchTask('task');
  expect(phone.server.requests).toEqual([]);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

it('finishes when the server does not answer', async () => {
  const phone = await startProcess({ isOnline: false });
  await phone.runFetchTask('task');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

it('finishes and reports an unexpected failure', async () => {
  const phone = await startProcess();
  const error = new Error('unexpected');
  jest.spyOn(phone.session, 'restoreSession').mockRejectedValue(error);

  await phone.runFetchTask('task');

  expect(phone.platform.crashReporter.recordError).toHaveBeenCalledWith(error);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

it('finishes at once when the system says that the time is up', async () => {
  const phone = await startProcess();
  phone.handleTimeout('first');
  await phone.runHeadlessTask({ taskId: 'second', timeout: true });
  expect(BackgroundFetch.finish.mock.calls).toEqual([['first'], ['second']]);
  expect(phone.server.requests).toEqual([]);
});
