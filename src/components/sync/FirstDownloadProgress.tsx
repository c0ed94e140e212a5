import { useTranslation } from 'react-i18next';

import type { SyncStatus } from '../../sync/types';
import { ProgressBar, Stack, Text } from '../ui';

export function FirstDownloadProgress({
  entryCount,
  totalEntryCount,
}: NonNullable<SyncStatus['firstDownload']>) {
  const { t } = useTranslation();
  const total = Math.max(entryCount, totalEntryCount, 1);
  return (
    <Stack gap="sm">
      <Text variant="captionStrong" color="secondary" isNumeric>
        {t('sync.download.progress', { done: entryCount, total })}
      </Text>
      <ProgressBar fraction={entryCount / total} label={t('sync.download.title')} />
    </Stack>
  );
}
