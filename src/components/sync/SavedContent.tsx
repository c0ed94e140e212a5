import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attachment } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { formatBytes } from '../../i18n/format';
import type { UnsyncedRecord } from '../../repositories/unsyncedWorkRepository';
import { useAccount } from '../../store/contexts';
import { radius } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Card, IconTile, ListGroup, ListRow, Section, Text } from '../ui';
import { getUnsyncedEntryContent, listRecordTexts } from './describeUnsyncedRecord';

const PREVIEW_SIZE = 40;

/** A photo's thumbnail, or the icon of another attachment. */
export function AttachmentPreview({
  workspaceId,
  attachment,
}: {
  workspaceId: string;
  attachment: Attachment;
}) {
  if (attachment.type === 'photo') {
    return <MediaImage workspaceId={workspaceId} mediaId={attachment.id} style={styles.preview} />;
  }
  return (
    <IconTile
      name={attachment.type === 'audio' ? 'mic-outline' : 'document-outline'}
      size={PREVIEW_SIZE}
    />
  );
}

function AttachmentRow({
  workspaceId,
  attachment,
}: {
  workspaceId: string;
  attachment: Attachment;
}) {
  const { t } = useTranslation();
  const { media, platform } = useAccount();
  const title =
    attachment.type === 'file' ? attachment.file_name : t(`sync.attachments.${attachment.type}`);
  const share = useAction(async () => {
    const extension = attachment.mime.replace(/.*\//, '');
    await platform.documents.shareFile({
      name: attachment.type === 'file' ? title : `${title}.${extension}`,
      mime: attachment.mime,
      bytes: await media.readBytes(workspaceId, attachment.id),
    });
  });
  return (
    <ListRow
      leading={<AttachmentPreview workspaceId={workspaceId} attachment={attachment} />}
      title={title}
      subtitle={formatBytes(attachment.bytes)}
      actionLabel={t('common.share')}
      onPress={share.run}
    />
  );
}

/** What the user saved, readable without access to its workspace. */
export function SavedContent({ unsynced }: { unsynced: UnsyncedRecord }) {
  const { t } = useTranslation();
  const texts = listRecordTexts(unsynced);
  const attachments =
    getUnsyncedEntryContent(unsynced)?.attachments ??
    unsynced.uploads.flatMap(({ reference }) => ('type' in reference ? [reference] : []));
  if (texts.length === 0 && attachments.length === 0) {
    return null;
  }
  return (
    <Section title={t('sync.review.content')}>
      {texts.length > 0 && (
        <Card>
          {texts.map((text, index) => (
            <Text key={index} selectable variant="secondary">
              {text}
            </Text>
          ))}
        </Card>
      )}
      {attachments.length > 0 && (
        <ListGroup>
          {attachments.map(attachment => (
            <AttachmentRow
              key={attachment.id}
              workspaceId={unsynced.workspaceId}
              attachment={attachment}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radius.md },
});
