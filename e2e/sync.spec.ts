import { chromium } from '@playwright/test';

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
import { addPhotos, choosePhotos } from './support/sync';

const TITLE = 'East footing excavated';

async function startEntry(page) {
  await clickButton(page, /North Bridge site/);
  await clickButton(page, 'Add entry');
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
}

async function saveEntry(page) {
  await clickButton(page, 'Save entry');
  await expect(page.getByRole('button', { name: new RegExp(TITLE) })).toBeVisible();
}

test('acceptance 2: an offline entry with two photos and a tag syncs to a second device', async ({
  owner,
  openDevice,
}) => {
  await owner.createLogbook();
  const phone = await openDevice(owner, { serviceWorkers: 'allow' });
  const desktop = await openDevice(owner, { viewport: WIDE_VIEWPORT });
  await waitForServiceWorker(phone);
  await phone.context().setOffline(true);

  await startEntry(phone);
  await addPhotos(phone, 2);
  await clickButton(phone, /^Tags/);
  await phone.getByRole('textbox', { name: 'Find or create a tag' }).fill('Earthworks');
  await phone.keyboard.press('Enter');
  await clickButton(phone, 'Done');
  await saveEntry(phone);
  await phone.goto('/');
  await expect(getVisibleText(phone, 'Offline · 1 pending')).toBeVisible();

  // The uploads wait, so that the badge can be seen between the push and their end.
  let releaseUploads;
  const areUploadsReleased = new Promise(resolve => (releaseUploads = resolve));
  await phone
    .context()
    .route('**/media/*', route => areUploadsReleased.then(() => route.continue()));
  await phone.context().setOffline(false);
  await expect(getVisibleText(phone, '1 pending')).toBeVisible();
  releaseUploads();
  await waitUntilSynced(phone);

  await clickButton(desktop, /North Bridge site/);
  await clickButton(desktop, new RegExp(TITLE));
  await expect(getVisibleText(desktop, 'Earthworks').last()).toBeVisible();
  for (const name of [/^Photo 1/, /^Photo 2/]) {
    const image = desktop.getByRole('button', { name }).locator('img').last();
    await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0);
  }
});

test('a removed member can still read the entry that did not sync', async ({
  owner,
  openDevice,
}) => {
  await owner.createLogbook();
  const member = await owner.addMember('member');
  const page = await openDevice(member);
  await page.context().setOffline(true);
  await startEntry(page);
  await page.getByRole('textbox', { name: 'Notes' }).fill('No water found.');
  await saveEntry(page);

  await owner.request('DELETE', `/workspaces/${owner.workspace.id}/members/${member.id}`);
  await page.context().setOffline(false);
  await clickButton(page, /no longer a member.*Review/);

  await expect(getVisibleText(page, 'No water found.')).toBeVisible();
});

test.describe('an exceeded storage quota', () => {
  /** Returns the function that lifts the quota again. */
  async function exhaustQuota(page) {
    const devTools = await page.context().newCDPSession(page);
    const { origin } = new URL(page.url());
    await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    return () => devTools.send('Storage.overrideQuotaForOrigin', { origin });
  }

  test('refuses a photo visibly, and the entry saves once there is space', async ({
    owner,
    openDevice,
  }) => {
    await owner.createLogbook();
    const page = await openDevice(owner);
    await startEntry(page);
    const liftQuota = await exhaustQuota(page);

    await choosePhotos(page, 1);
    await expect(page.getByText(/This device is out of space/)).toBeVisible();
    await liftQuota();
    await addPhotos(page, 1);
    await saveEntry(page);

    await expect.poll(() => owner.pullRecords('media')).toMatchObject([{ is_uploaded: true }]);
  });

  test('stops the database from opening, and deletes none of its unsynced work', async ({
    owner,
    openDevice,
  }) => {
    await owner.createLogbook();
    const page = await openDevice(owner);
    await page.route('**/sync/push', route => route.abort());
    await startEntry(page);
    await saveEntry(page);
    const liftQuota = await exhaustQuota(page);

    await page.reload();
    await expect(page.getByText(/This device is out of space/)).toBeVisible();
    await page.unroute('**/sync/push');
    await liftQuota();
    await clickButton(page, 'Try again');

    await expect
      .poll(() => owner.pullRecords('entry'))
      .toMatchObject([{ content: { title: TITLE } }]);
  });
});

test.describe('closing the browser', () => {
  let launchBrowser, logbook;

  test.beforeEach(async ({ owner }, testInfo) => {
    logbook = await owner.createLogbook();
    launchBrowser = () =>
      chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...getContextOptions(),
        executablePath: findChromium(),
        serviceWorkers: 'block',
      });
  });

  /** Ends the page's process at once, without an unload event or a clean close of the database. */
  async function killBrowser(page) {
    const devTools = await page.context().newCDPSession(page);
    const hasCrashed = page.waitForEvent('crash');
    devTools.send('Page.crash').catch(() => undefined);
    await hasCrashed;
    await page.context().close();
  }

  test('right after an offline save loses neither the entry nor its photo', async ({ owner }) => {
    const page = await openApp(await launchBrowser(), owner);
    await page.context().setOffline(true);
    await startEntry(page);
    await addPhotos(page, 1);
    await saveEntry(page);
    await killBrowser(page);

    const secondRun = await launchBrowser();
    await waitUntilSynced(await openApp(secondRun, null));

    expect(await owner.pullRecords('entry')).toMatchObject([{ content: { title: TITLE } }]);
    expect(await owner.pullRecords('media')).toMatchObject([{ is_uploaded: true }]);
    await secondRun.close();
  });

  test('during a save leaves either the entry or its draft', async ({ owner }) => {
    const page = await openApp(await launchBrowser(), owner);
    await startEntry(page);
    await expect(getVisibleText(page, /Draft saved/)).toBeVisible();
    await clickButton(page, 'Save entry');
    await killBrowser(page);

    const secondRun = await launchBrowser();
    const reopenedPage = await openApp(secondRun, null);
    await waitUntilSynced(reopenedPage);
    await reopenedPage.goto(`/logbooks/${logbook.id}/editor`);

    const draftTitle = await reopenedPage.getByRole('textbox', { name: 'Title' }).inputValue();
    const savedTitles = (await owner.pullRecords('entry')).map(entry => entry.content.title);
    expect([draftTitle, ...savedTitles].filter(Boolean)).toEqual([TITLE]);
    await secondRun.close();
  });
});
