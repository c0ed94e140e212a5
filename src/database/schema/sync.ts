import { createRecordTable } from './recordTable';

export const SYNC_SCHEMA = [
  createRecordTable('media', [
    'entry_id TEXT',
    'logbook_id TEXT',
    'type TEXT NOT NULL',
    'is_uploaded INTEGER NOT NULL',
    'search_text TEXT NOT NULL',
  ]),
  'CREATE INDEX media_by_entry ON media (entry_id)',

  // `snapshot` is the record as the user saw it, which outlives the user's access to the record.
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    change_id TEXT NOT NULL,
    workspace_id TEXT NOT NULL,
    entity_type TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    state TEXT NOT NULL,
    error TEXT,
    change TEXT NOT NULL,
    snapshot TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_by_entity ON outbox (entity_id)',

  // The last server copy of each record that has changes in the outbox.
  `CREATE TABLE server_copies (
    id TEXT NOT NULL,
    workspace_id TEXT NOT NULL,
    entity_type TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (id, workspace_id, entity_type)
  )`,

  'CREATE TABLE pull_cursors (workspace_id TEXT PRIMARY KEY, data TEXT NOT NULL)',

  // The server copies that a pull from the start has not returned yet.
  `CREATE TABLE stale_records (
    id TEXT NOT NULL,
    workspace_id TEXT NOT NULL,
    entity_type TEXT NOT NULL,
    PRIMARY KEY (id, workspace_id, entity_type)
  )`,

  // Edits that arrived after someone deleted their entry. The server keeps them in History.
  `CREATE TABLE deletion_notices (
    entry_id TEXT PRIMARY KEY,
    workspace_id TEXT NOT NULL,
    data TEXT NOT NULL
  )`,

  // `change_id` names the change that the server must accept first. It is null from then on.
  `CREATE TABLE uploads (
    media_id TEXT PRIMARY KEY,
    workspace_id TEXT NOT NULL,
    entity_type TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    change_id TEXT,
    reference TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    uploaded_bytes INTEGER NOT NULL,
    state TEXT NOT NULL,
    error TEXT
  )`,
  'CREATE INDEX uploads_by_entity ON uploads (entity_id)',

  `CREATE TABLE local_files (
    media_id TEXT NOT NULL,
    variant TEXT NOT NULL,
    name TEXT NOT NULL,
    state TEXT NOT NULL,
    created_at TEXT NOT NULL,
    PRIMARY KEY (media_id, variant)
  )`,
];
