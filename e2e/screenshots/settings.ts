import { ApiUser } from '../support/api';
import { clickButton, expect, getVisibleText } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

const SCREEN_NAMES = [
  'profile',
  'workspace',
  'notifications',
  'storage',
  'devices',
  'about',
  'delete-workspace',
  'delete-account',
];

defineScenes('settings', async ({ t, openDevice, capture }) => {
  const owner = await ApiUser.createOwner({ plan: 'free' });
  await ApiUser.signIn('', owner.email);
  const page = await openDevice(owner);
  await page.goto('/settings');
  await expect(getVisibleText(page, owner.email)).toBeVisible();
  await capture(page, 'tab');
  await getVisibleText(page, t('settings.deleteAccount.title')).scrollIntoViewIfNeeded();
  await capture(page, 'tab-end');

  for (const name of SCREEN_NAMES) {
    await page.goto(`/settings/${name}`);
    await expect(page.getByRole('button', { name: t('common.back'), exact: true })).toBeVisible();
    await capture(page, name);
  }
});

defineScenes('plan', async ({ t, openDevice, capture }) => {
  const owner = await ApiUser.createOwner({ plan: 'free' });
  for (const name of ['North Bridge site', 'Yard stock', 'Gate visitors']) {
    await owner.createLogbook(name);
  }
  const page = await openDevice(owner);
  await clickButton(page, t('logbooks.new'));
  await expect(getVisibleText(page, t('billing.prompt.logbook_limit_reached'))).toBeVisible();
  await capture(page, 'upgrade-prompt');

  await clickButton(page, t('billing.prompt.seePlans'));
  await capture(page, 'free');
  await clickButton(page, t('billing.startTrial'));
  await expect(getVisibleText(page, t('billing.daysLeft', { count: 14 }))).toBeVisible();
  await capture(page, 'trial');

  await clickButton(page, t('billing.subscribe.month', { price: '€12.99' }));
  await clickButton(page, /pending/);
  await expect(getVisibleText(page, t('billing.outcomes.pending'))).toBeVisible();
  await capture(page, 'pending');
  await clickButton(page, t('billing.restore'));
  await expect(getVisibleText(page, t('billing.outcomes.purchased'))).toBeVisible();
  await capture(page, 'pro');
});
