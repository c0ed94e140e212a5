import { createRecordTable } from './recordTable';

export const TASK_SCHEMA = [
  createRecordTable('tasks', [
    'logbook_id TEXT NOT NULL',
    'assignee_id TEXT',
    'status TEXT NOT NULL',
    'due_date TEXT NOT NULL',
    'closed_at TEXT',
  ]),
  'CREATE INDEX tasks_by_status ON tasks (workspace_id, status, closed_at)',
  // Finds the user's progress that a task does not reflect yet, without reading entries' rows.
  `CREATE INDEX progress_by_editor ON entries (workspace_id, editor_id, task_id, sync_state, changed_at)
    WHERE task_id IS NOT NULL`,
];
