import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../../domain/errors';
import {
  PROGRESS_INTERVAL_MS,
  type AudioAdapter,
  type Playback,
  type PlaybackListener,
  type PlaybackSource,
  type Recording,
  type RecordingListener,
} from '../audio';
import type { PickedFile } from '../types';
import { deleteIfPresent } from './fileStore';

/** Both platforms default to AAC in MP4. Ten minutes at this rate take 4.8 MB. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const PROGRESS_TIMEOUT_MS = 3000;
const KEEP_AWAKE_TAG = 'audio-recording';

async function requireMicrophone(): Promise<void> {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO,
  );
  if (status === RESULTS.UNAVAILABLE) {
    throw new Error('The device has no microphone.');
  }
  if (status !== RESULTS.GRANTED) {
    throw new AppError('microphone_denied', `The microphone permission is ${status}.`);
  }
}

async function startRecording(listener: RecordingListener): Promise<Recording> {
  await requireMicrophone();
  const sound = createSound();
  const file = new File(Paths.cache, `recording-${createUuid()}.m4a`);
  let progressTimer: ReturnType<typeof setTimeout> | undefined;
  let isPaused = false;
  let stopResult: Promise<PickedFile> | null = null;

  // During a phone call iOS halts the recorder, and the library only stops reporting progress.
  function restartProgressTimer() {
    clearTimeout(progressTimer);
    if (!isPaused) {
      progressTimer = setTimeout(listener.onInterrupted, PROGRESS_TIMEOUT_MS);
    }
  }

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
  sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) => {
    restartProgressTimer();
    listener.onProgress({ durationMs: currentPosition, decibels: currentMetering });
  });
  // The recorder takes a file system path, not a URI.
  await sound.startRecorder(decodeURI(file.uri).replace('file://', ''), AUDIO_SETTINGS, true);
  restartProgressTimer();

  // An MP4 file is unreadable until it is closed, and the system may kill an app in the background.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      listener.onInterrupted();
    }
  });
  // A screen that locks would send the app to the background. Recording works without this lock.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);

  async function closeFile(): Promise<PickedFile> {
    isPaused = true;
    clearTimeout(progressTimer);
    appStateSubscription.remove();
    sound.removeRecordBackListener();
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    await sound.stopRecorder();
    return { uri: file.uri, name: file.name, mime: 'audio/mp4', bytes: file.size };
  }

  function stop(): Promise<PickedFile> {
    stopResult ??= closeFile();
    return stopResult;
  }

  return {
    async pause() {
      await sound.pauseRecorder();
      isPaused = true;
      clearTimeout(progressTimer);
    },
    async resume() {
      await sound.resumeRecorder();
      isPaused = false;
      restartProgressTimer();
    },
    stop,
    async release() {
      // Android refuses to stop a recorder that has no audio yet, but frees the microphone.
      await stop().catch(() => undefined);
      deleteIfPresent(file);
    },
  };
}

async function startPlayback(
  source: PlaybackSource,
  listener: PlaybackListener,
): Promise<Playback> {
  const sound = createSound();

  async function release() {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
  // iOS stops its progress timer for good if it finds no listener, so this precedes the start.
  sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition));
  sound.addPlaybackEndListener(() => listener.onEnded());
  try {
    await sound.startPlayer(source.uri);
    if (source.positionMs > 0) {
      await sound.seekToPlayer(source.positionMs);
    }
  } catch (error) {
    await release();
    throw error;
  }

  return {
    async pause() {
      await sound.pausePlayer();
    },
    async resume() {
      await sound.resumePlayer();
    },
    async seek(positionMs) {
      await sound.seekToPlayer(positionMs);
    },
    release,
  };
}

export function createAudioAdapter(): AudioAdapter {
  return { startRecording, startPlayback };
}
