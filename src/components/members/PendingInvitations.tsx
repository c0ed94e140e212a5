import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import {
  useRefreshInvitations,
  useSentInvitations,
  useShareInvitation,
  type SentInvitation,
} from '../../hooks/useInvitations';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { describeError } from '../../i18n/describeError';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { spacing } from '../../theme';
import {
  ActionSheet,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Section,
  Stack,
} from '../ui';
import { useDescribeLogbooks } from './useDescribeLogbooks';

function isExpired(invitation: SentInvitation): boolean {
  return moment().isAfter(invitation.expires_at);
}

/** The unanswered invitations, or those that include `logbookId`. Only admins see them. */
export function PendingInvitations({ logbookId }: { logbookId?: string }) {
  const { t } = useTranslation();
  const { api, sync, workspace } = useWorkspace();
  const isOnline = useIsOnline();
  const query = useSentInvitations();
  const { data = [], error } = query;
  useRefetchAfterSync(query);
  const refreshInvitations = useRefreshInvitations();
  const shareInvitation = useShareInvitation();
  const describeLogbooks = useDescribeLogbooks();
  const [selected, setSelected] = useState<SentInvitation | null>(null);
  const invitations = data.filter(
    invitation => !logbookId || invitation.logbook_ids?.includes(logbookId),
  );

  const resend = useAction(async ({ id, email }: SentInvitation) => {
    await api
      .request('post', '/workspaces/{workspace_id}/invitations/{invitation_id}/resend', {
        path: { workspace_id: workspace.id, invitation_id: id },
      })
      .finally(refreshInvitations);
    showToast({ message: t('members.invitation.resent', { email }) });
  });
  const revoke = useAction(async ({ id, email }: SentInvitation) => {
    await api
      .request('delete', '/workspaces/{workspace_id}/invitations/{invitation_id}', {
        path: { workspace_id: workspace.id, invitation_id: id },
      })
      .finally(refreshInvitations);
    // The plan's usage counts pending invitations.
    void sync.syncNow();
    showToast({ message: t('members.invitation.revoked', { email }) });
  });

  function describeInvitation(invitation: SentInvitation): string {
    const dayCount = Math.max(
      Math.round(moment(invitation.expires_at).diff(moment(), 'days', true)),
      1,
    );
    return [
      t(`common.roles.${invitation.role}`),
      invitation.logbook_ids && describeLogbooks(invitation.logbook_ids),
      isExpired(invitation)
        ? t('members.invitation.expired')
        : t('members.invitation.expiresIn', { count: dayCount }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  if (error && isOnline) {
    return (
      <Notice
        tone="danger"
        title={t('members.invitation.loadFailed')}
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: refreshInvitations }}
      />
    );
  }
  if (invitations.length === 0) {
    return null;
  }
  return (
    <Section title={t('members.sections.invitations', { total: invitations.length })}>
      <ListGroup>
        {invitations.map(invitation => (
          <Row key={invitation.id} gap="none" style={styles.row}>
            <Stack fill>
              <ListRow
                leading={
                  <IconTile
                    name="mail-outline"
                    tone={isExpired(invitation) ? 'neutral' : 'warning'}
                  />
                }
                title={invitation.email}
                subtitle={describeInvitation(invitation)}
                trailing={null}
                onPress={() => setSelected(invitation)}
              />
            </Stack>
            <Button
              variant="link"
              size="compact"
              label={t('members.invitation.resendShort')}
              accessibilityLabel={t('members.invitation.resendTo', { email: invitation.email })}
              disabled={!isOnline || resend.isBusy}
              onPress={() => resend.run(invitation)}
            />
          </Row>
        ))}
      </ListGroup>
      {selected && (
        <ActionSheet
          title={selected.email}
          subtitle={isOnline ? describeInvitation(selected) : t('members.offline')}
          onClose={() => setSelected(null)}
          actions={[
            {
              icon: 'paper-plane-outline',
              label: t('members.invitation.resend'),
              description: t('members.invitation.resendHint'),
              disabled: !isOnline,
              onPress: () => resend.run(selected),
            },
            !isExpired(selected) && {
              icon: 'link-outline',
              label: t('members.invitation.shareLink'),
              description: t('members.invitation.shareLinkHint'),
              onPress: () => shareInvitation(selected),
            },
            {
              icon: 'close-circle-outline',
              label: t('members.invitation.revoke'),
              isDestructive: true,
              disabled: !isOnline,
              onPress: () => revoke.run(selected),
            },
          ]}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs } });
