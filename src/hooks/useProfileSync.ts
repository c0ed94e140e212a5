import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { User } from '../api/types';
import type { Account } from '../services/account';
import { useSession } from '../store/contexts';

/** Refreshes the cached profile when the device comes online, since another device may change it. */
export function useProfileSync(user: User, account: Account): void {
  const session = useSession();
  const isOnline = useStore(account.sync.status, status => status.isOnline);
  const { data: profile } = useQuery({
    queryKey: ['profile'],
    queryFn: () => account.api.request('get', '/me', {}),
    // A new user is entering their name, which an older answer must not replace.
    enabled: isOnline && user.display_name !== '',
  });

  useEffect(() => {
    if (profile) {
      void session.setUser(profile);
    }
  }, [profile, session]);
}
