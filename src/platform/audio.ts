import type { PickedFile } from './types';

export interface RecordingListener {
  /** Called about ten times a second while recording. `durationMs` leaves out pauses. */
  onProgress(progress: { durationMs: number; decibels: number }): void;
  /** The system took the microphone. `stop` still returns what was recorded. */
  onInterrupted(): void;
}

export interface Recording {
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Returns a temporary file that every platform can play. Every call returns the same file. */
  stop(): Promise<PickedFile>;
  /** Frees the microphone and deletes the temporary file. */
  release(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnded(): void;
}

export interface Playback {
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  release(): Promise<void>;
}

export interface PlaybackSource {
  uri: string;
  positionMs: number;
}

export interface AudioAdapter {
  /** Asks for the microphone, and rejects with `microphone_denied` if the user refuses. */
  startRecording(listener: RecordingListener): Promise<Recording>;
  startPlayback(source: PlaybackSource, listener: PlaybackListener): Promise<Playback>;
}

export const PROGRESS_INTERVAL_MS = 100;
