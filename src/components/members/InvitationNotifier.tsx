import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useReceivedInvitations } from '../../hooks/useInvitations';
import { useRealtimeEvent } from '../../hooks/useSyncStatus';
import { showToast } from '../../store/feedbackStore';

/** Announces an invitation that arrives while the user works in another workspace. */
export function InvitationNotifier() {
  const { t } = useTranslation();
  const navigation = use(NavigationContainerRefContext);
  const { refetch } = useReceivedInvitations();

  useRealtimeEvent('member.invited', async event => {
    const { data } = await refetch();
    const invitation = data?.find(({ id }) => event.record_ids.includes(id));
    if (invitation && navigation?.getCurrentRoute()?.name !== 'WorkspacePicker') {
      showToast({
        message: t('members.received.announcement', {
          name: invitation.inviter_name,
          workspace: invitation.workspace_name,
        }),
        action: {
          label: t('members.received.open'),
          onPress: () => navigation?.navigate('WorkspacePicker'),
        },
      });
    }
  });
  return null;
}
