import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { CurrencyTotals } from '../../components/entries/CurrencyTotals';
import { DraftList } from '../../components/entries/DraftList';
import { EntryDetailPane } from '../../components/entries/EntryDetailPane';
import { EntryListEmptyState } from '../../components/entries/EntryListEmptyState';
import { EntryListHeader } from '../../components/entries/EntryListHeader';
import { EntryTimeline } from '../../components/entries/EntryTimeline';
import {
  DateFilterChip,
  ResponsibleFilterChip,
  TagFilterChip,
} from '../../components/entries/FilterChips';
import { UnloadedScreen } from '../../components/entries/UnloadedScreen';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  FloatingButton,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  SkeletonList,
  SplitView,
  Stack,
} from '../../components/ui';
import { hasCriteria, type EntryFilter } from '../../domain/entries/filter';
import { useCurrencyTotals, useEntryPages, useLogbookStatistics } from '../../hooks/useEntries';
import { useRecord } from '../../hooks/useLocalQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { buildEntryCondition } from '../../repositories/entryFilterSql';
import { useWorkspace } from '../../store/contexts';
import { useIsWide } from '../../theme';

/** From this window width, the list's pane has room for the button in its header. */
const HEADER_BUTTON_MIN_WIDTH = 1200;

export function EntryListScreen({ route, navigation }: ScreenProps<'EntryList'>) {
  const { logbookId, entryId } = route.params;
  const { t } = useTranslation();
  const { can, workspace } = useWorkspace();
  const isWide = useIsWide();
  const hasHeaderButton = useWindowDimensions().width >= HEADER_BUTTON_MIN_WIDTH;
  const [criteria, setCriteria] = useState<EntryFilter>({});
  const filter = { ...criteria, logbook_id: logbookId };

  const logbookQuery = useRecord('logbook', logbookId);
  const { entries, error, refetch, hasNextPage, loadMore } = useEntryPages(
    buildEntryCondition(workspace.id, filter),
  );
  const { data: totals = [] } = useCurrencyTotals(filter);
  const { data: statistics } = useLogbookStatistics();
  const isDownloading = useSyncStatus(status => status.firstDownload?.workspaceId === workspace.id);

  const openEntry = useCallback(
    (id: string) =>
      isWide
        ? navigation.setParams({ entryId: id })
        : navigation.navigate('EntryDetail', { entryId: id }),
    [isWide, navigation],
  );

  const firstEntryId = entries?.[0]?.id;
  useEffect(() => {
    if (isWide && !entryId && firstEntryId) {
      navigation.setParams({ entryId: firstEntryId });
    }
  }, [isWide, entryId, firstEntryId, navigation]);

  const logbook = logbookQuery.data;
  if (!logbook) {
    return <UnloadedScreen title={t('logbooks.logbook')} query={logbookQuery} />;
  }

  const isFiltered = hasCriteria(filter);
  const isEmpty = entries?.length === 0 && !isFiltered && !statistics?.[logbookId];
  const canAdd = can('create_entries') && !logbook.archived && !isEmpty;
  const addEntry = () => navigation.navigate('EntryEditor', { logbookId });
  const clearFilters = () => setCriteria({});

  function selectNeighbor() {
    const index = entries?.findIndex(entry => entry.id === entryId) ?? -1;
    navigation.setParams({
      entryId: (entries?.[index + 1] ?? entries?.[index - 1])?.id ?? entryId,
    });
  }

  const filterChips = (
    <>
      {isFiltered && <Chip icon="close" label={t('common.clear')} onPress={clearFilters} />}
      <DateFilterChip filter={filter} onChange={setCriteria} />
      <TagFilterChip filter={filter} onChange={setCriteria} />
      <ResponsibleFilterChip filter={filter} onChange={setCriteria} />
    </>
  );

  const listHeader = (
    <Stack>
      {logbook.archived && (
        <Notice tone="neutral" icon="archive-outline" message={t('entries.list.archived')} />
      )}
      <DraftList logbookId={logbookId} />
      {/* A mouse cannot scroll sideways. */}
      {!isEmpty && (isWide ? <Row wrap>{filterChips}</Row> : <ChipRow>{filterChips}</ChipRow>)}
      {!isEmpty && logbook.type === 'inventory' && (
        <ListGroup>
          <ListRow
            leading={<IconTile name="cube" tone="warning" />}
            title={t('stock.title')}
            subtitle={t('stock.hint')}
            onPress={() => navigation.navigate('Stock', { logbookId })}
          />
        </ListGroup>
      )}
      <CurrencyTotals totals={totals} />
    </Stack>
  );

  const noMatches = (
    <EmptyState
      icon="search-outline"
      title={t('entries.list.noMatches.title')}
      message={t('entries.list.noMatches.message')}
    >
      <Button variant="secondary" label={t('entries.filters.clear')} onPress={clearFilters} />
    </EmptyState>
  );
  const noEntries =
    isEmpty && !isDownloading ? <EntryListEmptyState logbook={logbook} /> : <SkeletonList />;

  const list = (
    <Screen
      header={
        <EntryListHeader
          logbook={logbook}
          filter={filter}
          entryCount={statistics && (statistics[logbookId]?.entryCount ?? 0)}
          onAddEntry={hasHeaderButton && canAdd ? addEntry : undefined}
        />
      }
    >
      {error && <ErrorState error={error} onRetry={refetch} />}
      {entries && !error && (
        <EntryTimeline
          entries={entries}
          filter={filter}
          hasNextPage={hasNextPage}
          onLoadMore={loadMore}
          selectedId={isWide ? entryId : undefined}
          onOpen={openEntry}
          hasFloatingButton={!hasHeaderButton && canAdd}
          header={listHeader}
          emptyState={isFiltered ? noMatches : noEntries}
        />
      )}
      {!hasHeaderButton && canAdd && entries && (
        <FloatingButton
          icon="add"
          label={t('entries.list.add')}
          onPress={addEntry}
          secondaryAction={{
            icon: 'camera',
            label: t('entries.list.takePhoto'),
            onPress: () => navigation.navigate('EntryEditor', { logbookId, opensCamera: true }),
          }}
        />
      )}
    </Screen>
  );

  return isWide && !isEmpty ? (
    <SplitView
      list={list}
      detail={
        entries && <EntryDetailPane entryId={entryId ?? firstEntryId} onDeleted={selectNeighbor} />
      }
    />
  ) : (
    list
  );
}
