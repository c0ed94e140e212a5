import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';

interface NotificationPermission {
  /** Undefined while it loads. */
  permission: 'granted' | 'denied' | 'undetermined' | undefined;
  requestPermission(): Promise<void>;
}

/** Reads the permission again on each return to the app, since the system settings can change it. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePlatform();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);
  return {
    permission,
    async requestPermission() {
      await notifications.requestPermission();
      await refetch();
    },
  };
}
