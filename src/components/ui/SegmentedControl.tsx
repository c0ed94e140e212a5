import { View } from 'react-native';

import { createStyles, radius, shadows, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={TRACK_PADDING}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="secondaryStrong"
            color={option.value === value ? 'text' : 'muted'}
            align="center"
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceAlt,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
