import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { billingRoutes, type BillingParams } from '../screens/billing/routes';
import { entriesRoutes, type EntriesParams } from '../screens/entries/routes';
import { historyRoutes, type HistoryParams } from '../screens/history/routes';
import { logbooksRoutes, type LogbooksParams } from '../screens/logbooks/routes';
import { membersRoutes, type MembersParams } from '../screens/members/routes';
import { reportsRoutes, type ReportsParams } from '../screens/reports/routes';
import { settingsRoutes, type SettingsParams } from '../screens/settings/routes';
import { signaturesRoutes, type SignaturesParams } from '../screens/signatures/routes';
import { supportRoutes, type SupportParams } from '../screens/support/routes';
import { syncRoutes, type SyncParams } from '../screens/sync/routes';
import { tasksRoutes, type TasksParams } from '../screens/tasks/routes';
import { transferRoutes, type TransferParams } from '../screens/transfer/routes';

export type TabParams = {
  Logbooks: undefined;
  /** On the wide layout, `taskId` and `entryId` name the record in the detail pane. */
  Tasks: { taskId?: string } | undefined;
  Search: { entryId?: string } | undefined;
  Settings: undefined;
};

export type RootParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  WorkspacePicker: { invitationId?: string } | undefined;
  NewWorkspace: undefined;
} & BillingParams &
  EntriesParams &
  HistoryParams &
  LogbooksParams &
  MembersParams &
  ReportsParams &
  SettingsParams &
  SignaturesParams &
  SupportParams &
  SyncParams &
  TasksParams &
  TransferParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}

/** The screens of an open workspace that stack on top of the tabs. */
export const WORKSPACE_ROUTES = {
  ...billingRoutes,
  ...entriesRoutes,
  ...historyRoutes,
  ...logbooksRoutes,
  ...membersRoutes,
  ...reportsRoutes,
  ...settingsRoutes,
  ...signaturesRoutes,
  ...supportRoutes,
  ...syncRoutes,
  ...tasksRoutes,
  ...transferRoutes,
};
