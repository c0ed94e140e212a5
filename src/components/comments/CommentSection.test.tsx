import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildEntry,
  LOGBOOK_ID,
  renderApp,
  TEAMMATE_ID,
  WORKSPACE_ID,
} from '../../../test/support/renderApp';
import { buildComment } from '../../../test/support/teamRecords';
import { listComments } from '../../repositories/commentRepository';

const entry = buildEntry();

function renderEntry({ comments = [], ...options } = {}) {
  return renderApp({
    path: `/entries/${entry.id}`,
    records: { entry: [entry], comment: comments },
    ...options,
  });
}

it('saves a comment offline, with the person chosen from the suggestions', async () => {
  const app = await renderEntry();

  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Thanks @lu');
  fireEvent.press(await screen.findByRole('button', { name: /Luis Vega/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Send comment' }));

  expect(await screen.findByText('@Luis Vega')).toBeOnTheScreen();
  const { database } = await app.getContext();
  expect(await listComments(database, WORKSPACE_ID, entry.id)).toMatchObject([
    { text: 'Thanks @Luis Vega', mentioned_user_ids: [TEAMMATE_ID], syncState: 'pending' },
  ]);
});

it('shows a viewer the comments and no box to write in', async () => {
  await renderEntry({ role: 'viewer', comments: [buildComment(entry)] });

  expect(await screen.findByText('Pump is booked.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a comment')).toBeNull();
});

it('offers a member no way to delete the comment of another person', async () => {
  await renderEntry({ role: 'member', comments: [buildComment(entry)] });

  await screen.findByText('Pump is booked.');
  expect(screen.queryByRole('button', { name: /Delete comment/ })).toBeNull();
});

it('lets an admin delete a comment after confirming', async () => {
  await renderEntry({ comments: [buildComment(entry)] });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete comment by Luis Vega' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(screen.queryByText('Pump is booked.')).toBeNull());
});

it('marks an entry in the list until its new comment has been opened', async () => {
  await renderEntry({ path: `/logbooks/${LOGBOOK_ID}`, comments: [buildComment(entry)] });

  fireEvent.press(await screen.findByLabelText('1 unread comment'));

  expect(await screen.findByText('New')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByLabelText('1 unread comment', { includeHiddenElements: true })).toBeNull(),
  );
});

it('keeps a comment over the length limit, and says what the limit is', async () => {
  await renderEntry();

  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'x'.repeat(10_001));

  expect(await screen.findByText('Use 10,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});
