import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { createEntryWithFile } from './support/evidence';
import { clickButton, expect, getVisibleText, test } from './support/fixtures';

const PHOTO_PATH = 'e2e/fixtures/orientation-6.jpg';
const PHOTO_FIELDS = {
  type: 'photo',
  mime: 'image/jpeg',
  width: 3,
  height: 4,
  marked_from_id: null,
  marks: [],
};

function readPdfPages(path) {
  const output = execFileSync('server/.venv/bin/python', ['e2e/support/read_pdf.py', path], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  return JSON.parse(output.toString());
}

async function generateAndDownload(page) {
  await clickButton(page, 'Generate');
  await expect(page.getByText('Your report is ready')).toBeVisible({ timeout: 60_000 });
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download');
  return download;
}

/** Returns a square PNG, which no photo of these tests is. */
async function drawLogo(page) {
  return {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await page.screenshot({ clip: { x: 0, y: 0, width: 96, height: 96 } }),
  };
}

test('acceptance 9: a PDF with photos shows the logo, five rows and the photos', async ({
  owner,
  openDevice,
}) => {
  const logbook = await owner.createLogbook();
  for (let index = 0; index < 5; index++) {
    await createEntryWithFile(owner, logbook, readFileSync(PHOTO_PATH), PHOTO_FIELDS);
  }
  const page = await openDevice(owner);
  await clickButton(page, /North Bridge site/);
  await clickButton(page, 'Report');
  await clickButton(page, 'New template');
  await page.getByRole('textbox', { name: 'Template name' }).fill('Client weekly');
  await page.getByRole('textbox', { name: 'Title on the report' }).fill('Weekly site report');
  const logo = await drawLogo(page);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose logo');
  await (await fileChooser).setFiles(logo);
  await expect(page.getByRole('button', { name: 'Remove', exact: true })).toBeVisible();
  await clickButton(page, 'Save template');
  await expect(getVisibleText(page, 'Client weekly')).toBeVisible();

  const download = await generateAndDownload(page);

  const pages = readPdfPages(await download.path());
  expect(pages[0].text).toContain('Weekly site report');
  expect(pages[0].text.match(/\d\d:\d\d Footing excavated/g)).toHaveLength(5);
  expect(pages[0].imageSizes).toContainEqual([96, 96]);
  const imageSizes = pages.flatMap(({ imageSizes: sizes }) => sizes);
  expect(imageSizes.filter(([width, height]) => width < height)).toHaveLength(5);
});

test('a search becomes a report of its results', async ({ owner, openDevice }) => {
  const logbook = await owner.createLogbook();
  await owner.createEntry(logbook, { title: 'Diesel delivered' });
  await owner.createEntry(logbook, { title: 'Inspector visit' });
  const page = await openDevice(owner);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('diesel');
  await clickButton(page, 'Report');
  await expect(page).toHaveURL(/reports/);
  await page.reload();

  const [{ text }] = readPdfPages(await (await generateAndDownload(page)).path());

  expect(text).toContain('Diesel delivered');
  expect(text).not.toContain('Inspector visit');
});

test('a viewer downloads an Excel report', async ({ owner, openDevice }) => {
  await owner.createEntry(await owner.createLogbook('Obra 3/4'));
  const page = await openDevice(await owner.addMember('viewer'));
  await page.goto('/reports');
  await page.getByRole('radio', { name: 'Excel' }).click();

  const download = await generateAndDownload(page);

  expect(download.suggestedFilename()).toMatch(/^Logbook report - Obra 3-4 - .*\.xlsx$/);
});
