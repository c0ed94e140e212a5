import type { LinkingOptions } from '@react-navigation/native';

import { WORKSPACE_ROUTES, type RootParams } from './routes';

type LinkingConfig = NonNullable<LinkingOptions<RootParams>['config']>;

const PICKER_SCREENS: LinkingConfig['screens'] = {
  WorkspacePicker: { path: 'workspaces', alias: ['invitations/:invitationId'] },
  NewWorkspace: 'workspaces/new',
};

export const PICKER_LINKING_CONFIG: LinkingConfig = {
  initialRouteName: 'WorkspacePicker',
  screens: PICKER_SCREENS,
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
