import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { COMPLETE_PERCENT } from '../../domain/tasks/status';
import { formatPercent } from '../../i18n/taskTexts';
import { createStyles, radius, shadows, sizes } from '../../theme';
import { IconButton, Row } from '../ui';

const STEP_PERCENT = 5;
const THUMB_SIZE = 28;

interface PercentSliderProps {
  percent: number;
  onChange: (percent: number) => void;
}

/** Its two buttons serve gloved hands and keyboards. */
export function PercentSlider({ percent, onChange }: PercentSliderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const leftEdge = useRef(0);

  function setPercent(value: number) {
    const steppedValue = Math.round(value / STEP_PERCENT) * STEP_PERCENT;
    onChange(Math.min(Math.max(steppedValue, 0), COMPLETE_PERCENT));
  }

  function followTouch({ nativeEvent }: GestureResponderEvent) {
    const offset = nativeEvent.pageX - leftEdge.current - THUMB_SIZE / 2;
    setPercent((offset / (width - THUMB_SIZE)) * COMPLETE_PERCENT);
  }

  function startTouch(event: GestureResponderEvent): boolean {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    followTouch(event);
    // Keeps Android's scroll view from taking the gesture.
    return true;
  }

  return (
    <Row gap="none">
      <IconButton
        icon="remove"
        label={t('tasks.progress.decrease')}
        onPress={() => setPercent(percent - STEP_PERCENT)}
      />
      <View
        accessible
        role="slider"
        aria-label={t('tasks.progress.label')}
        aria-valuemin={0}
        aria-valuemax={COMPLETE_PERCENT}
        aria-valuenow={percent}
        aria-valuetext={formatPercent(percent)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          setPercent(
            percent + (nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT),
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startTouch}
        onResponderMove={followTouch}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.filled, { width: `${percent}%` }]} />
          <View style={[styles.thumb, { left: `${percent}%` }]} />
        </View>
      </View>
      <IconButton
        icon="add"
        label={t('tasks.progress.increase')}
        onPress={() => setPercent(percent + STEP_PERCENT)}
      />
    </Row>
  );
}

const TRACK_HEIGHT = 8;

const useStyles = createStyles(colors => ({
  slider: {
    flex: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceAlt,
    pointerEvents: 'none',
  },
  filled: { height: TRACK_HEIGHT, borderRadius: radius.full, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.card,
  },
}));
