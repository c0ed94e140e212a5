import { createStyles, radius, spacing, useColors, type ColorName } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  value: string;
  label: string;
  /** The colour of the stripe on the top edge. */
  color: ColorName;
  onPress?: () => void;
}

/** A figure over its label. Tiles in a `Row` with `align="stretch"` share its width. */
export function StatTile({ value, label, color, onPress }: StatTileProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card onPress={onPress} style={[styles.tile, { borderTopColor: colors[color] }]}>
      <Text variant="title" isNumeric>
        {value}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    flex: 1,
    gap: 0,
    padding: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 3,
    borderRadius: radius.md,
  },
}));
