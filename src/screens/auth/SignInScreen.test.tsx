import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, ErrorResponse, renderApp } from '../../../test/support/renderApp';

async function requestCode(verify) {
  await renderApp({
    isSignedIn: false,
    isOnline: true,
    routes: { 'POST /auth/request': () => ({}), 'POST /auth/verify': verify },
  });
  fireEvent.changeText(await screen.findByLabelText('Email'), ' ana@example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  return screen.findByLabelText('Code');
}

it('asks to connect once when there is no session and no network', async () => {
  await renderApp({ isSignedIn: false });

  expect(await screen.findByText(/^Connect once to sign in/)).toBeOnTheScreen();
});

it('names a mistyped address beside its field', async () => {
  await renderApp({ isSignedIn: false, isOnline: true });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'ana@example');

  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
});

it('names a wrong code', async () => {
  const codeField = await requestCode(() => new ErrorResponse(400, 'invalid_code'));

  fireEvent.changeText(codeField, '000000');

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
});

it('asks a new user for their name after a pasted code', async () => {
  const session = {
    access_token: 'access',
    refresh_token: 'refresh',
    user: buildUser({ display_name: '' }),
  };
  const codeField = await requestCode(() => session);

  fireEvent.changeText(codeField, '123 456');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});
