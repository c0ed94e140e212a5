import moment from 'moment';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { usePullToSync } from '../../hooks/useSyncStatus';
import { formatDay } from '../../i18n/format';
import { spacing } from '../../theme';
import { GroupedRow } from '../entries/GroupedRow';
import { Text, useContentStyle } from '../ui';

interface DayListProps<Item> {
  /** Newest first. */
  items: Item[];
  getTime: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  /** Shown without items: the loading, error or empty state. */
  fallback: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list with one card of rows for each day. */
export function DayList<Item extends { id: string }>(props: DayListProps<Item>) {
  const { items, getTime, renderRow, header, fallback, onEndReached } = props;

  function isOnSameDay(item: Item, other: Item | undefined): boolean {
    return other !== undefined && moment(getTime(item)).isSame(getTime(other), 'day');
  }

  return (
    <FlatList
      {...usePullToSync()}
      data={items}
      keyExtractor={item => item.id}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={header}
      ListEmptyComponent={fallback}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => {
        const isFirst = !isOnSameDay(item, items[index - 1]);
        return (
          <>
            {isFirst && (
              <Text
                role="heading"
                aria-level={2}
                variant="bodyStrong"
                style={[styles.day, index > 0 && styles.laterDay]}
              >
                {formatDay(getTime(item))}
              </Text>
            )}
            <GroupedRow isFirst={isFirst} isLast={!isOnSameDay(item, items[index + 1])}>
              {renderRow(item)}
            </GroupedRow>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: spacing.sm, paddingHorizontal: spacing.xxs },
  laterDay: { marginTop: spacing.lg },
});
