import { createEmail, listEmails } from '../support/api';
import { clickButton, expect } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('auth', async ({ t, openDevice, capture }) => {
  const page = await openDevice(null);
  const email = createEmail();
  await page.getByRole('textbox').fill(email);
  await capture(page, 'sign-in');

  await page.context().setOffline(true);
  await capture(page, 'sign-in-offline');
  await page.context().setOffline(false);

  await clickButton(page, t('auth.sendCode'));
  const codeField = page.getByRole('textbox', { name: t('auth.code.label'), exact: true });
  await codeField.fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'wrong-code');

  await codeField.fill((await listEmails(email))[0].subject.slice(0, 6));
  await page.getByRole('textbox', { name: t('auth.name.label') }).fill('Marta Vidal');
  await capture(page, 'name');

  await clickButton(page, t('auth.name.submit'));
  await expect(page.getByText(t('workspaces.empty.title'))).toBeVisible();
  await capture(page, 'no-workspace');

  await clickButton(page, t('workspaces.create'));
  await page.getByRole('textbox', { name: t('workspaces.name') }).fill('Finca El Olivar');
  await capture(page, 'new-workspace');

  await clickButton(page, new RegExp(`^${t('workspaces.currency')}`));
  await capture(page, 'currency-sheet');
  await page.getByRole('radio', { name: /EUR/ }).click();

  await clickButton(page, t('workspaces.create'));
  await clickButton(page, t('workspaces.switchFrom', { name: 'Finca El Olivar' }));
  await capture(page, 'workspace-picker');

  await clickButton(page, t('auth.signOut.action'));
  await capture(page, 'sign-out');

  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText(t('auth.otherTab.title'))).toBeVisible();
  await capture(secondTab, 'other-tab');
});
