import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { EntryFilter } from '../../domain/entries/filter';
import { getLocalDate } from '../../domain/entries/occurrence';
import { useEntryCount } from '../../hooks/useEntries';
import { usePullToSync } from '../../hooks/useSyncStatus';
import type { Local } from '../../repositories/recordRepository';
import { sizes, spacing } from '../../theme';
import { useContentStyle } from '../ui';
import { DayHeading } from './DayHeading';
import { EntryRow } from './EntryRow';
import { GroupedRow } from './GroupedRow';

const INITIAL_ROW_COUNT = 8;

interface TimelineRowProps {
  entry: Local<'entry'>;
  date: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  dayEntryCount: number | undefined;
  isSelected: boolean;
  onOpen: (entryId: string) => void;
}

const TimelineRow = memo(function TimelineRow(props: TimelineRowProps) {
  const { entry, date, isFirstOfDay, isLastOfDay, dayEntryCount, isSelected, onOpen } = props;
  return (
    <View>
      {isFirstOfDay && <DayHeading date={date} entryCount={dayEntryCount} />}
      <GroupedRow isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <EntryRow entry={entry} isSelected={isSelected} onPress={() => onOpen(entry.id)} />
      </GroupedRow>
    </View>
  );
});

function indexDays(entries: Local<'entry'>[]) {
  const dates = entries.map(entry => getLocalDate(entry.content.occurred));
  const countsByDate = new Map<string, number>();
  dates.forEach(date => countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1));
  return { dates, countsByDate };
}

interface EntryTimelineProps {
  entries: Local<'entry'>[];
  /** The filter that selected `entries`. */
  filter: EntryFilter;
  hasNextPage: boolean;
  onLoadMore: () => void;
  selectedId?: string;
  /** Keep its identity stable, or every row renders again. */
  onOpen: (entryId: string) => void;
  hasFloatingButton: boolean;
  header: ReactElement;
  emptyState: ReactElement;
}

/** A virtualised list of entries under day headings. */
export function EntryTimeline(props: EntryTimelineProps) {
  const { entries, filter, hasNextPage, onLoadMore, selectedId, onOpen, hasFloatingButton } = props;
  const { dates, countsByDate } = useMemo(() => indexDays(entries), [entries]);
  // The last day may continue on the next page.
  const partialDate = hasNextPage ? dates.at(-1) : undefined;
  const partialDayCount = useEntryCount(
    partialDate ? { ...filter, date_from: partialDate, date_to: partialDate } : null,
  );

  function renderRow({ item: entry, index }: { item: Local<'entry'>; index: number }) {
    const date = dates[index] ?? '';
    return (
      <TimelineRow
        entry={entry}
        date={date}
        isFirstOfDay={date !== dates[index - 1]}
        isLastOfDay={date !== dates[index + 1]}
        dayEntryCount={date === partialDate ? partialDayCount : countsByDate.get(date)}
        isSelected={entry.id === selectedId}
        onOpen={onOpen}
      />
    );
  }

  return (
    <FlatList
      {...usePullToSync()}
      data={entries}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      onEndReached={onLoadMore}
      onEndReachedThreshold={3}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      contentContainerStyle={[useContentStyle({ hasFloatingButton }), styles.content]}
      ListFooterComponent={hasFloatingButton ? <View style={styles.cameraClearance} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  cameraClearance: { height: sizes.control },
});
