import { createFakeAudio } from '../../test/support/fakeAudio';
import { AppError } from '../domain/errors';
import { MAX_AUDIO_DURATION_MS } from '../domain/limits';
import { ClipRecorder } from './ClipRecorder';

const REFERENCE = { id: 'clip-1', mime: 'audio/mp4', bytes: 5, sha256: 'ab' };

function createRecorder() {
  const device = { createPickedFile: name => ({ name }) };
  const media = { importFile: jest.fn(async () => REFERENCE) };
  return { recorder: new ClipRecorder(createFakeAudio(device), media), device, media };
}

async function recordFor(durationMs) {
  const { recorder, device, media } = createRecorder();
  await recorder.start();
  device.recording.listener.onProgress({ durationMs, decibels: 0 });
  return { recorder, recording: device.recording, media };
}

async function getSettledState(recorder) {
  await new Promise(setImmediate);
  return recorder.state.getState();
}

it('saves the clip with its duration and waveform', async () => {
  const { recorder } = await recordFor(2000.4);
  await recorder.save('user');
  expect(recorder.state.getState().result.clip).toEqual({
    ...REFERENCE,
    type: 'audio',
    comment: '',
    duration_ms: 2000,
    waveform: Array(64).fill(100),
    corrected_transcript: null,
  });
});

it('stops by itself at ten minutes', async () => {
  const { recorder } = await recordFor(MAX_AUDIO_DURATION_MS + 80);
  expect((await getSettledState(recorder)).result).toMatchObject({
    reason: 'limit',
    clip: { duration_ms: MAX_AUDIO_DURATION_MS },
  });
});

it('keeps what was recorded before an interruption', async () => {
  const { recorder, recording } = await recordFor(7000);
  recording.listener.onInterrupted();
  expect((await getSettledState(recorder)).result).toMatchObject({
    reason: 'interruption',
    clip: { duration_ms: 7000 },
  });
});

it('saves once when an interruption follows the stop button', async () => {
  const { recorder, recording, media } = await recordFor(7000);
  void recorder.save('user');
  recording.listener.onInterrupted();
  await getSettledState(recorder);
  expect(media.importFile).toHaveBeenCalledTimes(1);
});

it('saves the clip when the recorder refuses to pause', async () => {
  const { recorder, recording } = await recordFor(7000);
  recording.pause.mockRejectedValue(new Error('Recorder is not recording'));
  await recorder.togglePause();
  expect(recorder.state.getState().result.reason).toBe('interruption');
});

it('keeps the audio for another try when the device is full', async () => {
  const { recorder, recording, media } = await recordFor(7000);
  media.importFile.mockRejectedValueOnce(new AppError('device_storage_full', 'ENOSPC'));
  await recorder.save('user');
  expect(recording.release).not.toHaveBeenCalled();
  await recorder.save('user');
  expect(recorder.state.getState().phase).toBe('saved');
});

it('frees the microphone when released during the permission prompt', async () => {
  const { recorder, device } = createRecorder();
  const starting = recorder.start();
  await recorder.release();
  await starting;
  expect(device.recording.release).toHaveBeenCalled();
});
