import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { EntryFilter } from '../domain/entries/filter';
import { listServerOnlyHits, sortHits, type SearchHit } from '../domain/search/hits';
import type { EntryCursor } from '../repositories/entryRepository';
import {
  countMatches,
  getDeviceCopies,
  listSearchPage,
  SEARCH_TABLES,
} from '../repositories/searchRepository';
import { useWorkspace } from '../store/contexts';
import { useLocalQuery } from './useLocalQuery';
import { useIsOnline } from './useSyncStatus';

/** The server is asked once typing pauses. */
const TYPING_PAUSE_MS = 300;

// Every search scans the entries, so a screen that is not in view waits until it is.
const LOCAL_QUERY_OPTIONS = { meta: { tables: SEARCH_TABLES }, staleTime: Infinity, gcTime: 0 };

/** The device's matches of `filter`. The previous ones stay while the next load. */
export function useDeviceHits(filter: EntryFilter) {
  const { database, workspace } = useWorkspace();
  const query = useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [workspace.id, 'searchPages', filter],
    queryFn: ({ pageParam }) => listSearchPage(database, workspace.id, filter, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  const hits = useMemo(() => query.data?.pages.flatMap(page => page.hits), [query.data]);
  return { hits, query };
}

export function useMatchCount(filter: EntryFilter, isEnabled = true): number | undefined {
  const { database, workspace } = useWorkspace();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [workspace.id, 'matchCount', filter],
    queryFn: () => countMatches(database, workspace.id, filter),
    enabled: useIsFocused() && isEnabled,
  }).data;
}

/** True once `filter` has stayed the same object for `TYPING_PAUSE_MS`. */
function useIsSettled(filter: EntryFilter): boolean {
  const [settledFilter, setSettledFilter] = useState<EntryFilter>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledFilter(filter), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [filter]);
  return settledFilter === filter;
}

function useServerHits(filter: EntryFilter, isSettled: boolean) {
  const { api, workspace } = useWorkspace();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [workspace.id, 'serverSearch', filter],
    queryFn: ({ signal }) =>
      api.request('post', '/workspaces/{workspace_id}/search', {
        path: { workspace_id: workspace.id },
        body: { filter },
        signal,
      }),
    enabled: useIsFocused() && isOnline && isSettled,
    gcTime: 0,
  });
  return {
    serverHits: isOnline ? data?.hits : undefined,
    hasServerFailed: isOnline && error !== null && !isFetching,
    retryServer: () => void refetch(),
  };
}

/** The device's matches at once, joined by those that only the server has. Keep `filter` stable. */
export function useSearch(filter: EntryFilter) {
  const { hits: deviceHits, query } = useDeviceHits(filter);
  const { hasNextPage, isPlaceholderData } = query;
  const isSettled = useIsSettled(filter);
  const { serverHits, hasServerFailed, retryServer } = useServerHits(filter, isSettled);
  const serverIds = serverHits?.map(hit => hit.entry.id) ?? [];
  const { data: deviceCopies } = useLocalQuery(
    ['deviceCopies', serverIds],
    ['entries'],
    (database, workspaceId) => getDeviceCopies(database, workspaceId, serverIds),
  );
  const serverOnlyHits: SearchHit[] = useMemo(
    () =>
      serverHits && deviceHits && deviceCopies
        ? listServerOnlyHits(serverHits, deviceHits, deviceCopies, hasNextPage)
        : [],
    [serverHits, deviceHits, deviceCopies, hasNextPage],
  );
  const hits = useMemo(
    () => deviceHits && sortHits([...deviceHits, ...serverOnlyHits]),
    [deviceHits, serverOnlyHits],
  );
  // Counting is a second scan, which a single page of hits does not need.
  const scannedCount = useMatchCount(filter, hasNextPage && isSettled);
  const deviceCount = hasNextPage || isPlaceholderData ? scannedCount : deviceHits?.length;

  return {
    hits,
    /** Undefined while it is being counted. */
    matchCount: deviceCount === undefined ? undefined : deviceCount + serverOnlyHits.length,
    isServerOnly: (entryId: string) => serverOnlyHits.some(hit => hit.entry.id === entryId),
    error: query.error,
    retry: () => void query.refetch(),
    loadMore: () => void (hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    hasServerFailed,
    retryServer,
  };
}
