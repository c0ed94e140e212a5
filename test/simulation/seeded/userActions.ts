/** What a user does on a device, through the app's own usecases. Each returns early where a screen would offer nothing. */
import { randomUUID } from 'node:crypto';

import { createEmptyContent } from '../../../src/domain/entries/content';
import { buildHistory } from '../../../src/domain/entries/history';
import { createTag } from '../../../src/domain/entries/tags';
import { listOpenConflicts } from '../../../src/repositories/conflictRepository';
import { listItemsOfRecords } from '../../../src/repositories/outboxRepository';
import { listOpenTasks } from '../../../src/repositories/taskRepository';
import { listVersions } from '../../../src/repositories/versionRepository';
import { commitChanges } from '../../../src/sync/commitChanges';
import { CHUNK_BYTES } from '../../../src/sync/uploaders/uploadFile';
import { addProgress } from '../../../src/usecases/addProgress';
import { addComment } from '../../../src/usecases/comments';
import * as entries from '../../../src/usecases/entries';
import * as history from '../../../src/usecases/history';
import * as logbooks from '../../../src/usecases/logbooks';
import * as signatures from '../../../src/usecases/signatures';
import * as tasks from '../../../src/usecases/tasks';
import * as unsyncedWork from '../../../src/usecases/unsyncedWork';
import { importImage, importPhoto } from '../support/attachments';

const TAG_LABELS = ['Concrete', 'concrete ', 'Steel', 'Hormigón'];
const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

async function pickRecord({ device, random }, entityType, isEligible = () => true) {
  return random.pickRecord((await device.listRecords(entityType)).filter(isEligible));
}

function pickChangeableEntry(actor, { isDeleted = false } = {}) {
  return pickRecord(
    actor,
    'entry',
    entry =>
      (entry.deleted_at !== null) === isDeleted && entries.canChangeEntry(actor.context, entry),
  );
}

async function pickOpenTask({ context, random }) {
  return random.pickRecord(await listOpenTasks(context));
}

/** Returns new values for one or two fields of `content`. */
async function createFields({ context, random, ledger }, content) {
  const { attachments, tags } = content;
  const creators = {
    title: () => ({ title: ledger.createValue() }),
    text: () => ({ text: ledger.createValue() }),
    supplier: () => ({ supplier: ledger.createValue() }),
    movement: () => ({
      details: {
        kind: 'item_movement',
        item_name: ledger.createValue(),
        sku: '',
        quantity: '3',
        unit: '',
        direction: 'in',
      },
    }),
    tag() {
      const tag = createTag(context.workspace.id, random.pickItem(TAG_LABELS));
      const otherTags = tags.filter(({ id }) => id !== tag.id);
      return { tags: otherTags.length < tags.length ? otherTags : [...tags, tag] };
    },
    async addPhoto() {
      const photo = await importPhoto(
        context.media,
        random.nextBoolean(0.15) ? CHUNK_BYTES + 200 : 200,
      );
      return { attachments: [...attachments, { ...photo, comment: ledger.createValue() }] };
    },
    commentOnPhoto: () => ({
      attachments: attachments.map(photo => ({ ...photo, comment: ledger.createValue() })),
    }),
    removePhoto: () => ({ attachments: attachments.slice(1) }),
  };
  const weights = {
    title: 5,
    text: 3,
    supplier: 1,
    movement: 1,
    tag: 2,
    addPhoto: 3,
    commentOnPhoto: 1,
    removePhoto: 1,
  };
  const fields = await creators[random.pickWeighted(weights)]();
  return random.nextBoolean(0.3) ? { ...fields, text: ledger.createValue() } : fields;
}

/** Returns the values in `content` that `base` lacks. */
function getNewValues(base, content) {
  const baseJson = JSON.stringify(base);
  const isNew = value => !baseJson.includes(value);
  return {
    values: (JSON.stringify(content).match(/«\d+»/g) ?? []).filter(isNew),
    attachments: content.attachments.filter(({ id }) => isNew(id)),
  };
}

async function createEntry(actor) {
  const logbook = await pickRecord(actor, 'logbook');
  if (logbook) {
    const base = { ...createEmptyContent(), title: actor.ledger.createValue() };
    const content = { ...base, ...(await createFields(actor, base)) };
    await entries.createEntry(actor.context, logbook.id, content);
    actor.ledger.addContent(content);
  }
}

async function openEditor(actor) {
  actor.editor.entry = await pickChangeableEntry(actor);
}

/** Saves the editor that an earlier step opened, whatever has synced since, or a fresh one. */
async function editEntry(actor) {
  const entry = actor.editor.entry ?? (await pickChangeableEntry(actor));
  actor.editor.entry = null;
  if (entry) {
    const content = { ...entry.content, ...(await createFields(actor, entry.content)) };
    await entries.updateEntry(actor.context, entry, content);
    actor.ledger.addContent(getNewValues(entry.content, content));
  }
}

/** Stands for an older app, whose validation lets through what the server refuses. */
async function saveInvalidTitle(actor) {
  const entry = await pickChangeableEntry(actor);
  if (entry) {
    const fields = { title: { base_value: entry.content.title, new_value: 'x'.repeat(301) } };
    await commitChanges(actor.context, [
      { entity_type: 'entry', entity_id: entry.id, operation: 'update_entry', fields },
    ]);
  }
}

async function deleteEntry(actor) {
  const entry = await pickChangeableEntry(actor);
  await (entry && entries.deleteEntry(actor.context, entry.id));
}

async function undeleteEntry(actor) {
  const entry = await pickChangeableEntry(actor, { isDeleted: true });
  await (entry && entries.undeleteEntry(actor.context, entry.id));
}

