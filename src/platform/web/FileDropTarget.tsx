import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Stack, Text } from '../../components/ui';
import { createStyles, radius, spacing } from '../../theme';
import type { FileDropTargetProps } from '../types';
import { toPickedFile } from './documentAdapter';

/** Accepts files that are dropped or pasted anywhere in the window. */
export function FileDropTarget({ onFiles, isEnabled, children }: FileDropTargetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDragging, setIsDragging] = useState(false);

  const acceptFiles = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
    setIsDragging(false);
    if (transfer?.files.length) {
      event.preventDefault();
      onFiles(Array.from(transfer.files, toPickedFile));
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const controller = new AbortController();
    const options = { signal: controller.signal };
    function handleDragOver(event: DragEvent) {
      if (event.dataTransfer?.types.includes('Files')) {
        event.preventDefault();
        setIsDragging(true);
      }
    }
    window.addEventListener('dragover', handleDragOver, options);
    window.addEventListener(
      'dragleave',
      event => setIsDragging(event.relatedTarget !== null),
      options,
    );
    window.addEventListener('drop', event => acceptFiles(event, event.dataTransfer), options);
    window.addEventListener('paste', event => acceptFiles(event, event.clipboardData), options);
    return () => controller.abort();
  }, [isEnabled]);

  return (
    <View style={styles.container}>
      {children}
      {isDragging && (
        <Stack align="center" justify="center" style={styles.overlay}>
          <IconTile name="cloud-upload-outline" size={72} />
          <Text variant="title" color="link">
            {t('common.dropFiles')}
          </Text>
        </Stack>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: spacing.md,
    pointerEvents: 'none',
    backgroundColor: colors.infoTint,
    borderColor: colors.primary,
    borderStyle: 'dashed',
    borderWidth: 2,
    borderRadius: radius.lg,
  },
}));
