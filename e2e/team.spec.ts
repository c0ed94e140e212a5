import { ApiUser, createEmail, listEmails } from './support/api';
import { clickButton, expect, getVisibleText, test, waitUntilSynced } from './support/fixtures';
import { assignTask, inviteAddress } from './support/team';

async function writeEntry(page, title) {
  await clickButton(page, 'Add entry');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await clickButton(page, 'Save entry');
  await expect(getVisibleText(page, title)).toBeVisible();
}

async function readInvitationPath(email) {
  await expect.poll(async () => (await listEmails(email)).length).toBe(1);
  const [message] = await listEmails(email);
  return message.plain.match(/\/invitations\/[\w-]+/)[0];
}

test('a member is invited, accepts, writes, is demoted while offline and is removed', async ({
  owner,
  openDevice,
}) => {
  test.slow();
  await owner.createLogbook();
  const email = createEmail();
  const ownerPage = await openDevice(owner);

  await test.step('invite', async () => {
    await ownerPage.goto('/members');
    await clickButton(ownerPage, 'Invite by email');
    await ownerPage.getByRole('textbox', { name: 'Email addresses' }).fill(email.toUpperCase());
    await clickButton(ownerPage, 'Send invitation');
    await clickButton(ownerPage, 'Done');
    await expect(getVisibleText(ownerPage, 'Member · expires in 14 days')).toBeVisible();
  });

  const invitee = await ApiUser.signIn('Omar Díaz', email);
  const page = await openDevice(invitee, {}, await readInvitationPath(email));

  await test.step('accept and write', async () => {
    await clickButton(page, 'Accept');
    await clickButton(page, /^North Bridge site/);
    await writeEntry(page, 'Formwork checked');
    await expect.poll(async () => (await owner.pullRecords('entry')).length).toBe(1);
  });

  await test.step('demote while offline', async () => {
    await page.context().setOffline(true);
    await writeEntry(page, 'Rebar counted offline');
    await clickButton(ownerPage, /^Omar Díaz/);
    await ownerPage.getByRole('radio', { name: /^Viewer/ }).click();
    await expect(ownerPage.getByText(/Omar will only be able to read and export/)).toBeVisible();
    await clickButton(ownerPage, 'Save changes');
    await expect(ownerPage.getByRole('button', { name: /^Omar Díaz.*Viewer/ })).toBeVisible();
    await page.context().setOffline(false);

    await expect(page.getByRole('button', { name: 'Add entry' })).toBeHidden();
    await getVisibleText(page, 'Rebar counted offline').click();
    await expect(page.getByText(/Your role doesn’t allow this/).last()).toBeVisible();
  });

  await test.step('remove', async () => {
    await clickButton(ownerPage, /^Omar Díaz/);
    await clickButton(ownerPage, 'Remove');
    await clickButton(ownerPage, 'Remove member');
    await expect(ownerPage.getByRole('button', { name: /^Omar Díaz/ })).toBeHidden();

    await expect(page.getByRole('heading', { name: 'Work that didn’t sync' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Rebar counted offline/ })).toBeVisible();
    await expect(page.getByText('Formwork checked')).toHaveCount(0);
  });

  const entries = await owner.pullRecords('entry');
  expect(entries.map(entry => entry.content.title)).toEqual(['Formwork checked']);
});

test('a collaborator gets the invitation live, and lands in the one shared logbook', async ({
  owner,
  openDevice,
}) => {
  const sharedLogbook = await owner.createLogbook();
  await owner.createEntry(sharedLogbook, { title: 'Poured last week' });
  await owner.createLogbook('Payroll');
  const invitee = await ApiUser.signIn('Julia Paz');
  const page = await openDevice(invitee);
  await expect(page.getByRole('button', { name: 'Create workspace' })).toBeVisible();

  await inviteAddress(owner, invitee.email, 'viewer', [sharedLogbook.id]);
  await clickButton(page, 'Accept');

  await expect(getVisibleText(page, 'Poured last week')).toBeVisible();
  await clickButton(page, 'Back');
  await waitUntilSynced(page);
  await expect(getVisibleText(page, 'North Bridge site')).toBeVisible();
  await expect(page.getByText('Payroll')).toHaveCount(0);
});

test('a mention written offline reaches the inbox, which opens the comment', async ({
  owner,
  openDevice,
}) => {
  const entry = await owner.createEntry(await owner.createLogbook());
  const memberPage = await openDevice(await owner.addMember('member'));
  const ownerPage = await openDevice(owner);
  await memberPage.goto(`/entries/${entry.id}`);
  const commentBox = memberPage.getByRole('textbox', { name: 'Write a comment' });
  await commentBox.click();
  await memberPage.context().setOffline(true);

  await commentBox.pressSequentially('Ask @an');
  await clickButton(memberPage, /^Ana Ruiz/);
  await memberPage.keyboard.type('about the pump');
  await clickButton(memberPage, 'Send comment');
  await expect(memberPage.getByRole('img', { name: 'Waiting to sync' }).last()).toBeVisible();
  await memberPage.context().setOffline(false);

  await clickButton(ownerPage, 'Inbox, 1 unread');
  await clickButton(ownerPage, /^Luis Mora mentioned you/);
  await expect(getVisibleText(ownerPage, 'New')).toBeVisible();
  await expect(getVisibleText(ownerPage, 'Ask @Ana Ruiz about the pump')).toBeVisible();
  await expect.poll(async () => (await owner.pullRecords('notification'))[0].is_read).toBe(true);
});

test('a member leaves from the workspace picker, and their task is left unassigned', async ({
  owner,
  openDevice,
}) => {
  const member = await owner.addMember('member');
  await assignTask(owner, await owner.createLogbook(), member, 'Grade the haul road');
  const page = await openDevice(member);

  await clickButton(page, 'Ribera Works: switch workspace');
  await clickButton(page, 'Leave Ribera Works');
  await clickButton(page, 'Leave workspace');

  await expect(getVisibleText(page, 'You left Ribera Works')).toBeVisible();
  await expect(page.getByRole('button', { name: /Ribera Works/ })).toHaveCount(0);
  expect((await owner.pullRecords('task'))[0].assignee_id).toBeNull();
});
