import type { RecordDefinition } from './RecordDefinition';

export const taskDefinition: RecordDefinition<'task'> = { table: 'tasks' };
