import { ApiUser } from './support/api';
import { clickButton, expect, getVisibleText, test } from './support/fixtures';

test('acceptance 1: a new account creates a workspace and its first logbook', async ({
  openDevice,
}) => {
  const page = await openDevice(await ApiUser.signIn());
  await clickButton(page, 'Create workspace');
  await page.getByRole('textbox', { name: /name/i }).fill('Finca El Olivar');
  await clickButton(page, 'Create workspace');
  await expect(getVisibleText(page, 'Create your first logbook')).toBeVisible();

  await clickButton(page, 'New logbook');
  await page.getByRole('textbox', { name: 'Name' }).fill('East field');
  await clickButton(page, 'Create logbook');

  const logbookCards = page.getByRole('button', { name: /No entries yet/ });
  await expect(logbookCards).toHaveText([/East field/]);
  await logbookCards.click();
  await expect(getVisibleText(page, 'Write your first entry')).toBeVisible();
});

test('acceptance 7: a viewer can neither create nor edit an entry', async ({
  owner,
  openDevice,
}) => {
  await owner.createEntry(await owner.createLogbook());
  const page = await openDevice(await owner.addMember('viewer'));

  await clickButton(page, /^North Bridge site/);
  await expect(getVisibleText(page, 'Footing excavated')).toBeVisible();
  await expect(page.getByRole('button', { name: /Add entry|Take a photo/ })).toHaveCount(0);

  await clickButton(page, /Footing excavated/);
  await expect(page.getByRole('button', { name: 'History' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit' })).toHaveCount(0);
});

test('acceptance 10: movements of 10 in and 3 out leave a balance of 7', async ({
  owner,
  openDevice,
}) => {
  await owner.createLogbook('Yard stock', 'inventory');
  const page = await openDevice(owner);
  await clickButton(page, /^Yard stock/);

  for (const [direction, quantity] of [
    ['In', '10'],
    ['Out', '3'],
  ]) {
    await clickButton(page, 'Add entry');
    await page.getByRole('radio', { name: direction, exact: true }).click();
    await page.getByRole('textbox', { name: 'Item' }).fill('Cement');
    await page.getByRole('textbox', { name: 'Quantity' }).fill(quantity);
    await page.getByRole('textbox', { name: 'Unit' }).fill('bags');
    await clickButton(page, 'Save entry');
    await expect(page.getByRole('button', { name: `Cement, ${quantity} bags` })).toBeVisible();
  }
  await clickButton(page, /^Stock/);

  await expect(page.getByRole('button', { name: /^Cement.* 7 bags$/ })).toBeVisible();
});

test('a reader in Madrid finds an entry of 23:30 in Mexico City under that day', async ({
  owner,
  openDevice,
}) => {
  const logbook = await owner.createLogbook();
  await owner.createEntry(logbook, {
    title: 'Night pour',
    occurred: { at: '2027-01-11T05:30:00.000Z', utc_offset_minutes: -360 },
  });
  await owner.createEntry(logbook, {
    title: 'Morning check',
    occurred: { at: '2027-01-11T06:30:00.000Z', utc_offset_minutes: -360 },
  });
  const page = await openDevice(owner);
  await clickButton(page, /^North Bridge site/);

  await clickButton(page, 'Dates');
  await page.getByLabel('From', { exact: true }).fill('2027-01-10');
  await page.getByLabel('To', { exact: true }).fill('2027-01-10');
  await clickButton(page, 'Apply');

  await expect(getVisibleText(page, '1 of 2 entries')).toBeVisible();
  await expect(page.getByRole('button', { name: /^23:30.*Night pour/ })).toBeVisible();
});
