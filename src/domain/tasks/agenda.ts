/** Where open tasks fall in time. A task's day is its own due date, for every reader. */
import type { Task } from '../../api/types';
import { addDays, getInstantInZone, getIsoWeekday, getNextSchedule } from './recurrence';
import { COMPLETE_PERCENT, isOpen } from './status';

export const DUE_GROUPS = ['overdue', 'today', 'upcoming'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

/** The present, as an instant and as the device's date. */
export interface Now {
  instant: string;
  date: string;
}

export function isOverdue(task: Task, now: Now): boolean {
  return isOpen(task) && task.due_at < now.instant;
}

export function getDueGroup(task: Task, now: Now): DueGroup {
  if (isOverdue(task, now)) {
    return 'overdue';
  }
  return task.schedule.due_date <= now.date ? 'today' : 'upcoming';
}

export function groupOpenTasks<Item extends Task>(
  tasks: Item[],
  now: Now,
): Record<DueGroup, Item[]> {
  const groups: Record<DueGroup, Item[]> = { overdue: [], today: [], upcoming: [] };
  tasks.forEach(task => groups[getDueGroup(task, now)].push(task));
  return groups;
}

/** Returns when the planned work starts, or null for a task without a start date. */
export function getStartAt({ schedule }: Task): string | null {
  return schedule.start_date && getInstantInZone(schedule.start_date, '00:00', schedule.time_zone);
}

/** Planned progress grows evenly from the start to the due time. */
export function getPlannedPercent(task: Task, instant: string): number | null {
  const startAt = getStartAt(task);
  if (startAt === null) {
    return null;
  }
  const plannedMs = Math.max(Date.parse(task.due_at) - Date.parse(startAt), 1);
  const fraction = (Date.parse(instant) - Date.parse(startAt)) / plannedMs;
  return Math.round(Math.min(Math.max(fraction, 0), 1) * COMPLETE_PERCENT);
}

export function getWeekStart(date: string): string {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

export interface AgendaItem {
  task: Task;
  /** True for a later occurrence of `task`, which exists only once `task` is closed. */
  isProjected: boolean;
}

export interface PersonWeek {
  assigneeId: string | null;
  /** The items of each day, Monday first. */
  days: AgendaItem[][];
  /** Every overdue task, also from before this week. */
  overdueTasks: Task[];
}

/** Returns the dates of `weekDates` on which the series of an open `task` will fall due again. */
function listProjectedDates(task: Task, weekDates: string[], now: Now): string[] {
  const { repeat } = task;
  if (!repeat || !isOpen(task) || task.successor_id) {
    return [];
  }
  const next = getNextSchedule(task.schedule, repeat, now.instant);
  return weekDates.filter(
    date =>
      next !== null &&
      date >= next.due_date &&
      date <= (repeat.end_date ?? date) &&
      repeat.weekdays.includes(getIsoWeekday(date)),
  );
}

function createEmptyWeek(assigneeId: string | null): PersonWeek {
  return { assigneeId, days: Array.from({ length: 7 }, () => []), overdueTasks: [] };
}

/** Returns the week of each assignee who has work in it, or overdue work. */
export function buildWeek(
  tasks: Task[],
  weekStart: string,
  now: Now,
): Map<string | null, PersonWeek> {
  const weekDates = listWeekDates(weekStart);
  const weeks = new Map<string | null, PersonWeek>();
  function getWeek(assigneeId: string | null): PersonWeek {
    const week = weeks.get(assigneeId) ?? createEmptyWeek(assigneeId);
    weeks.set(assigneeId, week);
    return week;
  }
  function addItem(date: string, item: AgendaItem): void {
    if (weekDates.includes(date)) {
      getWeek(item.task.assignee_id).days[weekDates.indexOf(date)]?.push(item);
    }
  }

  for (const task of tasks) {
    addItem(task.schedule.due_date, { task, isProjected: false });
    for (const date of listProjectedDates(task, weekDates, now)) {
      addItem(date, { task, isProjected: true });
    }
    if (isOverdue(task, now)) {
      getWeek(task.assignee_id).overdueTasks.push(task);
    }
  }
  return weeks;
}

/** Returns unassigned work first, then each of `memberIds`, also those who are free, then former members. */
export function listWeekRows(
  weeks: Map<string | null, PersonWeek>,
  memberIds: string[],
): PersonWeek[] {
  const assigneeIds = new Set([...(weeks.has(null) ? [null] : []), ...memberIds, ...weeks.keys()]);
  return [...assigneeIds].map(assigneeId => weeks.get(assigneeId) ?? createEmptyWeek(assigneeId));
}

export function countDayItems(rows: PersonWeek[], dayIndex: number): number {
  return rows.reduce((count, row) => count + (row.days[dayIndex]?.length ?? 0), 0);
}
