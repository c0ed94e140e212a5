import { ApiUser } from '../support/api';
import { clickButton, expect, getVisibleText } from '../support/fixtures';
import { defineScenes } from '../support/scenes';
import { createSupportStaff, sendSupportMessage } from '../support/team';

defineScenes('support', async ({ t, openDevice, capture }) => {
  const customer = await ApiUser.createOwner();
  const staff = await createSupportStaff();
  const page = await openDevice(customer);

  await page.goto('/support');
  await expect(getVisibleText(page, t('support.empty.title'))).toBeVisible();
  await capture(page, 'empty');

  await sendSupportMessage(customer, customer, 'How do I put our logo on the PDF reports?');
  await sendSupportMessage(staff, customer, 'Open Report, then Templates, and add it there.');

  await page.goto('/support/training');
  await page.getByRole('textbox', { name: t('support.training.phone') }).fill('+34 600 123 456');
  await capture(page, 'training-form');
  await clickButton(page, t('support.training.send'));
  await expect(getVisibleText(page, t('support.training.sent'))).toBeVisible();
  await capture(page, 'training-sent');

  await clickButton(page, t('support.training.openChat'));
  await expect(getVisibleText(page, t('support.awaitingReply'))).toBeVisible();
  await capture(page, 'chat');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('support.offline'))).toBeVisible();
  await capture(page, 'offline');

  const staffPage = await openDevice(staff);
  await staffPage.goto('/support/inbox');
  const conversationRow = staffPage.getByRole('button', { name: /Ana Ruiz/ }).first();
  await expect(conversationRow).toBeVisible();
  await capture(staffPage, 'inbox');
  await conversationRow.click();
  await capture(staffPage, 'inbox-conversation');
});
