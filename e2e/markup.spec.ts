import { downloadMedia, dragThrough, inspectImage } from './support/evidence';
import { clickButton, expect, test } from './support/fixtures';

/** Upright, it is 600 by 800 pixels, with a blue upper half and a green lower half. */
const PHOTO_PATH = 'test/fixtures/blue-over-green-orientation-6.jpg';
const CIRCLE_BOX = [
  [0.2, 0.1],
  [0.6, 0.4],
];
const CIRCLE_LEFT_EDGE = [0.2, 0.25];
const CIRCLE_CENTER = [0.4, 0.25];
const LOWER_HALF = [0.4, 0.75];

function getColorName([red, green, blue]: number[]) {
  return ['red', 'green', 'blue'][[red, green, blue].indexOf(Math.max(red, green, blue))];
}

async function pullAttachments(owner, expectedVersion) {
  await expect
    .poll(async () => (await owner.pullRecords('entry'))[0]?.version)
    .toBe(expectedVersion);
  return (await owner.pullRecords('entry'))[0].content.attachments;
}

async function inspectPhoto(page, owner, photo, points) {
  const content = await downloadMedia(owner, photo.id);
  const { colors, ...size } = await inspectImage(page, content, points);
  return { ...size, colorNames: colors.map(getColorName) };
}

async function openPhoto(owner, openDevice) {
  const logbook = await owner.createLogbook();
  const page = await openDevice(owner);
  await page.goto(`/logbooks/${logbook.id}/editor`);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Gallery');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await clickButton(page, 'Save entry');
  await pullAttachments(owner, 1);
  await page.goto(`/entries/${(await owner.pullRecords('entry'))[0].id}`);
  await clickButton(page, /^Photo 1/);
  return page;
}

function getCanvas(page) {
  return page.getByRole('img', { name: 'Photo to draw on' });
}

/** Returns the colour at `point` of the file that the photo viewer shows. */
async function readShownColor(page, point) {
  const bytes = await page
    .getByRole('dialog')
    .locator('img')
    .last()
    .evaluate(async image => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())]);
  return getColorName((await inspectImage(page, Buffer.from(bytes), [point])).colors[0]);
}

async function addCircle(page) {
  await clickButton(page, 'Mark up');
  await page.getByRole('radio', { name: 'Circle' }).click();
  await dragThrough(getCanvas(page), CIRCLE_BOX);
  await clickButton(page, 'Save');
  await expect(page.getByRole('radio', { name: 'Marked' })).toBeChecked();
}

test('acceptance 4: photo markup keeps the original', async ({ owner, openDevice }) => {
  const page = await openPhoto(owner, openDevice);

  await addCircle(page);

  await expect.poll(() => readShownColor(page, CIRCLE_LEFT_EDGE)).toBe('red');
  await page.getByRole('radio', { name: 'Original' }).click();
  await expect.poll(() => readShownColor(page, CIRCLE_LEFT_EDGE)).toBe('blue');
});

test('a photo with EXIF orientation 6 is upright, and its circle stays in position', async ({
  owner,
  openDevice,
}) => {
  const page = await openPhoto(owner, openDevice);

  await addCircle(page);

  const [, markedCopy] = await pullAttachments(owner, 2);
  expect(
    await inspectPhoto(page, owner, markedCopy, [CIRCLE_LEFT_EDGE, CIRCLE_CENTER, LOWER_HALF]),
  ).toEqual({
    width: 600,
    height: 800,
    colorNames: ['red', 'blue', 'green'],
  });
});

test('a saved mark can be moved later', async ({ owner, openDevice }) => {
  const page = await openPhoto(owner, openDevice);
  await addCircle(page);
  const movedEdge = [0.2, 0.75];

  await clickButton(page, 'Mark up');
  await dragThrough(getCanvas(page), [CIRCLE_LEFT_EDGE]);
  await dragThrough(getCanvas(page), [CIRCLE_LEFT_EDGE, movedEdge]);
  await clickButton(page, 'Save');

  const [, markedCopy, ...others] = await pullAttachments(owner, 3);
  const { colorNames } = await inspectPhoto(page, owner, markedCopy, [CIRCLE_LEFT_EDGE, movedEdge]);
  expect(colorNames).toEqual(['blue', 'red']);
  expect(others).toEqual([]);
});

test('a text mark is drawn with the bundled font', async ({ owner, openDevice }) => {
  const page = await openPhoto(owner, openDevice);

  await clickButton(page, 'Mark up');
  await page.getByRole('radio', { name: 'Text' }).click();
  await dragThrough(getCanvas(page), [[0.5, 0.75]]);
  await page.getByRole('textbox', { name: 'Text on the photo' }).fill('I');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');

  const [, markedCopy] = await pullAttachments(owner, 2);
  const content = await downloadMedia(owner, markedCopy.id);
  const [letterColor] = (await inspectImage(page, content, [[0.5, 0.75]])).colors;
  expect(Math.min(...letterColor)).toBeGreaterThan(200);
});
