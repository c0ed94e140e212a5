import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

const TIME_ZONE = 'Europe/Madrid';

/** Returns the date `dayOffset` days from today, in the zone of the test browsers. */
export function getDate(dayOffset: number): string {
  return moment.tz(TIME_ZONE).add(dayOffset, 'days').format('YYYY-MM-DD');
}

export function buildTaskFields(logbook, assignee, options = {}) {
  const { dueOffset = 0, startOffset = null, dueTime = null, steps = [], ...fields } = options;
  return {
    logbook_id: logbook.id,
    title: 'Grade the haul road',
    instructions: '',
    assignee_id: assignee?.id ?? null,
    schedule: {
      start_date: startOffset === null ? null : getDate(startOffset),
      due_date: getDate(dueOffset),
      due_time: dueTime,
      time_zone: TIME_ZONE,
    },
    repeat: null,
    checklist: steps.map(text => ({ id: randomUUID(), text })),
    ...fields,
  };
}

export function createTask(admin, logbook, assignee, options = {}) {
  return admin.applyChange('task', 'create_task', buildTaskFields(logbook, assignee, options));
}
