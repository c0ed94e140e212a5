import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkspace } from '../../store/contexts';
import { radius, sizes, spacing, useIsWide } from '../../theme';
import { InboxButton } from '../activity/InboxButton';
import { OfflineStrip } from '../sync/OfflineStrip';
import { SyncBadge } from '../sync/SyncBadge';
import { Header, HeaderSurface, Icon, Row, Stack, Text, Touchable } from '../ui';
import { InvitationDot } from './InvitationDot';

interface TabHeaderProps {
  title: string;
  /** Compact buttons for the wide layout, which has no floating button. */
  wideActions?: ReactNode;
}

/** The header of a tab. On the wide layout the sidebar holds the workspace, the badge and the bell. */
export function TabHeader({ title, wideActions }: TabHeaderProps) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const navigation = useNavigation();
  const isWide = useIsWide();

  return (
    <>
      {isWide ? (
        <Header title={title} leading="none">
          {wideActions}
        </Header>
      ) : (
        <HeaderSurface>
          <Stack gap="none" style={styles.header}>
            <Row gap="xs" justify="space-between">
              <Touchable
                aria-label={t('workspaces.switchFrom', { name: workspace.name })}
                onPress={() => navigation.navigate('WorkspacePicker')}
                style={styles.switcher}
              >
                <Text variant="secondaryStrong" color="secondary" numberOfLines={1}>
                  {workspace.name}
                </Text>
                <Icon name="chevron-down" size={15} />
                <InvitationDot />
              </Touchable>
              <Row gap="none">
                <SyncBadge />
                <InboxButton />
              </Row>
            </Row>
            <Text role="heading" variant="tabTitle" style={styles.title}>
              {title}
            </Text>
          </Stack>
        </HeaderSurface>
      )}
      <OfflineStrip />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  switcher: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
  title: { marginTop: -spacing.xs, paddingHorizontal: spacing.sm },
});
