import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from './support/renderApp';

const itOnAndroid = Platform.OS === 'android' ? it : () => undefined;

it('opens the cached workspace without a network', async () => {
  await renderApp();
  expect(await screen.findByRole('tab', { name: /Tasks/ })).toBeOnTheScreen();
});

it('opens an invitation link at the workspace picker', async () => {
  const app = await renderApp();
  await app.openUrl('https://jornada.test/invitations/00000000-0000-4000-8000-0000000000c1');
  expect(await screen.findByRole('button', { name: /Create workspace/ })).toBeOnTheScreen();
});

it('opens the screen of a tapped notification', async () => {
  const app = await renderApp();
  await app.tapNotification('/workspaces');
  expect(await screen.findByRole('button', { name: /Create workspace/ })).toBeOnTheScreen();
});

it('syncs when the app returns to the foreground', async () => {
  const app = await renderApp({ isOnline: true });
  await (await app.getContext()).sync.syncNow();
  app.server.requests.length = 0;

  await app.setAppState('active');

  await waitFor(() => expect(app.server.requests.map(({ url }) => url)).toContain('/sync/pull'));
});

itOnAndroid('goes back from a linked screen to the tabs with the back button', async () => {
  const app = await renderApp({ path: '/workspaces' });
  fireEvent.press(await screen.findByRole('button', { name: /Create workspace/ }));

  await app.pressAndroidBack();
  await app.pressAndroidBack();

  expect(await screen.findByRole('tab', { name: /Tasks/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create workspace/ })).toBeNull();
});
