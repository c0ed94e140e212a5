import { applySignatureChange } from '../../domain/signatures/changes';
import type { RecordDefinition } from './RecordDefinition';

export const signatureDefinition: RecordDefinition<'signature'> = {
  table: 'signatures',
  getColumns: ({ entry_id, signer_id, state, created_at }) => ({
    entry_id,
    signer_id,
    state,
    created_at,
  }),
  applyChange: applySignatureChange,
  listNewMedia: change => (change.operation === 'sign_entry' ? [change.fields.image] : []),
  listParentIds: ({ fields }) => ('entry_id' in fields ? [fields.entry_id] : []),
};
