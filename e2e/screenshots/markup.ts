import { dragThrough } from '../support/evidence';
import { clickButton } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('markup', async ({ t, openDemo, capture }) => {
  const page = await openDemo();
  const canvas = page.getByRole('img', { name: t('markup.canvas') });
  const chooseOption = key => page.getByRole('radio', { name: t(key), exact: true }).click();

  await clickButton(page, /^North Bridge site/);
  await clickButton(page, /East footing excavated/);
  await clickButton(page, new RegExp(`^${t('entries.photos.numbered', { number: 1 })}`));
  await clickButton(page, t('entries.photos.markUp'));
  await dragThrough(canvas, [
    [0.25, 0.78],
    [0.42, 0.55],
  ]);
  await chooseOption('markup.tools.circle');
  await dragThrough(canvas, [
    [0.38, 0.25],
    [0.74, 0.55],
  ]);
  await chooseOption('markup.tools.text');
  await dragThrough(canvas, [[0.25, 0.86]]);
  await page.getByRole('textbox', { name: t('markup.text.label') }).fill('Tubería dañada 👷');
  await clickButton(page, t('common.done'));
  await capture(page, 'text-invalid');
  await page.getByRole('textbox', { name: t('markup.text.label') }).fill('Tubería dañada');
  await clickButton(page, t('common.done'));
  await chooseOption('markup.tools.freehand');
  await chooseOption('markup.colors.yellow');
  await dragThrough(canvas, [
    [0.6, 0.85],
    [0.7, 0.75],
    [0.8, 0.88],
    [0.92, 0.72],
  ]);
  await capture(page, 'editor');

  await dragThrough(canvas, [[0.38, 0.4]]);
  await capture(page, 'selection');
  await clickButton(page, t('common.close'));
  await capture(page, 'discard');
});
