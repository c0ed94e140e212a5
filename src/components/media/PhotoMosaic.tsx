import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Attachment } from '../../api/types';
import { listVisiblePhotos } from '../../domain/entries/attachments';
import { Row, Stack } from '../ui';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

const MAX_TILE_COUNT = 3;

interface PhotoMosaicProps {
  attachments: Attachment[];
  /** Leave it out where the photos are read-only. */
  onChange?: (attachments: Attachment[]) => void;
}

/** The first photo large and the next two beside it. Each opens the viewer. */
export function PhotoMosaic({ attachments, onChange }: PhotoMosaicProps) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const photos = listVisiblePhotos(attachments);
  if (photos.length === 0) {
    return null;
  }
  const [firstTile, ...sideTiles] = photos
    .slice(0, MAX_TILE_COUNT)
    .map((photo, index) => (
      <PhotoTile
        key={photo.id}
        photo={photo}
        index={index}
        variant={index === 0 ? 'original' : 'thumbnail'}
        hiddenCount={index === MAX_TILE_COUNT - 1 ? photos.length - MAX_TILE_COUNT : 0}
        onPress={() => setOpenIndex(index)}
        style={styles.tile}
      />
    ));
  return (
    <Row align="stretch" style={photos.length === 1 ? styles.single : styles.mosaic}>
      <Stack style={photos.length > 2 ? styles.largeColumn : styles.tile}>{firstTile}</Stack>
      {sideTiles.length > 0 && (
        <Stack gap="sm" fill>
          {sideTiles}
        </Stack>
      )}
      {openIndex !== null && (
        <PhotoViewer
          attachments={attachments}
          initialIndex={openIndex}
          onChange={onChange}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  single: { width: '100%', aspectRatio: 1.6 },
  mosaic: { width: '100%', aspectRatio: 2.1 },
  largeColumn: { flex: 2 },
  tile: { flex: 1 },
});
