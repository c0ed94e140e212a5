import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';

import { radius, tones, useColors, type ColorName, type Tone } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Set it where the icon carries a meaning that no text beside it states. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'secondary', label }: IconProps) {
  const colors = useColors();
  const accessibility = label
    ? { role: 'img' as const, 'aria-label': label }
    : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={colors[color]} {...accessibility} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square, which leads a card or a row. */
export function IconTile({ name, tone = 'info', size = 40 }: IconTileProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[tones[tone].tint] },
      ]}
    >
      <Icon name={name} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
