import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsyncedWork } from '../../hooks/useUnsyncedWork';
import { listOrphanedRecords } from '../../repositories/unsyncedWorkRepository';
import { Button, ListGroup, Section, Text } from '../ui';
import { ProblemRow } from './ProblemRow';
import { ReviewSheet } from './ReviewSheet';

const PAGE_SIZE = 20;

/** The unsynced work of workspaces that the user has been removed from. It needs no open workspace. */
export function OrphanedWork() {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [reviewedId, setReviewedId] = useState<string | null>(null);
  const { data: records = [] } = useUnsyncedWork(['orphaned', limit], (database, userId) =>
    listOrphanedRecords(database, userId, limit + 1),
  );
  const reviewed = records.find(record => record.entityId === reviewedId);
  if (records.length === 0) {
    return null;
  }
  return (
    <Section title={t('sync.orphaned.title')}>
      <Text variant="secondary" color="secondary">
        {t('sync.orphaned.message')}
      </Text>
      <ListGroup>
        {records.slice(0, limit).map(record => (
          <ProblemRow
            key={record.entityId}
            unsynced={record}
            onPress={() => setReviewedId(record.entityId)}
          />
        ))}
      </ListGroup>
      {records.length > limit && (
        <Button
          variant="link"
          size="compact"
          label={t('sync.showMore')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
      {reviewed && <ReviewSheet unsynced={reviewed} onClose={() => setReviewedId(null)} />}
    </Section>
  );
}
