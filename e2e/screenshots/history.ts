import { ApiUser, buildEdits } from '../support/api';
import { clickButton, expect } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

function buildCost(amount) {
  return { amount, direction: 'cost', currency: 'EUR' };
}

defineScenes('history', async ({ t, openDevice, capture }) => {
  const owner = await ApiUser.createOwner();
  const admin = await owner.addMember('admin', 'Dana Kim');
  const logbook = await owner.createLogbook();
  const created = await owner.createEntry(logbook, {
    title: 'Diesel delivery',
    money: buildCost('500.00'),
  });
  const entry = await owner.updateEntry(created, {
    text: 'Delivered to the north gate.',
    supplier: 'Combustibles Vega',
  });
  await admin.updateEntry(entry, { title: 'Diesel, 400 L', money: buildCost('583.20') });
  await owner.pushChange(
    'entry',
    'update_entry',
    buildEdits(entry, { title: 'Diesel, 420 L, tank 2', money: buildCost('612.40') }),
    entry.id,
  );
  const page = await openDevice(owner);

  await page.goto(`/entries/${entry.id}/conflict`);
  await page.getByRole('radio').last().click();
  await capture(page, 'conflict');

  await page.goto(`/entries/${entry.id}/history`);
  await expect(
    page.getByRole('heading', { name: t('history.version', { number: 1 }) }),
  ).toBeAttached();
  await capture(page, 'versions');

  await clickButton(page, `${t('history.view')}: ${t('history.version', { number: 2 })}`);
  await capture(page, 'version-sheet');

  await page.goto(`/logbooks/${logbook.id}/deleted`);
  await expect(page.getByText(t('history.deleted.empty'))).toBeVisible();
  await capture(page, 'deleted-empty');

  await admin.applyChange('entry', 'delete_entry', {}, entry.id);
  await expect(page.getByText(t('history.deleted.empty'))).toBeHidden();
  await capture(page, 'deleted');

  await page.goto(`/entries/${logbook.id}/history`);
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await capture(page, 'not-found');
});
