import type { FileAttachment, PhotoAttachment } from '../api/types';
import { MAX_NAME_LENGTH, PHOTO_MAX_EDGE } from '../domain/limits';
import type { PhotoAdapter, PickedFile } from '../platform/types';
import type { MediaLibrary } from '../sync/types';

/** Stores an upright, resized JPEG of `file` on the device. */
export async function createPhotoAttachment(
  photos: PhotoAdapter,
  media: MediaLibrary,
  file: PickedFile,
): Promise<PhotoAttachment> {
  const image = await photos.prepareImage(file, { maxEdge: PHOTO_MAX_EDGE, format: 'jpeg' });
  return {
    ...(await media.importFile(image)),
    type: 'photo',
    width: image.width,
    height: image.height,
    comment: '',
    marked_from_id: null,
    marks: [],
  };
}

/** Stores `file` on the device, unchanged. */
export async function createFileAttachment(
  media: MediaLibrary,
  file: PickedFile,
): Promise<FileAttachment> {
  // An overlong name loses its start, because its extension selects the app that opens it.
  const fileName = [...file.name.trim()].slice(-MAX_NAME_LENGTH).join('') || 'file';
  return { ...(await media.importFile(file)), type: 'file', file_name: fileName, comment: '' };
}
