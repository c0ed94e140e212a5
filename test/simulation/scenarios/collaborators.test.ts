import { createTag } from '../../../src/domain/entries/tags';
import { addComment } from '../../../src/usecases/comments';
import { importPhoto } from '../support/attachments';
import { addEntry, addLogbook, createWorkspace } from '../support/scenario';
import { TestDevice } from '../support/TestDevice';

let owner, sharedLogbookId, secretLogbookId, outsider, photo, secretValues;

/** Returns every row of every table, as text. */
async function dumpDatabase({ database }) {
  const tables = await database.query("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = await Promise.all(tables.map(({ name }) => database.query(`SELECT * FROM ${name}`)));
  return JSON.stringify(rows);
}

async function findSecretValues(device) {
  const contents = (await dumpDatabase(device)) + JSON.stringify(await device.files.listFiles());
  return secretValues.filter(value => contents.includes(value));
}

beforeEach(async () => {
  const workspace = await createWorkspace();
  const { device } = workspace;
  ({ owner, logbookId: sharedLogbookId } = workspace);
  secretLogbookId = await addLogbook(device, 'Secret logbook');
  photo = await importPhoto(device.media);
  const entryId = await addEntry(device, secretLogbookId, {
    title: 'Secret entry',
    tags: [createTag(owner.workspaceId, 'Secret tag')],
    attachments: [photo],
  });
  const target = { target_type: 'entry', target_id: entryId, logbook_id: secretLogbookId };
  await addComment(await device.getContext(), target, 'Secret comment', []);
  await device.syncSuccessfully();
  outsider = await owner.addMember('member', [secretLogbookId]);
  await owner.addMember('viewer', [sharedLogbookId, secretLogbookId]);
  const texts = ['Secret logbook', 'Secret entry', 'Secret tag', 'Secret comment'];
  secretValues = [...texts, secretLogbookId, entryId, photo.id, outsider.id];
});

it('stores nothing of another logbook on the device of a collaborator', async () => {
  const device = await TestDevice.open(await owner.addMember('member', [sharedLogbookId]));

  expect(await findSecretValues(device)).toEqual([]);
});

it('refuses a collaborator the download of a photo from another logbook', async () => {
  const device = await TestDevice.open(await owner.addMember('member', [sharedLogbookId]));

  await expect(device.media.readBytes(owner.workspaceId, photo.id)).rejects.toThrow();
});

it('brings the old records of a logbook when access is granted', async () => {
  const collaborator = await owner.addMember('member', [sharedLogbookId]);
  const device = await TestDevice.open(collaborator);

  await owner.setAccess(collaborator, 'member', [sharedLogbookId, secretLogbookId]);
  await device.syncSuccessfully();

  expect(await findSecretValues(device)).toEqual(secretValues);
});

it('removes the records and downloaded files of a logbook when access is revoked', async () => {
  const collaborator = await owner.addMember('member', [sharedLogbookId, secretLogbookId]);
  const device = await TestDevice.open(collaborator);
  await device.media.readBytes(owner.workspaceId, photo.id);

  await owner.setAccess(collaborator, 'member', [sharedLogbookId]);
  await device.syncSuccessfully();
  // A started engine does this by itself after each pull.
  await device.media.refreshCache(new AbortController().signal);

  expect(await findSecretValues(device)).toEqual([]);
});

it('shows who else is on a logbook that the collaborator has just been given', async () => {
  const collaborator = await owner.addMember('member', [sharedLogbookId]);
  const fellow = await owner.addMember('member', [sharedLogbookId, secretLogbookId]);
  const device = await TestDevice.open(collaborator);

  await owner.setAccess(collaborator, 'member', [sharedLogbookId, secretLogbookId]);
  await device.syncSuccessfully();

  expect((await device.getRecord('member', fellow.id)).logbook_ids).toContain(secretLogbookId);
});
