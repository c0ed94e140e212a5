import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLogbookStatistics } from '../../hooks/useEntries';
import { useRecords } from '../../hooks/useLocalQuery';
import { formatCount } from '../../i18n/format';
import { SETTINGS_TAB, WORK_TABS, type TABS } from '../../navigation/tabs';
import { useWorkspace } from '../../store/contexts';
import { createStyles, radius, sizes, spacing, useIsWide } from '../../theme';
import { getCurrentPlan } from '../../domain/plans';
import { InboxButton } from '../activity/InboxButton';
import { getLogbookIconName } from '../logbooks/LogbookIcon';
import { SyncBadge } from '../sync/SyncBadge';
import { OpenTaskCount } from '../tasks/OpenTaskCount';
import { Avatar, Icon, Row, Stack, Text, Touchable, type IconName } from '../ui';
import { WorkspaceLogo } from '../workspaces/WorkspaceLogo';
import { InvitationDot } from './InvitationDot';

interface SidebarItemProps {
  icon: IconName;
  label: string;
  isActive: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function SidebarItem({ icon, label, isActive, onPress, children }: SidebarItemProps) {
  const styles = useStyles();
  const color = isActive ? 'link' : 'secondary';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon name={icon} color={color} />
      <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.fill}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

interface SidebarProps {
  /** The state and dispatcher of the root stack. */
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
}

function Sidebar({ state, dispatch }: SidebarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { workspace, user } = useWorkspace();
  const { data: logbooks = [] } = useRecords('logbook');
  const { data: statistics } = useLogbookStatistics();
  const activeLogbooks = logbooks
    .filter(logbook => !logbook.archived)
    .sort((first, second) => first.name.localeCompare(second.name));

  const [homeRoute, secondRoute] = state.routes;
  const openLogbookId =
    secondRoute?.name === 'EntryList'
      ? (secondRoute.params as { logbookId: string }).logbookId
      : null;
  const isReportOpen = secondRoute?.name === 'ReportBuilder';
  const activeTabName =
    openLogbookId || isReportOpen
      ? null
      : ((homeRoute && getFocusedRouteNameFromRoute(homeRoute)) ?? 'Logbooks');

  function renderTab(tab: (typeof TABS)[number]) {
    return (
      <SidebarItem
        key={tab.name}
        icon={activeTabName === tab.name ? tab.activeIcon : tab.icon}
        label={t(tab.labelKey)}
        isActive={activeTabName === tab.name}
        onPress={() => dispatch(StackActions.popTo('Home', { screen: tab.name }))}
      >
        {tab.name === 'Tasks' && <OpenTaskCount />}
      </SidebarItem>
    );
  }

  function openOverHome(name: string, params?: object) {
    dispatch(CommonActions.reset({ index: 1, routes: [{ name: 'Home' }, { name, params }] }));
  }

  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Touchable
        aria-label={t('workspaces.switchFrom', { name: workspace.name })}
        onPress={() => openOverHome('WorkspacePicker')}
        style={styles.workspace}
      >
        <WorkspaceLogo workspace={workspace} size={36} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {workspace.name}
          </Text>
          <Text variant="caption" color="muted">
            {t(`common.plans.${getCurrentPlan(workspace)}`)}
          </Text>
        </Stack>
        <InvitationDot />
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <ScrollView contentContainerStyle={styles.items}>
        {WORK_TABS.map(renderTab)}
        <SidebarItem
          icon={isReportOpen ? 'document-text' : 'document-text-outline'}
          label={t('common.tabs.reports')}
          isActive={isReportOpen}
          onPress={() => openOverHome('ReportBuilder', {})}
        />
        {renderTab(SETTINGS_TAB)}
        {activeLogbooks.length > 0 && (
          <Text variant="sectionLabel" color="muted" style={styles.sectionLabel}>
            {t('common.tabs.logbooks')}
          </Text>
        )}
        {activeLogbooks.map(logbook => (
          <SidebarItem
            key={logbook.id}
            icon={getLogbookIconName(logbook)}
            label={logbook.name}
            isActive={logbook.id === openLogbookId}
            onPress={() => openOverHome('EntryList', { logbookId: logbook.id })}
          >
            <Text variant="captionStrong" color="muted" isNumeric style={styles.count}>
              {formatCount(statistics?.[logbook.id]?.entryCount ?? 0)}
            </Text>
          </SidebarItem>
        ))}
      </ScrollView>
      <Stack gap="none" style={styles.footer}>
        <Row justify="space-between">
          <Avatar person={user} size={30} />
          <Text variant="secondaryStrong" numberOfLines={1} style={styles.fill}>
            {user.display_name}
          </Text>
          <InboxButton />
        </Row>
        <Row>
          <SyncBadge />
        </Row>
      </Stack>
    </View>
  );
}

/** Puts the sidebar beside the screens on the wide layout. */
export function SidebarLayout({ children, ...sidebar }: SidebarProps & { children: ReactNode }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.layout}>
      {isWide && <Sidebar {...sidebar} />}
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  layout: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  count: { flexShrink: 0 },
  sidebar: {
    width: sizes.sidebarWidth,
    backgroundColor: colors.surface,
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
  workspace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.md,
  },
  items: { paddingHorizontal: spacing.md },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
  },
  activeItem: { backgroundColor: colors.infoTint },
  sectionLabel: { marginTop: spacing.xl, marginBottom: spacing.xs, paddingHorizontal: spacing.md },
  footer: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));
