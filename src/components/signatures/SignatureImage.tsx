import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Signature } from '../../api/types';
import { useWorkspace } from '../../store/contexts';
import { lightColors, radius, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';

/** The ink is dark, so it lies on white paper in both colour schemes. */
export function SignatureImage({
  signature,
  isLarge,
}: {
  signature: Signature;
  isLarge?: boolean;
}) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  if (signature.image === null) {
    return null;
  }
  return (
    <View style={[styles.paper, isLarge ? styles.large : styles.small]}>
      <MediaImage
        workspaceId={workspace.id}
        mediaId={signature.image.id}
        variant={isLarge ? 'original' : 'thumbnail'}
        contentFit="contain"
        label={t('signatures.imageOf', { name: signature.typed_name })}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: lightColors.surface, borderRadius: radius.sm },
  small: { flexBasis: 96, flexShrink: 1, minWidth: 56, height: 44, padding: spacing.xs },
  large: { height: 120, padding: spacing.md },
  image: { flex: 1 },
});
