import { getTask, listClosedTasks, listOpenTasks } from '../../../src/repositories/taskRepository';
import { addProgress } from '../../../src/usecases/addProgress';
import { deleteEntry } from '../../../src/usecases/entries';
import {
  checkTaskItem,
  createTask,
  endTaskSeries,
  reassignTasks,
  reopenTask,
  skipTask,
} from '../../../src/usecases/tasks';
import { buildNewTask, DAILY } from '../../support/tasks';
import { createWorkspace, interceptRequests } from '../support/scenario';
import { createNetworkError, TestDevice } from '../support/TestDevice';

/** Returns an admin's and a member's device, which both have the member's one task. */
async function createAssignedTask(fields = {}) {
  const { owner, device: adminDevice, logbookId } = await createWorkspace();
  const member = await owner.addMember('member');
  const admin = await adminDevice.getContext();
  const id = await createTask(
    admin,
    buildNewTask({ logbook_id: logbookId, assignee_id: member.id, ...fields }),
  );
  await adminDevice.syncSuccessfully();
  const memberDevice = await TestDevice.open(member);
  const worker = await memberDevice.getContext();
  return { owner, adminDevice, memberDevice, admin, worker, task: await getTask(worker, id) };
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncSuccessfully();
  }
}

function completeTask(context, task) {
  const occurredAt = new Date(`${task.schedule.due_date}T10:00:00Z`);
  return addProgress(context, task, { percent: 100, occurredAt });
}

/** Returns the open and done tasks, without the fields that only a sync sets. */
async function listTasks(context) {
  const tasks = [
    ...(await listOpenTasks(context)),
    ...(await listClosedTasks(context, 'done', {}, 50)),
  ];
  return tasks.map(({ changed_at, syncState, ...task }) => task);
}

it('predicts five offline days of a daily task exactly as the server then records them', async () => {
  const { memberDevice, adminDevice, admin, worker } = await createAssignedTask({
    repeat: DAILY,
    steps: ['Check the ties'],
  });
  for (let day = 0; day < 5; day++) {
    const [task] = await listOpenTasks(worker);
    await checkTaskItem(worker, task, task.checklist[0].id, true);
    await completeTask(worker, task);
  }
  const predictedTasks = await listTasks(worker);

  await syncInOrder(memberDevice, adminDevice);

  expect(predictedTasks.map(task => task.status)).toEqual(['open', ...Array(5).fill('done')]);
  expect(await listTasks(worker)).toEqual(predictedTasks);
  expect(await listTasks(admin)).toEqual(predictedTasks);
});

it('gives one successor and keeps both entries when two offline devices complete a task', async () => {
  const { owner, memberDevice, adminDevice, admin, worker, task } = await createAssignedTask({
    repeat: DAILY,
  });
  await completeTask(worker, task);
  await completeTask(admin, task);

  await syncInOrder(memberDevice, adminDevice, memberDevice);

  expect((await listTasks(worker)).map(({ status }) => status)).toEqual(['open', 'done']);
  expect(await listTasks(admin)).toEqual(await listTasks(worker));
  expect(await owner.listEntries()).toHaveLength(2);
});

it('keeps the checks that two people made offline on different items', async () => {
  const { memberDevice, adminDevice, admin, worker, task } = await createAssignedTask({
    steps: ['Strip topsoil', 'Compact'],
  });
  await checkTaskItem(worker, task, task.checklist[0].id, true);
  await checkTaskItem(admin, task, task.checklist[1].id, true);

  await syncInOrder(memberDevice, adminDevice, memberDevice);

  const { checklist } = await getTask(worker, task.id);
  expect(checklist.map(item => item.checked_by_id)).toEqual([worker.userId, admin.userId]);
});

it('keeps a task done between the push of its progress and the next pull', async () => {
  const { owner, memberDevice, worker, task } = await createAssignedTask();
  await completeTask(worker, task);
  interceptRequests(memberDevice, '/sync/pull', config =>
    Promise.reject(createNetworkError(config)),
  );

  await memberDevice.sync.syncNow();

  expect(await owner.listEntries()).toHaveLength(1);
  expect((await getTask(worker, task.id)).status).toBe('done');
});

it('drops the predicted series when the task was reassigned meanwhile, and keeps the entry', async () => {
  const { owner, memberDevice, adminDevice, admin, worker, task } = await createAssignedTask({
    repeat: DAILY,
  });
  await completeTask(worker, task);
  await reassignTasks(admin, [task], admin.userId);

  await syncInOrder(adminDevice, memberDevice);

  expect(await listTasks(worker)).toEqual([]);
  expect(await owner.listEntries()).toHaveLength(1);
});

it('drops the predicted successor when the series was ended meanwhile', async () => {
  const { memberDevice, adminDevice, admin, worker, task } = await createAssignedTask({
    repeat: DAILY,
  });
  await completeTask(worker, task);
  await endTaskSeries(admin, task);

  await syncInOrder(adminDevice, memberDevice);

  expect(await listOpenTasks(worker)).toEqual([]);
});

it('shows a task again after it was reassigned away and back', async () => {
  const { memberDevice, adminDevice, admin, worker, task } = await createAssignedTask();
  await reassignTasks(admin, [task], null);
  await reassignTasks(admin, [await getTask(admin, task.id)], worker.userId);

  await syncInOrder(adminDevice, memberDevice);

  expect(await listOpenTasks(worker)).toHaveLength(1);
});

it('keeps a task open that was completed and reopened offline', async () => {
  const { adminDevice, admin, task } = await createAssignedTask();
  await completeTask(admin, task);
  await reopenTask(admin, await getTask(admin, task.id));
  const predictedTasks = await listTasks(admin);

  await adminDevice.syncSuccessfully();

  expect(predictedTasks.map(({ status }) => status)).toEqual(['open']);
  expect(await listTasks(admin)).toEqual(predictedTasks);
});

it('predicts the occurrence after a skipped one', async () => {
  const { adminDevice, admin, task } = await createAssignedTask({ repeat: DAILY });
  await skipTask(admin, task);
  const predictedTasks = await listTasks(admin);

  await adminDevice.syncSuccessfully();

  expect(predictedTasks).toHaveLength(1);
  expect(await listTasks(admin)).toEqual(predictedTasks);
});

it('takes back the progress of an entry that is deleted offline', async () => {
  const { memberDevice, worker, task } = await createAssignedTask();
  const entryId = await addProgress(worker, task, { percent: 60 });
  await memberDevice.syncSuccessfully();

  await deleteEntry(worker, entryId);

  expect(await getTask(worker, task.id)).toMatchObject({
    status: 'open',
    last_progress_percent: 0,
  });
});
