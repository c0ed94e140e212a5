import type { RecordDefinition } from './RecordDefinition';

export const notificationDefinition: RecordDefinition<'notification'> = { table: 'notifications' };
