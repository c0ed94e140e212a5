import type { RouteTable } from '../../navigation/RouteTable';

export type SettingsParams = {
  SupportChat: undefined;
};

export const settingsRoutes = {} as RouteTable<SettingsParams>;
