import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useSyncOverview, type SyncOverview } from '../../hooks/useUnsyncedWork';
import { useAccount } from '../../store/contexts';
import { showUpgradePromptFor } from '../../store/upgradePromptStore';
import { radius, sizes, spacing } from '../../theme';
import { Pill, Touchable } from '../ui';

interface Connection {
  isOnline: boolean;
  hasFailed: boolean;
  hasSynced: boolean;
}

function getPill(
  t: TFunction,
  { pendingCount, problemCount, attentionCount }: SyncOverview,
  connection: Connection,
): ComponentProps<typeof Pill> {
  if (!connection.isOnline) {
    const count = pendingCount + problemCount;
    const label = count > 0 ? t('sync.badge.offlinePending', { count }) : t('sync.badge.offline');
    return { label, tone: 'neutral', icon: 'cloud-offline-outline' };
  }
  if (attentionCount > 0) {
    return {
      label: t('sync.badge.attention', { count: attentionCount }),
      tone: 'danger',
      icon: 'alert-circle-outline',
    };
  }
  if (pendingCount > 0) {
    return {
      label: t('sync.badge.pending', { count: pendingCount }),
      tone: 'warning',
      icon: 'cloud-upload-outline',
    };
  }
  if (connection.hasFailed) {
    return { label: t('sync.badge.failed'), tone: 'warning', icon: 'warning-outline' };
  }
  return connection.hasSynced
    ? { label: t('sync.badge.synced'), tone: 'success', icon: 'cloud-done-outline' }
    : { label: t('sync.badge.syncing'), tone: 'info', icon: 'sync-outline' };
}

/** Opens the upgrade prompt when a plan limit first holds a change or an upload. */
function useLimitPrompt(): void {
  const { sync } = useAccount();
  const limitError = useSyncStatus(status => status.limitError);
  useEffect(() => {
    if (showUpgradePromptFor(limitError)) {
      sync.status.setState({ limitError: null });
    }
  }, [sync, limitError]);
}

/** Synced, the pending count, or Offline. It opens the Sync status screen. */
export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: overview } = useSyncOverview();
  const connection = useSyncStatus(
    useShallow(status => ({
      isOnline: status.isOnline,
      hasFailed: status.error !== null,
      hasSynced: status.lastSyncedAt !== null && status.firstDownload === null,
    })),
  );
  useLimitPrompt();
  if (!overview) {
    return null;
  }
  const pill = getPill(t, overview, connection);
  return (
    <Touchable
      aria-label={t('sync.badge.label', { status: pill.label })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.badge}
    >
      <Pill {...pill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
  },
});
