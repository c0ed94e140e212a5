import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, useColors, type ColorName } from '../../theme';
import { Icon, Touchable, type IconName } from '../ui';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  size: number;
  background: ColorName;
  foreground?: ColorName;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A transport control: record, play, pause or stop. */
export function RoundButton({
  icon,
  label,
  size,
  background,
  foreground = 'onPrimary',
  isBusy,
  disabled,
  onPress,
}: RoundButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.44)} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
