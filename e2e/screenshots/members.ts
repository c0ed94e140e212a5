import { ApiUser, createEmail } from '../support/api';
import { clickButton, expect, getVisibleText } from '../support/fixtures';
import { defineScenes } from '../support/scenes';
import { addComment, assignTask, inviteAddress, setAccess } from '../support/team';

async function createTeam() {
  const ana = await ApiUser.createOwner();
  const site = await ana.createLogbook();
  await ana.createLogbook('Yard stock', 'inventory');
  const dana = await ana.addMember('member', 'Dana Kim');
  const luis = await ana.addMember('member', 'Luis Mora');
  await ana.addMember('member', 'Sam Ortiz');
  const julia = await ana.addMember('viewer', 'Julia Paz', [site.id]);
  await setAccess(ana, dana, 'admin');
  await Promise.all([dana, luis, julia].map(user => user.pullRecords('member')));
  await inviteAddress(ana, 'omar@example.com');
  await assignTask(ana, site, luis, 'Grade the haul road');
  await assignTask(dana, site, ana, 'Approve the rebar order');
  const entry = await ana.createEntry(site, { title: 'East footing excavated to level' });
  await luis.createEntry(site, { title: 'Hydraulic leak on the excavator' });
  await addComment(luis, entry, 'Pump is booked for 07:00.');
  await addComment(dana, entry, '@Ana Ruiz can you check the level with @Luis before we pour?', [
    ana,
    luis,
  ]);
  return { ana, site, entry };
}

defineScenes('members', async ({ t, openDevice, capture }) => {
  const { ana, site } = await createTeam();
  const page = await openDevice(ana);

  await page.goto('/members');
  await expect(getVisibleText(page, 'omar@example.com')).toBeVisible();
  await capture(page, 'list');

  await clickButton(page, /^omar@example.com/);
  await capture(page, 'invitation-sheet');
  await clickButton(page, t('common.close'));

  await clickButton(page, /Luis Mora/);
  await page.getByRole('radio', { name: new RegExp(`^${t('common.roles.viewer')}`) }).click();
  await capture(page, 'role-sheet');
  await clickButton(page, t('common.remove'));
  await capture(page, 'removal-sheet');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('common.close'));

  await clickButton(page, t('members.inviteByEmail'));
  const addressField = page.getByRole('textbox', { name: t('members.invite.addresses') });
  await addressField.fill('eva@example.com, pablo@');
  await clickButton(page, t('members.invite.send', { count: 2 }));
  await capture(page, 'invite-error');
  await addressField.fill('eva@example.com, pablo@example.com');
  await clickButton(page, t('members.invite.send', { count: 2 }));
  await expect(getVisibleText(page, t('members.invite.sent', { count: 2 }))).toBeVisible();
  await capture(page, 'invite-sent');
  await clickButton(page, t('common.done'));

  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('members.offline'))).toBeVisible();
  await capture(page, 'offline');
  await page.context().setOffline(false);

  await page.goto(`/logbooks/${site.id}/access`);
  await expect(getVisibleText(page, 'Julia Paz')).toBeVisible();
  await capture(page, 'logbook-access');
  await clickButton(page, t('members.inviteCollaborator'));
  await capture(page, 'invite-collaborator');

  const email = createEmail();
  await inviteAddress(ana, email, 'member', [site.id]);
  const inviteePage = await openDevice(await ApiUser.signIn('Eva Soler', email));
  await expect(getVisibleText(inviteePage, t('members.received.accept'))).toBeVisible();
  await capture(inviteePage, 'received-invitation');
});

defineScenes('activity', async ({ t, openDevice, capture }) => {
  const { ana, entry } = await createTeam();
  const page = await openDevice(ana);

  await clickButton(page, t('activity.inboxWithCount', { count: 3 }));
  await capture(page, 'inbox');

  await clickButton(page, t('activity.title'));
  await capture(page, 'feed');
  await clickButton(page, t('activity.person'));
  await page.getByRole('radio', { name: 'Sam Ortiz' }).click();
  await capture(page, 'feed-no-matches');

  await page.goto(`/entries/${entry.id}`);
  await expect(getVisibleText(page, 'Pump is booked for 07:00.')).toBeVisible();
  await capture(page, 'comments');
  await page.getByRole('textbox', { name: t('comments.write') }).pressSequentially('Done, @');
  await capture(page, 'mention');

  const soloPage = await openDevice(await ApiUser.createOwner());
  await soloPage.goto('/inbox');
  await expect(getVisibleText(soloPage, t('activity.inboxEmpty.title'))).toBeVisible();
  await capture(soloPage, 'inbox-empty');
});
