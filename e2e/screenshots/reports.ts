import { ApiUser } from '../support/api';
import { clickButton, expect, getVisibleText } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('reports', async ({ t, isWide, openDemo, openDevice, capture }) => {
  const page = await openDemo();
  await page.goto('/reports');
  await clickButton(page, new RegExp(`^${t('search.filters.logbook')} `));
  await page.getByRole('radio', { name: 'North Bridge site' }).click();
  await capture(page, 'builder');

  await clickButton(page, t('reports.generate'));
  await expect(page.getByText(t('reports.status.doneTitle'))).toBeVisible({ timeout: 60_000 });
  await capture(page, 'ready');
  await clickButton(page, t('common.close'));
  if (!isWide) {
    await getVisibleText(page, t('reports.recent.title')).scrollIntoViewIfNeeded();
    await capture(page, 'preview');
  }

  await page.getByRole('radio', { name: t('reports.orientations.landscape') }).click();
  await page.getByRole('radio', { name: t('reports.formats.xlsx.name') }).click();
  await page.context().setOffline(true);
  await getVisibleText(page, t('reports.offline')).scrollIntoViewIfNeeded();
  await capture(page, 'offline');

  const owner = await ApiUser.createOwner();
  const money = { amount: '612.40', direction: 'cost', currency: 'EUR' };
  await owner.createEntry(await owner.createLogbook(), { money });
  const ownPage = await openDevice(owner);
  await ownPage.goto('/report-templates');
  await expect(getVisibleText(ownPage, t('reports.templates.empty.title'))).toBeVisible();
  await capture(ownPage, 'no-templates');

  await clickButton(ownPage, t('reports.templates.new'));
  await ownPage.getByRole('textbox', { name: t('reports.templates.name') }).fill('Client weekly');
  await ownPage
    .getByRole('textbox', { name: t('reports.templates.reportTitle') })
    .fill('Weekly site report');
  await ownPage.getByRole('radio', { name: t('tags.colors.teal') }).click();
  await capture(ownPage, 'template-form');
  await clickButton(ownPage, t('reports.columns.supplier'));
  await capture(ownPage, 'template-columns');

  await clickButton(ownPage, t('reports.templates.save'));
  await expect(getVisibleText(ownPage, t('reports.templates.title'))).toBeVisible();
  await capture(ownPage, 'templates');

  await ownPage.goto('/reports');
  await ownPage.getByRole('radio', { name: t('reports.formats.images_zip.name') }).click();
  await clickButton(ownPage, t('reports.generate'));
  await expect(ownPage.getByText(t('errors.report_without_photos'))).toBeVisible();
  await capture(ownPage, 'refused');
});
