import { v4 as uuidv4 } from 'uuid';

import type { Task } from '../api/types';
import { AppError } from '../domain/errors';
import { getFieldEdits } from '../domain/fieldEdits';
import { getTaskFields } from '../domain/tasks/changes';
import { moveSchedule } from '../domain/tasks/recurrence';
import { listCompletingEntryIds } from '../domain/tasks/status';
import type { NewTask, TaskFields } from '../domain/tasks/types';
import { cleanTaskFields, validateTask } from '../domain/tasks/validation';
import { commitChanges, type ChangeRequest } from '../sync/commitChanges';
import { requirePermission, type ChangeContext } from './context';

/** Members work on their own tasks, and admins on any. */
export function requireTaskAccess(context: ChangeContext, task: Task): void {
  requirePermission(context, 'work_on_tasks');
  if (task.assignee_id !== context.userId) {
    requirePermission(context, 'manage_tasks');
  }
}

function parseTaskFields<Fields extends TaskFields>(fields: Fields): Fields {
  const cleanFields = cleanTaskFields(fields);
  const issues = Object.values(validateTask(cleanFields));
  if (issues.length > 0) {
    throw new AppError('invalid_input', `The task is invalid: ${issues.join(', ')}.`);
  }
  return cleanFields;
}

async function commitAsAdmin(context: ChangeContext, requests: ChangeRequest[]): Promise<void> {
  requirePermission(context, 'manage_tasks');
  if (requests.length > 0) {
    await commitChanges(context, requests);
  }
}

/** Returns no request where `newValues` changes nothing. */
function buildUpdate(task: Task, newValues: Partial<TaskFields>): ChangeRequest[] {
  const baseValues = getTaskFields(task);
  const fields = getFieldEdits<TaskFields>(baseValues, { ...baseValues, ...newValues });
  return Object.keys(fields).length > 0
    ? [{ entity_type: 'task', entity_id: task.id, operation: 'update_task', fields }]
    : [];
}

/** Returns the new task's ID. */
export async function createTask(context: ChangeContext, newTask: NewTask): Promise<string> {
  const id = uuidv4();
  await commitAsAdmin(context, [
    {
      entity_type: 'task',
      entity_id: id,
      operation: 'create_task',
      fields: parseTaskFields(newTask),
    },
  ]);
  return id;
}

/** `task` is the copy that the form showed when it opened. */
export async function updateTask(
  context: ChangeContext,
  task: Task,
  fields: TaskFields,
): Promise<void> {
  await commitAsAdmin(context, buildUpdate(task, parseTaskFields(fields)));
}

export function reassignTasks(
  context: ChangeContext,
  tasks: Task[],
  assigneeId: string | null,
): Promise<void> {
  return commitAsAdmin(
    context,
    tasks.flatMap(task => buildUpdate(task, { assignee_id: assigneeId })),
  );
}

/** Moves these occurrences only. A series keeps its weekdays. */
export async function rescheduleTasks(
  context: ChangeContext,
  tasks: Task[],
  dueDate: string,
): Promise<void> {
  const requests = tasks.flatMap(task => {
    const schedule = moveSchedule(task.schedule, dueDate);
    parseTaskFields({ ...getTaskFields(task), schedule, repeat: null });
    return buildUpdate(task, { schedule });
  });
  await commitAsAdmin(context, requests);
}

export async function checkTaskItem(
  context: ChangeContext,
  task: Task,
  itemId: string,
  isChecked: boolean,
): Promise<void> {
  requireTaskAccess(context, task);
  const fields = { item_id: itemId, is_checked: isChecked };
  await commitChanges(context, [
    { entity_type: 'task', entity_id: task.id, operation: 'check_task_item', fields },
  ]);
}

export function skipTask(context: ChangeContext, task: Task): Promise<void> {
  return commitAsAdmin(context, [
    { entity_type: 'task', entity_id: task.id, operation: 'skip_task', fields: {} },
  ]);
}

/** Makes `task` the last occurrence. It stays open. */
export function endTaskSeries(context: ChangeContext, task: Task): Promise<void> {
  return commitAsAdmin(context, [
    { entity_type: 'task', entity_id: task.id, operation: 'end_task_series', fields: {} },
  ]);
}

export function cancelTask(context: ChangeContext, task: Task): Promise<void> {
  return commitAsAdmin(context, [
    { entity_type: 'task', entity_id: task.id, operation: 'cancel_task', fields: {} },
  ]);
}

export function reopenTask(context: ChangeContext, task: Task): Promise<void> {
  const fields = { undone_entry_ids: listCompletingEntryIds(task) };
  return commitAsAdmin(context, [
    { entity_type: 'task', entity_id: task.id, operation: 'reopen_task', fields },
  ]);
}
