import type { EditorTarget } from '../../domain/entries/form';
import type { RouteTable } from '../../navigation/RouteTable';
import { EntryDetailScreen } from './EntryDetailScreen';
import { EntryEditorScreen } from './EntryEditorScreen';
import { EntryListScreen } from './EntryListScreen';

export type EntriesParams = {
  /** On the wide layout, `entryId` is the entry in the detail pane. */
  EntryList: { logbookId: string; entryId?: string };
  EntryDetail: { entryId: string };
  EntryEditor: EditorTarget & { opensCamera?: boolean };
};

export const entriesRoutes: RouteTable<EntriesParams> = {
  EntryList: { component: EntryListScreen, path: 'logbooks/:logbookId' },
  EntryDetail: { component: EntryDetailScreen, path: 'entries/:entryId' },
  EntryEditor: {
    component: EntryEditorScreen,
    path: 'logbooks/:logbookId/editor',
    parse: { opensCamera: (value: string) => value === 'true' },
    isForm: true,
  },
};
