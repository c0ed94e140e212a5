import type { RecordDefinition } from './RecordDefinition';

export const conflictDefinition: RecordDefinition<'conflict'> = {
  table: 'conflicts',
  getColumns: conflict => ({ entry_id: conflict.entry_id }),
};
