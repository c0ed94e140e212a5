import { useTranslation } from 'react-i18next';

import type { AudioAttachment } from '../../api/types';
import { hasErrorCode } from '../../domain/errors';
import { useAudioPlayer } from '../../hooks/useAudioPlayer';
import { formatDuration } from '../../i18n/format';
import { sizes } from '../../theme';
import { Card, IconButton, Notice, Row, Text } from '../ui';
import { ClipTranscript } from './ClipTranscript';
import { RoundButton } from './RoundButton';
import { SeekBar } from './SeekBar';

interface AudioClipCardProps {
  clip: AudioAttachment;
  onChange?: (clip: AudioAttachment) => void;
  onRemove?: () => void;
}

/** A player with the transcript. `onChange` receives a corrected transcript. */
export function AudioClipCard({ clip, onChange, onRemove }: AudioClipCardProps) {
  return (
    <Card>
      <ClipPlayer clip={clip} onRemove={onRemove} />
      <ClipTranscript clip={clip} onChange={onChange} />
    </Card>
  );
}

function ClipPlayer({ clip, onRemove }: Pick<AudioClipCardProps, 'clip' | 'onRemove'>) {
  const { t } = useTranslation();
  const player = useAudioPlayer(clip);
  return (
    <>
      <Row gap="md">
        <RoundButton
          icon={player.isPlaying ? 'pause' : 'play'}
          label={player.isPlaying ? t('audio.player.pause') : t('audio.player.play')}
          size={sizes.touchTarget}
          background="primary"
          isBusy={player.isLoading}
          onPress={player.togglePlayback}
        />
        <SeekBar clip={clip} positionMs={player.positionMs} onSeek={player.seek} />
        <Row gap="none">
          <Text variant="caption" color="muted" isNumeric>
            {formatDuration(player.positionMs > 0 ? player.positionMs : clip.duration_ms)}
          </Text>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('audio.player.remove')}
              onPress={onRemove}
            />
          )}
        </Row>
      </Row>
      {player.error && <PlaybackNotice error={player.error} />}
    </>
  );
}

function PlaybackNotice({ error }: { error: Error }) {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'network_unreachable')) {
    return (
      <Notice tone="neutral" icon="cloud-offline-outline" message={t('audio.player.offline')} />
    );
  }
  if (hasErrorCode(error, 'media_not_uploaded', 'not_found')) {
    return <Notice tone="neutral" message={t('audio.player.notUploaded')} />;
  }
  return <Notice tone="danger" message={t('audio.player.failed')} />;
}
