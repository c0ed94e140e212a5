import { useTranslation } from 'react-i18next';

import { useReceivedInvitations } from '../../hooks/useInvitations';
import { Icon } from '../ui';

/** Marks the workspace switcher while an invitation waits behind it. */
export function InvitationDot() {
  const { t } = useTranslation();
  const { data: invitations = [] } = useReceivedInvitations();
  return (
    invitations.length > 0 && (
      <Icon name="mail-unread" size={18} color="link" label={t('workspaces.hasInvitation')} />
    )
  );
}
