import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Attachment, PhotoAttachment } from '../../api/types';
import {
  listVisiblePhotos,
  removeAttachment,
  replaceAttachment,
} from '../../domain/entries/attachments';
import { MAX_COMMENT_LENGTH } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../store/contexts';
import { ColorSchemeContext, sizes } from '../../theme';
import { PhotoMarkupModal } from '../markup/PhotoMarkupModal';
import {
  Button,
  ErrorNotice,
  Header,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  Stack,
  Text,
  TextPromptSheet,
} from '../ui';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  attachments: Attachment[];
  /** An index into the visible photos. */
  initialIndex: number;
  /** Leave it out where the photos are read-only. */
  onChange?: (attachments: Attachment[]) => void;
  allowsRemoval?: boolean;
  onClose: () => void;
}

/** The photos of an entry on the whole screen. */
export function PhotoViewer(props: PhotoViewerProps) {
  const { attachments, initialIndex, onChange, allowsRemoval, onClose } = props;
  const { t } = useTranslation();
  const { media, platform, workspace } = useWorkspace();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [copy, setCopy] = useState<'marked' | 'original'>('marked');
  const [openTool, setOpenTool] = useState<'comment' | 'markup' | null>(null);

  const photos = listVisiblePhotos(attachments);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  const original = attachments.find(
    (attachment): attachment is PhotoAttachment => attachment.id === photo?.marked_from_id,
  );

  const sharing = useAction(
    async ({ id, mime }: PhotoAttachment) =>
      platform.documents.shareFile({
        name: `${t('entries.photos.numbered', { number: index + 1 })}.jpg`,
        mime,
        bytes: await media.readBytes(workspace.id, id),
      }),
    { showsErrorInline: true },
  );

  if (!photo) {
    return null;
  }
  const shownPhoto = copy === 'original' && original ? original : photo;

  function showPhoto(newIndex: number) {
    if (newIndex !== index) {
      setRequestedIndex(newIndex);
      setCopy('marked');
    }
  }

  function removePhoto(removed: PhotoAttachment) {
    onChange?.(removeAttachment(attachments, removed));
    if (photos.length === 1) {
      onClose();
    }
  }

  const header = (
    <Header
      title={t('entries.photos.position', { number: index + 1, total: photos.length })}
      leading="close"
      onLeadingPress={onClose}
    >
      <IconButton
        icon="share-outline"
        label={t('entries.photos.share')}
        onPress={() => sharing.run(shownPhoto)}
      />
      {allowsRemoval && (
        <IconButton
          icon="trash-outline"
          label={t('entries.photos.remove')}
          onPress={() => removePhoto(photo)}
        />
      )}
    </Header>
  );

  const hasFooter = onChange || original || photo.comment || sharing.error;
  const footer = hasFooter && (
    <Stack fill>
      <ErrorNotice error={sharing.error} />
      {photo.comment ? (
        <ScrollView style={styles.comment}>
          <Text selectable>{photo.comment}</Text>
        </ScrollView>
      ) : null}
      {original && (
        <SegmentedControl
          label={t('entries.photos.copy')}
          value={copy}
          onChange={setCopy}
          options={[
            { value: 'marked', label: t('entries.photos.marked') },
            { value: 'original', label: t('entries.photos.original') },
          ]}
        />
      )}
      {onChange && (
        <Row align="stretch">
          <Button
            fill
            variant="secondary"
            icon="chatbubble-outline"
            label={t('entries.photos.addComment')}
            onPress={() => setOpenTool('comment')}
          />
          <Button
            fill
            variant="secondary"
            icon="brush-outline"
            label={t('entries.photos.markUp')}
            onPress={() => setOpenTool('markup')}
          />
        </Row>
      )}
    </Stack>
  );

  return (
    <Modal
      aria-label={t('entries.photos.viewer')}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ColorSchemeContext value="dark">
        <GestureHandlerRootView style={styles.root}>
          <Screen header={header} footer={footer}>
            <PhotoPager
              photos={photos.map(listedPhoto => (listedPhoto === photo ? shownPhoto : listedPhoto))}
              index={index}
              onIndexChange={showPhoto}
            />
          </Screen>
        </GestureHandlerRootView>
        {openTool === 'comment' && (
          <TextPromptSheet
            multiline
            title={t('entries.photos.commentTitle')}
            label={t('entries.photos.comment')}
            initialText={photo.comment}
            maxLength={MAX_COMMENT_LENGTH}
            submitLabel={t('common.done')}
            onClose={() => setOpenTool(null)}
            onSubmit={comment => {
              setOpenTool(null);
              onChange?.(replaceAttachment(attachments, { ...photo, comment }));
            }}
          />
        )}
        {openTool === 'markup' && (
          <PhotoMarkupModal
            photo={photo}
            attachments={attachments}
            onSave={markedAttachments => {
              setOpenTool(null);
              setCopy('marked');
              onChange?.(markedAttachments);
            }}
            onClose={() => setOpenTool(null)}
          />
        )}
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  comment: { maxHeight: 2 * sizes.control },
});
