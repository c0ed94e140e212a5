/** A task's schedule in the user's words. A component that calls these also calls `useTranslation`. */
import { t } from 'i18next';
import moment from 'moment';

import type { Task } from '../api/types';
import { countDaysBetween } from '../domain/tasks/recurrence';
import type { TaskRepeat, TaskSchedule } from '../domain/tasks/types';
import { capitalize, formatDate, formatDay, formatTime } from './format';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

export function formatPercent(percent: number): string {
  return t('tasks.percent', { percent });
}

/** `Mon`, or `Monday`. */
export function formatWeekday(isoWeekday: number, pattern: 'ddd' | 'dddd' = 'ddd'): string {
  return capitalize(moment().isoWeekday(isoWeekday).format(pattern).replace('.', ''));
}

/** `Thu 14`. */
export function formatShortDay(date: string): string {
  return `${formatWeekday(moment(date).isoWeekday())} ${moment(date).date()}`;
}

/** `4 – 10 Jan`. */
export function formatDateRange(firstDate: string, lastDate: string): string {
  if (firstDate === lastDate) {
    return formatDate(lastDate);
  }
  const isSameMonth = moment(firstDate).isSame(lastDate, 'month');
  return `${isSameMonth ? moment(firstDate).date() : formatDate(firstDate)} – ${formatDate(lastDate)}`;
}

/** `Yesterday`, `17:00` for today, or `Thu 14, 17:00`. */
export function formatDue({ due_date, due_time }: TaskSchedule, today: string): string {
  const dayOffset = countDaysBetween(today, due_date);
  if (dayOffset === 0 && due_time) {
    return due_time;
  }
  const day = dayOffset > 1 && dayOffset < 7 ? formatShortDay(due_date) : formatDay(due_date);
  return due_time && dayOffset > 0 ? `${day}, ${due_time}` : day;
}

export function formatClosedStatus(task: Task): string {
  if (task.status === 'done') {
    return t('tasks.status.done');
  }
  return task.is_skipped ? t('tasks.status.skipped') : t('tasks.status.cancelled');
}

function formatRepeatDays({ frequency, weekdays }: TaskRepeat): string {
  if (weekdays.length === ISO_WEEKDAYS.length) {
    return t('tasks.repeat.everyDay');
  }
  const sortedWeekdays = [...weekdays].sort();
  if (frequency === 'weekly') {
    const names = sortedWeekdays.map(weekday => moment().isoWeekday(weekday).format('dddd'));
    return t('tasks.repeat.everyWeek', { weekday: names.join(', ') });
  }
  return sortedWeekdays.join() === WORKING_WEEKDAYS.join()
    ? t('tasks.repeat.workingDays')
    : sortedWeekdays.map(weekday => formatWeekday(weekday)).join(', ');
}

/** `Every Friday, until 26 Mar`. */
export function formatRepeat(repeat: TaskRepeat): string {
  const days = formatRepeatDays(repeat);
  return repeat.end_date
    ? t('tasks.repeat.until', { days, date: formatDate(repeat.end_date) })
    : days;
}

/** Names the task's time zone where its clock differs from this device's. */
export function formatForeignZone(schedule: TaskSchedule, dueAt: string): string | undefined {
  const deviceTime = moment(dueAt).format('YYYY-MM-DD HH:mm');
  if (deviceTime === `${schedule.due_date} ${schedule.due_time ?? '23:59'}`) {
    return undefined;
  }
  return t('tasks.zoneTime', { city: schedule.time_zone.split('/').at(-1)?.replace(/_/g, ' ') });
}

/** The time for today, the weekday within the past week, and the date before that. */
export function formatRecentTime(instant: string): string {
  const dayCount = moment().startOf('day').diff(moment(instant).startOf('day'), 'days');
  if (dayCount === 0) {
    return formatTime(instant);
  }
  return dayCount > 0 && dayCount < 7
    ? formatWeekday(moment(instant).isoWeekday())
    : formatDate(instant);
}
