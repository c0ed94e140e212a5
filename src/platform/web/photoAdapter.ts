import { AppError } from '../../domain/errors';
import { MAX_IMAGE_PIXEL_COUNT } from '../../domain/limits';
import type { PhotoAdapter, PickedFile } from '../types';
import { chooseFiles } from './documentAdapter';

const JPEG_QUALITY = 0.85;
const ACCEPTED_TYPES = 'image/*,.heic,.heif';

/** Returns the upright pixels of `file`. */
async function decodeImage(file: PickedFile): Promise<ImageBitmap> {
  try {
    const blob = await (await fetch(file.uri)).blob();
    return await createImageBitmap(blob).catch(async () => {
      // Only Safari decodes HEIC. The decoder is 3 MB, so it loads when it is needed.
      const { heicTo } = await import('heic-to/csp');
      return heicTo({ blob, type: 'bitmap' });
    });
  } catch (error) {
    throw new AppError('image_unreadable', `Decoding failed: ${String(error)}`, {
      name: file.name,
    });
  }
}

export const photoAdapter: PhotoAdapter = {
  takePhoto: async () =>
    (await chooseFiles({ accept: 'image/*', capture: 'environment' }))[0] ?? null,
  // A browser cannot limit the selection, so the caller refuses what is over its limit.
  pickPhotos: maxCount => chooseFiles({ accept: ACCEPTED_TYPES, multiple: maxCount > 1 }),

  async prepareImage(file, { maxEdge, format }) {
    const bitmap = await decodeImage(file);
    try {
      if (bitmap.width * bitmap.height > MAX_IMAGE_PIXEL_COUNT) {
        throw new AppError(
          'image_too_large',
          `The image is ${bitmap.width} by ${bitmap.height} pixels.`,
          { name: file.name },
        );
      }
      const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
      if (format === 'jpeg') {
        // JPEG has no transparency, and would show it as black.
        context.fillStyle = 'white';
        context.fillRect(0, 0, width, height);
      }
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
      return {
        uri: URL.createObjectURL(blob),
        name: file.name,
        mime: blob.type,
        bytes: blob.size,
        width,
        height,
      };
    } finally {
      bitmap.close();
    }
  },
};
