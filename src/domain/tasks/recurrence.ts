/** Due times and repeats, shared with the server through `contracts/recurrence.json`. */
import moment from 'moment-timezone';
import { v5 as uuidv5 } from 'uuid';

import type { TaskRepeat, TaskSchedule } from './types';

export const EARLIEST_TASK_DATE = '2000-01-01';
export const LATEST_TASK_DATE = '2099-12-31';

const END_OF_DAY = '23:59:59.999';
const DAY_MS = 24 * 60 * 60 * 1000;

/** Dates are `YYYY-MM-DD` strings, which compare in calendar order. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

/** Monday is 1. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getDateInZone(instant: string | number, timeZone: string): string {
  return moment.tz(instant, timeZone).format('YYYY-MM-DD');
}

/** A time that daylight saving skips moves forward; a time that it repeats is the first one. */
export function getInstantInZone(date: string, time: string, timeZone: string): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

export function getDueAt({ due_date, due_time, time_zone }: TaskSchedule): string {
  return getInstantInZone(due_date, due_time ?? END_OF_DAY, time_zone);
}

/** Moves the start date by as many days as the due date. */
export function moveSchedule(schedule: TaskSchedule, dueDate: string): TaskSchedule {
  const dayCount = countDaysBetween(schedule.due_date, dueDate);
  const startDate = schedule.start_date && addDays(schedule.start_date, dayCount);
  return { ...schedule, start_date: startDate, due_date: dueDate };
}

/** Returns the first occurrence after both `schedule` and `closedAt`, or null if the series ends. */
export function getNextSchedule(
  schedule: TaskSchedule,
  repeat: TaskRepeat,
  closedAt: string,
): TaskSchedule | null {
  const dayAfterDue = addDays(schedule.due_date, 1);
  const closedDate = getDateInZone(closedAt, schedule.time_zone);
  let dueDate = closedDate > dayAfterDue ? closedDate : dayAfterDue;
  while (dueDate <= (repeat.end_date ?? LATEST_TASK_DATE)) {
    const candidate = moveSchedule(schedule, dueDate);
    if (repeat.weekdays.includes(getIsoWeekday(dueDate)) && getDueAt(candidate) > closedAt) {
      return candidate;
    }
    dueDate = addDays(dueDate, 1);
  }
  return null;
}

export function getSuccessorId(taskId: string): string {
  return uuidv5('successor', taskId);
}
