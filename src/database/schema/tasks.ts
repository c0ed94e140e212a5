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
];
