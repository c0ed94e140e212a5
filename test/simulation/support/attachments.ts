import { randomBytes } from 'node:crypto';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** Imports a valid PNG of `byteCount` bytes, whose random tail decoders ignore. */
export function importImage(media, byteCount = 200) {
  const bytes = Buffer.concat([ONE_PIXEL_PNG, randomBytes(byteCount - ONE_PIXEL_PNG.length)]);
  return media.importBytes(new Uint8Array(bytes), 'image/png');
}

export async function importPhoto(media, byteCount = undefined) {
  const reference = await importImage(media, byteCount);
  return {
    ...reference,
    type: 'photo',
    comment: '',
    width: 1,
    height: 1,
    marked_from_id: null,
    marks: [],
  };
}
