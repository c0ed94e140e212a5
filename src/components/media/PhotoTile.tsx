import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { PhotoAttachment } from '../../api/types';
import type { MediaVariant } from '../../sync/types';
import { radius } from '../../theme';
import { Touchable } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoTileProps {
  photo: PhotoAttachment;
  index: number;
  variant?: MediaVariant;
  hiddenCount?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A photo with its comment, as a button. */
export function PhotoTile({ photo, index, onPress, style, ...thumbnail }: PhotoTileProps) {
  const { t } = useTranslation();
  const name = t('entries.photos.numbered', { number: index + 1 });
  return (
    <Touchable
      aria-label={photo.comment ? `${name}: ${photo.comment}` : name}
      onPress={() => onPress()}
      style={[styles.rounded, style]}
    >
      <PhotoThumbnail
        {...thumbnail}
        photoId={photo.id}
        caption={photo.comment}
        style={[StyleSheet.absoluteFill, styles.rounded]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ rounded: { borderRadius: radius.md } });
