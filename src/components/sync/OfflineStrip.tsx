import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline, useSyncStatus } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../store/contexts';
import { createStyles, spacing } from '../../theme';
import { Icon, Row, Text } from '../ui';
import { FirstDownloadProgress } from './FirstDownloadProgress';

/** The slate strip under a header while offline, or the progress of the first download. */
export function OfflineStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { workspace } = useWorkspace();
  const isOnline = useIsOnline();
  const firstDownload = useSyncStatus(status => status.firstDownload);

  if (!isOnline) {
    return (
      <Row role="status" style={styles.offline}>
        <Icon name="cloud-offline-outline" size={16} color="onPrimary" />
        <Text variant="caption" color="onPrimary">
          {t('sync.offlineStrip')}
        </Text>
      </Row>
    );
  }
  if (firstDownload?.workspaceId === workspace.id) {
    return (
      <View style={styles.download}>
        <FirstDownloadProgress {...firstDownload} />
      </View>
    );
  }
  return null;
}

const useStyles = createStyles(colors => ({
  offline: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.slate,
  },
  download: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
}));
