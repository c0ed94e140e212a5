import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  clickButton,
  expect,
  getVisibleText,
  PHONE_VIEWPORT,
  test,
  WIDE_VIEWPORT,
} from './support/fixtures';

/** Upright, each fixture is 1800 by 2400 pixels: red at the top left, green at the top right, blue below. */
const UPRIGHT_CORNERS = ['red', 'green', 'blue', 'blue'];

async function openEditor(owner, openDevice, options = {}) {
  await owner.createLogbook();
  const page = await openDevice(owner, options);
  await clickButton(page, /^North Bridge site/);
  await clickButton(page, 'Add entry');
  return page;
}

async function chooseFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await chooser).setFiles(files);
}

function getFixturePath(name) {
  return path.join(__dirname, 'fixtures', name);
}

/** Returns the size of an `img` and the strongest colour of each corner, row by row. */
function inspectImage(image) {
  return image.evaluate(async element => {
    await element.decode();
    const context = new OffscreenCanvas(8, 8).getContext('2d');
    context.drawImage(element, 0, 0, 8, 8);
    const corners = [
      [1, 1],
      [6, 1],
      [1, 6],
      [6, 6],
    ].map(([x, y]) => {
      const channels = [...context.getImageData(x, y, 1, 1).data.slice(0, 3)];
      return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
    });
    return { width: element.naturalWidth, height: element.naturalHeight, corners };
  });
}

for (const fileName of ['orientation-6.jpg', 'orientation-6.heic']) {
  test(`${fileName} reaches a second device as an upright JPEG with an upright thumbnail`, async ({
    owner,
    openDevice,
  }) => {
    const page = await openEditor(owner, openDevice);
    await chooseFiles(page, 'Gallery', getFixturePath(fileName));
    await page.getByRole('button', { name: 'Photo 1' }).waitFor();
    await clickButton(page, 'Save entry');
    await page.getByRole('img', { name: 'Synced' }).waitFor();

    const otherPage = await openDevice(owner);
    await clickButton(otherPage, /^North Bridge site/);
    const row = otherPage.getByRole('button', { name: /No\. 1/ });
    expect(await inspectImage(row.locator('img').last())).toMatchObject({
      corners: UPRIGHT_CORNERS,
    });
    await row.click();
    await clickButton(otherPage, 'Photo 1');
    await expect
      .poll(() => inspectImage(otherPage.getByRole('dialog').locator('img').last()))
      .toEqual({ width: 1536, height: 2048, corners: UPRIGHT_CORNERS });
    const [entry] = await owner.pullRecords('entry');
    expect(entry.content.attachments[0].mime).toBe('image/jpeg');
  });
}

test('a draft and its photo survive a closed tab', async ({ owner, openDevice }) => {
  const page = await openEditor(owner, openDevice);
  await chooseFiles(page, 'Camera', getFixturePath('orientation-6.jpg'));
  await getVisibleText(page, 'Draft saved').waitFor();

  await page.goto('/');
  await clickButton(page, /^Unsaved draft/);

  const photo = page.getByRole('button', { name: 'Photo 1' }).locator('img').last();
  expect(await inspectImage(photo)).toMatchObject({ corners: UPRIGHT_CORNERS });
});

test('a dropped file is attached, and downloads unchanged', async ({ owner, openDevice }) => {
  const page = await openEditor(owner, openDevice);
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Delivery note');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['12 pallets'], 'albarán 7.txt', { type: 'text/plain' }));
    return transfer;
  });

  await title.dispatchEvent('drop', { dataTransfer });
  await getVisibleText(page, 'albarán 7.txt').waitFor();
  await clickButton(page, 'Save entry');
  await clickButton(page, /Has files.*Delivery note/);
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, /^albarán 7\.txt/);

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('albarán 7.txt');
  expect(await readFile(await download.path(), 'utf8')).toBe('12 pallets');
});

test('a swipe in the viewer turns to the next photo', async ({ owner, openDevice }) => {
  const page = await openEditor(owner, openDevice);
  await chooseFiles(page, 'Gallery', Array(2).fill(getFixturePath('orientation-6.jpg')));
  await page.getByRole('button', { name: 'Photo 2' }).waitFor();
  await clickButton(page, 'Photo 1');
  await page.getByRole('dialog').locator('img').first().waitFor();

  await page.mouse.move(350, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'Photo 2 of 2')).toBeVisible();
});

test('the wide layout keeps the selected entry across a reload', async ({ owner, openDevice }) => {
  const logbook = await owner.createLogbook();
  await owner.createEntry(logbook, { title: 'Older entry' });
  await owner.createEntry(logbook, { title: 'Newer entry' });
  const page = await openDevice(owner, { viewport: WIDE_VIEWPORT });
  await clickButton(page, /^North Bridge site/);
  await clickButton(page, /No\. 1.*Older entry/);
  await page.getByRole('heading', { name: 'Older entry' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Older entry' })).toBeVisible();
});

for (const viewport of [PHONE_VIEWPORT, WIDE_VIEWPORT]) {
  test(`a photo's comment box takes the focus at a width of ${viewport.width}`, async ({
    owner,
    openDevice,
  }) => {
    const page = await openEditor(owner, openDevice, { viewport });
    await chooseFiles(page, 'Gallery', getFixturePath('orientation-6.jpg'));
    await clickButton(page, 'Photo 1');

    await clickButton(page, 'Comment');

    await expect(page.getByRole('textbox', { name: 'Photo comment' })).toBeFocused();
  });
}
