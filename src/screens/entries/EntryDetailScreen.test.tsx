import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, renderApp, TEAMMATE_ID } from '../../../test/support/renderApp';

async function openEntry(fields = {}, role = 'member') {
  const entry = buildEntry(fields);
  const app = await renderApp({ role, path: `/entries/${entry.id}`, records: { entry: [entry] } });
  await screen.findByRole('button', { name: 'History' });
  return app;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('lets a member edit their own entry', async () => {
  await openEntry();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it.each([
  ['a teammate’s entry', { author_id: TEAMMATE_ID }],
  ['a signed entry', { is_locked: true }],
])('offers a member no edit of %s', async (_name, fields) => {
  await openEntry(fields);
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('shares the entry as text with its link', async () => {
  const app = await openEntry({ content: { supplier: 'Vega', text: 'Twelve cubic metres.' } });

  await pressButton('Share');

  await waitFor(() =>
    expect(app.platform.documents.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Slab poured\n.*Twelve cubic metres.*Supplier: Vega.*jornada.test\/entries\//s,
      ),
    ),
  );
});

it('undoes a deletion from its toast', async () => {
  await openEntry();
  await pressButton('Entry actions');
  await pressButton('Delete entry');
  await screen.findByText('No entries yet');

  await pressButton('Undo');

  expect(await screen.findByText(/^1 entry ·/)).toBeOnTheScreen();
});

it('saves a duplicate as a second entry', async () => {
  await openEntry();
  await pressButton('Entry actions');
  await pressButton('Duplicate');

  await pressButton('Save entry');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /Slab poured/ })).toHaveLength(2),
  );
});

it('says that an unknown entry is not here', async () => {
  await renderApp({ path: '/entries/unknown' });
  expect(await screen.findByText('This isn’t here')).toBeOnTheScreen();
});
