import { applyFieldEdits } from '../../domain/fieldEdits';
import type { RecordDefinition } from './RecordDefinition';

export const logbookDefinition: RecordDefinition<'logbook'> = {
  table: 'logbooks',
  applyChange(logbook, change) {
    switch (change.operation) {
      case 'create_logbook':
        return (
          logbook ?? {
            ...change.fields,
            id: change.entity_id,
            changed_at: 0,
            archived: false,
            created_at: change.client_created_at,
          }
        );
      case 'update_logbook':
        return logbook && applyFieldEdits(logbook, change.fields);
      case 'delete_logbook':
        return null;
    }
  },
};
