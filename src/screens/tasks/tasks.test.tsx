import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import { Platform } from 'react-native';

import { createPhone } from '../../../test/support/phone';
import { renderApp, TEAMMATE_ID, USER_ID } from '../../../test/support/renderApp';
import { buildSchedule, buildTask, DAILY } from '../../../test/support/tasks';
import { listOpenTasks } from '../../repositories/taskRepository';

const itOnAndroid = Platform.OS === 'android' ? it : () => undefined;

const getSchedule = dayOffset =>
  buildSchedule(moment().add(dayOffset, 'days').format('YYYY-MM-DD'));

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function completeFromList() {
  await press('Add progress to Grade the haul road');
  await press('100%', 'radio');
  await press('Save progress');
}

async function readOpenTasks(app) {
  return listOpenTasks(await app.getContext());
}

async function renderWithNotifications(options) {
  const phone = await createPhone(options);
  phone.platform.notifications.getPermission.mockResolvedValue('granted');
  await renderApp({ phone, path: options.path });
  const { replaceReminders } = phone.platform.notifications;
  return () => replaceReminders.mock.lastCall?.[0].map(reminder => reminder.id);
}

it('moves an overdue task to the done list in three taps, offline', async () => {
  await renderApp({
    role: 'member',
    path: '/tasks',
    records: { task: [buildTask({ schedule: getSchedule(-2) })] },
  });

  await completeFromList();

  expect(await screen.findByText('Nothing to do right now')).toBeOnTheScreen();
  await press('Done', 'radio');
  expect(
    await screen.findByRole('button', { name: /^Grade the haul road, Done/ }),
  ).toBeOnTheScreen();
});

it('shows the next occurrence of a task that was completed offline', async () => {
  const task = buildTask({ schedule: getSchedule(2), repeat: DAILY });
  const app = await renderApp({ role: 'member', path: '/tasks', records: { task: [task] } });

  await completeFromList();

  await screen.findByText('Task done');
  expect((await readOpenTasks(app)).map(({ schedule }) => schedule)).toEqual([getSchedule(3)]);
});

it('lists a report with its note on the task', async () => {
  const task = buildTask();
  await renderApp({ role: 'member', path: `/tasks/${task.id}`, records: { task: [task] } });

  await press('Add progress');
  fireEvent(await screen.findByLabelText('Progress'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  fireEvent.changeText(screen.getByLabelText('Note'), 'Topsoil stripped');
  await press('Save progress');

  expect(await screen.findByRole('button', { name: /Topsoil stripped/ })).toHaveTextContent(/5%/);
});

it('follows a finger along the slider', async () => {
  const task = buildTask();
  await renderApp({
    role: 'member',
    path: `/tasks/${task.id}/progress`,
    records: { task: [task] },
  });
  const slider = await screen.findByLabelText('Progress');

  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 228 } } });
  fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: 74, locationX: 14 } });
  fireEvent(slider, 'responderMove', { nativeEvent: { pageX: 194 } });

  expect(screen.getByText('60%')).toBeOnTheScreen();
});

itOnAndroid('asks before the back button discards a report', async () => {
  const task = buildTask();
  const app = await renderApp({
    role: 'member',
    path: `/tasks/${task.id}/progress`,
    records: { task: [task] },
  });
  await press('50%', 'radio');

  await app.pressAndroidBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('credits a checked step to the user', async () => {
  const task = buildTask({ steps: ['Compact'] });
  await renderApp({ role: 'member', path: `/tasks/${task.id}`, records: { task: [task] } });

  await press('Compact', 'checkbox');

  expect(await screen.findByRole('checkbox', { name: /Ana, /, checked: true })).toBeOnTheScreen();
});

it('offers a member no way to manage a task', async () => {
  const task = buildTask();
  await renderApp({ role: 'member', path: `/tasks/${task.id}`, records: { task: [task] } });
  await screen.findByRole('button', { name: 'Add progress' });
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

it('explains to a viewer why there are no tasks', async () => {
  await renderApp({ role: 'viewer', path: '/tasks' });
  expect(await screen.findByText('Tasks aren’t part of your role')).toBeOnTheScreen();
});

it('keeps the form open with its error when the title is missing', async () => {
  await renderApp({ path: '/tasks/form' });
  await press('Create task');
  expect(await screen.findByText('Say what needs doing.')).toBeOnTheScreen();
});

it('keeps the assignee for the next task after “Create and add another”', async () => {
  const app = await renderApp({ path: `/tasks/form?assigneeId=${TEAMMATE_ID}` });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Count cement bags');

  await press('Create and add another');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
  expect(screen.getByRole('button', { name: 'Assignee: Luis Vega' })).toBeOnTheScreen();
  expect(await readOpenTasks(app)).toMatchObject([
    { title: 'Count cement bags', assignee_id: TEAMMATE_ID },
  ]);
});

it('saves an edit of the title', async () => {
  const task = buildTask();
  await renderApp({ path: `/tasks/${task.id}`, records: { task: [task] } });
  await press('More actions');
  await press('Edit');

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Roll the haul road');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Roll the haul road' })).toBeOnTheScreen();
});

it('undoes a cancellation', async () => {
  const task = buildTask();
  const app = await renderApp({ path: `/tasks/${task.id}`, records: { task: [task] } });
  await press('More actions');
  await press('Cancel task');

  await press('Undo');

  await screen.findByText('Task reopened');
  expect(await readOpenTasks(app)).toHaveLength(1);
});

it('cancels the reminder of a completed task', async () => {
  const task = buildTask({ schedule: getSchedule(3) });
  const listReminderIds = await renderWithNotifications({
    role: 'member',
    path: '/tasks',
    records: { task: [task] },
  });
  await waitFor(() => expect(listReminderIds()).toEqual([task.id]));

  await completeFromList();

  await waitFor(() => expect(listReminderIds()).toEqual([]));
});

it('cancels the reminder of a reassigned task', async () => {
  const task = buildTask({ schedule: getSchedule(3), assignee_id: USER_ID });
  const listReminderIds = await renderWithNotifications({
    path: `/tasks/${task.id}`,
    records: { task: [task] },
  });
  await waitFor(() => expect(listReminderIds()).toEqual([task.id]));

  await press('More actions');
  await press('Reassign');
  await press(/Luis Vega/, 'radio');

  await waitFor(() => expect(listReminderIds()).toEqual([]));
});

it('schedules no reminder once they are turned off', async () => {
  const task = buildTask({ schedule: getSchedule(3) });
  const listReminderIds = await renderWithNotifications({
    path: '/settings/notifications',
    records: { task: [task] },
  });
  await waitFor(() => expect(listReminderIds()).toEqual([task.id]));

  await press(/Task reminders/, 'switch');

  await waitFor(() => expect(listReminderIds()).toEqual([]));
});
