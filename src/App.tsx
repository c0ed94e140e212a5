import { QueryClientProvider } from '@tanstack/react-query';
import { Fragment, useEffect, useLayoutEffect, useState, type ComponentType } from 'react';
import { Appearance, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { FeedbackHost } from './components/ui';
import { applyLanguage } from './i18n';
import { AccountRoot } from './navigation/AccountRoot';
import { PlatformContext } from './platform/PlatformContext';
import type { Platform } from './platform/types';
import { SignInScreen, type SignInExtrasProps } from './screens/auth/SignInScreen';
import { StartupErrorScreen } from './screens/auth/StartupErrorScreen';
import type { SessionService } from './services/SessionService';
import { SessionContext, useSession } from './store/contexts';
import { createQueryClient } from './store/queryClient';
import { useSettingsStore } from './store/settingsStore';
import { ColorSchemeContext } from './theme';

interface AppProps {
  platform: Platform;
  session: SessionService;
  /** Shown under the sign-in form. */
  signInExtras?: ComponentType<SignInExtrasProps>;
}

function SessionSwitch({ signInExtras }: Pick<AppProps, 'signInExtras'>) {
  const session = useSession();
  const state = useStore(session.state);

  useEffect(() => {
    void session.restoreSession();
  }, [session]);

  switch (state.phase) {
    case 'loading':
      return null;
    case 'failed':
      return <StartupErrorScreen error={state.error} />;
    case 'signedOut':
      return <SignInScreen hasExpired={state.hasExpired} Extras={signInExtras} />;
    case 'signedIn':
      return <AccountRoot key={state.user.id} user={state.user} account={state.account} />;
  }
}

export function App({ platform, session, signInExtras }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [hasSettings, setHasSettings] = useState(false);
  const language = useSettingsStore(settings => settings.language);
  const appearance = useSettingsStore(settings => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const { Shell = Fragment } = platform;

  useEffect(() => {
    void Promise.resolve(useSettingsStore.persist.rehydrate()).then(() => setHasSettings(true));
  }, []);
  useEffect(() => {
    // Makes the keyboard and the system's dialogs follow the app. The web has no such call.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useLayoutEffect(() => applyLanguage(language, platform.deviceLocale), [language, platform]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <SessionContext value={session}>
            <ColorSchemeContext value={colorScheme}>
              <QueryClientProvider client={queryClient}>
                <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
                {hasSettings && (
                  <Shell>
                    <ErrorBoundary>
                      <SessionSwitch signInExtras={signInExtras} />
                    </ErrorBoundary>
                    <FeedbackHost />
                  </Shell>
                )}
              </QueryClientProvider>
            </ColorSchemeContext>
          </SessionContext>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
