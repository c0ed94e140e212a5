import type { Attachment, PhotoAttachment } from '../../api/types';

/** Returns the photos to show: a marked copy stands in for its original. */
export function listVisiblePhotos(attachments: Attachment[]): PhotoAttachment[] {
  const photos = attachments.filter(attachment => attachment.type === 'photo');
  const originalIds = new Set(photos.map(photo => photo.marked_from_id));
  return photos.filter(photo => !originalIds.has(photo.id));
}
