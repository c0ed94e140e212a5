import { View } from 'react-native';

import { createStyles, radius, useColors, type ColorName } from '../../theme';

const BAR_WIDTH = 3;
const BAR_GAP = 2;

/** Returns how many bars fit into `width`. */
export function countBars(width: number): number {
  return Math.floor((width + BAR_GAP) / (BAR_WIDTH + BAR_GAP));
}

interface WaveformProps {
  /** One level from 0 to 100 for each bar. */
  levels: number[];
  height: number;
  getBarColor: (index: number) => ColorName;
}

export function Waveform({ levels, height, getBarColor }: WaveformProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, (level / 100) * height),
              backgroundColor: colors[getBarColor(index)],
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.full },
}));
