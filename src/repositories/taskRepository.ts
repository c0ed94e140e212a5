/** Reads tasks with the predicted effect of unsynced progress entries and skips on top. */
import type { ChangeOf, Task, Workspace } from '../api/types';
import type { SqlValue } from '../database/connection';
import type { SqlReader } from '../database/Database';
import { predictSeries } from '../domain/tasks/prediction';
import { isOpen } from '../domain/tasks/status';
import { selectRecords, type Local } from './recordRepository';
import { listWorkspaces } from './workspaceRepository';

/** The tables whose writes can change what this module returns. */
export const TASK_TABLES = ['tasks', 'entries', 'outbox'];

/** The value of `useWorkspace()` is one. */
export interface TaskScope {
  database: SqlReader;
  workspace: Pick<Workspace, 'id'>;
  userId: string;
}

export interface TaskFilter {
  /** Null selects unassigned tasks. */
  assigneeId?: string | null;
  logbookId?: string;
}

export function matchesTaskFilter(task: Task, { assigneeId, logbookId }: TaskFilter): boolean {
  return (
    (assigneeId === undefined || task.assignee_id === assigneeId) &&
    (logbookId === undefined || task.logbook_id === logbookId)
  );
}

/**
 * The server stamps a task after the entry that changed it, so an entry that is newer than its
 * task has been pushed, and the task's new copy has not been pulled yet.
 */
const UNREFLECTED_ENTRIES = `
  INDEXED BY progress_by_editor
  LEFT JOIN tasks AS linked ON linked.id = entries.task_id AND linked.workspace_id = entries.workspace_id
  WHERE entries.task_id IS NOT NULL AND entries.workspace_id = ? AND entries.editor_id = ?
    AND entries.sync_state <> 'rejected'
    AND (linked.id IS NULL OR entries.sync_state <> 'synced' OR entries.changed_at > linked.changed_at)`;

async function predictTasks({ database, workspace, userId }: TaskScope): Promise<Local<'task'>[]> {
  const entries = await selectRecords(
    database,
    'entry',
    `${UNREFLECTED_ENTRIES} ORDER BY entries.edited_at`,
    [workspace.id, userId],
  );
  const changeRows = await database.query<{ change: string }>(
    `SELECT change FROM outbox
     WHERE workspace_id = ? AND entity_type = 'task' AND state <> 'rejected' ORDER BY sequence`,
    [workspace.id],
  );
  if (entries.length === 0 && changeRows.length === 0) {
    return [];
  }
  const affectedTasks = await selectRecords(
    database,
    'task',
    `WHERE workspace_id = ? AND (sync_state <> 'synced' OR id IN (SELECT entries.task_id FROM entries ${UNREFLECTED_ENTRIES}))`,
    [workspace.id, workspace.id, userId],
  );
  const changes = changeRows.map(row => JSON.parse(row.change) as ChangeOf<'task'>);
  const predictions = new Map<string, Local<'task'>>();
  for (const storedTask of affectedTasks) {
    const [task = storedTask, ...successors] = predictSeries(storedTask, {
      userId,
      entries,
      changes,
    });
    predictions.set(task.id, { ...task, syncState: storedTask.syncState });
    // A stored task of the same ID is the real successor, whichever of the two is read first.
    successors
      .filter(successor => !predictions.has(successor.id))
      .forEach(successor => predictions.set(successor.id, { ...successor, syncState: 'pending' }));
  }
  return [...predictions.values()];
}

/** `clause` selects among the stored tasks what `matches` selects among the predicted ones. */
async function selectTasks(
  scope: TaskScope,
  clause: string,
  parameters: SqlValue[],
  matches: (task: Task) => boolean,
): Promise<Local<'task'>[]> {
  const predictedTasks = await predictTasks(scope);
  const predictedIds = new Set(predictedTasks.map(task => task.id));
  const storedTasks = await selectRecords(
    scope.database,
    'task',
    `WHERE workspace_id = ? AND ${clause}`,
    [scope.workspace.id, ...parameters],
  );
  return [
    ...storedTasks.filter(task => !predictedIds.has(task.id)),
    ...predictedTasks.filter(matches),
  ];
}

