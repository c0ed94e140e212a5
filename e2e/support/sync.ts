import { clickButton, expect } from './fixtures';

const PHOTO_COLORS = [
  ['#8FC3F0', '#B9773F'],
  ['#F6C98B', '#5C7F4B'],
];

/** Draws `count` JPEG landscapes in the page, and picks them in the open editor's gallery. */
export async function choosePhotos(page, count, galleryLabel = 'Gallery') {
  const files = [];
  for (const [index, colors] of PHOTO_COLORS.slice(0, count).entries()) {
    const dataUrl = await page.evaluate(([skyColor, groundColor]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
      const context = canvas.getContext('2d');
      context.fillStyle = skyColor;
      context.fillRect(0, 0, 1600, 700);
      context.fillStyle = groundColor;
      context.fillRect(0, 700, 1600, 500);
      return canvas.toDataURL('image/jpeg');
    }, colors);
    files.push({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
    });
  }
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, galleryLabel);
  await (await fileChooser).setFiles(files);
}

export async function addPhotos(page, count, galleryLabel = undefined) {
  await choosePhotos(page, count, galleryLabel);
  await expect(
    page.getByRole('button', { name: new RegExp(`^(Photo|Foto) ${count}`) }),
  ).toBeVisible();
}
