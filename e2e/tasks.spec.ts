import { listEmails } from './support/api';
import {
  clickButton,
  expect,
  getVisibleText,
  test,
  waitUntilSynced,
  WIDE_VIEWPORT,
} from './support/fixtures';
import { createTask, getDate } from './support/tasks';

async function openTasks(page) {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  return page;
}

async function openOverdueTask(owner, openDevice) {
  const member = await owner.addMember('member');
  await createTask(owner, await owner.createLogbook(), member, { dueOffset: -1 });
  const page = await openTasks(await openDevice(member));
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await clickButton(page, /^Grade the haul road/);
  return page;
}

async function completeTaskAndExpectItDone(page) {
  await clickButton(page, 'Add progress');
  await page.getByRole('radio', { name: '100%' }).click();
  await clickButton(page, 'Save progress');
  await expect(getVisibleText(page, 'Done · Today')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getVisibleText(page, 'Nothing to do right now')).toBeVisible();
  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /^Grade the haul road, Done/ })).toBeVisible();
}

async function pullTaskValues(user, fieldName) {
  return (await user.pullRecords('task')).map(task => task[fieldName]);
}

test('acceptance 8: progress of 100% moves an overdue task to done', async ({
  owner,
  openDevice,
}) => {
  const page = await openOverdueTask(owner, openDevice);

  await completeTaskAndExpectItDone(page);

  await expect.poll(() => pullTaskValues(owner, 'status')).toEqual(['done']);
});

test('acceptance 8: the member completes the task offline, and it syncs later', async ({
  owner,
  openDevice,
}) => {
  const page = await openOverdueTask(owner, openDevice);
  await page.context().setOffline(true);

  await completeTaskAndExpectItDone(page);
  expect(await pullTaskValues(owner, 'status')).toEqual(['open']);
  await page.context().setOffline(false);
  await waitUntilSynced(page);

  expect(await pullTaskValues(owner, 'status')).toEqual(['done']);
});

test('a task from the form reaches its assignee live and by email', async ({
  owner,
  openDevice,
}) => {
  const member = await owner.addMember('member', 'Luis Mora');
  await owner.createLogbook();
  const memberPage = await openTasks(await openDevice(member));
  const page = await openTasks(await openDevice(owner));

  await clickButton(page, 'New task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Scaffold inspection');
  await clickButton(page, /^Assignee/);
  await page.getByRole('radio', { name: 'Luis Mora' }).click();
  await clickButton(page, 'Tomorrow');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await clickButton(page, 'Add a step');
  await page.getByRole('textbox', { name: 'Step 1' }).fill('Check the ties');
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: 'Step 2' }).fill('Sign the tag');
  await clickButton(page, 'Create task');

  const card = memberPage.getByRole('button', { name: /^Scaffold inspection, Tomorrow/ });
  await expect(card).toContainText(/0\/2.*Weekly/);
  await expect
    .poll(async () => (await listEmails(member.email)).map(email => email.subject))
    .toEqual(['New task: Scaffold inspection']);
});

test('tasks that are reassigned together leave the previous assignee’s device', async ({
  owner,
  openDevice,
}) => {
  const logbook = await owner.createLogbook();
  const luis = await owner.addMember('member', 'Luis Mora');
  const sam = await owner.addMember('member', 'Sam Ortiz');
  await createTask(owner, logbook, luis);
  await createTask(owner, logbook, luis, { title: 'Count cement bags' });
  const memberPage = await openTasks(await openDevice(luis));
  await expect(getVisibleText(memberPage, 'Count cement bags')).toBeVisible();
  const page = await openTasks(await openDevice(owner));

  await clickButton(page, 'Select');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Reassign');
  await page.getByRole('radio', { name: 'Sam Ortiz' }).click();

  await expect(getVisibleText(memberPage, 'Nothing to do right now')).toBeVisible();
  expect(await pullTaskValues(sam, 'assignee_id')).toEqual([sam.id, sam.id]);
});

test('a cell of the week grid starts a task for that person and day', async ({
  owner,
  openDevice,
}) => {
  const member = await owner.addMember('member', 'Luis Mora');
  await owner.createLogbook();
  const page = await openDevice(owner, { viewport: WIDE_VIEWPORT });
  await page.goto('/tasks/week');
  const dayOfMonth = Number(getDate(0).slice(-2));

  await clickButton(page, new RegExp(`^Add a task for Luis Mora, \\w+ ${dayOfMonth} `));
  await page.getByRole('textbox', { name: 'Title' }).fill('Pour east footing');
  await clickButton(page, 'Create task');

  await expect(page.getByRole('button', { name: 'Pour east footing, 0%' })).toBeVisible();
  await expect
    .poll(() => member.pullRecords('task'))
    .toMatchObject([{ schedule: { due_date: getDate(0) } }]);
});

test('the slider and a photo make a progress entry', async ({ owner, openDevice }) => {
  const task = await createTask(owner, await owner.createLogbook(), owner);
  const page = await openDevice(owner);
  await page.goto(`/tasks/${task.id}/progress`);

  await page.getByRole('slider').click();
  const photo = { name: 'road.png', mimeType: 'image/png', buffer: await page.screenshot() };
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Gallery'),
  ]);
  await fileChooser.setFiles(photo);
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await clickButton(page, 'Save progress');

  await expect
    .poll(() => owner.pullRecords('entry'))
    .toMatchObject([
      {
        content: { progress: { task_id: task.id, percent: 50 }, attachments: [{ type: 'photo' }] },
      },
    ]);
});
