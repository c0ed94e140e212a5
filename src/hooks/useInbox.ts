import { listInboxItems, listUnreadNotificationIds } from '../repositories/notificationRepository';
import { useLocalQuery } from './useLocalQuery';

export function useInboxItems() {
  return useLocalQuery(['inbox'], ['notifications', 'comments'], listInboxItems);
}

export function useUnreadNotificationIds(): string[] {
  return (
    useLocalQuery(['unreadNotifications'], ['notifications'], listUnreadNotificationIds).data ?? []
  );
}
