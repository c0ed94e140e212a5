import type { RecordDefinition } from './RecordDefinition';

export const activityDefinition: RecordDefinition<'activity'> = { table: 'activities' };
