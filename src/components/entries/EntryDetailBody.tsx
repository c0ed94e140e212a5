import { useTranslation } from 'react-i18next';

import type { Attachment } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useIsEntryChangeable } from '../../hooks/useEntries';
import { useMembers } from '../../hooks/useMembers';
import { formatOccurrence } from '../../i18n/entryTexts';
import type { Local } from '../../repositories/recordRepository';
import { useWorkspace } from '../../store/contexts';
import { useIsWide } from '../../theme';
import { undeleteEntry, updateEntry } from '../../usecases/entries';
import { CommentSection } from '../comments/CommentSection';
import { SignatureSection } from '../signatures/SignatureSection';
import { EntrySyncNotice } from '../sync/EntrySyncNotice';
import { Avatar, Notice, Row, Stack, Text } from '../ui';
import { EntryContentView } from './EntryContentView';
import { SyncStateIcon } from './SyncStateIcon';

function DeletedNotice({ entry }: { entry: Local<'entry'> }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const restoration = useAction(() => undeleteEntry(context, entry.id));
  const mayRestore = context.can('edit_any_entry');
  return (
    <Notice
      tone="warning"
      icon="trash-outline"
      title={entry.is_locked ? t('entries.detail.void') : t('entries.detail.deleted')}
      message={mayRestore ? t('entries.detail.deletedMessage') : t('entries.detail.askToRestore')}
      action={
        mayRestore ? { label: t('entries.detail.restore'), onPress: restoration.run } : undefined
      }
    />
  );
}

function Byline({ entry }: { entry: Local<'entry'> }) {
  const { isSolo, getPerson } = useMembers();
  const { userId } = useWorkspace();
  const author = getPerson(entry.author_id);
  const showsAuthor = !isSolo || entry.author_id !== userId;
  const time = formatOccurrence(entry.content.occurred, { isShort: !useIsWide() });
  return (
    <Row>
      {showsAuthor && <Avatar person={author} size={24} />}
      <Text variant="secondary" color="muted">
        {showsAuthor ? `${author.display_name} · ${time}` : time}
      </Text>
      <SyncStateIcon state={entry.syncState} />
    </Row>
  );
}

/** The scrolling part of the entry detail, on the phone and in the wide layout's pane. */
export function EntryDetailBody({ entry }: { entry: Local<'entry'> }) {
  const context = useWorkspace();
  const isWide = useIsWide();
  const isChangeable = useIsEntryChangeable(entry);
  const attachmentUpdate = useAction((attachments: Attachment[]) =>
    updateEntry(context, entry, { ...entry.content, attachments }),
  );
  return (
    <Stack>
      {entry.deleted_at !== null && <DeletedNotice entry={entry} />}
      <EntrySyncNotice entryId={entry.id} />
      <EntryContentView
        content={entry.content}
        byline={<Byline entry={entry} />}
        hasLargeTitle={isWide}
        onAttachmentsChange={isChangeable ? attachmentUpdate.run : undefined}
      />
      <SignatureSection entry={entry} />
      <CommentSection targetType="entry" targetId={entry.id} logbookId={entry.logbook_id} />
    </Stack>
  );
}
