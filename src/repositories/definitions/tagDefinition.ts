import { applyFieldEdits } from '../../domain/fieldEdits';
import type { RecordDefinition } from './RecordDefinition';

export const tagDefinition: RecordDefinition<'tag'> = {
  table: 'tags',
  applyChange: (tag, change) => tag && applyFieldEdits(tag, change.fields),
};
