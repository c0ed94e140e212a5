import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { AudioAttachment } from '../../api/types';
import { resampleLevels } from '../../domain/audio/waveform';
import { formatDuration } from '../../i18n/format';
import { sizes } from '../../theme';
import { countBars, Waveform } from './Waveform';

const WAVEFORM_HEIGHT = 28;
const SEEK_STEP_MS = 5000;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  clip: AudioAttachment;
  positionMs: number;
  onSeek: (positionMs: number) => void;
}

/** The clip's waveform, which a tap or a drag seeks in. */
export function SeekBar({ clip, positionMs, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const levels = resampleLevels(clip.waveform, countBars(width));
  const playedBarCount = ((dragPositionMs ?? positionMs) / clip.duration_ms) * levels.length;

  const clampPosition = (value: number) => Math.max(0, Math.min(clip.duration_ms, value));
  const getTouchedPosition = (event: GestureResponderEvent) =>
    clampPosition((event.nativeEvent.locationX / width) * clip.duration_ms);

  return (
    <View
      accessible
      role="slider"
      aria-label={t('audio.player.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(clip.duration_ms / 1000)}
      aria-valuenow={Math.round(positionMs / 1000)}
      aria-valuetext={formatDuration(positionMs)}
      accessibilityActions={SEEK_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const stepMs = nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS;
        onSeek(clampPosition(positionMs + stepMs));
      }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={event => setDragPositionMs(getTouchedPosition(event))}
      onResponderTerminate={() => setDragPositionMs(null)}
      onResponderRelease={event => {
        setDragPositionMs(null);
        onSeek(getTouchedPosition(event));
      }}
      style={styles.track}
    >
      <Waveform
        levels={levels}
        height={WAVEFORM_HEIGHT}
        getBarColor={index => (index < playedBarCount ? 'link' : 'strongBorder')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
