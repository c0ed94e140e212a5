/** Imports Skia, so load it through `useSkiaModule`. */
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useTypeface, type SkImage } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EditorAction, EditorState } from '../../domain/markup/editorState';
import type { MarkedImage } from '../../domain/markup/markedCopies';
import { MAX_MARK_COUNT } from '../../domain/markup/marks';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../store/contexts';
import { createStyles, sizes, spacing } from '../../theme';
import { Button, ErrorNotice, Header, IconButton, Row, Text, TextPromptSheet } from '../ui';
import { createScene, listMissingCharacters, renderMarkedPhoto } from './markRendering';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupToolbar } from './MarkupToolbar';

export { decodeImage } from './markRendering';

/** A longer label would cover most of the photo. */
const MAX_LABEL_LENGTH = 120;

interface MarkupEditorProps {
  image: SkImage;
  state: EditorState;
  dispatch: (action: EditorAction) => void;
  isChanged: boolean;
  /** Receives null if no mark is left. */
  onSave: (image: MarkedImage | null) => void;
  onClose: () => void;
}

export function MarkupEditor({
  image,
  state,
  dispatch,
  isChanged,
  onSave,
  onClose,
}: MarkupEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media } = useWorkspace();
  const typeface = useTypeface(Inter_700Bold);
  const scene = useMemo(() => createScene(image, typeface), [image, typeface]);
  const [isEditingText, setIsEditingText] = useState(false);
  const { marks, selectedIndex } = state;
  const selection = selectedIndex === null ? undefined : marks[selectedIndex];
  const lacksFont = typeface === null && marks.some(mark => mark.shape === 'text');

  const save = useAction(
    async () => {
      if (marks.length === 0) {
        return onSave(null);
      }
      const file = await media.importBytes(renderMarkedPhoto(scene, marks), 'image/jpeg');
      onSave({ ...file, width: scene.width, height: scene.height, marks });
    },
    { showsErrorInline: true },
  );

  function validateText(text: string) {
    const characters = listMissingCharacters(scene, text);
    if (characters.length > 0) {
      return t('markup.text.unsupported', { characters: characters.join(' ') });
    }
    return text === '' ? t('markup.text.required') : undefined;
  }

  function closeTextSheet() {
    setIsEditingText(false);
    dispatch({ type: 'cancelText' });
  }

  return (
    <>
      <Header title={t('markup.title')} leading="close" onLeadingPress={onClose}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          disabled={state.undoStack.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('markup.redo')}
          disabled={state.redoStack.length === 0}
          onPress={() => dispatch({ type: 'redo' })}
        />
        <Button
          size="compact"
          label={t('common.save')}
          isBusy={save.isBusy}
          disabled={!isChanged || lacksFont}
          onPress={save.run}
          style={styles.saveButton}
        />
      </Header>
      <ErrorNotice error={save.error} />
      <View style={styles.photoArea}>
        <MarkupCanvas scene={scene} state={state} dispatch={dispatch} />
      </View>
      <Row justify="center" style={styles.hintBar}>
        {selection ? (
          <>
            {selection.shape === 'text' && (
              <Button
                variant="link"
                size="compact"
                icon="create-outline"
                label={t('markup.text.edit')}
                onPress={() => setIsEditingText(true)}
              />
            )}
            <Button
              variant="dangerLink"
              size="compact"
              icon="trash-outline"
              label={t('markup.deleteMark')}
              onPress={() => dispatch({ type: 'deleteSelection' })}
            />
          </>
        ) : (
          <Text variant="caption" color="muted" align="center" numberOfLines={2}>
            {marks.length >= MAX_MARK_COUNT
              ? t('markup.markLimit', { limit: MAX_MARK_COUNT })
              : `${t(`markup.hints.${state.tool}`)}${marks.length > 0 ? ` ${t('markup.hints.select')}` : ''}`}
          </Text>
        )}
      </Row>
      <MarkupToolbar
        tool={state.tool}
        color={selection?.color ?? state.color}
        canAddText={typeface !== null}
        dispatch={dispatch}
      />
      {(isEditingText || state.newTextPoint) && (
        <TextPromptSheet
          title={isEditingText ? t('markup.text.edit') : t('markup.text.add')}
          label={t('markup.text.label')}
          initialText={selection?.text}
          maxLength={MAX_LABEL_LENGTH}
          submitLabel={t('common.done')}
          validateText={validateText}
          onSubmit={text => {
            dispatch({ type: isEditingText ? 'changeText' : 'addText', text });
            closeTextSheet();
          }}
          onClose={closeTextSheet}
        />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  saveButton: { marginLeft: spacing.xs },
  photoArea: { flex: 1, backgroundColor: colors.photoBackdrop },
  hintBar: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.photoBackdrop,
  },
}));
