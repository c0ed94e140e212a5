import { buildSchedule, buildTask, DAILY } from '../../../test/support/tasks';
import { buildWeek, getDueGroup, getPlannedPercent, getWeekStart, listWeekRows } from './agenda';
import { duplicateTask } from './drafts';
import { planReminders } from './reminders';

const MONDAY = '2027-01-11';
const NOW = { instant: '2027-01-12T12:00:00.000Z', date: '2027-01-12' };

const buildTaskDue = (date, schedule = {}, fields = {}) =>
  buildTask({ schedule: buildSchedule(date, schedule), ...fields });

describe('getDueGroup', () => {
  it.each([
    ['2027-01-11', null, 'overdue'],
    ['2027-01-12', '11:59', 'overdue'],
    ['2027-01-12', '12:01', 'today'],
    ['2027-01-12', null, 'today'],
    ['2027-01-13', '00:00', 'upcoming'],
  ])('puts %s at %s in %s', (date, due_time, expected) => {
    expect(getDueGroup(buildTaskDue(date, { due_time }), NOW)).toBe(expected);
  });
});

describe('getPlannedPercent', () => {
  it.each([
    ['2027-01-13', '2027-01-14', 0],
    ['2027-01-11', '2027-01-13', 50],
    ['2027-01-04', '2027-01-11', 100],
    [null, '2027-01-13', null],
  ])('plans a task from %s to %s at %s', (start_date, dueDate, expected) => {
    expect(getPlannedPercent(buildTaskDue(dueDate, { start_date }), NOW.instant)).toBe(expected);
  });
});

describe('the week', () => {
  const getOnlyWeek = task => buildWeek([task], MONDAY, NOW).get(task.assignee_id);

  it('starts on the Monday before a Sunday', () => {
    expect(getWeekStart('2027-01-17')).toBe(MONDAY);
  });

  it('projects a series onto its later days, up to its end', () => {
    const repeat = { ...DAILY, weekdays: [2, 3, 5, 6], end_date: '2027-01-15' };
    const { days } = getOnlyWeek(buildTaskDue('2027-01-12', {}, { repeat }));
    expect(days.map(items => items.map(item => item.isProjected))).toEqual([
      [],
      [false],
      [true],
      [],
      [true],
      [],
      [],
    ]);
  });

  it('counts work that is overdue from an earlier week', () => {
    const task = buildTaskDue('2026-12-20');
    expect(getOnlyWeek(task).overdueTasks).toEqual([task]);
  });

  it('lists unassigned work first, and members who are free', () => {
    const weeks = buildWeek([buildTaskDue(MONDAY, {}, { assignee_id: null })], MONDAY, NOW);
    expect(listWeekRows(weeks, ['sam']).map(row => row.assigneeId)).toEqual([null, 'sam']);
  });
});

describe('planReminders', () => {
  const listTimes = (...tasks) =>
    planReminders(tasks, Date.parse(NOW.instant)).map(({ fireAt }) =>
      new Date(fireAt).toISOString(),
    );

  it('reminds an hour before a due time', () => {
    expect(listTimes(buildTaskDue('2027-01-12', { due_time: '17:00' }))).toEqual([
      '2027-01-12T16:00:00.000Z',
    ]);
  });

  it('reminds of a due date on its morning, in the zone of the task', () => {
    expect(listTimes(buildTaskDue('2027-01-13', { time_zone: 'Europe/Madrid' }))).toEqual([
      '2027-01-13T07:00:00.000Z',
    ]);
  });

  it('leaves out a reminder whose time has passed', () => {
    expect(listTimes(buildTaskDue('2027-01-12'))).toEqual([]);
  });
});

describe('duplicateTask', () => {
  it('moves a past weekly task to its next weekday, with its start date', () => {
    const repeat = { frequency: 'weekly', weekdays: [5], end_date: null };
    const task = buildTaskDue('2027-01-08', { start_date: '2027-01-06' }, { repeat });
    expect(duplicateTask(task, NOW.date).schedule).toMatchObject({
      start_date: '2027-01-13',
      due_date: '2027-01-15',
    });
  });
});
