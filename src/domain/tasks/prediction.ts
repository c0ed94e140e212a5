/**
 * Predicts what the server will make of this device's unsynced work: the status that progress
 * entries set, and the occurrences that follow, under the IDs that the server will give them.
 */
import type { ChangeOf, Entry, Task } from '../../api/types';
import { applyTaskChange, buildTask, getTaskFields } from './changes';
import { getNextSchedule, getSuccessorId } from './recurrence';
import { updateStatus } from './status';

export interface UnsyncedWork {
  userId: string;
  /** The progress entries that their task's server copy does not reflect yet. */
  entries: Entry[];
  /** The pending task changes, in order. */
  changes: ChangeOf<'task'>[];
}

function applyEntry(task: Task, entry: Entry): Task {
  const points = task.progress_points.filter(point => point.entry_id !== entry.id);
  const isNewEntry = points.length === task.progress_points.length;
  if (isNewEntry && task.status === 'cancelled') {
    return task;
  }
  const { progress, occurred } = entry.content;
  if (progress && entry.deleted_at === null) {
    points.push({ entry_id: entry.id, at: occurred.at, percent: progress.percent });
  }
  return updateStatus({ ...task, progress_points: points });
}

function predictSuccessor(task: Task, work: UnsyncedWork): Task | null {
  const continuesSeries = task.status === 'done' || task.is_skipped;
  if (!continuesSeries || !task.repeat || !task.closed_at || task.successor_id) {
    return null;
  }
  const schedule = getNextSchedule(task.schedule, task.repeat, task.closed_at);
  if (!schedule) {
    return null;
  }
  const successor = buildTask(
    { ...getTaskFields(task), logbook_id: task.logbook_id, schedule },
    { id: getSuccessorId(task.id), creator_id: task.creator_id, created_at: task.closed_at },
  );
  return work.changes
    .filter(change => change.entity_id === successor.id)
    .reduce<Task | null>(
      (result, change) => applyTaskChange(result, change, work.userId),
      successor,
    );
}

/** Returns `storedTask` after `work`, followed by each occurrence that the work spawns. */
export function predictSeries(storedTask: Task, work: UnsyncedWork): Task[] {
  const task = work.entries
    .filter(entry => entry.content.progress?.task_id === storedTask.id)
    .reduce(applyEntry, storedTask);
  const successor = predictSuccessor(task, work);
  return successor
    ? [{ ...task, successor_id: successor.id }, ...predictSeries(successor, work)]
    : [task];
}
