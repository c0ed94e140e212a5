import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildEntry,
  buildLogbook,
  LOGBOOK_ID,
  renderApp,
  storeRecords,
  WORKSPACE_ID,
} from '../../../test/support/renderApp';
import { AppError } from '../../domain/errors';
import { listDrafts } from '../../repositories/draftRepository';
import { listRecords } from '../../repositories/recordRepository';

const EDITOR_PATH = `/logbooks/${LOGBOOK_ID}/editor`;
const itOnAndroid = Platform.OS === 'android' ? it : () => undefined;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses Save, and returns the contents of all entries. */
async function saveEntry(app) {
  await pressButton('Save entry');
  await screen.findByText('Entry saved');
  const entries = await listRecords((await app.getContext()).database, WORKSPACE_ID, 'entry');
  return entries.map(entry => entry.content);
}

it('saves a photo entry with the camera button, the shutter and Save', async () => {
  const app = await renderApp({
    path: `/logbooks/${LOGBOOK_ID}`,
    records: { entry: [buildEntry()] },
  });

  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Photo 1' });
  await saveEntry(app);

  expect(await screen.findByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  expect(app.platform.photos.prepareImage).toHaveBeenCalledWith(expect.anything(), {
    maxEdge: 2048,
    format: 'jpeg',
  });
});

it('saves a comment on a photo', async () => {
  const app = await renderApp({ path: EDITOR_PATH });
  await pressButton('Gallery');
  await pressButton('Photo 1');

  await pressButton('Comment');
  await typeInto('Photo comment', 'Grid C4');
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByLabelText('Photo comment')).toBeNull());
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  expect(await saveEntry(app)).toMatchObject([{ attachments: [{ comment: 'Grid C4' }] }]);
});

describe('with the camera denied', () => {
  async function denyCamera() {
    const app = await renderApp({ path: EDITOR_PATH });
    app.platform.photos.takePhoto.mockRejectedValue(new AppError('camera_denied', 'Denied.'));
    await pressButton('Camera');
    await screen.findByText('Camera access is off');
    return app;
  }

  it('links to the settings', async () => {
    const app = await denyCamera();
    await pressButton('Open settings');
    expect(app.platform.openSettings).toHaveBeenCalled();
  });

  it('still adds a photo from the gallery', async () => {
    await denyCamera();
    await pressButton('Gallery');
    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});

it('names an oversized file and keeps the other one', async () => {
  const app = await renderApp({ path: EDITOR_PATH });
  app.platform.documents.pickFiles.mockResolvedValue([
    { ...app.device.createPickedFile('survey.zip', 'application/zip'), bytes: 26 * 1024 * 1024 },
    app.device.createPickedFile('plan.pdf', 'application/pdf'),
  ]);

  await pressButton('File');

  expect(await screen.findByText('“survey.zip” is larger than the 25 MB limit.')).toBeOnTheScreen();
  await screen.findByText('plan.pdf');
  expect(await saveEntry(app)).toMatchObject([{ attachments: [{ file_name: 'plan.pdf' }] }]);
});

it('reads the quantity 1,5 and the amount 12,50', async () => {
  const app = await renderApp({
    path: EDITOR_PATH,
    records: { logbook: [buildLogbook({ type: 'inventory' })] },
  });

  await typeInto('Item', 'Sand');
  await typeInto('Quantity', '1,5');
  await pressButton(/Amount and supplier/);
  await typeInto('Amount', '12,50');

  expect(await saveEntry(app)).toMatchObject([
    { details: { quantity: '1.5' }, money: { amount: '12.50', currency: 'EUR' } },
  ]);
});

it('names an invalid amount beside its field and keeps what was typed', async () => {
  await renderApp({ path: EDITOR_PATH });
  await typeInto('Title', 'Diesel');
  await pressButton(/Amount and supplier/);
  await typeInto('Amount', '12.505');

  await pressButton('Save entry');

  expect(await screen.findByText('Enter 0 or more, with up to 2 decimals.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.505');
});

it('fills in the unit and the SKU of a suggested item', async () => {
  const details = {
    kind: 'item_movement',
    item_name: 'Cement',
    sku: 'C-25',
    quantity: '10',
    unit: 'bags',
    direction: 'in',
  };
  await renderApp({
    path: EDITOR_PATH,
    records: {
      logbook: [buildLogbook({ type: 'inventory' })],
      entry: [buildEntry({ content: { details } })],
    },
  });

  await pressButton('Cement');

  expect(await screen.findByText('In stock now: 10 bags')).toBeOnTheScreen();
  expect(screen.getByLabelText('SKU')).toHaveDisplayValue('C-25');
});

it('keeps both the typed title and a text that was pulled while the editor was open', async () => {
  const entry = buildEntry();
  const app = await renderApp({
    path: `${EDITOR_PATH}?entryId=${entry.id}`,
    records: { entry: [entry] },
  });
  await typeInto('Title', 'Typed');

  const pulledEntry = { ...entry, changed_at: 2, content: { ...entry.content, text: 'Pulled' } };
  const { database } = await app.getContext();
  await act(() => storeRecords(database, { entry: [pulledEntry] }));

  expect(await saveEntry(app)).toMatchObject([{ title: 'Typed', text: 'Pulled' }]);
});

it('brings the draft back after the app is killed while the camera is open', async () => {
  const app = await renderApp({ path: EDITOR_PATH });
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Photo 1' });
  await typeInto('Title', 'Cracked kerb');
  app.platform.photos.takePhoto.mockReturnValue(new Promise(() => undefined));
  await pressButton('Camera');
  await waitFor(() => expect(app.platform.photos.takePhoto).toHaveBeenCalled());

  screen.unmount();
  await renderApp({ phone: app });
  await pressButton(/Unsaved draft/);

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cracked kerb');
});

it('leaves no draft after a save', async () => {
  const app = await renderApp({ path: EDITOR_PATH });
  await typeInto('Title', 'Slab poured');
  await screen.findByText('Draft saved');

  await saveEntry(app);

  expect(await listDrafts((await app.getContext()).database, WORKSPACE_ID)).toEqual([]);
});

it('shows a failed save and keeps the input', async () => {
  const app = await renderApp({ path: EDITOR_PATH });
  await typeInto('Title', 'Slab poured');
  const connection = await app.platform.storage.openDatabase(app.user.id);
  jest
    .spyOn(connection, 'executeBatch')
    .mockRejectedValue(new AppError('device_storage_full', 'SQLITE_FULL'));

  await pressButton('Save entry');

  expect(await screen.findByText(/This device is out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Slab poured');
});

it('asks the chosen member to sign', async () => {
  const app = await renderApp({ path: EDITOR_PATH });
  await typeInto('Title', 'Rebar count');
  await pressButton(/Request signature/);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Luis Vega/ }));
  await pressButton('Done');

  await saveEntry(app);

  const { database } = await app.getContext();
  await waitFor(async () =>
    expect(await listRecords(database, WORKSPACE_ID, 'signature')).toMatchObject([
      { state: 'requested' },
    ]),
  );
});

it('deletes the draft when the user discards it', async () => {
  const app = await renderApp({ path: EDITOR_PATH });
  await typeInto('Title', 'Slab poured');

  await pressButton('Close');
  await pressButton('Discard');

  await screen.findByRole('tab', { name: /Tasks/ });
  expect(await listDrafts((await app.getContext()).database, WORKSPACE_ID)).toEqual([]);
});

itOnAndroid('asks before the back button drops typed text', async () => {
  const app = await renderApp({ path: EDITOR_PATH });
  await typeInto('Title', 'Slab poured');

  await app.pressAndroidBack();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Slab poured');
});
