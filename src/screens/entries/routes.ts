import type { RouteTable } from '../../navigation/RouteTable';

export type EntriesParams = {
  /** On the wide layout, `entryId` is the entry in the detail pane. */
  EntryList: { logbookId: string; entryId?: string };
  EntryDetail: { entryId: string };
  EntryEditor: {
    logbookId: string;
    entryId?: string;
    duplicateOfId?: string;
    opensCamera?: boolean;
  };
};

export const entriesRoutes = {} as RouteTable<EntriesParams>;
