import { createStore } from 'zustand/vanilla';

import type { AudioAttachment } from '../api/types';
import { convertToLevel, resampleLevels } from '../domain/audio/waveform';
import { MAX_AUDIO_DURATION_MS } from '../domain/limits';
import type { AudioAdapter, Recording } from '../platform/audio';
import type { MediaLibrary } from '../sync/types';

/** Android cannot close a recording that holds no audio yet. */
export const MIN_CLIP_DURATION_MS = 500;

export type StopReason = 'user' | 'limit' | 'interruption';

export interface RecorderState {
  /** `unsaved` is a stopped recording that could not be stored. `save` tries again. */
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'saving' | 'unsaved' | 'saved';
  durationMs: number;
  /** One level from 0 to 100 for each progress report. */
  levels: number[];
  error: unknown;
  result: { clip: AudioAttachment; reason: StopReason } | null;
}

/** Records one clip into the media library. The limit and an interruption both save it. */
export class ClipRecorder {
  readonly state = createStore<RecorderState>(() => ({
    phase: 'idle',
    durationMs: 0,
    levels: [],
    error: null,
    result: null,
  }));
  private recording: Recording | null = null;
  private isReleased = false;

  constructor(
    private readonly audio: AudioAdapter,
    private readonly media: Pick<MediaLibrary, 'importFile'>,
  ) {}

  async start(): Promise<void> {
    this.isReleased = false;
    this.state.setState({ phase: 'starting', error: null });
    try {
      this.recording = await this.audio.startRecording({
        onProgress: ({ durationMs, decibels }) => this.storeProgress(durationMs, decibels),
        onInterrupted: () => void this.save('interruption'),
      });
      this.state.setState({ phase: 'recording' });
    } catch (error) {
      this.state.setState({ phase: 'idle', error });
    }
    // The sheet can close while the system's permission prompt is open.
    if (this.isReleased) {
      await this.release();
    }
  }

  async togglePause(): Promise<void> {
    const isPaused = this.state.getState().phase === 'paused';
    this.state.setState({ phase: isPaused ? 'recording' : 'paused' });
    try {
      await (isPaused ? this.recording?.resume() : this.recording?.pause());
    } catch {
      // The recorder refuses both after the system has taken the microphone.
      await this.save('interruption');
    }
  }

  async save(reason: StopReason): Promise<void> {
    const { phase, durationMs, levels } = this.state.getState();
    if (this.recording === null || phase === 'saving') {
      return;
    }
    this.state.setState({ phase: 'saving', error: null });
    try {
      const clip: AudioAttachment = {
        ...(await this.media.importFile(await this.recording.stop())),
        type: 'audio',
        comment: '',
        duration_ms: Math.round(durationMs),
        waveform: resampleLevels(levels),
        corrected_transcript: null,
      };
      this.state.setState({ phase: 'saved', result: { clip, reason } });
    } catch (error) {
      this.state.setState({ phase: 'unsaved', error });
      return;
    }
    await this.release();
  }

  /** Frees the microphone, and drops audio that is not saved. */
  async release(): Promise<void> {
    const { recording } = this;
    this.isReleased = true;
    this.recording = null;
    await recording?.release();
  }

  private storeProgress(durationMs: number, decibels: number): void {
    this.state.setState(({ levels }) => ({
      durationMs: Math.min(durationMs, MAX_AUDIO_DURATION_MS),
      levels: [...levels, convertToLevel(decibels)],
    }));
    if (durationMs >= MAX_AUDIO_DURATION_MS) {
      void this.save('limit');
    }
  }
}
