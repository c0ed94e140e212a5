import { createRecordTable } from './recordTable';

export const TEAM_SCHEMA = [
  createRecordTable('members'),
  createRecordTable('comments', [
    'target_id TEXT NOT NULL',
    'logbook_id TEXT NOT NULL',
    'author_id TEXT NOT NULL',
    'created_at TEXT NOT NULL',
    'search_text TEXT NOT NULL',
  ]),
  'CREATE INDEX comments_by_target ON comments (target_id)',
  'CREATE TABLE read_comments (id TEXT PRIMARY KEY, created_at TEXT NOT NULL)',
  createRecordTable('activities', [
    'logbook_id TEXT',
    'actor_id TEXT NOT NULL',
    'created_at TEXT NOT NULL',
  ]),
  createRecordTable('notifications', [
    'comment_id TEXT',
    'is_read INTEGER NOT NULL',
    'created_at TEXT NOT NULL',
  ]),
  'CREATE INDEX notifications_by_state ON notifications (workspace_id, is_read)',
  // The feed's order, followed by its filters, so that a filtered page reads only matching rows.
  'CREATE INDEX entries_by_feed_order ON entries (workspace_id, edited_at, id, editor_id, logbook_id)',
  'CREATE INDEX comments_by_feed_order ON comments (workspace_id, created_at, id, author_id, logbook_id)',
  'CREATE INDEX activities_by_feed_order ON activities (workspace_id, created_at, id, actor_id, logbook_id)',
];
