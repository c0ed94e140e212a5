import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useIsOnline, useSyncStatus } from '../../hooks/useSyncStatus';
import { describeError } from '../../i18n/describeError';
import { formatDayAndTime } from '../../i18n/format';
import { useAccount } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { useColors } from '../../theme';
import { ListRow } from '../ui';

export function SyncNowRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const lastSyncedAt = useSyncStatus(status => status.lastSyncedAt);

  const syncNow = useAction(async () => {
    await sync.syncNow();
    const status = sync.status.getState();
    if (!status.isOnline) {
      showToast({ message: t('settings.sync.offline') });
    } else if (status.error) {
      showToast({ message: describeError(status.error) });
    } else {
      const hasUnsyncedWork = await sync.hasUnsyncedWork();
      showToast({
        message: hasUnsyncedWork ? t('settings.sync.unfinished') : t('settings.sync.finished'),
      });
    }
  });

  function getSubtitle(): string {
    if (!isOnline) {
      return t('settings.sync.offline');
    }
    return syncNow.isBusy || lastSyncedAt === null
      ? t('settings.sync.running')
      : t('settings.sync.last', { time: formatDayAndTime(lastSyncedAt) });
  }

  return (
    <ListRow
      icon="sync-outline"
      title={t('settings.rows.syncNow')}
      subtitle={getSubtitle()}
      trailing={syncNow.isBusy ? <ActivityIndicator aria-hidden color={colors.muted} /> : null}
      onPress={syncNow.run}
    />
  );
}
