import { createRecordTable } from './recordTable';

export const SIGNATURE_SCHEMA = [
  createRecordTable('signatures', [
    'entry_id TEXT NOT NULL',
    'signer_id TEXT NOT NULL',
    'state TEXT NOT NULL',
    'created_at TEXT NOT NULL',
  ]),
  'CREATE INDEX signatures_by_entry ON signatures (entry_id)',
  'CREATE INDEX signatures_by_signer ON signatures (signer_id, state)',
];
