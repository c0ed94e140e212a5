import type { RouteTable } from '../../navigation/RouteTable';

export type SyncParams = {
  SyncStatus: undefined;
};

export const syncRoutes = {} as RouteTable<SyncParams>;
