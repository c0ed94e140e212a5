import { useTranslation } from 'react-i18next';

import type { WorkspaceExport } from '../../api/types';
import { describeErrorCode } from '../../i18n/describeError';
import { formatBytes, formatDate, formatDayAndTime } from '../../i18n/format';
import { Notice, Text } from '../ui';
import { JobCard } from './JobCard';

interface ExportCardProps {
  item: WorkspaceExport;
  /** Set while the file downloads. */
  downloadPercent?: number;
}

export function ExportCard({ item, downloadPercent }: ExportCardProps) {
  const { t } = useTranslation();
  const caption = formatDayAndTime(item.created_at);

  switch (item.status) {
    case 'running':
      return (
        <JobCard
          icon="archive-outline"
          tone="info"
          title={t('exports.running')}
          caption={caption}
          percent={item.progress_percent}
        >
          <Text variant="secondary" color="secondary">
            {t('exports.mayLeave')}
          </Text>
        </JobCard>
      );
    case 'failed':
      return (
        <JobCard
          icon="alert-circle-outline"
          tone="danger"
          title={t('exports.failed')}
          caption={caption}
        >
          <Text variant="secondary" color="secondary">
            {describeErrorCode(item.error ?? 'internal_error')}
          </Text>
        </JobCard>
      );
    case 'done':
      return (
        <JobCard
          icon="checkmark-circle-outline"
          tone="success"
          title={downloadPercent === undefined ? t('exports.done') : t('exports.downloading')}
          caption={`${caption} · ${formatBytes(item.file_bytes)}`}
          percent={downloadPercent}
        >
          <Text variant="secondary" color="secondary">
            {t('common.entryCount', { count: item.entry_count })},{' '}
            {t('exports.fileCount', { count: item.media_count })}.{' '}
            {t('exports.availability', { expiry: formatDate(item.expires_at) })}
          </Text>
          {item.missing_media_count > 0 && (
            <Notice
              tone="warning"
              message={t('exports.missing', { count: item.missing_media_count })}
            />
          )}
        </JobCard>
      );
  }
}
