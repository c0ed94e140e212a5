import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { WORKSPACE_ROUTES, type RootParams } from './routes';

type LinkingConfig = NonNullable<LinkingOptions<RootParams>['config']>;

const PICKER_SCREENS: LinkingConfig['screens'] = {
  WorkspacePicker: { path: 'workspaces', alias: ['invitations/:invitationId'] },
  NewWorkspace: 'workspaces/new',
};

export const PICKER_LINKING_CONFIG: LinkingConfig = {
  initialRouteName: 'WorkspacePicker',
  screens: { ...PICKER_SCREENS, DeleteAccount: WORKSPACE_ROUTES.DeleteAccount.path },
};

export const WORKSPACE_LINKING_CONFIG: LinkingConfig = {
  // A linked screen opens on top of the tabs, so that Back has somewhere to go.
  initialRouteName: 'Home',
  screens: {
    Home: { screens: { Logbooks: '', Tasks: 'tasks', Search: 'search', Settings: 'settings' } },
    ...PICKER_SCREENS,
    ...Object.fromEntries(
      Object.entries(WORKSPACE_ROUTES).map(([name, { component, isForm, ...pathConfig }]) => [
        name,
        pathConfig,
      ]),
    ),
  },
};

const URL_ORIGIN = /^(https?:\/\/[^/]+|jornada:\/)/;
const PICKER_PATH = /^\/(workspaces|invitations)/;

/** Returns the path in a workspace that the app was opened at, or `/`. */
export async function getLaunchPath(): Promise<string> {
  const path = (await Linking.getInitialURL())?.replace(URL_ORIGIN, '');
  return path && !PICKER_PATH.test(path) ? path : '/';
}
