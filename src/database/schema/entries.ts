import { createRecordTable } from './recordTable';

export const ENTRY_SCHEMA = [
  createRecordTable('logbooks'),
  createRecordTable('tags'),
  createRecordTable('entries', [
    'logbook_id TEXT NOT NULL',
    'is_deleted INTEGER NOT NULL',
    'is_locked INTEGER NOT NULL',
    'local_timestamp TEXT NOT NULL',
    'edited_at TEXT NOT NULL',
    'editor_id TEXT NOT NULL',
    'kind TEXT NOT NULL',
    'responsible_id TEXT',
    'task_id TEXT',
    'tag_ids TEXT NOT NULL',
    'amount_cents INTEGER',
    'amount_direction TEXT',
    'currency TEXT',
    'supplier_key TEXT NOT NULL',
    'search_text TEXT NOT NULL',
  ]),
  'CREATE INDEX entries_by_logbook ON entries (logbook_id, is_deleted, local_timestamp, id)',
  'CREATE INDEX entries_by_task ON entries (task_id) WHERE task_id IS NOT NULL',
];
