import type { RouteTable } from '../../navigation/RouteTable';
import { ConflictPickerScreen } from './ConflictPickerScreen';
import { DeletedEntriesScreen } from './DeletedEntriesScreen';
import { EntryHistoryScreen } from './EntryHistoryScreen';

export type HistoryParams = {
  EntryHistory: { entryId: string };
  ConflictPicker: { entryId: string };
  DeletedEntries: { logbookId: string };
};

export const historyRoutes: RouteTable<HistoryParams> = {
  EntryHistory: { component: EntryHistoryScreen, path: 'entries/:entryId/history' },
  ConflictPicker: {
    component: ConflictPickerScreen,
    path: 'entries/:entryId/conflict',
    isForm: true,
  },
  DeletedEntries: { component: DeletedEntriesScreen, path: 'logbooks/:logbookId/deleted' },
};
