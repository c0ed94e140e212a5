import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schemas } from '../api/types';
import { useAccount } from '../store/contexts';
import { useIsOnline } from './useSyncStatus';

export type SupportMessage = Schemas['SupportMessageView'];
export type TrainingDetails = Schemas['TrainingDetails'];

/** Returns a function that loads the conversations and the staff's inbox again. */
export function useRefreshSupport(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: ['support'] }), [queryClient]);
}

/** `SupportNotifier` refreshes this query and the next one on each `support.replied` event. */
export function useSupportConversation(customerId: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['support', 'conversation', customerId],
    queryFn: () =>
      api.request('get', '/support/conversations/{customer_id}', {
        path: { customer_id: customerId },
      }),
    enabled: useIsOnline(),
  });
}

export function useSupportInbox() {
  const { api, user } = useAccount();
  return useQuery({
    queryKey: ['support', 'inbox'],
    queryFn: () => api.request('get', '/support/conversations', {}),
    enabled: useIsOnline() && user.is_support_staff,
  });
}

/** Returns the replies from support that the user has not opened, oldest first. */
export function useUnreadSupportReplies(): SupportMessage[] {
  const { data } = useSupportConversation(useAccount().userId);
  return data?.messages.filter(message => message.is_reply && !message.is_read) ?? [];
}
