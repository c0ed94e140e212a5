import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Attachment } from '../../api/types';
import { listVisiblePhotos } from '../../domain/entries/attachments';
import { createStyles, radius, spacing, useColors, useIsWide } from '../../theme';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  attachments: Attachment[];
  /** From `useAttachmentCapture`. */
  pendingCount: number;
  onChange: (attachments: Attachment[]) => void;
}

/** The photos of a form. Each opens the viewer, to comment on, mark up or remove it. */
export function PhotoStrip({ attachments, pendingCount, onChange }: PhotoStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const cellStyle = [styles.cell, useIsWide() && styles.wideCell];
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const photos = listVisiblePhotos(attachments);
  if (photos.length + pendingCount === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={cellStyle}>
          <PhotoTile
            photo={photo}
            index={index}
            onPress={() => setOpenIndex(index)}
            style={styles.tile}
          />
        </View>
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View key={index} style={cellStyle}>
          <View style={[styles.tile, styles.pending]}>
            <ActivityIndicator aria-label={t('entries.photos.adding')} color={colors.muted} />
          </View>
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          attachments={attachments}
          initialIndex={openIndex}
          allowsRemoval
          onChange={onChange}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  wideCell: { width: '25%' },
  tile: { width: '100%', aspectRatio: 1.2 },
  pending: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceAlt,
  },
}));
