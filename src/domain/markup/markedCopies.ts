/** A marked copy is an attachment of its own, after its original. Media files never change. */
import type { Attachment, MediaReference, PhotoAttachment } from '../../api/types';
import type { Size } from '../strokes';
import type { Mark } from './marks';

export interface MarkedImage extends MediaReference, Size {
  marks: Mark[];
}

/** Returns `photo` itself if it is not a marked copy, or if a merge has removed its original. */
export function findOriginal(attachments: Attachment[], photo: PhotoAttachment): PhotoAttachment {
  const original = attachments.find(attachment => attachment.id === photo.marked_from_id);
  return original?.type === 'photo' ? original : photo;
}

/** Shows `image` in place of `photo`, with the same comment. Null shows the original again. */
export function replaceMarkedCopy(
  attachments: Attachment[],
  photo: PhotoAttachment,
  image: MarkedImage | null,
): Attachment[] {
  const original = findOriginal(attachments, photo);
  const { comment } = photo;
  const replacements: Attachment[] = image
    ? [original, { ...image, type: 'photo', comment, marked_from_id: original.id }]
    : [{ ...original, comment }];
  return attachments.flatMap(attachment => {
    if (attachment.id === original.id) {
      return replacements;
    }
    return attachment.id === photo.id ? [] : [attachment];
  });
}
