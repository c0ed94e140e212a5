import type { EntryFilter } from '../../domain/entries/filter';
import type { RouteTable } from '../../navigation/RouteTable';

export type ReportsParams = {
  ReportBuilder: { filter?: EntryFilter };
  ReportTemplates: undefined;
};

export const reportsRoutes = {} as RouteTable<ReportsParams>;
