import { encodeWav } from '../../domain/audio/wav';
import { AppError } from '../../domain/errors';
import { MAX_AUDIO_DURATION_MS } from '../../domain/limits';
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

/** Ten minutes at this rate take 19.2 MB, which is within the file limit. */
const WAV_SAMPLE_RATE = 16_000;
const MAX_SAMPLE_COUNT = (MAX_AUDIO_DURATION_MS / 1000) * WAV_SAMPLE_RATE;

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      throw new AppError('microphone_denied', 'The browser refused access to the microphone.');
    }
    throw error;
  }
}

/**
 * Browsers record WebM, which iOS cannot play, or fragmented MP4, in which Android cannot seek.
 * Every platform plays and seeks WAV.
 */
async function convertToWav(recording: Blob): Promise<PickedFile> {
  const decoder = new OfflineAudioContext(1, 1, WAV_SAMPLE_RATE);
  const audio = await decoder.decodeAudioData(await recording.arrayBuffer());
  const samples = audio.getChannelData(0).subarray(0, MAX_SAMPLE_COUNT);
  const wav = new Blob([encodeWav(samples, WAV_SAMPLE_RATE)], { type: 'audio/wav' });
  return { uri: URL.createObjectURL(wav), name: 'recording.wav', mime: wav.type, bytes: wav.size };
}

function createLevelMeter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    readDecibels(): number {
      analyser.getFloatTimeDomainData(samples);
      const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
      return 10 * Math.log10(meanSquare);
    },
    close: () => context.close(),
  };
}

async function startRecording(listener: RecordingListener): Promise<Recording> {
  const stream = await openMicrophone();
  const meter = createLevelMeter(stream);
  const recorder = new MediaRecorder(stream);
  const listeners = new AbortController();
  let durationMs = 0;
  let lastTickTime = performance.now();
  let stopResult: Promise<PickedFile> | null = null;

  // Without a time slice, the recorder delivers everything at once, when it stops for any reason.
  const recordedData = new Promise<Blob>(resolve => {
    recorder.addEventListener('dataavailable', event => resolve(event.data));
  });
  recorder.addEventListener('stop', listener.onInterrupted, { signal: listeners.signal });
  window.addEventListener('beforeunload', event => event.preventDefault(), {
    signal: listeners.signal,
  });
  recorder.start();

  const progressTimer = setInterval(() => {
    const now = performance.now();
    if (recorder.state === 'recording') {
      durationMs += now - lastTickTime;
      listener.onProgress({ durationMs, decibels: meter.readDecibels() });
    }
    lastTickTime = now;
  }, PROGRESS_INTERVAL_MS);

  function closeMicrophone() {
    if (!listeners.signal.aborted) {
      listeners.abort();
      clearInterval(progressTimer);
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
      void meter.close();
    }
  }

  return {
    pause: async () => recorder.pause(),
    resume: async () => recorder.resume(),
    stop() {
      closeMicrophone();
      stopResult ??= recordedData.then(convertToWav);
      return stopResult;
    },
    async release() {
      closeMicrophone();
      const file = await stopResult?.catch(() => null);
      if (file) {
        URL.revokeObjectURL(file.uri);
      }
    },
  };
}

async function startPlayback(
  source: PlaybackSource,
  listener: PlaybackListener,
): Promise<Playback> {
  const player = new Audio(source.uri);
  player.currentTime = source.positionMs / 1000;
  player.ontimeupdate = () => listener.onProgress(player.currentTime * 1000);
  player.onended = () => listener.onEnded();
  await player.play();
  return {
    pause: async () => player.pause(),
    resume: () => player.play(),
    async seek(positionMs) {
      player.currentTime = positionMs / 1000;
    },
    async release() {
      player.ontimeupdate = null;
      player.onended = null;
      player.pause();
    },
  };
}

export function createAudioAdapter(): AudioAdapter {
  return { startRecording, startPlayback };
}
