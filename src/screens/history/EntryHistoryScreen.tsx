import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Entry } from '../../api/types';
import { EntryContentView } from '../../components/entries/EntryContentView';
import { VersionCard } from '../../components/history/VersionCard';
import {
  Button,
  Header,
  Notice,
  OfflineNotice,
  Screen,
  Sheet,
  Stack,
  UnavailableScreen,
  useContentStyle,
} from '../../components/ui';
import {
  buildHistory,
  listChangedFields,
  getRestoredContent,
  type HistoryItem,
} from '../../domain/entries/history';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery, useRecord } from '../../hooks/useLocalQuery';
import { useIsEntryLocked } from '../../hooks/useSignatures';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { describeError } from '../../i18n/describeError';
import { getEntryTitle } from '../../i18n/entryTexts';
import type { ScreenProps } from '../../navigation/routes';
import type { Local } from '../../repositories/recordRepository';
import { listVersions, toVersion } from '../../repositories/versionRepository';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { spacing } from '../../theme';
import { canChangeEntry } from '../../usecases/entries';
import { downloadVersions, restoreVersion } from '../../usecases/history';

function useHistory(entry: Entry): HistoryItem[] {
  const { data: versions } = useLocalQuery(['versions', entry.id], ['entry_versions'], database =>
    listVersions(database, entry.id),
  );
  return useMemo(() => {
    const hasCurrentVersion = versions?.some(version => version.id === entry.version_id);
    return versions
      ? buildHistory(hasCurrentVersion ? versions : [...versions, toVersion(entry)])
      : [];
  }, [versions, entry]);
}

function EntryHistory({ entry }: { entry: Local<'entry'> }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const isOnline = useIsOnline();
  const contentStyle = useContentStyle();
  const isLocked = useIsEntryLocked(entry);
  const items = useHistory(entry);
  const [viewedItem, setViewedItem] = useState<HistoryItem | null>(null);

  const download = useQuery({
    queryKey: ['versionDownload', entry.id, entry.changed_at, entry.syncState],
    queryFn: () => downloadVersions(context, entry.id).then(() => null),
    enabled: isOnline && entry.entry_number !== null,
  });
  const restore = useAction(async (item: HistoryItem) => {
    setViewedItem(null);
    await restoreVersion(context, item);
    showToast({ message: t('history.restored') });
  });

  const isDeleted = entry.deleted_at !== null;
  const mayRestore = isDeleted
    ? context.can('edit_any_entry')
    : canChangeEntry(context, { ...entry, is_locked: isLocked });

  function canRestore(item: HistoryItem): boolean {
    const { version } = item;
    if (!mayRestore || version.id === entry.version_id) {
      return false;
    }
    return (
      version.applied ||
      isDeleted ||
      listChangedFields(entry.content, getRestoredContent(entry.content, item)).length > 0
    );
  }

  return (
    <Screen header={<Header title={t('history.title')} subtitle={getEntryTitle(entry.content)} />}>
      <FlatList
        data={items}
        keyExtractor={item => item.version.id}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Stack style={(!isOnline || download.isError) && styles.notices}>
            {!isOnline && <OfflineNotice message={t('history.offline')} />}
            {isOnline && download.isError && (
              <Notice
                tone="warning"
                message={describeError(download.error)}
                action={{ label: t('common.retry'), onPress: download.refetch }}
              />
            )}
          </Stack>
        }
        renderItem={({ item, index }) => (
          <VersionCard
            item={item}
            isCurrent={item.version.id === entry.version_id}
            isLast={index === items.length - 1}
            onView={() => setViewedItem(item)}
            onRestore={canRestore(item) ? () => restore.run(item) : undefined}
          />
        )}
      />
      {viewedItem && (
        <Sheet
          title={
            viewedItem.version.applied
              ? t('history.version', { number: viewedItem.version.version })
              : t('history.notApplied')
          }
          onClose={() => setViewedItem(null)}
          footer={
            canRestore(viewedItem) && (
              <Button
                fill
                label={viewedItem.version.applied ? t('history.restore') : t('history.apply')}
                onPress={() => restore.run(viewedItem)}
              />
            )
          }
        >
          <EntryContentView content={viewedItem.version.content} />
        </Sheet>
      )}
    </Screen>
  );
}

export function EntryHistoryScreen({ route }: ScreenProps<'EntryHistory'>) {
  const { t } = useTranslation();
  const { data: entry } = useRecord('entry', route.params.entryId);
  if (entry === null) {
    return <UnavailableScreen title={t('history.title')} reason="notFound" />;
  }
  return entry && <EntryHistory entry={entry} />;
}

const styles = StyleSheet.create({ notices: { marginBottom: spacing.lg } });
