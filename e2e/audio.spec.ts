import { readFileSync } from 'node:fs';

import { createEntryWithFile, FAKE_MICROPHONE_OPTIONS } from './support/evidence';
import { clickButton, expect, getVisibleText, test } from './support/fixtures';

const TRANSCRIPTION_TIMEOUT_MS = 120_000;
const PHONE_RECORDING = readFileSync('test/fixtures/speech.m4a');
const CLIP_FIELDS = {
  type: 'audio',
  mime: 'audio/mp4',
  duration_ms: 5600,
  waveform: [],
  corrected_transcript: null,
};

test.use({ launchOptions: FAKE_MICROPHONE_OPTIONS });

async function openRecorder(owner, openDevice, permissions = ['microphone']) {
  const logbook = await owner.createLogbook();
  const page = await openDevice(owner, { permissions });
  await page.goto(`/logbooks/${logbook.id}/editor`);
  await clickButton(page, 'Audio');
  return page;
}

async function openClip(owner, openDevice, content) {
  const entry = await createEntryWithFile(owner, await owner.createLogbook(), content, CLIP_FIELDS);
  const page = await openDevice(owner);
  await page.goto(`/entries/${entry.id}`);
  return page;
}

function waitForDuration(page, seconds) {
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).slice(2));
  return expect.poll(readSeconds, { timeout: 60_000 }).toBeGreaterThanOrEqual(seconds);
}

test('acceptance 3: a recorded clip gets its transcript', async ({ owner, openDevice }) => {
  const page = await openRecorder(owner, openDevice);
  const pulledStates = [];
  page.on('response', async response => {
    if (response.url().includes('/sync/pull')) {
      const body = await response.json().catch(() => null);
      pulledStates.push(...(body?.records.media ?? []).map(media => media.transcript_state));
    }
  });

  await clickButton(page, 'Record');
  await waitForDuration(page, 20);
  await clickButton(page, 'Stop and add');
  await expect(page.getByRole('button', { name: 'Play recording' })).toBeVisible();
  await clickButton(page, 'Save entry');
  await clickButton(page, /Voice note/);

  await expect(getVisibleText(page, /north bridge|this morning|finished the work/)).toBeVisible({
    timeout: TRANSCRIPTION_TIMEOUT_MS,
  });
  expect([...new Set(pulledStates)].slice(-2)).toEqual(['queued', 'done']);
});

test('a recording in the browser is paused, resumed and played back', async ({
  owner,
  openDevice,
}) => {
  const page = await openRecorder(owner, openDevice);

  await clickButton(page, 'Record');
  await waitForDuration(page, 1);
  await clickButton(page, 'Pause');
  await clickButton(page, 'Resume');
  await waitForDuration(page, 4);
  await clickButton(page, 'Stop and add');
  await clickButton(page, 'Play recording');

  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('a recording keeps its audio when the microphone goes away', async ({ owner, openDevice }) => {
  const page = await openRecorder(owner, openDevice);
  await page.evaluate(() => {
    const openMicrophone = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async options =>
      (window.microphone = await openMicrophone(options));
  });
  await clickButton(page, 'Record');
  await waitForDuration(page, 2);

  await page.evaluate(() => window.microphone.getTracks().forEach(track => track.stop()));

  await expect(page.getByRole('button', { name: 'Play recording' })).toBeVisible();
});

test('a clip from a phone plays in the browser from where the user seeks', async ({
  owner,
  openDevice,
}) => {
  const page = await openClip(owner, openDevice, PHONE_RECORDING);
  const seekBar = page.getByRole('slider');

  await seekBar.click();
  await expect(seekBar).toHaveAttribute('aria-valuenow', '3');
  await clickButton(page, 'Play recording');

  // The position returns to the start only when the clip has played to its end.
  await expect(seekBar).toHaveAttribute('aria-valuenow', '0');
});

test('a corrected transcript is found by search', async ({ owner, openDevice }) => {
  const page = await openClip(owner, openDevice, PHONE_RECORDING);

  await page
    .getByRole('button', { name: 'Edit transcript' })
    .click({ timeout: TRANSCRIPTION_TIMEOUT_MS });
  await page.getByRole('textbox', { name: 'Transcript' }).fill('Hormigón for the abutment');
  await clickButton(page, 'Save transcript');
  await expect(getVisibleText(page, 'Corrected transcript')).toBeVisible();
  await page.goto('/search');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('hormigon');

  await expect(page.getByRole('button', { name: /Footing excavated/ })).toBeVisible();
});

test('a truncated clip says why it has no transcript, and offers a retry', async ({
  owner,
  openDevice,
}) => {
  const page = await openClip(owner, openDevice, PHONE_RECORDING.subarray(0, 2000));
  await expect(getVisibleText(page, 'The recording is damaged.')).toBeVisible({
    timeout: TRANSCRIPTION_TIMEOUT_MS,
  });
  const retryResponse = page.waitForResponse(/transcribe/);

  await clickButton(page, 'Transcript unavailable – retry');

  expect((await (await retryResponse).json()).transcript_state).toBe('queued');
});
