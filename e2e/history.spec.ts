import { clickButton, expect, getVisibleText, test } from './support/fixtures';

async function openEntry(page, logbookName, title) {
  await clickButton(page, new RegExp(logbookName));
  await clickButton(page, new RegExp(title));
}

async function renameEntry(page, title) {
  await clickButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await clickButton(page, 'Save entry');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function editTwiceAndRestore(page) {
  await openEntry(page, 'North Bridge site', 'First title');
  await renameEntry(page, 'Second title');
  await renameEntry(page, 'Third title');
  await clickButton(page, 'History');
  await clickButton(page, 'Restore: Version 1');

  await expect(page.getByRole('heading', { name: /^Version \d$/ })).toHaveText([
    'Version 4',
    'Version 3',
    'Version 2',
    'Version 1',
  ]);
  await clickButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'First title' })).toBeVisible();
}

async function expectServerEntry(user, expected) {
  await expect.poll(() => user.pullRecords('entry')).toMatchObject([expected]);
}

test('acceptance 5: restoring version 1 after two edits makes version 4', async ({
  owner,
  openDevice,
}) => {
  await owner.createEntry(await owner.createLogbook(), { title: 'First title' });

  await editTwiceAndRestore(await openDevice(owner));

  await expectServerEntry(owner, { version: 4, content: { title: 'First title' } });
});

test('acceptance 5: history and restore work fully offline', async ({ owner, openDevice }) => {
  await owner.createEntry(await owner.createLogbook(), { title: 'First title' });
  const page = await openDevice(owner);
  await page.context().setOffline(true);

  await editTwiceAndRestore(page);

  await page.context().setOffline(false);
  await expectServerEntry(owner, { version: 4, content: { title: 'First title' } });
});

test('acceptance 12: the second device to sync chooses between both values', async ({
  owner,
  openDevice,
}) => {
  const admin = await owner.addMember('admin', 'Dana Kim');
  await owner.createEntry(await owner.createLogbook(), { title: 'Diesel delivery' });
  const firstPage = await openDevice(admin);
  const secondPage = await openDevice(owner);
  for (const [page, title] of [
    [firstPage, 'Diesel, 400 L'],
    [secondPage, 'Diesel, 420 L'],
  ]) {
    await page.context().setOffline(true);
    await openEntry(page, 'North Bridge site', 'Diesel delivery');
    await renameEntry(page, title);
  }

  await firstPage.context().setOffline(false);
  await expectServerEntry(owner, { content: { title: 'Diesel, 400 L' } });
  await secondPage.context().setOffline(false);
  await clickButton(secondPage, /^Choose/);

  await expect(secondPage.getByRole('radio')).toHaveText([
    /Yours.*Diesel, 420 L/,
    /Dana Kim.*Diesel, 400 L/,
  ]);
  await clickButton(secondPage, 'Keep these');
  await expect(firstPage.getByRole('heading', { name: 'Diesel, 420 L' })).toBeVisible();
  expect(await owner.pullRecords('conflict')).toEqual([]);
});

test('an admin restores an entry that a member deleted', async ({ owner, openDevice }) => {
  const member = await owner.addMember('member');
  const logbook = await owner.createLogbook();
  const entry = await member.createEntry(logbook, { title: 'Rebar count' });
  await member.applyChange('entry', 'delete_entry', {}, entry.id);
  const page = await openDevice(owner);
  await page.goto(`/logbooks/${logbook.id}/deleted`);
  await expect(getVisibleText(page, 'Deleted by Luis · 30 days left')).toBeVisible();

  await clickButton(page, 'Restore: Rebar count');

  await expectServerEntry(owner, { deleted_at: null });
});
