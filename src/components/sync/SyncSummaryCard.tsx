import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUnsyncedWork, type SyncOverview } from '../../hooks/useUnsyncedWork';
import { describeError } from '../../i18n/describeError';
import { formatBytes, formatDayAndTime } from '../../i18n/format';
import { countRemainingBytes } from '../../repositories/unsyncedWorkRepository';
import type { SyncStatus } from '../../sync/types';
import type { Tone } from '../../theme';
import { Card, IconTile, ProgressBar, Row, Stack, Text, type IconName } from '../ui';
import { FirstDownloadProgress } from './FirstDownloadProgress';

interface Summary {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
}

function getSummary(
  t: TFunction,
  { pendingCount, attentionCount }: SyncOverview,
  status: SyncStatus,
): Summary {
  const saved = t('sync.summary.saved');
  if (!status.isOnline) {
    const message =
      pendingCount > 0
        ? t('sync.summary.offlinePending', { count: pendingCount })
        : t('sync.summary.offlineIdle');
    return {
      title: t('sync.summary.offline'),
      message,
      icon: 'cloud-offline-outline',
      tone: 'neutral',
    };
  }
  if (status.error) {
    const message = `${describeError(status.error)} ${t('sync.summary.retrying')}`;
    return { title: t('sync.summary.failed'), message, icon: 'warning-outline', tone: 'warning' };
  }
  if (status.firstDownload) {
    return {
      title: t('sync.download.title'),
      message: t('sync.download.message'),
      icon: 'cloud-download-outline',
      tone: 'info',
    };
  }
  if (pendingCount > 0) {
    return status.isWaitingForWifi
      ? { title: t('sync.summary.waitingForWifi'), message: saved, icon: 'wifi', tone: 'neutral' }
      : {
          title: t('sync.summary.sending', { count: pendingCount }),
          message: saved,
          icon: 'sync-outline',
          tone: 'info',
        };
  }
  if (attentionCount > 0) {
    return {
      title: t('sync.summary.attention', { count: attentionCount }),
      message: t('sync.summary.nothingLost'),
      icon: 'alert-circle-outline',
      tone: 'warning',
    };
  }
  return status.lastSyncedAt
    ? {
        title: t('sync.summary.synced'),
        message: t('sync.summary.syncedMessage'),
        icon: 'cloud-done-outline',
        tone: 'success',
      }
    : { title: t('sync.summary.checking'), message: saved, icon: 'sync-outline', tone: 'info' };
}

/** Returns the progress of the uploads that have been queued since the queue was last empty. */
function useUploadProgress(): { sentBytes: number; totalBytes: number } {
  const { data: remainingBytes = 0 } = useUnsyncedWork(['remainingBytes'], countRemainingBytes);
  const [peakBytes, setPeakBytes] = useState(0);
  const totalBytes = remainingBytes === 0 ? 0 : Math.max(peakBytes, remainingBytes);
  if (totalBytes !== peakBytes) {
    setPeakBytes(totalBytes);
  }
  return { sentBytes: totalBytes - remainingBytes, totalBytes };
}

export function SyncSummaryCard({ overview }: { overview: SyncOverview }) {
  const { t } = useTranslation();
  const status = useSyncStatus(state => state);
  const { sentBytes, totalBytes } = useUploadProgress();
  const summary = getSummary(t, overview, status);
  const isUploading = totalBytes > 0 && status.isOnline && !status.isWaitingForWifi;

  return (
    <Card>
      <Row gap="md">
        <IconTile name={summary.icon} tone={summary.tone} size={48} />
        <Stack gap="xxs" fill>
          <Text role="heading" aria-level={2} variant="header">
            {summary.title}
          </Text>
          <Text variant="caption" color="muted">
            {summary.message}
          </Text>
        </Stack>
      </Row>
      {status.firstDownload && <FirstDownloadProgress {...status.firstDownload} />}
      {isUploading && (
        <ProgressBar fraction={sentBytes / totalBytes} label={t('sync.summary.uploadProgress')} />
      )}
      {(totalBytes > 0 || status.lastSyncedAt !== null) && (
        <Row justify="space-between" wrap>
          {totalBytes > 0 && (
            <Text variant="caption" color="muted" isNumeric>
              {t('sync.summary.bytesLeft', { size: formatBytes(totalBytes - sentBytes) })}
            </Text>
          )}
          {status.lastSyncedAt !== null && (
            <Text variant="caption" color="muted">
              {t('sync.summary.lastSynced', { time: formatDayAndTime(status.lastSyncedAt) })}
            </Text>
          )}
        </Row>
      )}
    </Card>
  );
}
