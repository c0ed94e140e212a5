/** How progress sets a task's status, shared with the server through `contracts/task_progress.json`. */
import type { Task } from '../../api/types';
import type { ProgressPoint } from './types';

export const COMPLETE_PERCENT = 100;

export function isOpen(task: Pick<Task, 'status'>): boolean {
  return task.status === 'open' || task.status === 'in_progress';
}

/** Returns the points that no reopen undid, oldest first. */
export function listCountedPoints(task: Task): ProgressPoint[] {
  return task.progress_points
    .filter(
      point => point.percent < COMPLETE_PERCENT || !task.undone_entry_ids.includes(point.entry_id),
    )
    .sort((first, second) => (first.at + first.entry_id < second.at + second.entry_id ? -1 : 1));
}

export function listCompletingEntryIds(task: Task): string[] {
  return listCountedPoints(task)
    .filter(point => point.percent === COMPLETE_PERCENT)
    .map(point => point.entry_id);
}

/** Derives the percentage from the points, and the status too unless the task is closed. */
export function updateStatus(task: Task): Task {
  const points = listCountedPoints(task);
  const percent = points.at(-1)?.percent ?? 0;
  const updated = { ...task, last_progress_percent: percent };
  if (!isOpen(task)) {
    return updated;
  }
  const completion = points.find(point => point.percent === COMPLETE_PERCENT);
  if (completion) {
    return { ...updated, status: 'done', closed_at: completion.at };
  }
  return { ...updated, status: percent > 0 ? 'in_progress' : 'open' };
}
