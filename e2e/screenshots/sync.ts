import { ApiUser, buildEdits } from '../support/api';
import { clickButton, expect } from '../support/fixtures';
import { defineScenes } from '../support/scenes';
import { addPhotos } from '../support/sync';

defineScenes('sync', async ({ t, openDevice, capture }) => {
  const owner = await ApiUser.createOwner({ displayName: 'Dana Kim' });
  const member = await owner.addMember('member', 'Ana Ruiz');
  const logbook = await owner.createLogbook();
  const yard = await owner.createLogbook('Yard stock');
  const conflicted = await member.createEntry(logbook, { title: 'Diesel' });
  await owner.updateEntry(conflicted, { title: 'Diesel delivery' });
  await member.pushChange(
    'entry',
    'update_entry',
    buildEdits(conflicted, { title: 'Diesel, 420 L' }),
    conflicted.id,
  );
  const page = await openDevice({ ...member, workspace: null });
  await page.getByRole('button', { name: owner.workspace.name }).first().click();
  await expect(page.getByText(t('sync.badge.attention', { count: 1 })).first()).toBeVisible();

  async function saveEntry(logbookId, title, photoCount) {
    await page.goto(`/logbooks/${logbookId}/editor`);
    await page.getByRole('textbox', { name: t('entries.fields.title') }).fill(title);
    if (photoCount > 0) {
      await addPhotos(page, photoCount, t('entries.capture.gallery'));
    }
    await clickButton(page, t('entries.editor.save'));
    await expect(page.getByRole('button', { name: t('entries.editor.save') })).toBeHidden();
  }

  await page.route('**/sync/**', route => route.abort());
  await saveEntry(yard.id, 'Rebar count', 1);
  await saveEntry(logbook.id, 'Hydraulic leak on the excavator', 2);
  await page.goto('/');
  await expect(page.getByText(t('sync.offlineStrip')).first()).toBeVisible();
  await capture(page, 'offline-tab');
  await page.goto('/sync');
  await expect(page.getByRole('heading', { name: t('sync.summary.offline') })).toBeVisible();
  await capture(page, 'offline');

  await owner.request('PUT', `/workspaces/${owner.workspace.id}/members/${member.id}`, {
    role: 'member',
    logbook_ids: [logbook.id],
  });
  await page.route('**/media/*', () => undefined);
  await page.unroute('**/sync/**');
  await clickButton(page, t('sync.syncNow'));
  await expect(page.getByText(t('errors.no_logbook_access'))).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: t('sync.summary.uploadProgress') }),
  ).toBeVisible();
  await capture(page, 'sending');

  await clickButton(page, /^Rebar count/);
  await capture(page, 'review');

  await page.goto(`/entries/${conflicted.id}`);
  await expect(page.getByText(t('sync.conflict.message'))).toBeVisible();
  await capture(page, 'entry-notice');

  await owner.request('DELETE', `/workspaces/${owner.workspace.id}/members/${member.id}`);
  await page.unroute('**/media/*');
  await page.goto('/');
  await expect(page.getByText(t('sync.orphaned.title'))).toBeVisible();
  await capture(page, 'orphaned');
  await clickButton(page, new RegExp(t('sync.pending.fileCount', { count: 2 })));
  await capture(page, 'orphaned-files');

  const ownerPage = await openDevice(owner);
  await ownerPage.goto('/sync');
  await expect(ownerPage.getByRole('heading', { name: t('sync.summary.synced') })).toBeVisible();
  await capture(ownerPage, 'synced');
});
