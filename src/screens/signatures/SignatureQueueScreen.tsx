import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EntryRow } from '../../components/entries/EntryRow';
import { GroupedRow } from '../../components/entries/GroupedRow';
import { OfflineStrip } from '../../components/sync/OfflineStrip';
import {
  EmptyState,
  ErrorState,
  Header,
  Screen,
  SkeletonList,
  UnavailableScreen,
  useContentStyle,
} from '../../components/ui';
import { useRecordMap } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { useOpenRequests } from '../../hooks/useSignatures';
import { usePullToSync } from '../../hooks/useSyncStatus';
import { formatDayAndTime } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';

export function SignatureQueueScreen({ navigation }: ScreenProps<'SignatureQueue'>) {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { getPerson } = useMembers();
  const logbooks = useRecordMap('logbook');
  const { data: requests = [], isPending, error, refetch } = useOpenRequests();
  const contentStyle = useContentStyle();
  const pullToSync = usePullToSync();
  const title = t('signatures.queue.title');

  function renderEmptyList() {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return isPending ? (
      <SkeletonList />
    ) : (
      <EmptyState
        icon="ribbon-outline"
        title={t('signatures.queue.emptyTitle')}
        message={t('signatures.queue.emptyMessage')}
      />
    );
  }

  if (!can('sign')) {
    return <UnavailableScreen title={title} reason="notAllowed" />;
  }
  const subtitle =
    requests.length > 0 ? t('common.entryCount', { count: requests.length }) : undefined;
  return (
    <Screen header={<Header title={title} subtitle={subtitle} />}>
      <OfflineStrip />
      <FlatList
        {...pullToSync}
        data={requests}
        keyExtractor={({ request }) => request.id}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item: { request, entry }, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === requests.length - 1}>
            <EntryRow
              showsDay
              entry={entry}
              logbookName={logbooks.get(entry.logbook_id)?.name}
              excerpt={t('signatures.askedBy', {
                name: getPerson(request.requester_id ?? request.signer_id).display_name,
                time: formatDayAndTime(request.created_at),
              })}
              onPress={() => navigation.navigate('SignEntry', { entryId: entry.id })}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
