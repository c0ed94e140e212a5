import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { AudioAttachment } from '../../api/types';
import { AppError, hasErrorCode } from '../../domain/errors';
import { MAX_AUDIO_DURATION_MS } from '../../domain/limits';
import { describeError } from '../../i18n/describeError';
import { formatDuration } from '../../i18n/format';
import {
  ClipRecorder,
  MIN_CLIP_DURATION_MS,
  type RecorderState,
} from '../../services/ClipRecorder';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { usePlaybackStore } from '../../store/playbackStore';
import { createStyles, radius, spacing } from '../../theme';
import { DiscardSheet, Notice, Pill, Row, Sheet, Stack, Text } from '../ui';
import { RoundButton } from './RoundButton';
import { countBars, Waveform } from './Waveform';

const MAIN_BUTTON_SIZE = 72;
const SIDE_BUTTON_SIZE = 52;
const METER_HEIGHT = 64;

interface AudioRecorderSheetProps {
  onRecorded: (clip: AudioAttachment) => void;
  onClose: () => void;
}

/** Records a clip, stores it on the device and hands over its attachment. Closing keeps the audio. */
export function AudioRecorderSheet({ onRecorded, onClose }: AudioRecorderSheetProps) {
  const { t } = useTranslation();
  const { platform, media } = useWorkspace();
  const [recorder] = useState(() => new ClipRecorder(platform.audio, media));
  const { phase, durationMs, levels, error, result } = useStore(recorder.state);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isOpen = phase === 'recording' || phase === 'paused';
  const hasAudio = durationMs >= MIN_CLIP_DURATION_MS;

  const handOverClip = useEffectEvent(({ clip, reason }: NonNullable<RecorderState['result']>) => {
    onRecorded(clip);
    onClose();
    if (reason !== 'user') {
      showToast({ message: t(`audio.recorder.stopped.${reason}`) });
    }
  });
  useEffect(() => {
    if (result) {
      handOverClip(result);
    }
  }, [result]);
  useEffect(() => () => void recorder.release(), [recorder]);

  function startRecording() {
    usePlaybackStore.setState({ activePlayerId: null });
    void recorder.start();
  }

  function closeSheet() {
    if (!hasAudio) {
      onClose();
    } else if (phase === 'unsaved') {
      setIsConfirmingDiscard(true);
    } else {
      void recorder.save('user');
    }
  }

  if (isConfirmingDiscard) {
    return <DiscardSheet onDiscard={onClose} onKeep={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet title={t('audio.recorder.title')} onClose={closeSheet}>
      {error ? <RecorderNotice error={error} isUnsaved={phase === 'unsaved'} /> : null}
      <Stack gap="sm" align="center">
        <Text variant="display" isNumeric role="timer">
          {formatDuration(durationMs)}
        </Text>
        {isOpen ? (
          <Pill
            tone={phase === 'recording' ? 'danger' : 'neutral'}
            icon={phase === 'recording' ? 'ellipse' : 'pause'}
            label={t(`audio.recorder.${phase}`, {
              remaining: formatDuration(
                Math.ceil((MAX_AUDIO_DURATION_MS - durationMs) / 1000) * 1000,
              ),
            })}
          />
        ) : (
          <Pill icon="time-outline" label={t('audio.recorder.limit')} />
        )}
      </Stack>
      <LevelMeter levels={levels} isRecording={phase === 'recording'} />
      {phase === 'idle' || phase === 'starting' ? (
        <Row justify="center">
          <Control caption={t('audio.recorder.record')}>
            <RoundButton
              icon="mic"
              label={t('audio.recorder.record')}
              size={MAIN_BUTTON_SIZE}
              background="dangerFill"
              isBusy={phase === 'starting'}
              onPress={startRecording}
            />
          </Control>
        </Row>
      ) : (
        <Row justify="center" align="flex-start">
          <Control caption={t('common.discard')}>
            <RoundButton
              icon="trash-outline"
              label={t('common.discard')}
              size={SIDE_BUTTON_SIZE}
              background="surfaceAlt"
              foreground="text"
              disabled={phase === 'saving'}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          </Control>
          <Control caption={phase === 'unsaved' ? t('common.retry') : t('audio.recorder.stop')}>
            <RoundButton
              icon={phase === 'unsaved' ? 'refresh' : 'stop'}
              label={phase === 'unsaved' ? t('common.retry') : t('audio.recorder.stop')}
              size={MAIN_BUTTON_SIZE}
              background="primary"
              isBusy={phase === 'saving'}
              disabled={!hasAudio}
              onPress={() => void recorder.save('user')}
            />
          </Control>
          <Control
            caption={t(phase === 'paused' ? 'audio.recorder.resume' : 'audio.recorder.pause')}
          >
            <RoundButton
              icon={phase === 'paused' ? 'mic' : 'pause'}
              label={t(phase === 'paused' ? 'audio.recorder.resume' : 'audio.recorder.pause')}
              size={SIDE_BUTTON_SIZE}
              background="surfaceAlt"
              foreground="text"
              disabled={!isOpen}
              onPress={() => void recorder.togglePause()}
            />
          </Control>
        </Row>
      )}
    </Sheet>
  );
}

function Control({ caption, children }: { caption: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="xs" align="center" style={styles.control}>
      <View style={styles.buttonSlot}>{children}</View>
      <Text aria-hidden variant="captionStrong" color="secondary" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

/** The latest levels, which enter from the right. */
function LevelMeter({ levels, isRecording }: { levels: number[]; isRecording: boolean }) {
  const styles = useStyles();
  const [barCount, setBarCount] = useState(0);
  const offset = levels.length - barCount;
  return (
    <View style={styles.meter}>
      <View onLayout={event => setBarCount(countBars(event.nativeEvent.layout.width))}>
        <Waveform
          levels={Array.from({ length: barCount }, (_, index) => levels[offset + index] ?? 0)}
          height={METER_HEIGHT}
          getBarColor={index => (isRecording && offset + index >= 0 ? 'danger' : 'strongBorder')}
        />
      </View>
    </View>
  );
}

function RecorderNotice({ error, isUnsaved }: { error: unknown; isUnsaved: boolean }) {
  const { t } = useTranslation();
  const { openSettings } = useWorkspace().platform;
  if (hasErrorCode(error, 'microphone_denied')) {
    return (
      <Notice
        tone="warning"
        icon="mic-off-outline"
        title={t('audio.recorder.deniedTitle')}
        message={[describeError(error), !openSettings && t('audio.recorder.browserSettings')]
          .filter(Boolean)
          .join(' ')}
        action={
          openSettings
            ? { label: t('audio.recorder.openSettings'), onPress: () => void openSettings() }
            : undefined
        }
      />
    );
  }
  const fallback = isUnsaved ? t('audio.recorder.saveFailed') : t('audio.recorder.unavailable');
  return (
    <Notice tone="danger" message={error instanceof AppError ? describeError(error) : fallback} />
  );
}

const useStyles = createStyles(colors => ({
  control: { flex: 1, maxWidth: 120 },
  buttonSlot: { height: MAIN_BUTTON_SIZE, justifyContent: 'center' },
  meter: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.background },
}));
