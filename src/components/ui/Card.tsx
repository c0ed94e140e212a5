import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius, shadows, spacing, useColors, type ColorName } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** The colour of the status stripe on the left edge. */
  stripe?: ColorName;
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  stripe,
  isSelected,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  const colors = useColors();
  const cardStyle = [
    styles.surface,
    styles.padded,
    isSelected && styles.selected,
    stripe && [styles.striped, { borderLeftColor: colors[stripe] }],
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a divider between them. */
export function ListGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.clipped, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** An uppercase label over its content. */
export function Section({ title, accessory, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Row justify="space-between" style={styles.sectionTitle}>
        <Text role="heading" aria-level={2} variant="sectionLabel" color="muted">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.md,
    boxShadow: shadows.card,
  },
  padded: { padding: 14, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  selected: { backgroundColor: colors.infoTint, borderColor: colors.primary },
  striped: { borderLeftWidth: 4 },
  divider: { height: 1, backgroundColor: colors.border },
  section: { gap: spacing.sm, marginTop: spacing.xs },
  sectionTitle: { paddingHorizontal: spacing.xxs },
}));
