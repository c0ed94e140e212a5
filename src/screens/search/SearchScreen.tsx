import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryDetailPane } from '../../components/entries/EntryDetailPane';
import { DateFilterChip } from '../../components/entries/FilterChips';
import { DetailFilterChips, LogbookFilterChip } from '../../components/search/SearchFilterChips';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchStart } from '../../components/search/SearchStart';
import { TabHeader } from '../../components/shell/TabHeader';
import {
  Chip,
  ChipRow,
  IconButton,
  OfflineNotice,
  Row,
  Screen,
  SplitView,
  Stack,
  TextField,
} from '../../components/ui';
import type { EntryFilter } from '../../domain/entries/filter';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { addRecentSearch, isSearchable } from '../../domain/search/terms';
import { removeUnstorableCharacters } from '../../domain/text';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { TabParams } from '../../navigation/routes';
import { sizes, spacing, useIsWide } from '../../theme';

/** The Search tab. */
export function SearchScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Search'>) {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<EntryFilter>({});
  const [recentSearches, setRecentSearches] = useStoredValue<string[]>('recentSearches', []);
  const selectedId = isWide ? route.params?.entryId : undefined;

  const setText = (text: string) =>
    setFilter({ ...filter, text: removeUnstorableCharacters(text) });
  const clearFilters = () => setFilter({ text: filter.text });

  function rememberSearch() {
    if (recentSearches && filter.text) {
      setRecentSearches(addRecentSearch(recentSearches, filter.text));
    }
  }

  function openEntry(entryId: string) {
    rememberSearch();
    if (isWide) {
      navigation.setParams({ entryId });
    } else {
      rootNavigation.navigate('EntryDetail', { entryId });
    }
  }

  function openReportBuilder() {
    rememberSearch();
    rootNavigation.navigate('ReportBuilder', {
      filter: { ...filter, text: filter.text?.trim() || undefined },
    });
  }

  const chips = (
    <>
      {isSearchable({ ...filter, text: undefined }) && (
        <Chip icon="close" label={t('common.clear')} onPress={clearFilters} />
      )}
      <LogbookFilterChip filter={filter} onChange={setFilter} />
      <DateFilterChip filter={filter} onChange={setFilter} />
      <DetailFilterChips filter={filter} onChange={setFilter} />
    </>
  );
  const clearTextButton = (
    <View style={styles.clearText}>
      <IconButton
        icon="close-circle"
        color="muted"
        label={t('search.clearText')}
        onPress={() => setText('')}
      />
    </View>
  );

  const list = (
    <Screen header={<TabHeader title={t('common.tabs.search')} />}>
      <Stack style={styles.controls}>
        <TextField
          hidesLabel
          role="searchbox"
          icon="search-outline"
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_NAME_LENGTH}
          value={filter.text ?? ''}
          onChangeText={setText}
          onSubmitEditing={rememberSearch}
          trailing={filter.text ? clearTextButton : undefined}
        />
        {/* A mouse cannot scroll sideways. */}
        {isWide ? <Row wrap>{chips}</Row> : <ChipRow>{chips}</ChipRow>}
        {!isOnline && <OfflineNotice message={t('search.offline')} />}
      </Stack>
      {isSearchable(filter) ? (
        <SearchResults
          filter={filter}
          selectedId={selectedId}
          onOpen={openEntry}
          onReport={openReportBuilder}
          onClearFilters={clearFilters}
        />
      ) : (
        recentSearches && (
          <SearchStart
            recentSearches={recentSearches}
            onSearch={setText}
            onClearRecent={() => setRecentSearches([])}
          />
        )
      )}
    </Screen>
  );
  if (!isWide) {
    return list;
  }
  const closeEntry = () => navigation.setParams({ entryId: undefined });
  return (
    <SplitView
      list={list}
      detail={<EntryDetailPane entryId={selectedId} onDeleted={closeEntry} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  clearText: { marginRight: -spacing.md },
});
