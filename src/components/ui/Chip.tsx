import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, sizes, spacing, tones, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows that the chip opens a picker. */
  hasMenu?: boolean;
}

/** A filter, a preset or a suggestion. */
export function Chip({ label, onPress, icon, isSelected, hasMenu }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'secondary';
  return (
    <Touchable
      onPress={() => onPress()}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, isSelected && styles.selectedChip]}
      accessibilityState={{ selected: isSelected }}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways to the screen's edges, inside 16 points of padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={styles.chipRowContent}
    >
      {children}
    </ScrollView>
  );
}

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A status in words on its tint. */
export function Pill({ label, tone = 'neutral', icon, trailingIcon }: PillProps) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
    </View>
  );
}

export function TagChip({ label, color }: { label: string; color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="badge" color="secondary" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const CHIP_HEIGHT = 38;
const CHIP_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;
const inline = { flexDirection: 'row', alignItems: 'center', maxWidth: 240 } as const;

const useStyles = createStyles(colors => ({
  chip: {
    ...inline,
    minHeight: CHIP_HEIGHT,
    gap: 6,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
  chipRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chipRowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: CHIP_HIT_SLOP,
  },
  pill: {
    ...inline,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  tag: {
    ...inline,
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.surfaceAlt,
  },
  dot: { width: 7, height: 7, borderRadius: radius.full },
}));
