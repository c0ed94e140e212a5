import { skipToken, useQuery } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Attachment, PhotoAttachment } from '../../api/types';
import { AppError } from '../../domain/errors';
import { MAX_ATTACHMENT_COUNT } from '../../domain/limits';
import { createEditorState, reduceEditorState } from '../../domain/markup/editorState';
import { findOriginal, replaceMarkedCopy } from '../../domain/markup/markedCopies';
import { useSkiaModule } from '../../hooks/useSkiaModule';
import { useWorkspace } from '../../store/contexts';
import { ColorSchemeContext, darkColors, markupColors } from '../../theme';
import { DiscardSheet, EmptyState, ErrorState, Header, Stack } from '../ui';

const NO_MARKS: PhotoAttachment['marks'] = [];

interface PhotoMarkupModalProps {
  photo: PhotoAttachment;
  attachments: Attachment[];
  onSave: (attachments: Attachment[]) => void;
  onClose: () => void;
}

/** Loads the editor and decodes the photo, which is freed when the editor closes. */
function useEditorResources(mediaId: string) {
  const { media, workspace } = useWorkspace();
  const editor = useSkiaModule('MarkupEditor', () => import('./MarkupEditor'));
  const decodeImage = editor.data?.decodeImage;
  const image = useQuery({
    queryKey: ['markupImage', mediaId],
    queryFn: decodeImage
      ? async () => {
          const decoded = decodeImage(await media.readBytes(workspace.id, mediaId));
          if (decoded === null) {
            throw new AppError('invalid_media', `Skia cannot decode media ${mediaId}.`);
          }
          return decoded;
        }
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  useEffect(() => () => image.data?.dispose(), [image.data]);
  return {
    MarkupEditor: editor.data?.MarkupEditor,
    image: image.data,
    error: editor.error ?? image.error,
    retry: () => void (editor.error ? editor.refetch() : image.refetch()),
  };
}

/** Marks up `photo`, which is one of `attachments`, and hands over the new list. */
export function PhotoMarkupModal({ photo, attachments, onSave, onClose }: PhotoMarkupModalProps) {
  const { t } = useTranslation();
  const original = findOriginal(attachments, photo);
  const isMarkedCopy = original !== photo;
  const savedMarks = isMarkedCopy ? photo.marks : NO_MARKS;
  const [state, dispatch] = useReducer(
    reduceEditorState,
    createEditorState(savedMarks, markupColors.red),
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { MarkupEditor, image, error, retry } = useEditorResources(original.id);
  const isChanged = !isEqual(state.marks, savedMarks);
  const isEntryFull = !isMarkedCopy && attachments.length >= MAX_ATTACHMENT_COUNT;
  const requestClose = isChanged ? () => setIsConfirmingDiscard(true) : onClose;

  // The previous save, or a teammate's, can arrive after the editor has opened.
  useEffect(() => dispatch({ type: 'loadMarks', marks: savedMarks }), [savedMarks]);

  function renderStatus() {
    if (isEntryFull) {
      return (
        <EmptyState
          icon="images-outline"
          title={t('markup.entryFull.title')}
          message={t('markup.entryFull.message', { limit: MAX_ATTACHMENT_COUNT })}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={darkColors.muted} />
    );
  }

  return (
    <Modal
      aria-label={t('markup.title')}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestClose}
    >
      <ColorSchemeContext value="dark">
        <StatusBar barStyle="light-content" />
        <GestureHandlerRootView style={styles.root}>
          {MarkupEditor && image && !isEntryFull ? (
            <MarkupEditor
              image={image}
              state={state}
              dispatch={dispatch}
              isChanged={isChanged}
              onSave={markedImage => {
                onSave(replaceMarkedCopy(attachments, photo, markedImage));
                onClose();
              }}
              onClose={requestClose}
            />
          ) : (
            <>
              <Header title={t('markup.title')} leading="close" onLeadingPress={onClose} />
              <Stack fill justify="center">
                {renderStatus()}
              </Stack>
            </>
          )}
          {isConfirmingDiscard && (
            <DiscardSheet onDiscard={onClose} onKeep={() => setIsConfirmingDiscard(false)} />
          )}
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: darkColors.background },
});
