import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, ErrorResponse, renderApp } from '../../../test/support/renderApp';

const SEARCH_ROUTE = 'POST /workspaces/{workspace_id}/search';
const money = { amount: '612.40', direction: 'cost', currency: 'EUR' };
const records = {
  entry: [
    buildEntry({ content: { title: 'Hormigón vertido', money } }),
    buildEntry({ content: { title: 'Site visit', text: 'The pump is booked' } }),
  ],
};

async function searchFor(text, options = {}) {
  const routes = { [SEARCH_ROUTE]: { hits: [], has_more: false } };
  const app = await renderApp({ path: '/search', isOnline: true, records, routes, ...options });
  fireEvent.changeText(await screen.findByLabelText('Search entries'), text);
  return app;
}

function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

test('offline, it searches the device and says so', async () => {
  await searchFor('hormigon', { isOnline: false });

  expect(await screen.findByText('Hormigón')).toBeVisible();
  expect(screen.getByText('Offline: searching this device only.')).toBeVisible();
});

test('a match in the notes is shown as an excerpt', async () => {
  await searchFor('pump');

  expect(await screen.findByText('The pump is booked')).toBeVisible();
});

test('an entry that only the server has joins the results', async () => {
  const hit = { entry: buildEntry({ content: { title: 'Pump returned' } }), related_texts: [] };

  await searchFor('pump', { routes: { [SEARCH_ROUTE]: { hits: [hit], has_more: false } } });

  expect(await screen.findByText('Pump returned')).toBeVisible();
  expect(screen.getByText('2 results')).toBeVisible();
});

test('when the server fails, the results of the device stay', async () => {
  await searchFor('pump', { routes: { [SEARCH_ROUTE]: new ErrorResponse(500, 'internal_error') } });

  expect(await screen.findByText(/only from this device/)).toBeVisible();
  expect(screen.getByText('Site visit')).toBeVisible();
});

test('an amount with a decimal comma filters the results', async () => {
  await searchFor('');
  pressButton('Amount');
  fireEvent.changeText(screen.getByLabelText('Minimum'), '612,40');

  pressButton('Apply');

  expect(await screen.findByText('1 result')).toBeVisible();
});

test('a maximum below the minimum is refused', async () => {
  await searchFor('');
  pressButton('Amount');
  fireEvent.changeText(screen.getByLabelText('Minimum'), '20');
  fireEvent.changeText(screen.getByLabelText('Maximum'), '10');

  pressButton('Apply');

  expect(await screen.findByText('The maximum is less than the minimum.')).toBeVisible();
});

test('a submitted search is offered again', async () => {
  await searchFor('pump');
  await screen.findByText('1 result');
  fireEvent(screen.getByLabelText('Search entries'), 'submitEditing');

  pressButton('Clear search');

  expect(await screen.findByRole('button', { name: 'pump' })).toBeVisible();
});

test('Report opens the builder on the result set', async () => {
  await searchFor('pump');
  await screen.findByText('1 result');

  pressButton('Report');

  await waitFor(() => expect(screen.getByText('1 entry')).toBeVisible());
  expect(screen.getByRole('button', { name: '“pump”' })).toBeVisible();
});
