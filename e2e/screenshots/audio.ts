import { ApiUser } from '../support/api';
import { FAKE_MICROPHONE_OPTIONS } from '../support/evidence';
import { clickButton, expect, getVisibleText, test } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

test.use({ launchOptions: FAKE_MICROPHONE_OPTIONS });

defineScenes('audio', async ({ t, language, openDevice, capture }) => {
  const owner = await ApiUser.createOwner();
  await owner.request('PATCH', '/me', { language });
  const logbook = await owner.createLogbook();
  const page = await openDevice(owner, { permissions: [] });
  await page.context().grantPermissions([]);
  await page.goto(`/logbooks/${logbook.id}/editor`);
  await page.getByRole('textbox', { name: t('entries.fields.title') }).fill('Toolbox talk');
  await clickButton(page, t('entries.capture.audio'));
  await capture(page, 'recorder');
  await clickButton(page, t('audio.recorder.record'));
  await getVisibleText(page, t('audio.recorder.deniedTitle')).waitFor();
  await capture(page, 'denied');

  await page.context().grantPermissions(['microphone']);
  await clickButton(page, t('audio.recorder.record'));
  await expect(page.getByRole('timer')).toHaveText(/0:0[5-9]|0:[1-5]/);
  await capture(page, 'recording');
  await clickButton(page, t('audio.recorder.stop'));
  await page.getByRole('slider').click();
  await capture(page, 'clip');

  await clickButton(page, t('entries.editor.save'));
  await clickButton(page, /Toolbox talk/);
  // Without a Spanish model, a Spanish speaker's clip fails.
  await getVisibleText(page, t('audio.transcript.automatic'))
    .or(getVisibleText(page, t('audio.transcript.retry')))
    .waitFor({ timeout: 120_000 });
  await capture(page, 'transcript');
  await page
    .getByRole('button', { name: t('audio.transcript.edit') })
    .or(page.getByRole('button', { name: t('audio.transcript.typeLabel') }))
    .click();
  await capture(page, 'edit-transcript');
});
