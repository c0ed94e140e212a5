import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Entry, EntryContent } from '../api/types';
import type { EntryFilter } from '../domain/entries/filter';
import type { StockKey } from '../domain/entries/stock';
import { buildEntryCondition, type SqlCondition } from '../repositories/entryFilterSql';
import {
  countEntries,
  listCurrencyTotals,
  listEntryPage,
  type EntryCursor,
} from '../repositories/entryRepository';
import { getLogbookStatistics } from '../repositories/logbookRepository';
import { buildMovementCondition, listStockBalances } from '../repositories/stockRepository';
import { listSuggestions, type SuggestedField } from '../repositories/suggestionRepository';
import { useWorkspace } from '../store/contexts';
import { canChangeEntry } from '../usecases/entries';
import { useLocalQuery } from './useLocalQuery';
import { useIsEntryLocked } from './useSignatures';

const ENTRY_TABLES = ['entries'];

/** The entries that `condition` selects, newest first. `entries` is undefined while loading. */
export function useEntryPages(condition: SqlCondition) {
  const { database } = useWorkspace();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['entryPages', condition],
    queryFn: ({ pageParam }) => listEntryPage(database, condition, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { tables: ENTRY_TABLES },
    staleTime: Infinity,
    // Otherwise a reopened list would first show, and then read again, every page that it had.
    gcTime: 0,
  });
  const entries = useMemo(() => data?.pages.flatMap(page => page.entries), [data]);
  // Cancelling a running refresh would keep rows from before the last write.
  const loadMore = () => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { entries, error, refetch, hasNextPage, loadMore };
}

export function useEntryCount(filter: EntryFilter | null): number | undefined {
  const { data } = useLocalQuery(
    ['entryCount', filter],
    ENTRY_TABLES,
    async (database, workspaceId) =>
      filter && countEntries(database, buildEntryCondition(workspaceId, filter)),
  );
  return data ?? undefined;
}

export function useCurrencyTotals(filter: EntryFilter) {
  return useLocalQuery(['currencyTotals', filter], ENTRY_TABLES, (database, workspaceId) =>
    listCurrencyTotals(database, buildEntryCondition(workspaceId, filter)),
  );
}

/** The entry count and last activity by logbook ID. */
export function useLogbookStatistics() {
  return useLocalQuery(['logbookStatistics'], ENTRY_TABLES, getLogbookStatistics);
}

/** The balances of a logbook, or the one of `key`. */
export function useStockBalances(logbookId: string, key?: StockKey) {
  return useLocalQuery(['stock', logbookId, key], ENTRY_TABLES, (database, workspaceId) =>
    listStockBalances(database, buildMovementCondition(workspaceId, logbookId, key)),
  );
}

/** Earlier entries whose `field` matches `input`. The last result stays while the next loads. */
export function useSuggestions(field: SuggestedField, input: string): EntryContent[] {
  const { database, workspace } = useWorkspace();
  const { data } = useQuery({
    queryKey: [workspace.id, 'suggestions', field, input],
    queryFn: () => listSuggestions(database, workspace.id, field, input),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? [];
}

export function useIsEntryChangeable(entry: Entry): boolean {
  const context = useWorkspace();
  const isLocked = useIsEntryLocked(entry);
  return entry.deleted_at === null && canChangeEntry(context, { ...entry, is_locked: isLocked });
}

/** The first page of a logbook. */
export function useRecentEntries(logbookId: string): Entry[] {
  const { data } = useLocalQuery(
    ['recentEntries', logbookId],
    ENTRY_TABLES,
    (database, workspaceId) =>
      listEntryPage(database, buildEntryCondition(workspaceId, { logbook_id: logbookId })),
  );
  return data?.entries ?? [];
}