async function restoreVersion(actor) {
  const entry = await pickChangeableEntry(actor);
  const item =
    entry &&
    actor.random.pickRecord(buildHistory(await listVersions(actor.context.database, entry.id)));
  await (item && history.restoreVersion(actor.context, item));
}

async function resolveConflict({ context, device, random }) {
  const conflict = random.pickRecord(
    await listOpenConflicts(context.database, context.workspace.id),
  );
  const entry = conflict && (await device.getRecord('entry', conflict.entry_id));
  await (entry &&
    history.resolveConflicts(context, entry, [conflict], random.nextBoolean() ? [conflict] : []));
}

async function signEntry(actor) {
  const { context, ledger, random } = actor;
  const entry = await pickRecord(actor, 'entry', ({ deleted_at }) => deleted_at === null);
  if (entry) {
    const image = await importImage(context.media);
    const typedName = ledger.createValue();
    await signatures.signEntry(context, entry, {
      typedName,
      image,
      isGuest: random.nextBoolean(0.2),
    });
    ledger.addContent({ typedName, attachments: [image] });
  }
}

async function requestSignature(actor) {
  const entry = await pickRecord(actor, 'entry', ({ deleted_at }) => deleted_at === null);
  const signer = actor.random.pickItem(actor.users);
  await (entry && signatures.requestSignatures(actor.context, entry, [signer.id]));
}

async function commentOnRecord(actor) {
  const targetType = actor.random.pickItem(['entry', 'task']);
  const target = await pickRecord(actor, targetType, ({ deleted_at }) => !deleted_at);
  if (target) {
    const text = actor.ledger.createValue();
    await addComment(
      actor.context,
      { target_type: targetType, target_id: target.id, logbook_id: target.logbook_id },
      text,
      [],
    );
    actor.ledger.addContent({ text });
  }
}

function createLogbook({ context, ledger }) {
  return logbooks.createLogbook(context, {
    name: ledger.createValue(),
    icon: 'construction',
    type: 'general',
  });
}

async function changeLogbook(actor) {
  const logbook = await pickRecord(actor, 'logbook');
  if (logbook && actor.random.nextBoolean()) {
    await logbooks.updateLogbook(actor.context, logbook, { name: actor.ledger.createValue() });
  } else if (logbook) {
    await logbooks.deleteLogbook(actor.context, logbook.id);
  }
}

async function createTask(actor) {
  const { context, ledger, random, users } = actor;
  const logbook = await pickRecord(actor, 'logbook');
  await (logbook &&
    tasks.createTask(context, {
      logbook_id: logbook.id,
      title: ledger.createValue(),
      instructions: '',
      assignee_id: random.pickItem(users).id,
      schedule: {
        start_date: null,
        due_date: '2027-03-27',
        due_time: '08:00',
        time_zone: 'Europe/Madrid',
      },
      repeat: random.nextBoolean()
        ? { frequency: 'daily', weekdays: EVERY_WEEKDAY, end_date: null }
        : null,
      checklist: [{ id: randomUUID(), text: 'Check the pump' }],
    }));
}

async function changeTask(actor) {
  const { context, random, users } = actor;
  const task = await pickOpenTask(actor);
  const changes = {
    reassign: () => tasks.reassignTasks(context, [task], random.pickItem(users).id),
    check: () => tasks.checkTaskItem(context, task, task.checklist[0].id, random.nextBoolean()),
    cancel: () => (task.repeat ? tasks.skipTask : tasks.cancelTask)(context, task),
  };
  await (task && changes[random.pickWeighted({ reassign: 3, check: 2, cancel: 1 })]());
}

async function reportProgress(actor) {
  const task = await pickOpenTask(actor);
  if (task) {
    const note = actor.ledger.createValue();
    await addProgress(actor.context, task, { percent: actor.random.pickItem([50, 100]), note });
    actor.ledger.addContent({ note });
  }
}

/** Takes one of the exits of a held or rejected change, or of a failed upload. */
async function reviewProblem(actor) {
  const { context, device, ledger, random } = actor;
  const unsynced = random.pickRecord(await device.listProblems());
  if (!unsynced) {
    return;
  }
  const exit = random.pickWeighted({ retry: 3, discard: 1, saveAsNew: 2 });
  const logbook = await pickRecord(actor, 'logbook');
  if (exit === 'retry') {
    return unsyncedWork.retryRecord(context, unsynced);
  }
  if (unsynced.problem.kind.startsWith('upload')) {
    ledger.removeDiscarded(unsynced.uploads.filter(upload => upload.state !== 'pending'));
    return unsyncedWork.discardUploads(context, unsynced);
  }
  const items = await listItemsOfRecords(
    context.database,
    unsynced.workspaceId,
    unsynced.entityType,
    [unsynced.entityId],
  );
  ledger.removeDiscarded(items.filter(item => item.state !== 'pending'));
  if (exit === 'saveAsNew' && unsynced.entityType === 'entry' && unsynced.record && logbook) {
    const entryId = await unsyncedWork.saveAsNewEntry(context, unsynced, logbook.id);
    ledger.addContent((await device.getRecord('entry', entryId)).content);
  } else {
    await unsyncedWork.discardChanges(context, unsynced);
  }
}

/** Each action with its weight. */
export const USER_ACTIONS = [
  [createEntry, 5],
  [openEditor, 3],
  [editEntry, 16],
  [saveInvalidTitle, 1],
  [deleteEntry, 2],
  [undeleteEntry, 2],
  [restoreVersion, 2],
  [resolveConflict, 4],
  [signEntry, 2],
  [requestSignature, 1],
  [commentOnRecord, 2],
  [createLogbook, 1],
  [changeLogbook, 1],
  [createTask, 3],
  [changeTask, 4],
  [reportProgress, 4],
  [reviewProblem, 5],
];
