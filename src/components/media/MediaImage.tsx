import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAccount } from '../../store/contexts';
import type { MediaVariant } from '../../sync/types';
import { createStyles } from '../../theme';
import { Icon } from '../ui';

const RETRY_INTERVAL_MS = 5000;

function useMediaUri(
  workspaceId: string,
  mediaId: string,
  variant: MediaVariant,
  enabled: boolean,
) {
  const { media } = useAccount();
  return useQuery({
    queryKey: ['mediaUri', mediaId, variant],
    queryFn: () => media.getUri(workspaceId, mediaId, variant),
    enabled,
    // The author may still be uploading the file, or this device may be offline.
    refetchInterval: query => query.state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

interface MediaImageProps {
  workspaceId: string;
  mediaId: string;
  /** An `original` shows its thumbnail until it has downloaded. */
  variant?: MediaVariant;
  contentFit?: 'cover' | 'contain';
  /** Leave it out for a decorative image. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({
  workspaceId,
  mediaId,
  variant = 'thumbnail',
  contentFit = 'cover',
  label,
  style,
}: MediaImageProps) {
  const styles = useStyles();
  const thumbnail = useMediaUri(workspaceId, mediaId, 'thumbnail', true);
  const original = useMediaUri(workspaceId, mediaId, 'original', variant === 'original');
  const uri = (variant === 'original' ? original.data : undefined) ?? thumbnail.data;
  return (
    <View style={[styles.frame, !uri && styles.placeholder, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          cachePolicy="memory"
          recyclingKey={mediaId}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        thumbnail.errorUpdateCount > 0 && <Icon name="image-outline" color="muted" label={label} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  placeholder: { backgroundColor: colors.surfaceAlt },
}));
