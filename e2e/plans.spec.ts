import { ApiUser } from './support/api';
import { clickButton, expect, getVisibleText, test } from './support/fixtures';

async function createOwnerAtLogbookLimit() {
  const owner = await ApiUser.createOwner({ plan: 'free' });
  for (const name of ['North Bridge site', 'Yard stock', 'Gate visitors']) {
    await owner.createLogbook(name);
  }
  return owner;
}

async function getPlan(owner) {
  const [workspace] = await owner.request('GET', '/workspaces');
  return workspace.plan;
}

for (const isOffline of [false, true]) {
  const connection = isOffline ? 'offline' : 'online';

  test(`acceptance 11: a fourth logbook opens the upgrade prompt, ${connection}`, async ({
    openDevice,
  }) => {
    const owner = await createOwnerAtLogbookLimit();
    const page = await openDevice(owner);
    await page.context().setOffline(isOffline);

    await clickButton(page, 'New logbook');

    await expect(getVisibleText(page, 'You’ve reached the logbook limit')).toBeVisible();
    await expect(getVisibleText(page, 'The free plan includes 3 logbooks.')).toBeVisible();
    await clickButton(page, 'Not now');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
    expect(await owner.pullRecords('logbook')).toHaveLength(3);
  });
}

test('the trial, started from the prompt, allows a fourth logbook', async ({ openDevice }) => {
  const owner = await createOwnerAtLogbookLimit();
  const page = await openDevice(owner);
  await clickButton(page, 'New logbook');

  await clickButton(page, 'Try PRO free for 14 days');
  await expect(getVisibleText(page, 'Your 14 days of PRO have started')).toBeVisible();
  await clickButton(page, 'New logbook');
  await page.getByRole('textbox', { name: 'Name' }).fill('Equipment checks');
  await clickButton(page, 'Create logbook');

  await expect.poll(() => owner.pullRecords('logbook')).toHaveLength(4);
});

test('a pending purchase grants PRO only once it is restored', async ({ openDevice }) => {
  const owner = await ApiUser.createOwner({ plan: 'free' });
  const page = await openDevice(owner);
  await page.goto('/plan');

  await clickButton(page, /^Get PRO/);
  await clickButton(page, 'Leave it pending until restored');
  await expect(getVisibleText(page, /waiting for the payment/)).toBeVisible();
  expect(await getPlan(owner)).toBe('free');
  await clickButton(page, 'Restore a purchase');

  await expect(page.getByRole('heading', { name: 'Jornada PRO' })).toBeVisible();
  expect(await getPlan(owner)).toBe('pro');
});
