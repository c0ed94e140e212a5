import type { RecordDefinition } from './RecordDefinition';

export const activityDefinition: RecordDefinition<'activity'> = {
  table: 'activities',
  getColumns: ({ logbook_id, actor_id, created_at }) => ({ logbook_id, actor_id, created_at }),
};
