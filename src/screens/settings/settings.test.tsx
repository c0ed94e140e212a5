import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPhone } from '../../../test/support/phone';
import { buildUser, ErrorResponse, renderApp } from '../../../test/support/renderApp';

const ADMIN_ROWS = [/^Members/, 'Tags', 'Report templates', 'Export everything'];

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function countRows(names) {
  return names.filter(name => screen.queryByRole('button', { name })).length;
}

it.each([
  ['admin', ADMIN_ROWS.length],
  ['member', 0],
  ['viewer', 0],
])('shows the %s role %i rows that manage the workspace', async (role, expectedCount) => {
  await renderApp({ role, path: '/settings' });
  await screen.findByRole('button', { name: 'Activity' });
  expect(countRows(ADMIN_ROWS)).toBe(expectedCount);
});

it('shows the support inbox to staff', async () => {
  await renderApp({ user: { is_support_staff: true }, path: '/settings' });
  expect(await screen.findByRole('button', { name: 'Support inbox' })).toBeOnTheScreen();
});

it('changes the language offline', async () => {
  await renderApp({ path: '/settings' });
  await press(/^Language/);
  await press('Español', 'radio');
  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

it('opens the configured privacy policy', async () => {
  const phone = await createPhone();
  phone.platform.config = { ...phone.platform.config, privacyUrl: 'https://jornada.test/privacy' };
  await renderApp({ phone, path: '/settings' });

  await press('Privacy policy');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://jornada.test/privacy'));
});

it('keeps the typed name when saving it fails', async () => {
  const routes = { 'PATCH /me': new ErrorResponse(503, 'service_unavailable') };
  await renderApp({ isOnline: true, routes, path: '/settings/profile' });
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Ana T. Vega');

  await press('Save');

  expect(await screen.findByText(/The server is busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana T. Vega');
});

it('turns off email notifications on the server', async () => {
  const routes = { 'PATCH /me': ({ body }) => buildUser(body) };
  await renderApp({ isOnline: true, routes, path: '/settings/notifications' });

  await press(/Email notifications/, 'switch');

  expect(
    await screen.findByRole('switch', { name: /Email notifications/, checked: false }),
  ).toBeOnTheScreen();
});

it('links to the system settings when notifications are denied', async () => {
  const phone = await createPhone();
  phone.platform.notifications.getPermission.mockResolvedValue('denied');
  await renderApp({ phone, path: '/settings/notifications' });

  await press('Open settings');

  expect(phone.platform.openSettings).toHaveBeenCalled();
});

it('refuses to delete the workspace until its name is typed', async () => {
  await renderApp({ isOnline: true, path: '/settings/delete-workspace' });
  fireEvent.changeText(await screen.findByLabelText('Type the workspace’s name'), 'Torres');
  expect(screen.getByRole('button', { name: 'Delete for ever' })).toBeDisabled();
});

it('names the shared workspace that blocks deleting the account', async () => {
  const refusal = new ErrorResponse(409, 'owns_shared_workspace', { name: 'Torres Builders' });
  await renderApp({
    isOnline: true,
    routes: { 'DELETE /me': refusal },
    path: '/settings/delete-account',
  });
  fireEvent.changeText(await screen.findByLabelText('Type your email'), 'Ana@example.com');

  await press('Delete for ever');

  expect(await screen.findByText(/Other people still work in “Torres Builders”/)).toBeOnTheScreen();
});
