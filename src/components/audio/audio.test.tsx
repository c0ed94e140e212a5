import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, LOGBOOK_ID, renderApp } from '../../../test/support/renderApp';
import { AppError } from '../../domain/errors';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openRecorder() {
  const app = await renderApp({ path: `/logbooks/${LOGBOOK_ID}/editor` });
  await pressButton('Audio');
  return app;
}

async function recordFor(app, durationMs) {
  await pressButton('Record');
  await screen.findByRole('button', { name: 'Pause' });
  await act(async () => app.device.recording.listener.onProgress({ durationMs, decibels: -20 }));
}

async function addClip(app) {
  await recordFor(app, 20_000);
  await pressButton('Stop and add');
  await waitFor(() => expect(screen.queryByText('Record audio')).toBeNull());
}

function openClip(mediaFields) {
  const clip = {
    id: randomUUID(),
    type: 'audio',
    mime: 'audio/mp4',
    bytes: 900,
    sha256: 'a'.repeat(64),
    comment: '',
    duration_ms: 20_000,
    waveform: [],
    corrected_transcript: null,
  };
  const entry = buildEntry({ content: { attachments: [clip] } });
  const media = {
    id: clip.id,
    changed_at: 1,
    type: 'audio',
    logbook_id: LOGBOOK_ID,
    entry_id: entry.id,
    is_uploaded: true,
    transcript: null,
    transcript_error: null,
    ...mediaFields,
  };
  return renderApp({ path: `/entries/${entry.id}`, records: { entry: [entry], media: [media] } });
}

describe('the recorder', () => {
  it('links to the settings when the microphone is denied', async () => {
    const app = await openRecorder();
    app.platform.audio.startRecording.mockRejectedValue(
      new AppError('microphone_denied', 'blocked'),
    );

    await pressButton('Record');
    await pressButton('Open settings');

    expect(app.platform.openSettings).toHaveBeenCalled();
  });

  it('leaves files available when the microphone is denied', async () => {
    const app = await openRecorder();
    app.platform.audio.startRecording.mockRejectedValue(
      new AppError('microphone_denied', 'blocked'),
    );
    await pressButton('Record');
    await screen.findByText('Microphone access is off');

    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    await pressButton('File');

    expect(await screen.findByText('plan.pdf')).toBeTruthy();
  });

  it('adds the clip when it is closed while recording', async () => {
    await recordFor(await openRecorder(), 20_000);

    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

    expect(await screen.findByRole('button', { name: 'Play recording' })).toBeTruthy();
  });

  it('adds the clip after an interruption, and says so', async () => {
    const app = await openRecorder();
    await recordFor(app, 20_000);

    await act(async () => app.device.recording.listener.onInterrupted());

    await screen.findByText(/The recording was interrupted/);
    expect(screen.getByRole('button', { name: 'Play recording' })).toBeTruthy();
  });

  it('frees the microphone after a confirmed discard', async () => {
    const app = await openRecorder();
    await recordFor(app, 20_000);

    await pressButton('Discard');
    await screen.findByText('Discard your changes?');
    await pressButton('Discard');

    await waitFor(() => expect(app.device.recording.release).toHaveBeenCalled());
    expect(screen.queryByRole('button', { name: 'Play recording' })).toBeNull();
  });
});

describe('the player', () => {
  it('pauses when a recording starts', async () => {
    const app = await openRecorder();
    await addClip(app);
    await pressButton('Play recording');
    await screen.findByRole('button', { name: 'Pause playback', busy: false });

    await pressButton('Audio');
    await pressButton('Record');

    await waitFor(() => expect(app.device.playback.pause).toHaveBeenCalled());
  });

  it('starts where a screen reader moved the position', async () => {
    const app = await openRecorder();
    await addClip(app);

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressButton('Play recording');

    await waitFor(() =>
      expect(app.platform.audio.startPlayback.mock.lastCall[0].positionMs).toBe(5000),
    );
  });

  it('says that a clip that is not on the device needs a connection', async () => {
    await openClip({ transcript_state: 'queued' });

    await pressButton('Play recording');

    expect(await screen.findByText(/Connect to play it/)).toBeTruthy();
  });
});

describe('the transcript', () => {
  it.each([
    [{ transcript_state: 'none' }, 'The transcript appears after the upload.'],
    [{ transcript_state: 'queued' }, 'Transcribing…'],
    [{ transcript_state: 'done', transcript: '' }, 'No speech was found.'],
    [
      { transcript_state: 'failed', transcript_error: 'language_unsupported' },
      /can’t transcribe the author’s language/,
    ],
  ])('in state %j reads %s', async (media, expectedText) => {
    await openClip(media);

    expect(await screen.findByText(expectedText)).toBeTruthy();
  });

  it('shows a correction in place of the automatic text', async () => {
    await openClip({ transcript_state: 'done', transcript: 'Slap pored' });

    await pressButton('Edit transcript');
    fireEvent.changeText(await screen.findByLabelText('Transcript'), 'Slab poured today');
    await pressButton('Save transcript');

    await screen.findByText('Corrected transcript');
    expect(screen.getByText('Slab poured today')).toBeTruthy();
  });

  it('cannot be retried offline', async () => {
    await openClip({ transcript_state: 'failed' });

    const name = 'Transcript unavailable – retry';
    expect(await screen.findByRole('button', { name, disabled: true })).toBeTruthy();
  });
});
