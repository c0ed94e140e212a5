import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, LOGBOOK_ID, renderApp, TEAMMATE_ID } from '../../../test/support/renderApp';
import { getRecord } from '../../repositories/recordRepository';
import { updateEntry } from '../../usecases/entries';

async function readTitle(app, entry) {
  const { database, workspace } = await app.getContext();
  return (await getRecord(database, workspace.id, 'entry', entry.id)).content.title;
}

function renderConflict(options = {}) {
  const entry = buildEntry({ content: { title: 'Diesel, 400 L' }, ...options.entry });
  const conflict = {
    id: '00000000-0000-4000-8000-0000000000c1',
    changed_at: 2,
    entry_id: entry.id,
    logbook_id: LOGBOOK_ID,
    field: 'title',
    content: { ...entry.content, title: 'Diesel, 420 L' },
    client_created_at: entry.edited_at,
    other_editor_id: TEAMMATE_ID,
    other_edited_at: entry.edited_at,
  };
  const records = { entry: [entry], conflict: [conflict] };
  return renderApp({ role: options.role, records, path: `/entries/${entry.id}/conflict` }).then(
    app => ({ app, entry }),
  );
}

it('restores an earlier version offline as a new version', async () => {
  const entry = buildEntry({ content: { title: 'First title' } });
  const app = await renderApp({ records: { entry: [entry] } });
  await updateEntry(await app.getContext(), entry, { ...entry.content, title: 'Second title' });
  await app.openUrl(`jornada://entries/${entry.id}/history`);

  fireEvent.press(await screen.findByRole('button', { name: 'Restore: Version 1' }));

  expect(await screen.findByText('Version 3')).toBeOnTheScreen();
  expect(await readTitle(app, entry)).toBe('First title');
});

it('keeps the own value of a conflict by default', async () => {
  const { app, entry } = await renderConflict();

  fireEvent.press(await screen.findByRole('button', { name: 'Keep these' }));

  await screen.findByRole('tab', { name: /Tasks/ });
  expect(await readTitle(app, entry)).toBe('Diesel, 420 L');
});

it('keeps the teammate’s value when it is chosen', async () => {
  const { app, entry } = await renderConflict();

  fireEvent.press(await screen.findByRole('radio', { name: /Luis Vega/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Keep these' }));

  await screen.findByRole('tab', { name: /Tasks/ });
  expect(await readTitle(app, entry)).toBe('Diesel, 400 L');
});

it('offers a member only the current value of a signed entry', async () => {
  await renderConflict({ role: 'member', entry: { is_locked: true } });

  expect(await screen.findByRole('radio', { name: /Yours/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /Luis Vega/ })).toBeChecked();
});
