import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Entry } from '../../api/types';
import { GroupedRow } from '../../components/entries/GroupedRow';
import {
  Button,
  EmptyState,
  Header,
  IconTile,
  ListRow,
  Notice,
  Row,
  Screen,
  UnavailableScreen,
  useContentStyle,
} from '../../components/ui';
import { countDaysUntilPurge } from '../../domain/entries/history';
import { DELETED_ENTRY_RETENTION_DAYS } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { getEntryTitle } from '../../i18n/entryTexts';
import { getFirstName } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { listDeletedEntries } from '../../repositories/deletedEntryRepository';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { spacing } from '../../theme';
import { undeleteEntry } from '../../usecases/entries';

const PAGE_SIZE = 100;

function DeletedEntryRow({ entry, onPress }: { entry: Entry; onPress: () => void }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const deleter = useMembers().getPerson(entry.editor_id);
  const title = getEntryTitle(entry.content);
  const dayCount = countDaysUntilPurge(entry, Date.now());
  const restore = useAction(async () => {
    await undeleteEntry(context, entry.id);
    showToast({ message: t('history.deleted.restored') });
  });

  const retention =
    dayCount === null
      ? t('history.deleted.void')
      : t('history.deleted.daysLeft', { count: dayCount });
  return (
    <Row gap="none">
      <View style={styles.fill}>
        <ListRow
          leading={
            <IconTile
              name={dayCount === null ? 'ribbon-outline' : 'trash-outline'}
              tone="neutral"
            />
          }
          title={title}
          subtitle={`${t('history.actions.delete', { name: getFirstName(deleter.display_name) })} · ${retention}`}
          trailing={null}
          onPress={onPress}
        />
      </View>
      {context.can('edit_any_entry') && (
        <Button
          variant="link"
          size="compact"
          label={t('history.restore')}
          accessibilityLabel={`${t('history.restore')}: ${title}`}
          onPress={restore.run}
          style={styles.restore}
        />
      )}
    </Row>
  );
}

export function DeletedEntriesScreen({ route, navigation }: ScreenProps<'DeletedEntries'>) {
  const { t } = useTranslation();
  const { logbookId } = route.params;
  const { database } = useWorkspace();
  const contentStyle = useContentStyle();
  const { data: logbook } = useRecord('logbook', logbookId);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const { data: entries } = useQuery({
    queryKey: ['deletedEntries', logbookId, maxCount],
    queryFn: () => listDeletedEntries(database, logbookId, maxCount),
    meta: { tables: ['entries'] },
    placeholderData: keepPreviousData,
  });

  if (logbook === null) {
    return <UnavailableScreen title={t('history.deleted.title')} reason="notFound" />;
  }
  const retentionMessage = t('history.deleted.retention', { days: DELETED_ENTRY_RETENTION_DAYS });
  return (
    <Screen header={<Header title={t('history.deleted.title')} subtitle={logbook?.name} />}>
      {entries && (
        <FlatList
          data={entries}
          contentContainerStyle={contentStyle}
          onEndReached={() => entries.length === maxCount && setMaxCount(maxCount + PAGE_SIZE)}
          ListHeaderComponent={
            entries.length > 0 ? <Notice tone="neutral" message={retentionMessage} /> : null
          }
          ListHeaderComponentStyle={styles.notice}
          ListEmptyComponent={
            <EmptyState
              icon="trash-outline"
              title={t('history.deleted.empty')}
              message={retentionMessage}
            />
          }
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
              <DeletedEntryRow
                entry={item}
                onPress={() => navigation.navigate('EntryDetail', { entryId: item.id })}
              />
            </GroupedRow>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { marginBottom: spacing.lg },
  restore: { marginRight: spacing.sm },
});
