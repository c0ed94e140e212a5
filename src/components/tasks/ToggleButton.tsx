import { createStyles, radius, sizes } from '../../theme';
import { Text, Touchable } from '../ui';

interface ToggleButtonProps {
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  isChecked: boolean;
  onPress: () => void;
}

/** One of a row of equally wide choices. */
export function ToggleButton({
  role,
  label,
  accessibilityLabel,
  isChecked,
  onPress,
}: ToggleButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.button, isChecked && styles.checked]}
    >
      <Text
        variant="secondaryStrong"
        color={isChecked ? 'onPrimary' : 'secondary'}
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceAlt,
  },
  checked: { backgroundColor: colors.primary },
}));
