import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { UnsyncedRecord } from '../../repositories/unsyncedWorkRepository';
import { spacing } from '../../theme';
import { IconTile, ListRow, ProgressBar } from '../ui';
import {
  describeOperation,
  getRecordIcon,
  getRecordTitle,
  getUnsyncedEntryContent,
} from './describeUnsyncedRecord';
import { AttachmentPreview } from './SavedContent';

// Aligns the bar with the row's text.
const PROGRESS_INSET = 66;

export function PendingRow({ unsynced }: { unsynced: UnsyncedRecord }) {
  const { t } = useTranslation();
  const isWaitingForWifi = useSyncStatus(status => status.isWaitingForWifi);
  const { uploads, operation, workspaceId } = unsynced;
  const [upload] = uploads;
  const attachment = getUnsyncedEntryContent(unsynced)?.attachments.find(
    ({ id }) => id === upload?.mediaId,
  );
  const fraction = upload ? upload.uploadedBytes / upload.bytes : 0;
  const title = getRecordTitle(unsynced);
  const parts = [
    operation ? describeOperation(unsynced) : '',
    upload ? t('sync.pending.fileCount', { count: uploads.length }) : '',
    upload && !operation && isWaitingForWifi ? t('sync.summary.waitingForWifi') : '',
  ];

  return (
    <View>
      <ListRow
        leading={
          attachment ? (
            <AttachmentPreview workspaceId={workspaceId} attachment={attachment} />
          ) : (
            <IconTile name={getRecordIcon(unsynced)} />
          )
        }
        title={title}
        subtitle={parts.filter(part => part && part !== title).join(' · ')}
        value={
          fraction > 0
            ? t('sync.pending.percent', { percent: Math.floor(fraction * 100) })
            : undefined
        }
      />
      {fraction > 0 && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={title} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingLeft: PROGRESS_INSET, paddingRight: spacing.lg, paddingBottom: spacing.md },
});
