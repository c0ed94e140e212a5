import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { PhotoAttachment } from '../../api/types';
import { useWorkspace } from '../../store/contexts';
import { createStyles, radius, spacing } from '../../theme';
import { IconButton, Row } from '../ui';
import { MediaImage } from './MediaImage';
import { usePhotoGestures } from './usePhotoGestures';

interface PhotoPagerProps {
  photos: PhotoAttachment[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** One zoomable photo at a time. Its buttons do what the gestures do. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { workspace } = useWorkspace();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState({ width: windowSize.width, height: windowSize.height });
  const { gesture, toggleZoom, pagesStyle, zoomStyle } = usePhotoGestures({
    viewport,
    photo: photos[index] ?? viewport,
    index,
    pageCount: photos.length,
    onIndexChange,
  });

  return (
    <View style={styles.viewport} onLayout={event => setViewport(event.nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.pages, pagesStyle]}>
            {photos.map(
              (photo, photoIndex) =>
                Math.abs(photoIndex - index) <= 1 && (
                  <View
                    key={photo.id}
                    aria-hidden={photoIndex !== index}
                    style={[styles.page, { left: photoIndex * viewport.width }]}
                  >
                    <Animated.View style={[styles.fill, zoomStyle]}>
                      <MediaImage
                        workspaceId={workspace.id}
                        mediaId={photo.id}
                        variant="original"
                        contentFit="contain"
                        label={t('entries.photos.numbered', { number: photoIndex + 1 })}
                        style={styles.fill}
                      />
                    </Animated.View>
                  </View>
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="none" style={styles.controls}>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-back"
            label={t('entries.photos.previous')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
        )}
        <IconButton icon="expand-outline" label={t('entries.photos.zoom')} onPress={toggleZoom} />
        {photos.length > 1 && (
          <IconButton
            icon="chevron-forward"
            label={t('entries.photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
  pages: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));
