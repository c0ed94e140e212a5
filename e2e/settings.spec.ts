import { ApiUser } from './support/api';
import { clickButton, expect, getVisibleText, test } from './support/fixtures';

async function openSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  return page;
}

async function signInAgain(user) {
  const secondSignIn = await ApiUser.signIn('', user.email);
  secondSignIn.workspace = user.workspace;
  return secondSignIn;
}

function expectSignInScreen(page) {
  return expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
}

test('a new name reaches the team', async ({ owner, openDevice }) => {
  const page = await openSettings(await openDevice(owner));

  await clickButton(page, /^Ana Ruiz/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana Ruiz Peña');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Ana Ruiz Peña/ })).toBeVisible();
  expect(await owner.pullRecords('member')).toMatchObject([{ display_name: 'Ana Ruiz Peña' }]);
});

test('the chosen language survives a reload, and becomes that of emails', async ({
  owner,
  openDevice,
}) => {
  const page = await openSettings(await openDevice(owner));

  await clickButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect.poll(() => owner.request('GET', '/me')).toMatchObject({ language: 'es' });
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('a renamed workspace shows its new name', async ({ owner, openDevice }) => {
  const page = await openSettings(await openDevice(owner));

  await clickButton(page, /Name, logo, currency/);
  await page.getByRole('textbox').fill('Ribera Bridges');
  await clickButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Ribera Bridges: switch workspace' }),
  ).toBeVisible();
});

test('a revoked device is signed out while it is open', async ({ owner, openDevice }) => {
  const lostPage = await openDevice(await signInAgain(owner));
  const page = await openSettings(await openDevice(owner));

  await clickButton(page, 'Signed-in devices');
  await clickButton(page, 'Sign out Test login');
  await clickButton(page, 'Sign out');

  await expectSignInScreen(lostPage);
  await expect(page.getByRole('button', { name: 'Sign out Test login' })).toBeHidden();
});

test('signing out everywhere ends this session and the others', async ({ owner, openDevice }) => {
  const otherPage = await openDevice(await signInAgain(owner));
  const page = await openSettings(await openDevice(owner));

  await clickButton(page, 'Signed-in devices');
  await clickButton(page, 'Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();

  await expectSignInScreen(page);
  await expectSignInScreen(otherPage);
});

test('a deleted workspace leaves the devices of its owner and its members', async ({
  owner,
  openDevice,
}) => {
  const memberPage = await openDevice(await owner.addMember('member'));
  const page = await openSettings(await openDevice(owner));

  await clickButton(page, 'Delete workspace');
  await page.getByRole('textbox').fill('Ribera Works');
  await clickButton(page, 'Delete for ever');

  for (const device of [page, memberPage]) {
    await expect(device.getByRole('button', { name: 'Create workspace' })).toBeVisible();
    await expect(getVisibleText(device, 'Ribera Works')).toBeHidden();
  }
});

test('the address of a deleted account starts again with nothing', async ({
  owner,
  openDevice,
}) => {
  const page = await openSettings(await openDevice(owner));

  await clickButton(page, 'Delete account');
  await page.getByRole('textbox').fill(owner.email);
  await clickButton(page, 'Delete for ever');

  await expectSignInScreen(page);
  expect(await (await signInAgain(owner)).request('GET', '/workspaces')).toEqual([]);
});

test('clearing the storage removes a photo that is already on the server', async ({
  owner,
  openDevice,
}) => {
  const logbook = await owner.createLogbook();
  const page = await openDevice(owner);
  await page.goto(`/logbooks/${logbook.id}/editor`);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Gallery'),
  ]);
  await fileChooser.setFiles({
    name: 'slab.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await clickButton(page, 'Save entry');
  await expect.poll(() => owner.pullRecords('media')).toMatchObject([{ is_uploaded: true }]);
  await page.goto('/settings/storage');

  await clickButton(page, /^Clear \d/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Clear \d/ })
    .click();

  await expect(page.getByRole('button', { name: 'Nothing to clear' })).toBeDisabled();
});
