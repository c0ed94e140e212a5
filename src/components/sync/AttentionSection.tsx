import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useMembers';
import { useUnsyncedWork, type SyncOverview } from '../../hooks/useUnsyncedWork';
import { getEntryTitle } from '../../i18n/entryTexts';
import { deleteDeletionNotices } from '../../repositories/deletionNoticeRepository';
import { listProblemRecords } from '../../repositories/unsyncedWorkRepository';
import { useWorkspace } from '../../store/contexts';
import { ActionSheet, Button, IconTile, ListGroup, ListRow, Section } from '../ui';
import { useConflictReason } from './EntrySyncNotice';
import { ProblemRow } from './ProblemRow';
import { WorkspaceReviewSheet } from './WorkspaceReviewSheet';

const PAGE_SIZE = 20;

function DeletedEntryRow({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { getPerson } = useMembers();
  const [isOpen, setIsOpen] = useState(false);
  const dismiss = useAction(() =>
    database.write(transaction => deleteDeletionNotices(transaction, [entry.id])),
  );
  const title = getEntryTitle(entry.content);
  const reason = t('sync.deleted.reason', { name: getPerson(entry.editor_id).display_name });

  return (
    <>
      <ListRow
        leading={<IconTile name="trash-outline" tone="warning" />}
        title={title}
        subtitle={reason}
        actionLabel={t('sync.review.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          subtitle={`${reason}. ${t('sync.deleted.message')}`}
          actions={[
            {
              label: t('sync.deleted.openHistory'),
              icon: 'time-outline',
              onPress: () => navigation.navigate('EntryHistory', { entryId: entry.id }),
            },
            { label: t('sync.deleted.dismiss'), icon: 'checkmark-outline', onPress: dismiss.run },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Conflicts, edits of deleted entries, held and rejected changes, and failed uploads. */
export function AttentionSection({ overview }: { overview: SyncOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getConflictReason = useConflictReason();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [reviewedId, setReviewedId] = useState<string | null>(null);
  const { data: records = [] } = useUnsyncedWork(['problems', limit], (database, userId) =>
    listProblemRecords(database, userId, limit),
  );
  const reviewed = records.find(record => record.entityId === reviewedId);

  return (
    <Section title={t('sync.needsYou')}>
      <ListGroup>
        {overview.conflicts.map(({ entry, otherEditorId }) => (
          <ListRow
            key={entry.id}
            leading={<IconTile name="git-compare-outline" tone="warning" />}
            title={getEntryTitle(entry.content)}
            subtitle={getConflictReason(otherEditorId)}
            actionLabel={t('sync.conflict.choose')}
            onPress={() => navigation.navigate('ConflictPicker', { entryId: entry.id })}
          />
        ))}
        {overview.deletedEntries.map(entry => (
          <DeletedEntryRow key={entry.id} entry={entry} />
        ))}
        {records.map(record => (
          <ProblemRow
            key={record.entityId}
            unsynced={record}
            onPress={() => setReviewedId(record.entityId)}
          />
        ))}
      </ListGroup>
      {overview.problemCount > limit && (
        <Button
          variant="link"
          size="compact"
          label={t('sync.showMore')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
      {reviewed && <WorkspaceReviewSheet unsynced={reviewed} onClose={() => setReviewedId(null)} />}
    </Section>
  );
}
