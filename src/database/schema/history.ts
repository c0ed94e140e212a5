import { createRecordTable } from './recordTable';

export const HISTORY_SCHEMA = [
  createRecordTable('conflicts', ['entry_id TEXT NOT NULL']),
  'CREATE INDEX conflicts_by_entry ON conflicts (entry_id)',
  `CREATE TABLE entry_versions (
    id TEXT PRIMARY KEY,
    workspace_id TEXT NOT NULL,
    entry_id TEXT NOT NULL,
    data TEXT NOT NULL
  )`,
  'CREATE INDEX entry_versions_by_entry ON entry_versions (entry_id)',
];
