import { ApiUser } from '../support/api';
import { clickButton, expect, getVisibleText } from '../support/fixtures';
import { defineScenes } from '../support/scenes';
import { chooseCsv } from '../support/spreadsheets';

const DIARY = [
  'Fecha;Concepto;Observaciones;Importe;Proveedor;Categoría;Albarán',
  '01/02/2026;Hormigón HA-25;12 m³ para la zapata este;1.234,50;Hormigones del Norte;Estructura;A-1041',
  '03/02/2026;Alquiler de andamio;;480;Andamios Peña;Equipos;A-1042',
  '04/02/2026;Visita de la dirección de obra;Se aprueba el armado;;;;',
  'pendiente;Grava;;96,20;Áridos Sur;Estructura;A-1044',
  '09/02/2026;Gasóleo;;unos 200;Repsol;Equipos;A-1045',
];

defineScenes('transfer', async ({ t, openDevice, openDemo, capture }) => {
  const owner = await ApiUser.createOwner();
  const logbook = await owner.createLogbook();
  const page = await openDevice(owner);
  await page.goto(`/logbooks/${logbook.id}/import`);
  await expect(getVisibleText(page, t('imports.introduction.title'))).toBeVisible();
  await capture(page, 'import');

  await chooseCsv(page, t('imports.choose'), DIARY, 'latin1');
  await expect(getVisibleText(page, t('errors.import_not_utf8'))).toBeVisible();
  await capture(page, 'import-unreadable');

  await chooseCsv(page, t('imports.choose'), DIARY);
  await expect(getVisibleText(page, t('imports.needsAnswer'))).toBeVisible();
  await capture(page, 'import-question');

  await page.getByRole('radio', { name: t('imports.dates.dayFirst') }).click();
  await expect(getVisibleText(page, t('imports.preview'))).toBeVisible();
  await capture(page, 'import-preview');

  await getVisibleText(page, t('imports.errorsHint')).evaluate(hint =>
    hint.scrollIntoView({ block: 'center' }),
  );
  await capture(page, 'import-errors');

  await clickButton(page, /^Albarán/);
  await capture(page, 'import-field-sheet');
  await page.getByRole('radio', { name: t('imports.textHint') }).click();

  await clickButton(page, t('imports.start', { count: 3 }));
  await expect(getVisibleText(page, t('imports.done', { count: 3 }))).toBeVisible();
  await capture(page, 'import-done');

  await clickButton(page, t('common.undo'));
  await capture(page, 'import-undo');

  await page.goto('/export');
  await expect(getVisibleText(page, t('exports.introduction.title'))).toBeVisible();
  await capture(page, 'export');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('exports.offline'))).toBeVisible();
  await capture(page, 'export-offline');

  const demoPage = await openDemo();
  await demoPage.goto('/export');
  await clickButton(demoPage, new RegExp(`${t('exports.create')}|${t('exports.createAnother')}`));
  const download = demoPage.getByRole('button', { name: t('exports.download'), exact: true });
  await expect(download).toBeEnabled({ timeout: 60_000 });
  await capture(demoPage, 'export-done');
});
