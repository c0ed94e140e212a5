import { randomUUID } from 'node:crypto';

import { buildTask as buildFromFields } from '../../src/domain/tasks/changes';
import { CREATED_AT, LOGBOOK_ID, TEAMMATE_ID, USER_ID } from './records';

export const DAILY = { frequency: 'daily', weekdays: [1, 2, 3, 4, 5, 6, 7], end_date: null };

export function buildSchedule(dueDate = '2027-01-11', fields = {}) {
  return { start_date: null, due_date: dueDate, due_time: null, time_zone: 'UTC', ...fields };
}

export function buildNewTask({ steps = [], ...fields } = {}) {
  return {
    logbook_id: LOGBOOK_ID,
    title: 'Grade the haul road',
    instructions: '',
    assignee_id: USER_ID,
    schedule: buildSchedule(),
    repeat: null,
    checklist: steps.map(text => ({ id: randomUUID(), text })),
    ...fields,
  };
}

/** A task as the server sends it. */
export function buildTask({ steps = [], ...fields } = {}) {
  const origin = { id: randomUUID(), creator_id: TEAMMATE_ID, created_at: CREATED_AT };
  return {
    ...buildFromFields(buildNewTask({ steps, ...fields }), origin),
    changed_at: 1,
    ...fields,
  };
}
