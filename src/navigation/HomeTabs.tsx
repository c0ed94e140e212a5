import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ErrorBoundary } from '../components/shell/ErrorBoundary';
import { TabBar } from '../components/shell/TabBar';
import { LogbooksScreen } from '../screens/logbooks/LogbooksScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { useIsWide } from '../theme';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={props => !isWide && <TabBar {...props} />}
    >
      <Tabs.Screen name="Logbooks" component={LogbooksScreen} />
      <Tabs.Screen name="Tasks" component={TasksScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
