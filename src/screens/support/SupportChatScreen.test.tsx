import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, ErrorResponse, renderApp } from '../../../test/support/renderApp';

const CONVERSATION_ROUTE = 'GET /support/conversations/{id}';

async function sendMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('Write a message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send message' }));
}

it('disables sending offline, with a note', async () => {
  await renderApp({ path: '/support' });

  await sendMessage('Hello');

  expect(await screen.findByText('The support chat needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

it('keeps a message that failed, and sends it again under the same ID', async () => {
  const storeMessage = jest.fn().mockReturnValueOnce(new ErrorResponse(503, 'service_unavailable'));
  await renderApp({
    path: '/support',
    isOnline: true,
    routes: {
      [CONVERSATION_ROUTE]: { customer: buildUser(), messages: [] },
      'POST /support/conversations/{id}/messages': storeMessage,
    },
  });
  await sendMessage('The logo is missing');
  await screen.findByText(/The server is busy/);

  fireEvent.press(screen.getByRole('button', { name: 'Send message' }));

  await waitFor(() => expect(storeMessage).toHaveBeenCalledTimes(2));
  expect(storeMessage.mock.calls[1][0].body).toEqual(storeMessage.mock.calls[0][0].body);
});

it('keeps the support inbox from anyone who is not staff', async () => {
  await renderApp({ path: '/support/inbox' });
  expect(await screen.findByText('Your role doesn’t include this')).toBeOnTheScreen();
});

it('refuses a training day in the past', async () => {
  await renderApp({ path: '/support/training', isOnline: true });

  fireEvent.changeText(await screen.findByLabelText('Preferred day'), '2020-01-01');

  expect(await screen.findByText('Choose a day after today.')).toBeOnTheScreen();
});
