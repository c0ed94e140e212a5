import type { Attachment, PhotoAttachment } from '../../api/types';

/** Returns the photos to show: a marked copy stands in for its original. */
export function listVisiblePhotos(attachments: Attachment[]): PhotoAttachment[] {
  const photos = attachments.filter(attachment => attachment.type === 'photo');
  const originalIds = new Set(photos.map(photo => photo.marked_from_id));
  return photos.filter(photo => !originalIds.has(photo.id));
}

export function replaceAttachment(attachments: Attachment[], changed: Attachment): Attachment[] {
  return attachments.map(attachment => (attachment.id === changed.id ? changed : attachment));
}

/** Removing a marked copy also removes its original, which is shown only through the copy. */
export function removeAttachment<Item extends Attachment>(
  attachments: Item[],
  removed: Attachment,
): Item[] {
  const originalId = removed.type === 'photo' ? removed.marked_from_id : null;
  return attachments.filter(({ id }) => id !== removed.id && id !== originalId);
}
