import { applyTaskChange } from '../../domain/tasks/changes';
import type { RecordDefinition } from './RecordDefinition';

export const taskDefinition: RecordDefinition<'task'> = {
  table: 'tasks',
  getColumns: task => ({
    logbook_id: task.logbook_id,
    assignee_id: task.assignee_id,
    status: task.status,
    due_date: task.schedule.due_date,
    closed_at: task.closed_at,
  }),
  applyChange: applyTaskChange,
  listParentIds: change => (change.operation === 'create_task' ? [change.fields.logbook_id] : []),
};
