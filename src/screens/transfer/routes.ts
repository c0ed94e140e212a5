import type { RouteTable } from '../../navigation/RouteTable';
import { ExportWorkspaceScreen } from './ExportWorkspaceScreen';
import { ImportEntriesScreen } from './ImportEntriesScreen';

export type TransferParams = {
  ImportEntries: { logbookId: string };
  ExportWorkspace: undefined;
};

export const transferRoutes: RouteTable<TransferParams> = {
  ImportEntries: { component: ImportEntriesScreen, path: 'logbooks/:logbookId/import' },
  ExportWorkspace: { component: ExportWorkspaceScreen, path: 'export' },
};
