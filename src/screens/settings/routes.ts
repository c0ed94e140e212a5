import type { RouteTable } from '../../navigation/RouteTable';

export type SettingsParams = {
  Profile: undefined;
};

export const settingsRoutes = {} as RouteTable<SettingsParams>;
