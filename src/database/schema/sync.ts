import { createRecordTable } from './recordTable';

export const SYNC_SCHEMA = [
  createRecordTable('media', ['entry_id TEXT', 'search_text TEXT NOT NULL']),
  'CREATE INDEX media_by_entry ON media (entry_id)',
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    workspace_id TEXT NOT NULL,
    entity_type TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    change TEXT NOT NULL
  )`,
];
