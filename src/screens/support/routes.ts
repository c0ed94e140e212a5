import type { RouteTable } from '../../navigation/RouteTable';
import { BookTrainingScreen } from './BookTrainingScreen';
import { SupportChatScreen } from './SupportChatScreen';
import { SupportInboxScreen } from './SupportInboxScreen';

export type SupportParams = {
  SupportChat: undefined;
  BookTraining: undefined;
  /** `customerId` names the open conversation. */
  SupportInbox: { customerId?: string } | undefined;
};

export const supportRoutes: RouteTable<SupportParams> = {
  SupportChat: { component: SupportChatScreen, path: 'support' },
  BookTraining: { component: BookTrainingScreen, path: 'support/training', isForm: true },
  SupportInbox: { component: SupportInboxScreen, path: 'support/inbox' },
};
