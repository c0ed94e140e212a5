import { chromium } from '@playwright/test';

import { ApiUser, requestJson } from './support/api';
import { findChromium } from './support/chromium';
import {
  clickButton,
  expect,
  getContextOptions,
  getVisibleText,
  openApp,
  test,
  waitForServiceWorker,
  waitUntilSynced,
  WIDE_VIEWPORT,
} from './support/fixtures';

async function tabTo(page, name) {
  const target = page.getByRole('button', { name }).first();
  await expect(target).toBeVisible();
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(target).toBeFocused({ timeout: 1 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test('a newcomer reaches the demo in one tap', async ({ openDevice }) => {
  const page = await openDevice(null);

  await clickButton(page, 'Dana · Admin');

  await expect(getVisibleText(page, 'North Bridge site')).toBeVisible();
});

test('without a session or a network, sign-in asks to connect once', async ({ openDevice }) => {
  const page = await openDevice(null);

  await page.context().setOffline(true);

  await expect(page.getByText('Connect once to sign in')).toBeVisible();
});

test('the app starts offline with its data after a browser restart', async ({
  owner,
}, testInfo) => {
  await owner.createLogbook('Olive grove');
  const launchBrowser = offline =>
    chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...getContextOptions(),
      executablePath: findChromium(),
      offline,
    });
  const firstRun = await launchBrowser(false);
  await waitForServiceWorker(await openApp(firstRun, owner));
  await firstRun.close();

  const secondRun = await launchBrowser(true);
  const page = await openApp(secondRun, null);

  await expect(getVisibleText(page, 'Olive grove')).toBeVisible();
  await secondRun.close();
});

test('a second tab takes over with the same data', async ({ owner, openDevice }) => {
  await owner.createLogbook('Olive grove');
  const firstTab = await openDevice(owner);
  const secondTab = await firstTab.context().newPage();
  await secondTab.route('**/sync/**', route => route.abort());
  await secondTab.goto('/');

  await clickButton(secondTab, 'Use here');

  await expect(getVisibleText(secondTab, 'Olive grove')).toBeVisible();
  await expect(getVisibleText(firstTab, 'Open in another tab')).toBeVisible();
});

test('signing out with everything synced removes the local data', async ({ owner, openDevice }) => {
  const page = await openDevice(owner);
  await clickButton(page, /switch workspace/);

  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  const listStoredDirectories = async () =>
    Array.fromAsync((await navigator.storage.getDirectory()).keys());
  await expect.poll(() => page.evaluate(listStoredDirectories)).toEqual([]);
});

test('an entry is written with the keyboard alone', async ({ owner, openDevice }) => {
  await owner.createLogbook('Olive grove');
  const page = await openDevice(owner, { viewport: WIDE_VIEWPORT });

  await tabTo(page, 'Olive grove');
  await page.keyboard.press('Enter');
  await tabTo(page, 'Add entry');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Pruned the east rows');
  await tabTo(page, 'Save entry');
  await page.keyboard.press('Enter');

  await waitUntilSynced(page);
  await expect
    .poll(() => owner.pullRecords('entry'))
    .toMatchObject([{ content: { title: 'Pruned the east rows' } }]);
});

test('a shared link opens its entry after the first choice of a workspace', async ({
  owner,
  openDevice,
}) => {
  const entry = await owner.createEntry(await owner.createLogbook(), { title: 'Rebar count' });
  const page = await openDevice(
    await ApiUser.signIn('Ana Ruiz', owner.email),
    {},
    `/entries/${entry.id}`,
  );

  await clickButton(page, /^Ribera Works/);

  await expect(page.getByRole('heading', { name: 'Rebar count' })).toBeVisible();
});

test('a link to an entry of another workspace opens that workspace', async ({
  owner,
  openDevice,
}) => {
  const client = await ApiUser.createOwner();
  const entry = await client.createEntry(await client.createLogbook(), { title: 'Rebar count' });
  const page = await openDevice(owner);
  await requestJson('POST', `/dev/workspaces/${client.workspace.id}/members`, {
    user_id: owner.id,
    role: 'viewer',
  });

  await page.goto(`/entries/${entry.id}`);

  await expect(page.getByRole('heading', { name: 'Rebar count' })).toBeVisible();
});
