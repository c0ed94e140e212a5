import { clickButton, expect, getVisibleText, test, WIDE_VIEWPORT } from './support/fixtures';

async function searchFor(page, text) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Search entries' }).fill(text);
}

test('a word without its accent finds the same entry online and offline', async ({
  owner,
  openDevice,
}) => {
  const logbook = await owner.createLogbook();
  await owner.createEntry(logbook, { title: 'Hormigón vertido' });
  await owner.createEntry(logbook, { title: 'Site visit' });
  const page = await openDevice(owner);
  const serverResponse = page.waitForResponse(response => response.url().endsWith('/search'));

  await searchFor(page, 'hormigon');

  expect((await (await serverResponse).json()).hits).toHaveLength(1);
  await expect(getVisibleText(page, '1 result')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('HORMIGON vert');

  await expect(getVisibleText(page, 'Offline: searching this device only.')).toBeVisible();
  await expect(page.getByRole('button', { name: /No\. 1.*Hormigón vertido/ })).toBeVisible();
});

test('an entry that has not been pulled yet comes from the server', async ({
  owner,
  openDevice,
}) => {
  const logbook = await owner.createLogbook();
  const page = await openDevice(owner);
  await page.route('**/sync/pull*', () => {});
  await owner.createEntry(logbook, { title: 'Pump returned' });

  await searchFor(page, 'pump');

  await expect(getVisibleText(page, 'Pump returned')).toBeVisible();
});

test('on the wide layout a result opens beside the list', async ({ owner, openDevice }) => {
  await owner.createEntry(await owner.createLogbook(), { title: 'Crane set up' });
  const page = await openDevice(owner, { viewport: WIDE_VIEWPORT });
  await page.goto('/search');
  await page.getByRole('searchbox').fill('crane');

  await clickButton(page, /Crane set up/);

  await expect(page.getByRole('heading', { name: 'Crane set up' })).toBeVisible();
  await expect(getVisibleText(page, '1 result')).toBeVisible();
});
