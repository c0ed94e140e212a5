import { ApiUser } from '../support/api';
import { drawSignature } from '../support/evidence';
import { clickButton, getVisibleText } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('signatures', async ({ t, openDevice, capture }) => {
  const owner = await ApiUser.createOwner();
  const admin = await owner.addMember('admin', 'Dana Kim');
  await owner.addMember('member', 'Luis Mora');
  const entry = await admin.createEntry(await owner.createLogbook(), {
    title: 'East footing excavated to level',
    text: 'Reached −2.40 m across the full footing. No water found.',
  });
  const requestSignature = (requester, signer) =>
    requester.applyChange('signature', 'request_signature', {
      entry_id: entry.id,
      logbook_id: entry.logbook_id,
      signer_id: signer.id,
    });
  await requestSignature(admin, owner);
  const page = await openDevice(owner);
  const getPad = () => page.getByRole('img', { name: t('signatures.form.pad') });

  await page.goto('/to-sign');
  await getVisibleText(page, entry.content.title).waitFor();
  await capture(page, 'queue');
  await clickButton(page, /East footing/);
  await getPad().waitFor();
  await clickButton(page, t('signatures.form.submit'));
  await capture(page, 'form-invalid');
  await clickButton(page, t('signatures.decline.action'));
  await capture(page, 'decline');
  await clickButton(page, t('common.close'));
  await drawSignature(getPad());
  await page.getByRole('checkbox').click();
  await capture(page, 'form');
  await clickButton(page, t('signatures.form.submit'));
  await getVisibleText(page, t('signatures.queue.emptyTitle')).waitFor();
  await capture(page, 'queue-empty');

  const request = await requestSignature(owner, admin);
  const reason = 'The survey says −2.25 m at the north corner.';
  await admin.applyChange('signature', 'decline_signature_request', { reason }, request.id);
  await page.goto(`/entries/${entry.id}`);
  await clickButton(page, t('signatures.request.action'));
  await page.getByRole('checkbox', { name: /Luis/ }).click();
  await capture(page, 'request');
  await clickButton(page, t('signatures.request.send'));
  await capture(page, 'section');

  await admin.updateEntry(entry, { text: 'Reached −2.25 m at the north corner.' });
  await getVisibleText(page, t('signatures.status.outdated')).waitFor();
  await page.goto(`/entries/${entry.id}/sign?signer=guest`);
  await drawSignature(getPad());
  await page.getByRole('textbox').fill('María Fernanda Gil Santos');
  await page.getByRole('checkbox').click();
  await capture(page, 'guest-form');
  await clickButton(page, t('signatures.form.submit'));
  await getVisibleText(page, t('signatures.form.done')).waitFor();
  await page.goto(`/entries/${entry.id}`);
  await getVisibleText(page, 'María Fernanda Gil Santos').scrollIntoViewIfNeeded();
  await capture(page, 'outdated');
  await clickButton(page, new RegExp(t('signatures.status.outdated')));
  await capture(page, 'detail');
});
