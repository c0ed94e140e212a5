import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useWorkspace } from '../../store/contexts';
import type { MediaVariant } from '../../sync/types';
import { createStyles, radius, spacing } from '../../theme';
import { Text } from '../ui';
import { MediaImage } from './MediaImage';

interface PhotoThumbnailProps {
  photoId: string;
  variant?: MediaVariant;
  /** The number of further photos, shown in a corner. */
  hiddenCount?: number;
  /** Drawn along the bottom edge. */
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

function Overlay({ children, style }: { children: ReactNode; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.overlay, style]}>
      <Text variant="badge" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {children}
      </Text>
    </View>
  );
}

/** A photo cropped to the frame that `style` sizes. It is decorative, so label its parent. */
export function PhotoThumbnail({
  photoId,
  variant,
  hiddenCount = 0,
  caption,
  style,
}: PhotoThumbnailProps) {
  const styles = useStyles();
  const { workspace } = useWorkspace();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <MediaImage
        workspaceId={workspace.id}
        mediaId={photoId}
        variant={variant}
        style={StyleSheet.absoluteFill}
      />
      {hiddenCount > 0 && <Overlay style={styles.count}>+{hiddenCount}</Overlay>}
      {caption && hiddenCount <= 0 ? <Overlay style={styles.caption}>{caption}</Overlay> : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radius.sm },
  overlay: { position: 'absolute', backgroundColor: colors.scrim },
  count: {
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.full,
  },
  caption: { left: 0, right: 0, bottom: 0, paddingHorizontal: 10, paddingVertical: 6 },
}));
