import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { hasCriteria, type EntryFilter } from '../../domain/entries/filter';
import { useRecordMap } from '../../hooks/useLocalQuery';
import { useSearch } from '../../hooks/useSearch';
import { useWorkspace } from '../../store/contexts';
import { sizes, spacing } from '../../theme';
import { GroupedRow } from '../entries/GroupedRow';
import { Button, EmptyState, ErrorState, Notice, Row, Stack, Text, useContentStyle } from '../ui';
import { SearchHitRow } from './SearchHitRow';

const INITIAL_ROW_COUNT = 7;

interface SearchResultsProps {
  filter: EntryFilter;
  selectedId: string | undefined;
  onOpen: (entryId: string) => void;
  onReport: () => void;
  onClearFilters: () => void;
}

export function SearchResults(props: SearchResultsProps) {
  const { filter, selectedId, onOpen, onReport, onClearFilters } = props;
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const logbooks = useRecordMap('logbook');
  const contentStyle = useContentStyle();
  const search = useSearch(filter);
  const { hits, matchCount } = search;
  if (search.error) {
    return <ErrorState error={search.error} onRetry={search.retry} />;
  }
  if (!hits) {
    return null;
  }

  function openEntry(entryId: string) {
    if (search.isServerOnly(entryId)) {
      void sync.syncNow();
    }
    onOpen(entryId);
  }

  const header = (
    <Stack gap="xs">
      {search.hasServerFailed && (
        <Notice
          tone="neutral"
          message={t('search.serverFailed')}
          action={{ label: t('common.retry'), onPress: search.retryServer }}
        />
      )}
      {hits.length > 0 && (
        <Row justify="space-between" style={styles.summary}>
          <Text role="status" variant="secondaryStrong" color="secondary" isNumeric>
            {matchCount === undefined ? '' : t('search.resultCount', { count: matchCount })}
          </Text>
          <Button
            variant="link"
            size="compact"
            icon="document-text-outline"
            label={t('search.report')}
            onPress={onReport}
          />
        </Row>
      )}
    </Stack>
  );
  const noMatches = (
    <EmptyState
      icon="search-outline"
      title={t('search.noMatches.title')}
      message={t('search.noMatches.message')}
    >
      {(filter.logbook_id || hasCriteria({ ...filter, text: undefined })) && (
        <Button variant="secondary" label={t('entries.filters.clear')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );

  return (
    <FlatList
      data={hits}
      keyExtractor={hit => hit.entry.id}
      renderItem={({ item: hit, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === hits.length - 1}>
          <SearchHitRow
            hit={hit}
            searchText={filter.text}
            logbookName={logbooks.size > 1 ? logbooks.get(hit.entry.logbook_id)?.name : undefined}
            isSelected={hit.entry.id === selectedId}
            onOpen={openEntry}
          />
        </GroupedRow>
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      onEndReached={search.loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={noMatches}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  summary: { minHeight: sizes.touchTarget, paddingLeft: spacing.xxs },
});
