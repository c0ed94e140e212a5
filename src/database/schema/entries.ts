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
    'supplier_key TEXT',
    // The normalised name of the item or of the person.
    'subject_key TEXT',
    'unit_key TEXT',
    'signed_quantity TEXT',
    'search_text TEXT NOT NULL',
  ]),
  // It also covers the entry count and the last activity, so that neither reads a table row.
  `CREATE INDEX entries_by_logbook
    ON entries (logbook_id, workspace_id, is_deleted, local_timestamp, id, edited_at)`,
  // A search of all logbooks reads in this order, and so stops at its first full page.
  // With the text in the index, a scan for a rare word reads no table row but its matches.
  `CREATE INDEX entries_by_time
    ON entries (workspace_id, local_timestamp, id, is_deleted, search_text) WHERE is_deleted = 0`,
  `CREATE INDEX entries_by_currency
    ON entries (logbook_id, workspace_id, is_deleted, currency, amount_direction, amount_cents)
    WHERE currency IS NOT NULL`,
  `CREATE INDEX entries_by_supplier
    ON entries (supplier_key, workspace_id, is_deleted, local_timestamp)
    WHERE supplier_key IS NOT NULL`,
  `CREATE INDEX entries_by_subject
    ON entries (
      kind, subject_key, unit_key, workspace_id, logbook_id, is_deleted, local_timestamp, id,
      signed_quantity
    )
    WHERE subject_key IS NOT NULL`,
  'CREATE INDEX entries_by_task ON entries (task_id) WHERE task_id IS NOT NULL',
  "CREATE INDEX entries_unsynced ON entries (workspace_id) WHERE sync_state <> 'synced'",
  `CREATE TABLE drafts (
    id TEXT NOT NULL,
    workspace_id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (id, workspace_id)
  )`,
];
