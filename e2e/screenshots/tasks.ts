import { ApiUser } from '../support/api';
import { clickButton, expect, getVisibleText } from '../support/fixtures';
import { defineScenes } from '../support/scenes';
import { createTask } from '../support/tasks';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createTeam() {
  const owner = await ApiUser.createOwner();
  const sam = await owner.addMember('member', 'Sam Ortiz');
  const luis = await owner.addMember('member', 'Luis Mora');
  const dana = await owner.addMember('admin', 'Dana Kim');
  const site = await owner.createLogbook();
  const yard = await owner.createLogbook('Yard stock');
  const addProgress = (author, task, percent, dayOffset, text = '') =>
    author.createEntry(site, {
      title: task.title,
      text,
      occurred: {
        at: new Date(Date.now() + dayOffset * DAY_MS).toISOString(),
        utc_offset_minutes: 60,
      },
      progress: { task_id: task.id, percent },
    });

  const road = await createTask(owner, site, sam, {
    dueOffset: -1,
    startOffset: -7,
    instructions: 'From the gate to the east abutment. Keep a 2% fall towards the drain.',
    steps: ['Strip topsoil', 'Lay sub-base', 'Grade to fall', 'Compact', 'Clear the drain'],
  });
  for (const item of road.checklist.slice(0, 3)) {
    await sam.applyChange(
      'task',
      'check_task_item',
      { item_id: item.id, is_checked: true },
      road.id,
    );
  }
  await addProgress(sam, road, 15, -6);
  await addProgress(sam, road, 30, -4, 'Sub-base delivered and spread');
  await addProgress(sam, road, 60, -3, 'Haul road graded');
  const repeat = { frequency: 'daily', weekdays: [1, 2, 3, 4, 5], end_date: null };
  const scaffold = await createTask(owner, site, luis, {
    title: 'Scaffold inspection',
    dueTime: '23:00',
    repeat,
  });
  await addProgress(luis, scaffold, 25, 0);
  await createTask(owner, yard, dana, { title: 'Count cement bags' });
  await createTask(owner, site, sam, { title: 'Pour east footing', dueOffset: 3, startOffset: -1 });
  await createTask(owner, yard, null, { title: 'Order rebar for the deck', dueOffset: 1 });
  await addProgress(
    sam,
    await createTask(owner, site, sam, { title: 'Set out the piers' }),
    100,
    0,
  );
  return { owner, sam };
}

defineScenes('tasks', async ({ t, openDevice, capture }) => {
  const { owner, sam } = await createTeam();
  const page = await openDevice(owner);
  await page.goto('/tasks');
  await expect(getVisibleText(page, 'Count cement bags')).toBeVisible();
  await capture(page, 'admin');

  await clickButton(page, t('tasks.selection.start'));
  await clickButton(page, /^Count cement bags/);
  await capture(page, 'selection');
  await clickButton(page, t('tasks.actions.reschedule'));
  await capture(page, 'reschedule');

  await page.goto('/tasks');
  await clickButton(page, /^Grade the haul road/);
  await capture(page, 'detail');
  await getVisibleText(page, t('tasks.detail.createdBy')).scrollIntoViewIfNeeded();
  await capture(page, 'detail-end');
  await clickButton(page, t('common.moreActions'));
  await capture(page, 'menu');

  await page.goto('/tasks/week');
  await expect(getVisibleText(page, 'Luis Mora')).toBeVisible();
  await capture(page, 'week');

  await page.goto('/tasks/form');
  await clickButton(page, t('tasks.form.create'));
  await capture(page, 'form');
  await page.getByRole('radio', { name: t('tasks.repeat.daily') }).click();
  await clickButton(page, t('tasks.form.addDueTime'));
  await clickButton(page, t('tasks.form.addStep'));
  await page.keyboard.type('Check the ties\nSign the tag');
  await capture(page, 'form-end');

  const memberPage = await openDevice(sam);
  await memberPage.goto('/tasks');
  await expect(getVisibleText(memberPage, 'Pour east footing')).toBeVisible();
  await capture(memberPage, 'member');
  await memberPage.getByRole('radio', { name: t('tasks.lists.done') }).click();
  await capture(memberPage, 'done');
  await memberPage.getByRole('radio', { name: t('tasks.lists.open') }).click();
  await clickButton(memberPage, t('tasks.progress.addTo', { title: 'Grade the haul road' }));
  await memberPage.getByRole('radio', { name: /^100/ }).click();
  await capture(memberPage, 'progress');
});

defineScenes('tasks-empty', async ({ t, openDevice, capture }) => {
  const owner = await ApiUser.createOwner();
  for (const [name, user] of [
    ['admin', owner],
    ['viewer', await owner.addMember('viewer')],
  ]) {
    const page = await openDevice(user);
    await page.goto('/tasks');
    await expect(getVisibleText(page, t(`tasks.empty.${name}.title`))).toBeVisible();
    await capture(page, name);
  }
});
