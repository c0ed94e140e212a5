import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';

import type { AudioAttachment } from '../api/types';
import type { Playback } from '../platform/audio';
import { useWorkspace } from '../store/contexts';
import { usePlaybackStore } from '../store/playbackStore';
import { useAction } from './useAction';

export interface AudioPlayer {
  isPlaying: boolean;
  /** True while the clip downloads or opens. */
  isLoading: boolean;
  positionMs: number;
  error: Error | null;
  togglePlayback(): void;
  seek(positionMs: number): void;
}

export function useAudioPlayer(clip: AudioAttachment): AudioPlayer {
  const { workspace, media, platform } = useWorkspace();
  const playerId = useId();
  const isActive = usePlaybackStore(state => state.activePlayerId === playerId);
  const playback = useRef<Playback | null>(null);
  const [positionMs, setPositionMs] = useState(0);

  function deactivatePlayer() {
    if (usePlaybackStore.getState().activePlayerId === playerId) {
      usePlaybackStore.setState({ activePlayerId: null });
    }
  }

  async function openPlayback() {
    const uri = await media.getUri(workspace.id, clip.id, 'original');
    const opened = await platform.audio.startPlayback(
      { uri, positionMs },
      {
        onProgress: setPositionMs,
        onEnded: () => {
          void playback.current?.release();
          playback.current = null;
          setPositionMs(0);
          deactivatePlayer();
        },
      },
    );
    // During the download, the user may have left the screen or started another clip.
    if (usePlaybackStore.getState().activePlayerId === playerId) {
      playback.current = opened;
    } else {
      await opened.release();
    }
  }

  const play = useAction(
    async () => {
      usePlaybackStore.setState({ activePlayerId: playerId });
      try {
        await (playback.current?.resume() ?? openPlayback());
      } catch (error) {
        deactivatePlayer();
        throw error;
      }
    },
    { showsErrorInline: true },
  );

  useEffect(() => {
    if (!isActive) {
      void playback.current?.pause();
    }
  }, [isActive]);

  const releasePlayer = useEffectEvent(() => {
    deactivatePlayer();
    void playback.current?.release();
    playback.current = null;
  });
  // A screen stays mounted under the next one, so playback ends with its focus.
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? () => releasePlayer() : undefined), [isFocused]);

  return {
    isPlaying: isActive,
    isLoading: play.isBusy,
    positionMs,
    error: play.error,
    togglePlayback: () => (isActive ? deactivatePlayer() : play.run()),
    seek(newPositionMs) {
      setPositionMs(newPositionMs);
      void playback.current?.seek(newPositionMs);
    },
  };
}
