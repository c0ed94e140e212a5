import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../store/contexts';

/**
 * Loads server data again after each sync, for as long as its screen is mounted. A sync follows
 * a reconnect, a return to the app and a pull gesture, so this recovers from a missed event.
 */
export function useRefetchAfterSync(query: Pick<UseQueryResult, 'isEnabled' | 'refetch'>): void {
  const { sync } = useAccount();
  const refetch = useEffectEvent(() => query.isEnabled && query.refetch({ cancelRefetch: false }));
  useEffect(
    () =>
      sync.status.subscribe((status, previousStatus) => {
        if (status.lastSyncedAt !== previousStatus.lastSyncedAt) {
          void refetch();
        }
      }),
    [sync],
  );
}
