import type { Attachment, EntryContent } from '../../api/types';

function listDetailTexts(details: EntryContent['details']): string[] {
  switch (details.kind) {
    case 'general':
      return [];
    case 'item_movement':
      return [details.item_name, details.sku];
    case 'person':
      return [details.person_name, details.role, details.organization, details.purpose];
  }
}

function listAttachmentTexts(attachment: Attachment): string[] {
  switch (attachment.type) {
    case 'photo':
      return [attachment.comment];
    case 'file':
      return [attachment.comment, attachment.file_name];
    case 'audio':
      return [attachment.comment, attachment.corrected_transcript ?? ''];
  }
}

/** Returns the texts of `content` that a search covers. */
export function listSearchableTexts(content: EntryContent): string[] {
  return [
    content.title,
    content.text,
    content.supplier,
    ...listDetailTexts(content.details),
    ...content.tags.map(tag => tag.label),
    ...content.attachments.flatMap(listAttachmentTexts),
  ];
}
