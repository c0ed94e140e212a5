import { useTranslation } from 'react-i18next';

import type { Attachment, EntryContent } from '../../api/types';
import type { EntryField } from '../../domain/entries/history';
import { useMembers } from '../../hooks/useMembers';
import { formatOccurrence, listEntryFacts } from '../../i18n/entryTexts';

/** Returns a function that gives one field of an entry as text, or '' if it is empty. */
export function useFieldText(): (content: EntryContent, field: EntryField) => string {
  const { t } = useTranslation();
  const { getPerson } = useMembers();

  function describeAttachment(attachment: Attachment): string {
    const isMarked = attachment.type === 'photo' && attachment.marked_from_id !== null;
    const name =
      attachment.type === 'file'
        ? attachment.file_name
        : t(`history.attachments.${isMarked ? 'markedPhoto' : attachment.type}`);
    const transcript = attachment.type === 'audio' && attachment.corrected_transcript;
    return [name, attachment.comment, transcript].filter(Boolean).join(' · ');
  }

  function describeFacts(content: EntryContent): string {
    return listEntryFacts(content)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n');
  }

  return (content, field) => {
    switch (field) {
      case 'title':
      case 'text':
      case 'supplier':
        return content[field];
      case 'occurred':
        return formatOccurrence(content.occurred);
      case 'details':
        return describeFacts({ ...content, money: null, supplier: '' });
      case 'money':
        return describeFacts({ ...content, details: { kind: 'general' }, supplier: '' });
      case 'responsible_id':
        return content.responsible_id ? getPerson(content.responsible_id).display_name : '';
      case 'progress':
        return content.progress ? `${content.progress.percent}%` : '';
      case 'tags':
        return content.tags.map(tag => tag.label).join(', ');
      case 'attachments':
        return content.attachments.map(describeAttachment).join('\n');
    }
  };
}
