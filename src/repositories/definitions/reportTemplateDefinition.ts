import type { RecordDefinition } from './RecordDefinition';

export const reportTemplateDefinition: RecordDefinition<'report_template'> = {
  table: 'report_templates',
};
