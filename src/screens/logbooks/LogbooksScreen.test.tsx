import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, buildLogbook, LOGBOOK_ID, renderApp } from '../../../test/support/renderApp';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('creates a logbook offline', async () => {
  await renderApp({ records: { logbook: [] } });

  await pressButton('New logbook');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'East field');
  await pressButton('Create logbook');

  expect(await screen.findByRole('button', { name: /East field/ })).toBeOnTheScreen();
});

it('asks for a missing name', async () => {
  await renderApp({ path: '/logbook-form' });
  await pressButton('Create logbook');
  expect(await screen.findByText('Give the logbook a name.')).toBeOnTheScreen();
});

it('lists an archived logbook apart', async () => {
  await renderApp({ path: `/logbook-form?logbookId=${LOGBOOK_ID}` });

  fireEvent.press(await screen.findByRole('switch', { name: /Archived/ }));
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
});

it('offers no new entry in an archived logbook', async () => {
  await renderApp({
    path: `/logbooks/${LOGBOOK_ID}`,
    records: { logbook: [buildLogbook({ archived: true })], entry: [buildEntry()] },
  });

  await screen.findByText('Slab poured');

  expect(screen.queryByRole('button', { name: 'Add entry' })).toBeNull();
});

it('deletes an empty logbook', async () => {
  await renderApp({ path: `/logbook-form?logbookId=${LOGBOOK_ID}` });

  await pressButton('Delete logbook');
  await pressButton('Delete');

  expect(await screen.findByText('Create your first logbook')).toBeOnTheScreen();
});

it('shows the running balance in an item’s ledger', async () => {
  const entries = [
    ['in', '10'],
    ['out', '12'],
  ].map(([direction, quantity], index) =>
    buildEntry({
      content: {
        occurred: { at: `2027-01-0${index + 1}T09:00:00.000Z`, utc_offset_minutes: 0 },
        details: {
          kind: 'item_movement',
          item_name: 'Cement',
          sku: '',
          unit: '',
          direction,
          quantity,
        },
      },
    }),
  );
  await renderApp({ path: `/logbooks/${LOGBOOK_ID}/stock`, records: { entry: entries } });

  await pressButton(/Below zero/);

  expect(await screen.findByRole('button', { name: '−12' })).toHaveTextContent(/−2Balance/);
  expect(screen.getByRole('button', { name: '+10' })).toHaveTextContent(/10Balance/);
});

it('archives a tag', async () => {
  const tag = { id: LOGBOOK_ID, changed_at: 1, label: 'Concrete', color: null, archived: false };
  await renderApp({ path: '/tags', records: { tag: [tag] } });

  await pressButton('Concrete');
  fireEvent.press(await screen.findByRole('switch', { name: /Archived/ }));
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
});
