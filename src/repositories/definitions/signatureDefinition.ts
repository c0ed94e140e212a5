import type { RecordDefinition } from './RecordDefinition';

export const signatureDefinition: RecordDefinition<'signature'> = {
  table: 'signatures',
  getColumns: signature => ({ entry_id: signature.entry_id }),
};
