import type { RouteTable } from '../../navigation/RouteTable';
import { SyncStatusScreen } from './SyncStatusScreen';

export type SyncParams = {
  SyncStatus: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  SyncStatus: { component: SyncStatusScreen, path: 'sync' },
};
