/** Unsynced work in the user's words. A component that calls these also calls `useTranslation`. */
import { t } from 'i18next';

import type { Entry, EntryContent } from '../../api/types';
import { describeErrorCode } from '../../i18n/describeError';
import { formatOccurrence, getEntryTitle, listEntryFacts } from '../../i18n/entryTexts';
import type { SyncProblem, UnsyncedRecord } from '../../repositories/unsyncedWorkRepository';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

const MAX_TITLE_LENGTH = 80;
// The fields that hold the user's own words in records other than entries, in reading order.
const TEXT_FIELD_NAMES = [
  'title',
  'name',
  'label',
  'text',
  'instructions',
  'typed_name',
  'decline_reason',
];

const ICONS: Partial<Record<UnsyncedRecord['entityType'], IconName>> = {
  logbook: 'book-outline',
  tag: 'pricetag-outline',
  comment: 'chatbubble-outline',
  signature: 'ribbon-outline',
  task: 'checkbox-outline',
  notification: 'notifications-outline',
  workspace: 'image-outline',
};

export function getRecordIcon({ entityType }: UnsyncedRecord): IconName {
  return ICONS[entityType] ?? 'document-text-outline';
}

export function getUnsyncedEntryContent({
  entityType,
  record,
}: UnsyncedRecord): EntryContent | null {
  return entityType === 'entry' && record ? (record as Entry).content : null;
}

function listEntryTexts(content: EntryContent): string[] {
  const { progress, attachments } = content;
  return [
    formatOccurrence(content.occurred),
    content.title,
    content.text,
    listEntryFacts(content)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n'),
    progress ? t('sync.review.progress', { percent: progress.percent }) : '',
    content.tags.map(tag => tag.label).join(' · '),
    ...attachments.flatMap(attachment => [
      attachment.comment,
      attachment.type === 'audio' ? (attachment.corrected_transcript ?? '') : '',
    ]),
  ];
}

/** Returns everything that the user typed, one paragraph for each field. */
export function listRecordTexts(unsynced: UnsyncedRecord): string[] {
  const content = getUnsyncedEntryContent(unsynced);
  const values: Record<string, unknown> = unsynced.record ?? {};
  const checklist = (values.checklist ?? []) as { text: string }[];
  const texts = content
    ? listEntryTexts(content)
    : [...TEXT_FIELD_NAMES.map(name => values[name]), ...checklist.map(item => item.text)];
  return texts.filter((text): text is string => typeof text === 'string' && text.trim() !== '');
}

/** Names the kind of action, such as "New entry". */
export function describeOperation({ entityType, operation, uploads }: UnsyncedRecord): string {
  if (entityType === 'entry' && operation === null) {
    return t('sync.pending.fileCount', { count: uploads.length });
  }
  switch (operation) {
    case 'create_entry':
    case 'delete_entry':
    case 'create_logbook':
    case 'delete_logbook':
    case 'create_task':
    case 'request_signature':
    case 'delete_comment':
      return t(`sync.operations.${operation}`);
  }
  switch (entityType) {
    case 'entry':
    case 'logbook':
    case 'tag':
    case 'comment':
    case 'signature':
    case 'task':
    case 'report_template':
    case 'workspace':
      return t(`sync.records.${entityType}`);
    default:
      return t('sync.records.notification');
  }
}

export function getRecordTitle(unsynced: UnsyncedRecord): string {
  const content = getUnsyncedEntryContent(unsynced);
  if (content) {
    return getEntryTitle(content);
  }
  const characters = [...(listRecordTexts(unsynced)[0] ?? describeOperation(unsynced))];
  return (
    characters.slice(0, MAX_TITLE_LENGTH).join('') +
    (characters.length > MAX_TITLE_LENGTH ? '…' : '')
  );
}

export function describeProblem({ kind, error }: SyncProblem): {
  title: string;
  reason: string;
  tone: Tone;
  icon: IconName;
} {
  const isWaiting = kind === 'waiting' || kind === 'uploadWaiting';
  const rejectedIcon = kind === 'rejected' ? 'lock-closed-outline' : 'alert-circle-outline';
  return {
    title: t(`sync.problems.${kind}`),
    reason: describeErrorCode(error.code, error.details),
    tone: isWaiting ? 'warning' : 'danger',
    icon: isWaiting ? 'pause-circle-outline' : rejectedIcon,
  };
}
