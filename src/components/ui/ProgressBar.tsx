import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useColors, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        width={null}
        height={6}
        borderRadius={3}
        borderWidth={0}
        animated={false}
        color={colors[color]}
        unfilledColor={colors.surfaceAlt}
      />
    </View>
  );
}
