import { buildNewTask, buildSchedule, DAILY } from '../../../test/support/tasks';
import { cleanTaskFields, validateTask } from './validation';

it.each([
  [{ title: ' ' }, { title: 'titleMissing' }],
  [{ title: 'x'.repeat(301) }, { title: 'titleTooLong' }],
  [{ schedule: buildSchedule('2100-01-01') }, { due_date: 'dateOutOfRange' }],
  [{ schedule: buildSchedule('2027-02-30') }, { due_date: 'dateOutOfRange' }],
  [
    { schedule: buildSchedule('2027-01-11', { start_date: '2027-01-12' }) },
    { start_date: 'startAfterDue' },
  ],
  [{ repeat: { ...DAILY, weekdays: [] } }, { weekdays: 'weekdaysMissing' }],
  [{ repeat: { ...DAILY, end_date: '2027-01-10' } }, { end_date: 'endBeforeDue' }],
  [{ steps: Array(201).fill('Step') }, { checklist: 'tooManySteps' }],
  [{ repeat: DAILY, steps: ['Compact'] }, {}],
])('validates case %#', (fields, expected) => {
  expect(validateTask(buildNewTask(fields))).toEqual(expected);
});

it('drops the blank lines of a checklist', () => {
  const { checklist } = cleanTaskFields(buildNewTask({ steps: [' Compact ', ' '] }));
  expect(checklist.map(line => line.text)).toEqual(['Compact']);
});
