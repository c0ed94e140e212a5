import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, sizes, spacing, useColors, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceAlt', foreground: 'text' },
  danger: { background: 'dangerFill', foreground: 'onPrimary' },
  link: { background: null, foreground: 'link' },
  dangerLink: { background: null, foreground: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `compact` is 44 high, for headers and rows. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row's width equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy,
  disabled,
  fill,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const isCompact = size === 'compact';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.link,
        fill && styles.fill,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', disabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.iconButton}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

interface FloatingAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface FloatingButtonProps extends FloatingAction {
  showsLabel?: boolean;
  /** A smaller button above the main one. */
  secondaryAction?: FloatingAction;
  /** True on a tab, where the tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
}

export function FloatingButton({
  icon,
  label,
  onPress,
  showsLabel,
  secondaryAction,
  isAboveTabBar,
}: FloatingButtonProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.floatingGroup, { bottom: spacing.lg + (isAboveTabBar ? 0 : insets.bottom) }]}
    >
      {secondaryAction && (
        <Touchable
          aria-label={secondaryAction.label}
          onPress={() => secondaryAction.onPress()}
          style={[
            styles.floatingSecondary,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <Icon name={secondaryAction.icon} size={22} color="link" />
        </Touchable>
      )}
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={[styles.floating, { backgroundColor: colors.primary }]}
      >
        <Icon name={icon} size={24} color="onPrimary" />
        {showsLabel && (
          <Text variant="bodyStrong" color="onPrimary" style={styles.floatingLabel}>
            {label}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 14 },
  link: { paddingHorizontal: spacing.sm },
  fill: { flex: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  floatingGroup: {
    position: 'absolute',
    right: spacing.lg,
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  floating: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    boxShadow: shadows.floating,
  },
  floatingLabel: { marginRight: spacing.xs },
  floatingSecondary: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: shadows.floating,
  },
});
