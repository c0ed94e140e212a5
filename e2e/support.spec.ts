import { ApiUser, listEmails } from './support/api';
import { clickButton, expect, getVisibleText, test, WIDE_VIEWPORT } from './support/fixtures';
import { createSupportStaff } from './support/team';

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await clickButton(page, 'Send message');
}

test('the staff answers a message, and the user is told while on another screen', async ({
  openDevice,
}) => {
  const customer = await ApiUser.createOwner({ displayName: 'Irene Campos' });
  const page = await openDevice(customer);
  const staffPage = await openDevice(await createSupportStaff(), { viewport: WIDE_VIEWPORT });
  await staffPage.goto('/support/inbox');
  await page.goto('/support');

  await sendMessage(page, 'How do I add our logo?');
  await expect(page.getByText(/We have your message/)).toBeVisible();
  await clickButton(page, 'Back');
  await staffPage
    .getByRole('button', { name: /^Irene Campos.*Waiting/ })
    .first()
    .click();
  await sendMessage(staffPage, 'Add it to a report template.');

  await clickButton(page, 'Read');
  await expect(getVisibleText(page, 'Add it to a report template.')).toBeVisible();
  await expect.poll(async () => (await listEmails(customer.email)).length).toBe(1);
});

test('a training request is confirmed on screen and by email', async ({ owner, openDevice }) => {
  const page = await openDevice(owner);
  await page.goto('/support/training');

  await page.getByRole('radio', { name: 'Reports and templates' }).click();
  await clickButton(page, 'Request training');

  await expect(getVisibleText(page, 'Request sent')).toBeVisible();
  await expect
    .poll(async () => (await listEmails(owner.email)).map(message => message.subject))
    .toEqual(['We have your training request']);
});
