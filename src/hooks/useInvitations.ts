import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/types';
import { useAccount, useWorkspace } from '../store/contexts';
import { showToast } from '../store/feedbackStore';
import { useAction } from './useAction';
import { useIsOnline, useRealtimeEvent } from './useSyncStatus';

export type SentInvitation = Schemas['SentInvitation'];
export type ReceivedInvitation = Schemas['ReceivedInvitation'];

/** Returns a function that loads the sent and the received invitations again. */
export function useRefreshInvitations(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['invitations'] });
}

export function useSentInvitations() {
  const { api, workspace, can } = useWorkspace();
  useRealtimeEvent('member.invited', useRefreshInvitations());
  return useQuery({
    queryKey: ['invitations', 'sent', workspace.id],
    queryFn: () =>
      api.request('get', '/workspaces/{workspace_id}/invitations', {
        path: { workspace_id: workspace.id },
      }),
    enabled: useIsOnline() && can('manage_members'),
  });
}

export function useReceivedInvitations() {
  const { api, userId } = useAccount();
  useRealtimeEvent('member.invited', useRefreshInvitations());
  return useQuery({
    queryKey: ['invitations', 'received', userId],
    queryFn: () => api.request('get', '/invitations', {}),
    enabled: useIsOnline(),
  });
}

export function useShareInvitation(): (invitation: SentInvitation) => void {
  const { t } = useTranslation();
  const { platform, workspace } = useWorkspace();
  return useAction(async ({ email, url }: SentInvitation) => {
    const text = t('members.invitation.shareText', { workspace: workspace.name, email, url });
    if ((await platform.documents.shareText(text)) === 'copied') {
      showToast({ message: t('members.invitation.linkCopied') });
    }
  }).run;
}
