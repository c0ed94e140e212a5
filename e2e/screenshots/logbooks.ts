import { ApiUser } from '../support/api';
import { clickButton } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('logbooks', async ({ t, openDemo, openDevice, capture }) => {
  const page = await openDemo();
  await capture(page, 'tab');

  await clickButton(page, /^Yard stock/);
  await capture(page, 'inventory');
  await clickButton(page, new RegExp(`^${t('stock.title')}`));
  await capture(page, 'stock');
  await clickButton(page, /^Cement/);
  await capture(page, 'ledger');

  await page.goto('/tags');
  await page.getByRole('button', { name: 'Equipment', exact: true }).waitFor();
  await capture(page, 'tags');
  await clickButton(page, 'Equipment');
  await capture(page, 'tag-settings');

  const newPage = await openDevice(await ApiUser.createOwner());
  await capture(newPage, 'no-logbooks');
  await clickButton(newPage, t('logbooks.new'));
  await newPage.getByRole('textbox', { name: t('logbooks.form.name') }).fill('Yard stock');
  await newPage.getByRole('radio', { name: t('logbooks.types.inventory.description') }).click();
  await capture(newPage, 'form');
  await clickButton(newPage, t('logbooks.form.create'));
  await newPage.getByRole('button', { name: t('entries.list.noEntries') }).click();
  await capture(newPage, 'no-entries');
});
