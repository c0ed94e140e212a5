import { useTranslation } from 'react-i18next';

import type { Workspace } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useAccount } from '../../store/contexts';
import { requestConfirmation, showToast } from '../../store/feedbackStore';
import { IconButton } from '../ui';

/** An icon button that leaves `workspace`. Its owner does not see it. */
export function LeaveWorkspaceButton({ workspace }: { workspace: Workspace }) {
  const { t } = useTranslation();
  const { api, sync, userId } = useAccount();
  const isOnline = useIsOnline();
  const { name } = workspace;

  const leave = useAction(async () => {
    if (!isOnline) {
      showToast({ message: t('members.leave.offline') });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('members.leave.title', { name }),
      message: t('members.leave.message'),
      confirmLabel: t('members.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // The server refuses pending work once the user has left, so it is sent first.
    await sync.syncNow();
    await api.request('delete', '/workspaces/{workspace_id}/members/{user_id}', {
      path: { workspace_id: workspace.id, user_id: userId },
    });
    await sync.syncNow();
    showToast({ message: t('members.leave.done', { name }) });
  });

  if (workspace.role === 'owner') {
    return null;
  }
  return (
    <IconButton
      icon="log-out-outline"
      color="muted"
      label={t('members.leave.action', { name })}
      disabled={leave.isBusy}
      onPress={leave.run}
    />
  );
}
