import type { RouteTable } from '../../navigation/RouteTable';

export type MembersParams = {
  Members: undefined;
  /** Who can see a logbook, and inviting a collaborator to it. */
  LogbookAccess: { logbookId: string };
  Inbox: undefined;
  Activity: undefined;
};

export const membersRoutes = {} as RouteTable<MembersParams>;
