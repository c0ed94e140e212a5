import type { Attachment, PhotoAttachment } from '../../api/types';

/** Marks up `photo`, which is one of `attachments`, and hands over the new list. */
export function PhotoMarkupModal(_props: {
  photo: PhotoAttachment;
  attachments: Attachment[];
  onSave: (attachments: Attachment[]) => void;
  onClose: () => void;
}) {
  return null;
}
