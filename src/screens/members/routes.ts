import type { RouteTable } from '../../navigation/RouteTable';
import { ActivityScreen } from './ActivityScreen';
import { InboxScreen } from './InboxScreen';
import { InviteMembersScreen } from './InviteMembersScreen';
import { LogbookAccessScreen } from './LogbookAccessScreen';
import { MembersScreen } from './MembersScreen';

export type MembersParams = {
  Members: undefined;
  /** With `logbookId`, it invites collaborators to that logbook. */
  InviteMembers: { logbookId?: string } | undefined;
  /** Who can see a logbook, and inviting a collaborator to it. */
  LogbookAccess: { logbookId: string };
  Inbox: undefined;
  Activity: undefined;
};

export const membersRoutes: RouteTable<MembersParams> = {
  Members: { component: MembersScreen, path: 'members' },
  InviteMembers: { component: InviteMembersScreen, path: 'members/invite', isForm: true },
  LogbookAccess: { component: LogbookAccessScreen, path: 'logbooks/:logbookId/access' },
  Inbox: { component: InboxScreen, path: 'inbox' },
  Activity: { component: ActivityScreen, path: 'activity' },
};
