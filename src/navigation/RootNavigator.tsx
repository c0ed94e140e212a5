import {
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { InboxNotifier } from '../components/activity/InboxNotifier';
import { UpgradePrompt } from '../components/billing/UpgradePrompt';
import { InvitationNotifier } from '../components/members/InvitationNotifier';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';
import { SidebarLayout } from '../components/shell/Sidebar';
import { SupportNotifier } from '../components/support/SupportNotifier';
import { TaskReminders } from '../components/tasks/TaskReminders';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { NewWorkspaceScreen } from '../screens/workspaces/NewWorkspaceScreen';
import { WorkspacePickerScreen } from '../screens/workspaces/WorkspacePickerScreen';
import { useAccount } from '../store/contexts';
import { useColors, useColorSchemeName } from '../theme';
import { HomeTabs } from './HomeTabs';
import { LinkedWorkspaceSwitch } from './LinkedWorkspaceSwitch';
import { PICKER_LINKING_CONFIG, WORKSPACE_LINKING_CONFIG } from './linking';
import { WORKSPACE_ROUTES, type RootParams } from './routes';

const RootStack = createNativeStackNavigator<RootParams>();

/** Without `initialPath`, the navigator starts at the URL that opened the app. */
export function RootNavigator({ initialPath }: { initialPath?: string }) {
  const { currentWorkspace, platform } = useAccount();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const colors = useColors();
  const isDark = useColorSchemeName() === 'dark';
  const reducesMotion = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const config = currentWorkspace ? WORKSPACE_LINKING_CONFIG : PICKER_LINKING_CONFIG;

  const linking = useMemo(
    () => ({ prefixes: ['jornada://', platform.config.webUrl], config }),
    [platform, config],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
        border: colors.border,
      },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    // The tap that launched the app is delivered at once, so the navigator must exist by then.
    if (!isReady) {
      return;
    }
    return platform.notifications.subscribeToTaps(path => {
      const state = getStateFromPath(path, config);
      const action = state && getActionFromState(state, config);
      if (action) {
        navigationRef.dispatch(action);
      }
    });
  }, [isReady, platform, config, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={theme}
      linking={linking}
      initialState={initialPath ? getStateFromPath(initialPath, config) : undefined}
      documentTitle={{
        formatter: () => (currentWorkspace ? `${currentWorkspace.name} · Jornada` : 'Jornada'),
      }}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation: reducesMotion ? 'none' : 'default' }}
        layout={({ state, navigation, children }) =>
          currentWorkspace ? (
            <SidebarLayout state={state} dispatch={navigation.dispatch}>
              {children}
            </SidebarLayout>
          ) : (
            <>{children}</>
          )
        }
        screenLayout={({ navigation, children }) => (
          <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </ErrorBoundary>
        )}
      >
        {currentWorkspace && <RootStack.Screen name="Home" component={HomeTabs} />}
        <RootStack.Screen name="WorkspacePicker" component={WorkspacePickerScreen} />
        <RootStack.Screen name="NewWorkspace" component={NewWorkspaceScreen} />
        {!currentWorkspace && (
          <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        )}
        {currentWorkspace &&
          Object.entries(WORKSPACE_ROUTES).map(([name, { component, isForm }]) => (
            <RootStack.Screen
              key={name}
              name={name as keyof RootParams}
              component={component as ComponentType}
              // Not a native modal, which on iOS would cover the app's sheets and toasts.
              options={isForm && !reducesMotion ? { animation: 'slide_from_bottom' } : undefined}
            />
          ))}
      </RootStack.Navigator>
      {currentWorkspace && (
        <>
          {isReady && <LinkedWorkspaceSwitch navigationRef={navigationRef} />}
          <UpgradePrompt />
          <InboxNotifier />
          <InvitationNotifier />
          <SupportNotifier />
          <TaskReminders />
        </>
      )}
    </NavigationContainer>
  );
}
