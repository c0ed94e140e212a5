import { createRecordTable } from './recordTable';

export const SIGNATURE_SCHEMA = [
  createRecordTable('signatures', ['entry_id TEXT NOT NULL']),
  'CREATE INDEX signatures_by_entry ON signatures (entry_id)',
];
