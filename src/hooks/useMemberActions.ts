import { useQuery } from '@tanstack/react-query';

import type { AccessGrant } from '../domain/members/grants';
import { useWorkspace } from '../store/contexts';
import { useRefetchAfterSync } from './useRefetchAfterSync';
import { useIsOnline } from './useSyncStatus';

const SYNC_TIME_REFRESH_INTERVAL_MS = 60_000;

/** Changes to the team are made on the server, and reach the device's member list by pull. */
export function useMemberActions() {
  const { api, sync, workspace } = useWorkspace();
  const route = '/workspaces/{workspace_id}/members/{user_id}';
  return {
    async updateMember(userId: string, grant: AccessGrant): Promise<void> {
      await api.request('put', route, {
        path: { workspace_id: workspace.id, user_id: userId },
        body: grant,
      });
      void sync.syncNow();
    },
    async removeMember(userId: string, taskRecipientId: string | null): Promise<void> {
      await api.request('delete', route, {
        path: { workspace_id: workspace.id, user_id: userId },
        query: { task_recipient_id: taskRecipientId ?? undefined },
      });
      void sync.syncNow();
    },
  };
}

/** Returns when each member last synced. It is empty until the server has answered an admin. */
export function useMemberSyncTimes(): Map<string, string | null> {
  const { api, workspace, can } = useWorkspace();
  const query = useQuery({
    queryKey: ['memberSyncTimes', workspace.id],
    queryFn: () =>
      api.request('get', '/workspaces/{workspace_id}/members', {
        path: { workspace_id: workspace.id },
      }),
    enabled: useIsOnline() && can('manage_members'),
    refetchInterval: SYNC_TIME_REFRESH_INTERVAL_MS,
  });
  useRefetchAfterSync(query);
  return new Map(query.data?.map(member => [member.id, member.last_synced_at]));
}
