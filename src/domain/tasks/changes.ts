/** Predicts the effect of a pending change on a task. The server has the last word. */
import type { ChangeOf, Schemas, Task } from '../../api/types';
import { applyFieldEdits } from '../fieldEdits';
import { mergeChecklist, UNCHECKED } from './checklist';
import { getDueAt } from './recurrence';
import { isOpen, listCompletingEntryIds, updateStatus } from './status';
import type { NewTask, TaskFields } from './types';

export function buildTask(
  fields: NewTask,
  origin: Pick<Task, 'id' | 'creator_id' | 'created_at'>,
): Task {
  return {
    ...fields,
    ...origin,
    changed_at: 0,
    due_at: getDueAt(fields.schedule),
    checklist: fields.checklist.map(line => ({ ...line, ...UNCHECKED })),
    status: 'open',
    is_skipped: false,
    closed_at: null,
    successor_id: null,
    last_progress_percent: 0,
    progress_points: [],
    undone_entry_ids: [],
  };
}

export function getTaskFields(task: Task): TaskFields {
  const { title, instructions, assignee_id, schedule, repeat } = task;
  const checklist = task.checklist.map(({ id, text }) => ({ id, text }));
  return { title, instructions, assignee_id, schedule, repeat, checklist };
}

function applyTaskEdits(task: Task, { checklist, ...edits }: Schemas['TaskEdits']): Task {
  const edited = applyFieldEdits(task, edits);
  return {
    ...edited,
    due_at: edits.schedule ? getDueAt(edited.schedule) : task.due_at,
    checklist: checklist
      ? mergeChecklist(task.checklist, checklist.base_value, checklist.new_value)
      : task.checklist,
  };
}

function checkItem(task: Task, change: Schemas['CheckTaskItem'], userId: string): Task {
  const { item_id, is_checked } = change.fields;
  const mark = is_checked
    ? { checked_by_id: userId, checked_at: change.client_created_at }
    : UNCHECKED;
  const checklist = task.checklist.map(item =>
    item.id === item_id && (item.checked_at !== null) !== is_checked ? { ...item, ...mark } : item,
  );
  return { ...task, checklist };
}

function reopenTask(task: Task, entryIds: string[]): Task {
  const undoneIds = new Set([
    ...task.undone_entry_ids,
    ...entryIds,
    ...listCompletingEntryIds(task),
  ]);
  return updateStatus({
    ...task,
    status: 'open',
    is_skipped: false,
    closed_at: null,
    undone_entry_ids: [...undoneIds].sort(),
  });
}

export function applyTaskChange(
  task: Task | null,
  change: ChangeOf<'task'>,
  userId: string,
): Task | null {
  if (change.operation === 'create_task') {
    const origin = {
      id: change.entity_id,
      creator_id: userId,
      created_at: change.client_created_at,
    };
    return task ?? buildTask(change.fields, origin);
  }
  if (task === null) {
    return null;
  }
  switch (change.operation) {
    case 'update_task':
      return applyTaskEdits(task, change.fields);
    case 'check_task_item':
      return checkItem(task, change, userId);
    case 'skip_task':
    case 'cancel_task': {
      const isSkipped = change.operation === 'skip_task';
      return isOpen(task)
        ? {
            ...task,
            status: 'cancelled',
            is_skipped: isSkipped,
            closed_at: change.client_created_at,
          }
        : task;
    }
    case 'end_task_series':
      return { ...task, repeat: null };
    case 'reopen_task':
      return reopenTask(task, change.fields.undone_entry_ids);
  }
}
