import { clickButton } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('entries', async ({ t, isWide, openDemo, capture }) => {
  const page = await openDemo();
  const closeSheet = () => clickButton(page, t('common.close'));
  const getField = (name: string) =>
    page.getByRole('textbox', { name: t(`entries.fields.${name}`), exact: true });

  await clickButton(page, /^North Bridge site/);
  await capture(page, 'list');
  await clickButton(page, t('entries.filters.dates'));
  await capture(page, 'date-filter');
  await page.getByLabel(t('entries.filters.to'), { exact: true }).fill('2001-01-01');
  await clickButton(page, t('entries.filters.apply'));
  await page.context().setOffline(true);
  await capture(page, 'no-matches-offline');
  await page.context().setOffline(false);
  await clickButton(page, t('entries.filters.clear'));
  await clickButton(page, t('common.moreActions'));
  await capture(page, 'menu');
  await closeSheet();

  await clickButton(page, /East footing excavated/);
  await capture(page, 'detail');
  await clickButton(page, new RegExp(`^${t('entries.photos.numbered', { number: 1 })}`));
  await capture(page, 'viewer');
  await clickButton(page, t('entries.photos.addComment'));
  await capture(page, 'photo-comment');
  await closeSheet();
  await closeSheet();
  if (!isWide) {
    await clickButton(page, t('common.back'));
  }

  await clickButton(page, /Hydraulic leak/);
  await clickButton(page, t('common.edit'));
  await capture(page, 'editor');
  await clickButton(page, new RegExp(`^${t('tags.title')}`));
  await capture(page, 'tag-picker');
  await closeSheet();

  await page.getByRole('radio', { name: t('entries.kinds.item_movement') }).click();
  await clickButton(page, /^Cement/);
  await getField('quantity').fill('0');
  await clickButton(page, t('entries.editor.save'));
  await capture(page, 'movement-invalid');

  await page.getByRole('radio', { name: t('entries.kinds.person'), exact: true }).click();
  await getField('person_name').fill('Marta Vidal');
  await clickButton(page, new RegExp(`^${t('entries.editor.moneyAndSupplier')}`));
  await getField('amount').fill('1.234,5');
  await getField('supplier').focus();
  await capture(page, 'money');

  await page.reload();
  await page.getByText(t('entries.drafts.recovered')).waitFor();
  await capture(page, 'recovered-draft');
});
