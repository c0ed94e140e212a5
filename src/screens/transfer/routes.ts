import type { RouteTable } from '../../navigation/RouteTable';

export type TransferParams = {
  ImportEntries: { logbookId: string };
  ExportWorkspace: undefined;
};

export const transferRoutes = {} as RouteTable<TransferParams>;
