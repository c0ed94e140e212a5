import { readFileSync } from 'node:fs';

import { clickButton, expect, getVisibleText, test, waitUntilSynced } from './support/fixtures';
import { startProductionServer } from './support/productionServer';

const BUILD_TIMEOUT_MS = 900_000;

let server;

// Both tests run in one worker, so the release is built once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  server = await startProductionServer();
});

test.afterAll(() => server?.stop());

test('the release web app holds no test login', () => {
  const scripts = server.readScripts();

  expect(scripts.includes('/auth/verify')).toBe(true);
  expect(scripts.match(/\/dev\/(sessions|mailbox)|testApiUrl/)?.[0]).toBeUndefined();
});

test('a deployment serves sign-in by email, sync and a report', async ({ openDevice }) => {
  const page = await openDevice(null, { baseURL: server.webUrl });
  await page.getByRole('textbox', { name: 'Email' }).fill('marta@example.com');
  await clickButton(page, 'Send me a code');
  const codeField = page.getByRole('textbox', { name: 'Code', exact: true });
  await expect(codeField).toBeVisible();
  await codeField.fill(server.readEmails().match(/Subject: (\d{6})/)[1]);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Marta Vidal');
  await clickButton(page, 'Continue');

  await clickButton(page, 'Create workspace');
  await page.getByRole('textbox', { name: /name/i }).fill('Finca El Olivar');
  await clickButton(page, 'Create workspace');
  await clickButton(page, 'New logbook');
  await page.getByRole('textbox', { name: 'Name' }).fill('East field');
  await clickButton(page, 'Create logbook');
  await clickButton(page, /^East field/);
  await clickButton(page, 'Add entry');
  await page.getByRole('textbox', { name: 'Title' }).fill('Olives pruned');
  await clickButton(page, 'Save entry');
  await expect(page.getByRole('button', { name: /Olives pruned/ })).toBeVisible();
  await page.goto('/');
  await waitUntilSynced(page);

  await page.goto('/reports');
  await clickButton(page, 'Generate');
  await expect(getVisibleText(page, 'Your report is ready')).toBeVisible({ timeout: 60_000 });
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download');

  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^%PDF/);
});
