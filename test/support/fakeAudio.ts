/**
 * An `AudioAdapter` of `jest.fn`s. `device.recording` and `device.playback` are the latest of each,
 * with the `listener` through which a test reports progress.
 */
export function createFakeAudio(device) {
  const succeed = () => jest.fn(async () => undefined);
  return {
    startRecording: jest.fn(async listener => {
      const file = device.createPickedFile('recording.m4a', 'audio/mp4');
      device.recording = {
        listener,
        pause: succeed(),
        resume: succeed(),
        stop: jest.fn(async () => file),
        release: succeed(),
      };
      return device.recording;
    }),
    startPlayback: jest.fn(async (_source, listener) => {
      device.playback = {
        listener,
        pause: succeed(),
        resume: succeed(),
        seek: succeed(),
        release: succeed(),
      };
      return device.playback;
    }),
  };
}
