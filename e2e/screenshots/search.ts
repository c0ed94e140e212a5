import { clickButton, expect, getVisibleText } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('search', async ({ t, isWide, openDemo, capture }) => {
  const page = await openDemo();
  await page.goto('/search');
  const searchBox = page.getByRole('searchbox', { name: t('search.label') });
  await expect(getVisibleText(page, t('search.start.title'))).toBeVisible();
  await capture(page, 'start');

  await searchBox.fill('foot');
  await searchBox.press('Enter');
  if (isWide) {
    await page
      .getByRole('button', { name: /footing/i })
      .first()
      .click();
  }
  await capture(page, 'results');

  await clickButton(page, t('entries.fields.supplier'));
  await capture(page, 'supplier-sheet');
  await clickButton(page, t('common.close'));

  await clickButton(page, t('entries.fields.amount'));
  await page.getByRole('textbox', { name: t('search.filters.minimum') }).fill('900000');
  await capture(page, 'amount-sheet');
  await clickButton(page, t('entries.filters.apply'));
  await page.context().setOffline(true);
  await capture(page, 'offline-no-matches');
  await page.context().setOffline(false);

  await clickButton(page, t('entries.filters.clear'));
  await clickButton(page, t('search.clearText'));
  await capture(page, 'recent');
});
