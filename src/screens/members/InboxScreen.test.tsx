import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhone } from '../../../test/support/phone';
import {
  buildEntry,
  buildMember,
  renderApp,
  storeRecords,
  USER_ID,
} from '../../../test/support/renderApp';
import { buildComment, buildNotification } from '../../../test/support/teamRecords';
import { announceInboxItems } from '../../services/inboxNotifications';

const entry = buildEntry();
const comment = buildComment(entry);
const mention = buildNotification({ entry_id: entry.id, comment_id: comment.id });
const records = { entry: [entry], comment: [comment], notification: [mention] };

/** Announces twice, as two syncs would, and returns the notifications that were shown. */
async function listAnnouncements(options) {
  const { database, platform } = await (await createPhone(options)).getContext();
  await announceInboxItems(database, platform.notifications);
  await announceInboxItems(database, platform.notifications);
  return platform.notifications.showNotification.mock.calls.flat();
}

it('shows a solo user no bell', async () => {
  await renderApp({ records: { member: [buildMember({ id: USER_ID, role: 'owner' })] } });

  await screen.findByText('North site');
  expect(screen.queryByRole('button', { name: /Inbox/ })).toBeNull();
});

it('marks every item as read, offline too', async () => {
  await renderApp({ records: { notification: [buildNotification(), buildNotification()] } });

  fireEvent.press(await screen.findByRole('button', { name: 'Inbox, 2 unread' }));
  expect(await screen.findAllByLabelText('Unread')).toHaveLength(2);
  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryAllByLabelText('Unread')).toHaveLength(0));
  expect(screen.getAllByText('Luis Vega mentioned you')).toHaveLength(2);
});

it('shows a notification for an item that arrives while the app is open', async () => {
  const app = await renderApp();
  const { database } = await app.getContext();

  await act(() => storeRecords(database, records));

  await waitFor(() =>
    expect(app.platform.notifications.showNotification).toHaveBeenCalledWith({
      id: mention.id,
      title: 'Luis Vega mentioned you',
      body: 'Slab poured\nPump is booked.',
      path: `/entries/${entry.id}`,
    }),
  );
});

it('announces an item once', async () => {
  expect(await listAnnouncements({ records })).toHaveLength(1);
});

it('announces nothing while inbox notifications are turned off', async () => {
  const settings = { showsInboxNotifications: false };
  expect(await listAnnouncements({ records, settings })).toEqual([]);
});
