/** Steps that the markup, signature and audio tests share. */
import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { findChromium } from './chromium';

/** Chromium plays this synthetic speech, in a loop, as its microphone. It ends with "north bridge". */
const SPEECH_PATH = path.resolve('test/fixtures/speech.wav');

export const FAKE_MICROPHONE_OPTIONS = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${SPEECH_PATH}`],
};

/** Drags through `points`, each a pair of fractions of the width and height of `surface`. */
export async function dragThrough(surface: Locator, points: number[][]) {
  const { mouse } = surface.page();
  await surface.hover();
  const box = await surface.boundingBox();
  const [start, ...rest] = points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  await mouse.move(start[0], start[1]);
  await mouse.down();
  for (const [x, y] of rest) {
    await mouse.move(x, y, { steps: rest.length > 5 ? 1 : 5 });
  }
  await mouse.up();
}

export function drawSignature(pad: Locator) {
  const points = Array.from({ length: 30 }, (_, index) => [
    0.2 + index * 0.02 + 0.04 * Math.sin(index * 1.1),
    0.55 + Math.cos(index * 1.1) * (0.3 / (1 + index / 6)),
  ]);
  return dragThrough(pad, points);
}

/** Creates an entry with one attachment, and uploads its `content`. */
export async function createEntryWithFile(user, logbook, content: Buffer, attachmentFields) {
  const attachment = {
    id: randomUUID(),
    bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
    comment: '',
    ...attachmentFields,
  };
  const entry = await user.createEntry(logbook, { attachments: [attachment] });
  const body = new FormData();
  body.append('chunk', new Blob([content]));
  const response = await requestMedia(user, attachment.id, '&offset=0', { method: 'PUT', body });
  expect(response.ok).toBe(true);
  return entry;
}

/** Waits for the upload of `mediaId`, and returns the file. */
export async function downloadMedia(user, mediaId: string): Promise<Buffer> {
  await expect.poll(async () => (await requestMedia(user, mediaId)).status).toBe(200);
  return Buffer.from(await (await requestMedia(user, mediaId)).arrayBuffer());
}

function requestMedia(user, mediaId: string, query = '', options = {}) {
  return fetch(
    `${process.env.E2E_API_URL}/media/${mediaId}?workspace_id=${user.workspace.id}${query}`,
    {
      headers: { Authorization: `Bearer ${user.session.access_token}` },
      ...options,
    },
  );
}

/** Returns the size of an image, and the RGBA colour at each pair of fractions in `points`. */
export function inspectImage(page: Page, content: Buffer, points: number[][]) {
  return page.evaluate(
    async ([base64, fractions]) => {
      const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
      const bitmap = await createImageBitmap(new Blob([bytes]));
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const colors = fractions.map(([x, y]) => [
        ...context.getImageData(x * width, y * height, 1, 1).data,
      ]);
      return { width, height, colors };
    },
    [content.toString('base64'), points] as const,
  );
}
