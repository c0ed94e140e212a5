import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { request } from 'react-native-permissions';

import { createSound, getLatestSound } from '../../../test/support/nitroSound';
import { createAudioAdapter } from './audioAdapter';

jest.mock('expo-file-system', () => require('../../../test/support/expoFileSystem'));
jest.mock('react-native-nitro-sound', () => require('../../../test/support/nitroSound'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const adapter = createAudioAdapter();
const listener = { onProgress: jest.fn(), onInterrupted: jest.fn(), onEnded: jest.fn() };

async function recordOneSecond() {
  const recording = await adapter.startRecording(listener);
  getLatestSound().reportRecording(1000, -12);
  return recording;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('recording', () => {
  it('asks for this system’s microphone permission', async () => {
    await recordOneSecond();
    expect(request).toHaveBeenCalledWith(
      Platform.OS === 'ios' ? 'ios.permission.MICROPHONE' : 'android.permission.RECORD_AUDIO',
    );
  });

  it.each(['denied', 'blocked'])('does not start when the permission is %s', async status => {
    request.mockResolvedValueOnce(status);
    await expect(adapter.startRecording(listener)).rejects.toMatchObject({
      code: 'microphone_denied',
    });
    expect(createSound).not.toHaveBeenCalled();
  });

  it('reports the duration and the level', async () => {
    await recordOneSecond();
    expect(listener.onProgress).toHaveBeenCalledWith({ durationMs: 1000, decibels: -12 });
  });

  it('returns the closed MP4 file', async () => {
    const file = await (await recordOneSecond()).stop();
    expect(file).toMatchObject({ mime: 'audio/mp4', bytes: 'audio'.length });
  });

  it('keeps the screen awake until it stops', async () => {
    const recording = await recordOneSecond();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await recording.stop();
    expect(deactivateKeepAwake).toHaveBeenCalled();
  });

  it('is interrupted when progress reports end, as in a phone call', async () => {
    await recordOneSecond();
    jest.advanceTimersByTime(3000);
    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('is not interrupted by a long pause, even after a late progress report', async () => {
    await (await recordOneSecond()).pause();
    getLatestSound().reportRecording(1100);
    jest.advanceTimersByTime(60_000);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });

  it.each([
    ['background', 1],
    ['inactive', 0],
  ])('in app state %s is interrupted %d times', async (appState, expectedCount) => {
    await recordOneSecond();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    emitAppState(appState);
    expect(listener.onInterrupted).toHaveBeenCalledTimes(expectedCount);
  });

  it('frees the microphone and leaves no file when released before any audio', async () => {
    await (await adapter.startRecording(listener)).release();
    expect(getLatestSound().recorderState).toBe('stopped');
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('playback', () => {
  function createClipUri() {
    const file = new File(Paths.document, 'clip.m4a');
    file.write('audio');
    return file.uri;
  }

  it('starts at the requested position', async () => {
    await adapter.startPlayback({ uri: createClipUri(), positionMs: 4000 }, listener);
    expect(getLatestSound().player).toEqual({ positionMs: 4000 });
  });

  it('reports its end', async () => {
    await adapter.startPlayback({ uri: createClipUri(), positionMs: 0 }, listener);
    getLatestSound().listeners.end({ duration: 9000, currentPosition: 9000 });
    expect(listener.onEnded).toHaveBeenCalled();
  });

  it('leaves no listener when the file cannot be opened', async () => {
    const source = { uri: new File(Paths.document, 'missing.m4a').uri, positionMs: 0 };
    await expect(adapter.startPlayback(source, listener)).rejects.toThrow('does not exist');
    expect(getLatestSound().listeners).toEqual({});
  });
});
