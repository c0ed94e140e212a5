import type { Task } from '../../api/types';
import { getInstantInZone } from './recurrence';

const REMINDER_LEAD_MS = 60 * 60 * 1000;
const MORNING_TIME = '08:00';
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 50;

/** An hour before a due time, or the morning of a due date without one. */
function getReminderTime({ schedule, due_at }: Task): number {
  return schedule.due_time === null
    ? Date.parse(getInstantInZone(schedule.due_date, MORNING_TIME, schedule.time_zone))
    : Date.parse(due_at) - REMINDER_LEAD_MS;
}

/** Returns the earliest reminders of `openTasks` that are still to come. */
export function planReminders(openTasks: Task[], nowMs: number): { task: Task; fireAt: number }[] {
  return openTasks
    .map(task => ({ task, fireAt: getReminderTime(task) }))
    .filter(({ fireAt }) => fireAt > nowMs)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
