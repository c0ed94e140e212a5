import type { RouteTable } from '../../navigation/RouteTable';

export type SupportParams = {
  SupportChat: undefined;
  BookTraining: undefined;
  SupportInbox: undefined;
};

export const supportRoutes = {} as RouteTable<SupportParams>;
