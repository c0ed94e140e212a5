import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import {
  useReceivedInvitations,
  useRefreshInvitations,
  type ReceivedInvitation,
} from '../../hooks/useInvitations';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { describeError } from '../../i18n/describeError';
import { useAccount } from '../../store/contexts';
import { requestConfirmation, showToast } from '../../store/feedbackStore';
import { Button, Card, IconTile, Notice, OfflineNotice, Row, Section, Stack, Text } from '../ui';

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { t } = useTranslation();
  const { api, sync, selectWorkspace } = useAccount();
  const isOnline = useIsOnline();
  const refreshInvitations = useRefreshInvitations();
  const { workspace_name: workspaceName, inviter_name: inviterName } = invitation;
  const path = { invitation_id: invitation.id };

  const accept = useAction(async () => {
    try {
      const workspace = await api.request('post', '/invitations/{invitation_id}/accept', { path });
      await sync.addWorkspace(workspace);
      const [logbookId, ...otherIds] = workspace.logbook_ids ?? [];
      if (logbookId && otherIds.length === 0) {
        // Until the logbook has been pulled, its screen would say that it does not exist.
        await sync.syncNow();
        await selectWorkspace(workspace.id, `/logbooks/${logbookId}`);
      } else {
        await selectWorkspace(workspace.id);
      }
    } catch (error) {
      // The upgrade prompt would offer the invitee a plan that only the owner can buy.
      if (!hasErrorCode(error, 'member_limit_reached')) {
        throw error;
      }
      showToast({ message: t('members.received.workspaceFull', { name: inviterName }) });
    } finally {
      void refreshInvitations();
    }
  });

  const decline = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('members.received.declineTitle', { workspace: workspaceName }),
      message: t('members.received.declineMessage'),
      confirmLabel: t('members.received.declineConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api
        .request('post', '/invitations/{invitation_id}/decline', { path })
        .finally(refreshInvitations);
    }
  });

  return (
    <Card stripe="primary">
      <Row gap="md" align="flex-start">
        <IconTile name="mail-open-outline" size={44} />
        <Stack gap="xxs" fill>
          <Text variant="header">{workspaceName}</Text>
          <Text variant="secondary" color="secondary">
            {t(`members.received.invitedAs.${invitation.role}`, { name: inviterName })}
          </Text>
          <Text variant="caption" color="muted">
            {invitation.logbook_names
              ? t('members.onlyLogbooks', { names: invitation.logbook_names.join(', ') })
              : t('members.allLogbooks')}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Button
          fill
          size="compact"
          variant="secondary"
          label={t('members.received.decline')}
          disabled={!isOnline || accept.isBusy}
          onPress={decline.run}
        />
        <Button
          fill
          size="compact"
          label={t('members.received.accept')}
          isBusy={accept.isBusy}
          disabled={!isOnline}
          onPress={accept.run}
        />
      </Row>
    </Card>
  );
}

interface ReceivedInvitationsProps {
  /** The invitation whose link opened the screen. */
  linkedInvitationId?: string;
}

/** The invitations to the user, with Accept and Decline. It needs no open workspace. */
export function ReceivedInvitations({ linkedInvitationId }: ReceivedInvitationsProps) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const query = useReceivedInvitations();
  const { data: invitations = [], error, isSuccess, refetch } = query;
  useRefetchAfterSync(query);

  if (error && isOnline) {
    return (
      <Notice
        tone="danger"
        title={t('members.invitation.loadFailed')}
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (invitations.length === 0 && !linkedInvitationId) {
    return null;
  }
  const isLinkInvalid =
    isSuccess && !!linkedInvitationId && !invitations.some(({ id }) => id === linkedInvitationId);
  return (
    <Section title={t('members.received.title')}>
      {!isOnline && <OfflineNotice message={t('members.received.offline')} />}
      {isLinkInvalid && (
        <Notice tone="neutral" message={t('members.received.invalidLink', { email: user.email })} />
      )}
      {invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}
