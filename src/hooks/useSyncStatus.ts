import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../store/contexts';
import type { RealtimeEvent, SyncStatus } from '../sync/types';

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useAccount().sync.status, select);
}

export function useIsOnline(): boolean {
  return useSyncStatus(status => status.isOnline);
}

/** Returns the `refreshing` and `onRefresh` props of a list whose pull gesture syncs. */
export function usePullToSync(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useAccount();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void sync.syncNow().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

export function useRealtimeEvent(
  name: RealtimeEvent['name'],
  listener: (event: RealtimeEvent) => void,
): void {
  const { sync } = useAccount();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () =>
      sync.subscribeToEvents(event => {
        if (event.name === name) {
          handleEvent(event);
        }
      }),
    [name, sync],
  );
}
