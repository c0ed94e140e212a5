import { readFile } from 'node:fs/promises';

import { clickButton, expect, getVisibleText, test } from './support/fixtures';
import { chooseCsv } from './support/spreadsheets';

const DIARY = [
  'Diario de obra',
  '',
  'Fecha;Concepto;Importe',
  '01/02/2026;Hormigón;1.234,50',
  '03/02/2026;Arena;80',
  'pronto;Grava;12',
];
const PLAIN_DIARY = ['Date,Title', '2026-02-01,Cement', '2026-02-03,Sand'];

async function openImport(owner, openDevice) {
  const logbook = await owner.createLogbook();
  const page = await openDevice(owner);
  await page.goto(`/logbooks/${logbook.id}/import`);
  return page;
}

async function importPlainDiary(page) {
  await chooseCsv(page, 'Choose a file', PLAIN_DIARY);
  await clickButton(page, 'Import 2 entries');
  await expect(getVisibleText(page, '2 entries imported')).toBeVisible({ timeout: 60_000 });
}

test('a Spanish spreadsheet is imported after the question about its dates', async ({
  owner,
  openDevice,
}) => {
  const page = await openImport(owner, openDevice);

  await chooseCsv(page, 'Choose a file', DIARY);
  await page.getByRole('radio', { name: /1 February 2026/ }).click();
  await expect(getVisibleText(page, 'Row 6 · Fecha')).toBeVisible();
  await clickButton(page, 'Import 2 entries');
  await clickButton(page, 'View entries');

  await expect(page.getByRole('button', { name: /Hormigón.*−€1,234\.50/ })).toBeVisible();
});

test('a second run of a file finds nothing new', async ({ owner, openDevice }) => {
  const page = await openImport(owner, openDevice);
  await importPlainDiary(page);

  await chooseCsv(page, 'Import another file', PLAIN_DIARY);

  await expect(getVisibleText(page, 'Every row is already in this logbook.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
});

test('undo deletes the imported entries', async ({ owner, openDevice }) => {
  const page = await openImport(owner, openDevice);
  await importPlainDiary(page);

  await clickButton(page, 'Undo');
  await clickButton(page, 'Undo import');

  await expect(getVisibleText(page, '2 entries were deleted.')).toBeVisible({ timeout: 60_000 });
  expect((await owner.pullRecords('entry')).filter(entry => !entry.deleted_at)).toEqual([]);
});

test('the full export downloads as a ZIP file', async ({ owner, openDevice }) => {
  await owner.createEntry(await owner.createLogbook());
  const page = await openDevice(owner);
  await page.goto('/export');

  await clickButton(page, 'Create export');
  await expect(getVisibleText(page, /^1 entry, 0 files/)).toBeVisible({ timeout: 60_000 });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Jornada - .*\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*entry_versions\.json/s);
});
