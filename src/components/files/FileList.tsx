import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Attachment, FileAttachment } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { formatBytes } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';
import { spacing, useColors, type Tone } from '../../theme';
import { IconButton, IconTile, ListGroup, ListRow, Row, Stack, type IconName } from '../ui';

const FILE_ICONS: { extensions: RegExp; name: IconName; tone: Tone }[] = [
  { extensions: /^pdf$/i, name: 'document-text', tone: 'danger' },
  { extensions: /^(xlsx?|ods|csv)$/i, name: 'grid', tone: 'success' },
  { extensions: /^(docx?|odt|txt)$/i, name: 'document-text', tone: 'info' },
  { extensions: /^(jpe?g|png|gif|webp|heic|svg)$/i, name: 'image', tone: 'violet' },
  { extensions: /^(zip|rar|7z)$/i, name: 'archive', tone: 'warning' },
];

interface FileRowProps {
  file: FileAttachment;
  onRemove?: (file: FileAttachment) => void;
}

function FileRow({ file, onRemove }: FileRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { media, platform, workspace } = useWorkspace();
  const name = file.file_name;
  const extension = /\.(\w{1,5})$/.exec(name)?.[1] ?? '';
  const icon = FILE_ICONS.find(({ extensions }) => extensions.test(extension));
  const transfer = useAction(async (method: 'openFile' | 'shareFile') =>
    platform.documents[method]({
      name,
      mime: file.mime,
      bytes: await media.readBytes(workspace.id, file.id),
    }),
  );

  return (
    <Row gap="none" style={styles.row}>
      <Stack fill>
        <ListRow
          title={name}
          subtitle={[extension.toUpperCase(), formatBytes(file.bytes), file.comment]
            .filter(Boolean)
            .join(' · ')}
          leading={<IconTile name={icon?.name ?? 'document'} tone={icon?.tone ?? 'neutral'} />}
          trailing={
            transfer.isBusy && (
              <ActivityIndicator aria-label={t('files.opening')} color={colors.muted} />
            )
          }
          onPress={() => transfer.run('openFile')}
        />
      </Stack>
      {onRemove ? (
        <IconButton
          icon="close"
          color="muted"
          label={t('files.remove', { name })}
          onPress={() => onRemove(file)}
        />
      ) : (
        <IconButton
          icon="share-outline"
          color="link"
          label={t('files.share', { name })}
          onPress={() => transfer.run('shareFile')}
        />
      )}
    </Row>
  );
}

/** The files among `attachments`. Pressing one opens it. */
export function FileList({
  attachments,
  onRemove,
}: Pick<FileRowProps, 'onRemove'> & { attachments: Attachment[] }) {
  const files = attachments.filter(attachment => attachment.type === 'file');
  if (files.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {files.map(file => (
        <FileRow key={file.id} file={file} onRemove={onRemove} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs } });
