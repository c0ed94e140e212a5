import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Task } from '../../api/types';
import { listVisiblePhotos } from '../../domain/entries/attachments';
import { listCountedPoints } from '../../domain/tasks/status';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { formatOccurrence } from '../../i18n/entryTexts';
import { getFirstName } from '../../i18n/format';
import { formatPercent } from '../../i18n/taskTexts';
import type { Local } from '../../repositories/recordRepository';
import { listProgressEntries } from '../../repositories/taskRepository';
import { useWorkspace } from '../../store/contexts';
import { sizes, spacing } from '../../theme';
import { SyncStateIcon } from '../entries/SyncStateIcon';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { Button, IconTile, ListGroup, Pill, Section, Stack, Text, Touchable } from '../ui';

const COLLAPSED_ENTRY_COUNT = 5;

function ProgressEntryRow({ entry, isCounted }: { entry: Local<'entry'>; isCounted: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const author = useMembers().getPerson(entry.author_id);
  const { text, occurred, progress, attachments } = entry.content;
  const photos = listVisiblePhotos(attachments);
  const details = [
    getFirstName(author.display_name),
    formatOccurrence(occurred, { isShort: true }),
    !isCounted && t('tasks.detail.notCounted'),
  ];
  return (
    <Touchable
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      style={styles.row}
    >
      {photos[0] ? (
        <PhotoThumbnail photoId={photos[0].id} style={styles.thumbnail} />
      ) : (
        <IconTile name="trending-up" tone="neutral" size={sizes.touchTarget} />
      )}
      <Stack gap="none" fill>
        <Text variant="secondaryStrong" numberOfLines={2}>
          {text || t('tasks.detail.noNote')}
        </Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {entry.syncState !== 'synced' && <SyncStateIcon state={entry.syncState} />}
      <Pill label={formatPercent(progress?.percent ?? 0)} tone={isCounted ? 'info' : 'neutral'} />
    </Touchable>
  );
}

export function ProgressEntryList({ task }: { task: Task }) {
  const { t } = useTranslation();
  const scope = useWorkspace();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: entries } = useLocalQuery(['progressEntries', task.id], ['entries'], () =>
    listProgressEntries(scope, task.id),
  );
  if (!entries) {
    return null;
  }
  const countedIds = new Set(listCountedPoints(task).map(point => point.entry_id));
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <Section title={t('tasks.detail.progress')}>
      {entries.length === 0 ? (
        <Text variant="secondary" color="muted">
          {t('tasks.detail.noProgress')}
        </Text>
      ) : (
        <ListGroup>
          {visibleEntries.map(entry => (
            <ProgressEntryRow key={entry.id} entry={entry} isCounted={countedIds.has(entry.id)} />
          ))}
        </ListGroup>
      )}
      {visibleEntries.length < entries.length && (
        <Button
          variant="link"
          size="compact"
          label={t('tasks.detail.showAll', { total: entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget },
});
