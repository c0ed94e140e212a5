import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FREE_LIMITS, getCurrentPlan } from '../../domain/plans';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../store/contexts';
import { showUpgradePrompt } from '../../store/upgradePromptStore';
import { Button } from '../ui';

/** The footer button that invites to the team or, with `logbookId`, a collaborator. */
export function InviteButton({ logbookId }: { logbookId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useWorkspace();
  const isOnline = useIsOnline();

  function startInvitation() {
    const isAtLimit = workspace.usage.member_count >= FREE_LIMITS.member_count;
    if (getCurrentPlan(workspace) === 'free' && isAtLimit) {
      showUpgradePrompt('member_limit_reached');
    } else {
      navigation.navigate('InviteMembers', { logbookId });
    }
  }

  return (
    <Button
      fill
      icon="person-add"
      label={logbookId ? t('members.inviteCollaborator') : t('members.inviteByEmail')}
      disabled={!isOnline}
      onPress={startInvitation}
    />
  );
}
