import type { RecordDefinition } from './RecordDefinition';

export const memberDefinition: RecordDefinition<'member'> = { table: 'members' };
