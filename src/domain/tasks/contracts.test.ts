import checklistCases from '../../../contracts/checklist.json';
import recurrence from '../../../contracts/recurrence.json';
import progressCases from '../../../contracts/task_progress.json';
import { mergeChecklist } from './checklist';
import { getDueAt, getNextSchedule, getSuccessorId } from './recurrence';
import { updateStatus } from './status';

it.each(recurrence.due_times)('due time: $name', ({ schedule, expected }) => {
  expect(getDueAt(schedule)).toBe(expected);
});

it.each(recurrence.successors)('next schedule: $name', testCase => {
  const schedule = getNextSchedule(testCase.schedule, testCase.repeat, testCase.closed_at);
  expect(schedule).toEqual(testCase.expected_schedule);
  expect(schedule && getDueAt(schedule)).toBe(testCase.expected_due_at);
});

it.each(recurrence.successor_ids)('successor ID: $name', ({ task_id, expected }) => {
  expect(getSuccessorId(task_id)).toBe(expected);
});

it.each(progressCases)('status: $name', ({ task, expected }) => {
  expect(updateStatus(task)).toMatchObject(expected);
});

it.each(checklistCases)('checklist: $name', ({ items, base_lines, new_lines, expected }) => {
  expect(mergeChecklist(items, base_lines, new_lines)).toEqual(expected);
});
