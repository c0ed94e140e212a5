import type { ChangeOf, MediaReference } from '../../api/types';
import { applyFieldEdits } from '../../domain/fieldEdits';
import type { RecordDefinition } from './RecordDefinition';

function getNewLogo(change: ChangeOf<'report_template'>): MediaReference | null | undefined {
  switch (change.operation) {
    case 'create_report_template':
      return change.fields.logo;
    case 'update_report_template':
      return change.fields.logo?.new_value;
    case 'delete_report_template':
      return null;
  }
}

export const reportTemplateDefinition: RecordDefinition<'report_template'> = {
  table: 'report_templates',
  applyChange(template, change) {
    switch (change.operation) {
      case 'create_report_template':
        return template ?? { ...change.fields, id: change.entity_id, changed_at: 0 };
      case 'update_report_template':
        return template && applyFieldEdits(template, change.fields);
      case 'delete_report_template':
        return null;
    }
  },
  listNewMedia(change) {
    const logo = getNewLogo(change);
    return logo ? [logo] : [];
  },
};
