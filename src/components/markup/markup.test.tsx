import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dragFinger } from '../../../test/support/drawing';
import { createPhone } from '../../../test/support/phone';
import { buildEntry, renderApp, storeRecords } from '../../../test/support/renderApp';
import { getRecord } from '../../repositories/recordRepository';

// Skia's mock loads no typeface, so the browser tests cover text marks.
jest.mock('@expo-google-fonts/inter/700Bold', () => ({ Inter_700Bold: 1 }));

/** Upright, it is 600 by 800 pixels, with a blue upper half and a green lower half. */
const PHOTO_BYTES = new Uint8Array(readFileSync('test/fixtures/blue-over-green-orientation-6.jpg'));

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function openMarkup(bytes = PHOTO_BYTES) {
  const phone = await createPhone();
  const context = await phone.getContext();
  const file = await context.media.importBytes(bytes, 'image/jpeg');
  const photo = {
    ...file,
    type: 'photo',
    comment: '',
    width: 600,
    height: 800,
    marked_from_id: null,
    marks: [],
  };
  const entry = buildEntry({ content: { attachments: [photo] } });
  await storeRecords(context.database, { entry: [entry] });
  await renderApp({ phone, path: `/entries/${entry.id}` });
  await pressButton(/^Photo 1/);
  await pressButton('Mark up');
  return { context, entry };
}

/** Draws on the photo at half its size. */
async function drawCircle() {
  const layout = { width: 300, height: 500 };
  fireEvent(await screen.findByTestId('markup-area'), 'layout', { nativeEvent: { layout } });
  fireEvent.press(screen.getByRole('radio', { name: 'Circle' }));
  await dragFinger('Photo to draw on', [
    { x: 50, y: 50 },
    { x: 150, y: 150 },
  ]);
}

function getColorName(image, x, y) {
  const imageInfo = { ...image.getImageInfo(), width: 1, height: 1 };
  const channels = [...image.readPixels(x, y, imageInfo)].slice(0, 3);
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}

it('saves an upright full-size copy of a rotated JPEG, with the circle where it was drawn', async () => {
  const { context, entry } = await openMarkup();
  await drawCircle();
  await pressButton('Save');

  const markedCopy = await waitFor(async () => {
    const { content } = await getRecord(context.database, context.workspace.id, 'entry', entry.id);
    expect(content.attachments).toHaveLength(2);
    return content.attachments[1];
  });
  const { decodeImage } = require('./markRendering');
  const image = decodeImage(await context.media.readBytes(context.workspace.id, markedCopy.id));
  expect({
    size: [image.width(), image.height()],
    circleEdge: getColorName(image, 100, 200),
    circleCenter: getColorName(image, 200, 200),
    lowerHalf: getColorName(image, 200, 600),
  }).toEqual({ size: [600, 800], circleEdge: 'red', circleCenter: 'blue', lowerHalf: 'green' });
});

it('asks before unsaved marks are dropped', async () => {
  await openMarkup();
  await drawCircle();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeTruthy();
});

it('says that a damaged photo cannot be opened', async () => {
  await openMarkup(PHOTO_BYTES.slice(0, 20));

  expect(await screen.findByText(/The file is damaged/)).toBeTruthy();
});
