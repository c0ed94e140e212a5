/** `react-native-nitro-sound` 0.2.19, with the refusals that its Swift and Kotlin sources make. */
import fs from 'node:fs';

import { Platform } from 'react-native';

class FakeSound {
  recorderState = 'idle';
  recordingPath = null;
  recordedDurationMs = 0;
  player = null;
  listeners = {};

  setSubscriptionDuration() {}
  addRecordBackListener = listener => (this.listeners.record = listener);
  removeRecordBackListener = () => delete this.listeners.record;
  addPlayBackListener = listener => (this.listeners.play = listener);
  removePlayBackListener = () => delete this.listeners.play;
  addPlaybackEndListener = listener => (this.listeners.end = listener);
  removePlaybackEndListener = () => delete this.listeners.end;

  /** Both platforms treat `path` as a file system path, so a `file://` URI fails. */
  async startRecorder(path) {
    fs.writeFileSync(path, '');
    this.recordingPath = path;
    this.recorderState = 'recording';
  }

  async pauseRecorder() {
    if (this.recorderState !== 'recording') {
      throw new Error('Recorder is not recording');
    }
    this.recorderState = 'paused';
  }

  async resumeRecorder() {
    this.recorderState = 'recording';
  }

  /** The file gets its content only now, as an MP4 file gets its index. */
  async stopRecorder() {
    this.recorderState = 'stopped';
    if (Platform.OS === 'android' && this.recordedDurationMs === 0) {
      throw new Error('stop failed.');
    }
    fs.writeFileSync(this.recordingPath, 'audio');
  }

  async startPlayer(uri) {
    if (!fs.existsSync(new URL(uri))) {
      throw new Error(`Audio file does not exist at path: ${uri}`);
    }
    this.player = { positionMs: 0 };
  }

  async seekToPlayer(positionMs) {
    if (this.player === null) {
      throw new Error('No player instance');
    }
    this.player.positionMs = positionMs;
  }

  async stopPlayer() {
    this.player = null;
  }

  /** Does what the native timer does on each tick. */
  reportRecording(durationMs, decibels = -20) {
    this.recordedDurationMs = durationMs;
    this.listeners.record?.({ currentPosition: durationMs, currentMetering: decibels });
  }
}

export const createSound = jest.fn(() => new FakeSound());

export function getLatestSound() {
  return createSound.mock.results.at(-1).value;
}
