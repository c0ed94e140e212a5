import type { RouteTable } from '../../navigation/RouteTable';

export type HistoryParams = {
  EntryHistory: { entryId: string };
  ConflictPicker: { entryId: string };
  DeletedEntries: { logbookId: string };
};

export const historyRoutes = {} as RouteTable<HistoryParams>;
