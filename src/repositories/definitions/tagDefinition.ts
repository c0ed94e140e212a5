import type { RecordDefinition } from './RecordDefinition';

export const tagDefinition: RecordDefinition<'tag'> = { table: 'tags' };
