import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPhone } from '../../../test/support/phone';
import {
  buildEntry,
  buildEntryContent,
  ErrorResponse,
  LOGBOOK_ID,
  renderApp,
  TEAMMATE_ID,
} from '../../../test/support/renderApp';
import { useSettingsStore } from '../../store/settingsStore';
import { createEntry } from '../../usecases/entries';

function refuseChanges(status, code) {
  const error = { code, message: code, details: {} };
  return ({ body }) => ({
    results: body.changes.map(({ change_id }) => ({ change_id, status, error, record: null })),
  });
}

/** Renders the app after an offline save of "Pump serviced". */
async function renderWithEntry({ hasPhoto = false, ...options } = {}) {
  const phone = await createPhone(options);
  const context = await phone.getContext();
  const reference = hasPhoto && (await context.media.importFile(phone.device.createPickedFile()));
  const photo = {
    ...reference,
    type: 'photo',
    comment: '',
    width: 1,
    height: 1,
    marked_from_id: null,
    marks: [],
  };
  const content = buildEntryContent({
    title: 'Pump serviced',
    text: 'New seals.',
    attachments: hasPhoto ? [photo] : [],
  });
  await createEntry(context, LOGBOOK_ID, content);
  return renderApp({ phone, path: options.path ?? '/sync' });
}

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

it('counts offline work in the badge, and reads Synced after a reconnect', async () => {
  const app = await renderWithEntry({ path: '/' });
  expect(await screen.findByText('Offline · 1 pending')).toBeOnTheScreen();

  await app.setOnline(true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('lists what is on the way when the badge is pressed', async () => {
  await renderWithEntry({ path: '/', hasPhoto: true });

  await pressButton(/^Sync status/);

  expect(await screen.findByText('New entry · 1 file to upload')).toBeOnTheScreen();
});

it('keeps photos waiting on mobile data after Wi-Fi only is switched on', async () => {
  const app = await renderWithEntry({ hasPhoto: true });

  fireEvent.press(await screen.findByRole('switch', { name: /Wi-Fi only/ }));
  await act(async () => app.device.setNetworkState({ isConnected: true, isMetered: true }));

  expect(await screen.findByRole('heading', { name: 'Waiting for Wi-Fi' })).toBeOnTheScreen();
  expect(useSettingsStore.getState().uploadsOnWifiOnly).toBe(true);
});

describe('a rejected entry', () => {
  beforeEach(async () => {
    const app = await renderWithEntry();
    const acceptChanges = app.server.routes['POST /sync/push'];
    app.server.routes['POST /sync/push'] = refuseChanges(403, 'permission_denied');
    await app.setOnline(true);
    await pressButton(/Your role doesn’t allow this/);
    app.server.routes['POST /sync/push'] = acceptChanges;
  });

  it('shows what the user saved', async () => {
    expect(await screen.findByText('New seals.')).toBeOnTheScreen();
  });

  it('syncs on a retry', async () => {
    await pressButton('Try again');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('is discarded only after a confirmation', async () => {
    await pressButton('Discard this change');
    expect(await screen.findByText('Discard this change?')).toBeOnTheScreen();
    expect(screen.getByText('1 change needs you')).toBeOnTheScreen();

    await pressButton('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('can be saved as a new entry', async () => {
    await pressButton('Save as a new entry');
    fireEvent.press(await screen.findByRole('radio', { name: 'North site' }));

    expect(await screen.findByText('Saved as a new entry')).toBeOnTheScreen();
  });
});

it('shows a failed upload on its entry’s row, with the reason', async () => {
  await renderWithEntry({
    hasPhoto: true,
    isOnline: true,
    routes: { 'PUT /media/{id}': new ErrorResponse(422, 'invalid_media') },
  });

  await pressButton(/The file is damaged/);

  expect(await screen.findByText('Upload failed')).toBeOnTheScreen();
});

it('opens the upgrade prompt for a photo over the storage limit', async () => {
  const routes = { 'PUT /media/{id}': new ErrorResponse(402, 'storage_limit_reached') };

  await renderWithEntry({ hasPhoto: true, isOnline: true, routes });

  expect(await screen.findByText('Your storage is full')).toBeOnTheScreen();
});

it('names who else changed an entry in conflict', async () => {
  const entry = buildEntry();
  const conflict = {
    id: 'conflict',
    changed_at: 1,
    entry_id: entry.id,
    field: 'title',
    content: entry.content,
    other_editor_id: TEAMMATE_ID,
  };

  await renderApp({ path: '/sync', records: { entry: [entry], conflict: [conflict] } });

  expect(await screen.findByText('Luis changed it too')).toBeOnTheScreen();
});

it('shows the progress of a first download', async () => {
  const app = await renderApp({ isOnline: true });
  await screen.findByText('Synced');
  const { sync, workspace } = await app.getContext();

  act(() =>
    sync.status.setState({
      firstDownload: { workspaceId: workspace.id, entryCount: 2500, totalEntryCount: 10_000 },
    }),
  );

  expect(await screen.findByText('Downloaded 2,500 of 10,000 entries')).toBeOnTheScreen();
});