function compareByDueTime(first: Task, second: Task): number {
  return first.due_at + first.title < second.due_at + second.title ? -1 : 1;
}

export async function getTask(scope: TaskScope, id: string): Promise<Local<'task'> | null> {
  const [task] = await selectTasks(scope, 'id = ?', [id], candidate => candidate.id === id);
  return task ?? null;
}

/** Returns the open tasks, earliest due first. */
export async function listOpenTasks(scope: TaskScope): Promise<Local<'task'>[]> {
  const tasks = await selectTasks(scope, "status IN ('open', 'in_progress')", [], isOpen);
  return tasks.sort(compareByDueTime);
}

/** Returns the done tasks that were due from `firstDate` to `lastDate`, earliest first. */
export async function listDoneTasksDueBetween(
  scope: TaskScope,
  firstDate: string,
  lastDate: string,
): Promise<Local<'task'>[]> {
  const tasks = await selectTasks(
    scope,
    "status = 'done' AND due_date BETWEEN ? AND ?",
    [firstDate, lastDate],
    ({ status, schedule }) =>
      status === 'done' && schedule.due_date >= firstDate && schedule.due_date <= lastDate,
  );
  return tasks.sort(compareByDueTime);
}

/** Returns the last `limit` tasks to get `status`, newest first, and any that are predicted to. */
export async function listClosedTasks(
  scope: TaskScope,
  status: 'done' | 'cancelled',
  filter: TaskFilter,
  limit: number,
): Promise<Local<'task'>[]> {
  const conditions = ['status = ?'];
  const parameters: SqlValue[] = [status];
  if (filter.assigneeId !== undefined) {
    conditions.push("IFNULL(assignee_id, '') = ?");
    parameters.push(filter.assigneeId ?? '');
  }
  if (filter.logbookId !== undefined) {
    conditions.push('logbook_id = ?');
    parameters.push(filter.logbookId);
  }
  const tasks = await selectTasks(
    scope,
    `${conditions.join(' AND ')} ORDER BY closed_at DESC LIMIT CAST(? AS INTEGER)`,
    [...parameters, limit],
    task => task.status === status && matchesTaskFilter(task, filter),
  );
  return tasks.sort((first, second) =>
    String(first.closed_at) > String(second.closed_at) ? -1 : 1,
  );
}

/** Returns the entries that report on the task, newest first. */
export function listProgressEntries(
  { database, workspace }: TaskScope,
  taskId: string,
): Promise<Local<'entry'>[]> {
  return selectRecords(
    database,
    'entry',
    `INDEXED BY entries_by_task
     WHERE task_id = ? AND workspace_id = ? AND is_deleted = 0 ORDER BY local_timestamp DESC`,
    [taskId, workspace.id],
  );
}

/** Returns the workspace that holds the task, for a link that names none. */
export async function findTaskWorkspaceId(reader: SqlReader, id: string): Promise<string | null> {
  const [row] = await reader.query<{ workspace_id: string }>(
    'SELECT workspace_id FROM tasks WHERE id = ?',
    [id],
  );
  return row?.workspace_id ?? null;
}

/** Returns the open tasks of `userId` in every workspace on the device. */
export async function listAssignedTasks(database: SqlReader, userId: string): Promise<Task[]> {
  const tasks: Task[] = [];
  for (const workspace of await listWorkspaces(database)) {
    const workspaceTasks = await selectTasks(
      { database, workspace, userId },
      "status IN ('open', 'in_progress') AND assignee_id = ?",
      [userId],
      task => isOpen(task) && task.assignee_id === userId,
    );
    tasks.push(...workspaceTasks);
  }
  return tasks;
}
