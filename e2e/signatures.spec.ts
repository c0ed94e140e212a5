import { downloadMedia, drawSignature, inspectImage } from './support/evidence';
import { clickButton, expect, getVisibleText, test } from './support/fixtures';

async function fillSignatureForm(page) {
  await drawSignature(page.getByRole('img', { name: 'Signature pad' }));
  await page.getByRole('checkbox', { name: /I have read this entry/ }).click();
}

async function signEntry(page) {
  await clickButton(page, 'Sign');
  await fillSignatureForm(page);
  await clickButton(page, 'Sign');
  await expect(getVisibleText(page, 'Signed')).toBeVisible();
}

async function waitForSignature(user, state) {
  const findSignature = async () =>
    (await user.pullRecords('signature')).find(signature => signature.state === state);
  await expect.poll(findSignature).toBeDefined();
  return findSignature();
}

async function createTeamEntry(owner) {
  const member = await owner.addMember('member');
  const entry = await owner.createEntry(await owner.createLogbook());
  return { member, entry };
}

function requestSignature(requester, entry, signer) {
  const fields = { entry_id: entry.id, logbook_id: entry.logbook_id, signer_id: signer.id };
  return requester.applyChange('signature', 'request_signature', fields);
}

test('acceptance 6: a signature becomes outdated after an edit', async ({ owner, openDevice }) => {
  const { member, entry } = await createTeamEntry(owner);
  const memberPage = await openDevice(member);
  await memberPage.goto(`/entries/${entry.id}`);
  await signEntry(memberPage);
  const adminPage = await openDevice(await owner.addMember('admin', 'Dana Kim'));
  await adminPage.goto(`/entries/${entry.id}`);
  await expect(getVisibleText(adminPage, 'Signed')).toBeVisible();

  await clickButton(adminPage, 'Edit');
  await adminPage.getByRole('textbox', { name: 'Title' }).fill('Footing flooded');
  await clickButton(adminPage, 'Save entry');

  await expect(getVisibleText(adminPage, 'Outdated')).toBeVisible();
  await expect(getVisibleText(memberPage, 'Outdated')).toBeVisible();
  await clickButton(adminPage, 'Request re-sign');
  await expect(memberPage.getByRole('button', { name: 'Review and sign' })).toBeVisible();
});

test('an entry signed offline during another edit arrives outdated, with what was seen', async ({
  owner,
  openDevice,
}) => {
  const { member, entry } = await createTeamEntry(owner);
  const page = await openDevice(member);
  await page.goto(`/entries/${entry.id}/sign`);
  await fillSignatureForm(page);
  await page.context().setOffline(true);
  await clickButton(page, 'Sign');
  await expect(getVisibleText(page, 'Entry signed')).toBeVisible();
  await owner.updateEntry(entry, { title: 'Footing flooded' });

  await page.context().setOffline(false);

  await waitForSignature(owner, 'signed');
  const ownerPage = await openDevice(owner);
  await ownerPage.goto(`/entries/${entry.id}`);
  await clickButton(ownerPage, /Outdated/);
  await expect(ownerPage.getByRole('heading', { name: 'Footing excavated' })).toBeVisible();
});

test('a requested member signs from the To sign queue', async ({ owner, openDevice }) => {
  const { member, entry } = await createTeamEntry(owner);
  const ownerPage = await openDevice(owner);
  await ownerPage.goto(`/entries/${entry.id}`);
  const memberPage = await openDevice(member);

  await clickButton(ownerPage, 'Request signature');
  await ownerPage.getByRole('checkbox', { name: /Luis Mora/ }).click();
  await clickButton(ownerPage, 'Send request');
  await clickButton(memberPage, /^1\s*To sign/);
  await clickButton(memberPage, /Footing excavated/);
  await fillSignatureForm(memberPage);
  await clickButton(memberPage, 'Sign');

  await expect(getVisibleText(memberPage, 'Nothing to sign')).toBeVisible();
  await expect(ownerPage.getByRole('img', { name: 'Signature of Luis Mora' })).toBeVisible();
});

test('the requester sees the reason of a refusal', async ({ owner, openDevice }) => {
  const { member, entry } = await createTeamEntry(owner);
  await requestSignature(owner, entry, member);
  const memberPage = await openDevice(member);
  await memberPage.goto(`/entries/${entry.id}/sign`);

  await clickButton(memberPage, 'Decline');
  await memberPage.getByRole('textbox', { name: 'Reason' }).fill('The depth is wrong');
  await clickButton(memberPage, 'Decline to sign');

  const ownerPage = await openDevice(owner);
  await ownerPage.goto(`/entries/${entry.id}`);
  await expect(getVisibleText(ownerPage, '“The depth is wrong”')).toBeVisible();
});

test('the image of a signature has a transparent background', async ({ owner, openDevice }) => {
  const { entry } = await createTeamEntry(owner);
  const page = await openDevice(owner, { colorScheme: 'dark' });
  await page.goto(`/entries/${entry.id}`);

  await signEntry(page);

  const image = await downloadMedia(owner, (await waitForSignature(owner, 'signed')).image.id);
  expect((await inspectImage(page, image, [[0, 0]])).colors).toEqual([[0, 0, 0, 0]]);
});
