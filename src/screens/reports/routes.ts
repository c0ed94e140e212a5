import type { EntryFilter } from '../../domain/entries/filter';
import { parseFilterParameter } from '../../domain/search/filterParameter';
import type { RouteTable } from '../../navigation/RouteTable';
import { ReportBuilderScreen } from './ReportBuilderScreen';
import { ReportTemplateFormScreen } from './ReportTemplateFormScreen';
import { ReportTemplatesScreen } from './ReportTemplatesScreen';

export type ReportsParams = {
  ReportBuilder: { filter?: EntryFilter } | undefined;
  ReportTemplates: undefined;
  ReportTemplateForm: { templateId?: string } | undefined;
};

export const reportsRoutes: RouteTable<ReportsParams> = {
  ReportBuilder: {
    component: ReportBuilderScreen,
    path: 'reports',
    parse: { filter: parseFilterParameter },
    stringify: { filter: (filter: EntryFilter) => JSON.stringify(filter) },
  },
  ReportTemplates: { component: ReportTemplatesScreen, path: 'report-templates' },
  ReportTemplateForm: {
    component: ReportTemplateFormScreen,
    path: 'report-template-form',
    isForm: true,
  },
};
