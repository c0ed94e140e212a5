import type { RouteTable } from '../../navigation/RouteTable';
import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeleteWorkspaceScreen } from './DeleteWorkspaceScreen';
import { DevicesScreen } from './DevicesScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';
import { StorageScreen } from './StorageScreen';
import { WorkspaceSettingsScreen } from './WorkspaceSettingsScreen';

export type SettingsParams = {
  Profile: undefined;
  WorkspaceSettings: undefined;
  NotificationSettings: undefined;
  Storage: undefined;
  Devices: undefined;
  About: undefined;
  DeleteWorkspace: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Profile: { component: ProfileScreen, path: 'settings/profile' },
  WorkspaceSettings: { component: WorkspaceSettingsScreen, path: 'settings/workspace' },
  NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications' },
  Storage: { component: StorageScreen, path: 'settings/storage' },
  Devices: { component: DevicesScreen, path: 'settings/devices' },
  About: { component: AboutScreen, path: 'settings/about' },
  DeleteWorkspace: { component: DeleteWorkspaceScreen, path: 'settings/delete-workspace' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
};
