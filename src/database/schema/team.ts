import { createRecordTable } from './recordTable';

export const TEAM_SCHEMA = [
  createRecordTable('members'),
  createRecordTable('comments', ['target_id TEXT NOT NULL', 'search_text TEXT NOT NULL']),
  'CREATE INDEX comments_by_target ON comments (target_id)',
  createRecordTable('activities'),
  createRecordTable('notifications'),
];
