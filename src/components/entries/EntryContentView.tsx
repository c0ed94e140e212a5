import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment, EntryContent } from '../../api/types';
import { replaceAttachment } from '../../domain/entries/attachments';
import { formatOccurrence, getEntryTitle } from '../../i18n/entryTexts';
import { AudioClipCard } from '../audio/AudioClipCard';
import { FileList } from '../files/FileList';
import { PhotoMosaic } from '../media/PhotoMosaic';
import { TagList } from '../tags/TagList';
import { Row, Stack, Text } from '../ui';
import { EntryFacts } from './EntryFacts';

interface EntryContentViewProps {
  content: EntryContent;
  /** Replaces the date under the title. */
  byline?: ReactNode;
  hasLargeTitle?: boolean;
  /** Allows photo comments, markup and transcript corrections. Without it the view is read-only. */
  onAttachmentsChange?: (attachments: Attachment[]) => void;
}

/** Everything that a user entered in an entry, or in one of its versions. */
export function EntryContentView(props: EntryContentViewProps) {
  const { content, byline, hasLargeTitle, onAttachmentsChange } = props;
  const { attachments, tags } = content;
  // Formats the texts again when the language changes.
  useTranslation();
  const title = getEntryTitle(content);
  const text = content.text.trim();
  return (
    <Stack>
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant={hasLargeTitle ? 'tabTitle' : 'title'}>
          {title}
        </Text>
        {byline ?? (
          <Text variant="secondary" color="muted">
            {formatOccurrence(content.occurred)}
          </Text>
        )}
      </Stack>
      <PhotoMosaic attachments={attachments} onChange={onAttachmentsChange} />
      {text && text !== title ? (
        <Text selectable color="secondary">
          {text}
        </Text>
      ) : null}
      {tags.length > 0 && (
        <Row wrap>
          <TagList tags={tags} />
        </Row>
      )}
      <EntryFacts content={content} />
      {attachments
        .filter(attachment => attachment.type === 'audio')
        .map(clip => (
          <AudioClipCard
            key={clip.id}
            clip={clip}
            onChange={
              onAttachmentsChange &&
              (changed => onAttachmentsChange(replaceAttachment(attachments, changed)))
            }
          />
        ))}
      <FileList attachments={attachments} />
    </Stack>
  );
}
