import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Member } from '../../api/types';
import { AccessFields } from '../../components/members/AccessFields';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Header,
  IconTile,
  ListGroup,
  ListRow,
  OfflineNotice,
  Screen,
  ScrollContent,
  Stack,
  TextField,
  UnavailableScreen,
} from '../../components/ui';
import { MAX_INVITATION_ADDRESS_COUNT, splitAddresses } from '../../domain/members/addresses';
import type { AccessGrant } from '../../domain/members/grants';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  useRefreshInvitations,
  useShareInvitation,
  type SentInvitation,
} from '../../hooks/useInvitations';
import { useMembers } from '../../hooks/useMembers';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';

interface InvitationValues {
  addresses: string;
  grant: AccessGrant;
}

function findAddressError(text: string, members: Member[]): string | undefined {
  const emails = splitAddresses(text);
  const invalidEmail = emails.find(email => !z.email().safeParse(email).success);
  const memberEmail = emails.find(email => members.some(member => member.email === email));
  if (emails.length === 0) {
    return translate('members.invite.addressRequired');
  }
  if (invalidEmail) {
    return translate('members.invite.addressInvalid', { text: invalidEmail });
  }
  if (emails.length > MAX_INVITATION_ADDRESS_COUNT) {
    return translate('members.invite.tooManyAddresses', { limit: MAX_INVITATION_ADDRESS_COUNT });
  }
  return memberEmail && translate('errors.already_a_member', { email: memberEmail });
}

interface InvitationFormProps {
  title: string;
  logbookId?: string;
  onSent: (invitations: SentInvitation[]) => void;
}

function InvitationForm({ title, logbookId, onSent }: InvitationFormProps) {
  const { t } = useTranslation();
  const { api, sync, workspace } = useWorkspace();
  const { members } = useMembers();
  const refreshInvitations = useRefreshInvitations();
  const isOnline = useIsOnline();

  const invite = useAction(
    async ({ addresses, grant }: InvitationValues) => {
      const invitations = await api.request('post', '/workspaces/{workspace_id}/invitations', {
        path: { workspace_id: workspace.id },
        body: { ...grant, emails: splitAddresses(addresses) },
      });
      void refreshInvitations();
      void sync.syncNow();
      onSent(invitations);
    },
    { showsErrorInline: true },
  );
  const form = useFormik<InvitationValues>({
    initialValues: {
      addresses: '',
      grant: { role: 'member', logbook_ids: logbookId ? [logbookId] : null },
    },
    validate: values => {
      const addresses = findAddressError(values.addresses, members);
      return addresses ? { addresses } : {};
    },
    onSubmit: values => invite.run(values),
  });
  useDiscardGuard(form.values.addresses.trim() !== '');

  return (
    <Screen
      header={<Header leading="close" title={title} subtitle={workspace.name} />}
      footer={
        <Button
          fill
          icon="paper-plane"
          label={t('members.invite.send', {
            count: Math.max(splitAddresses(form.values.addresses).length, 1),
          })}
          isBusy={invite.isBusy}
          disabled={!isOnline || form.values.grant.logbook_ids?.length === 0}
          onPress={form.submitForm}
        />
      }
    >
      <ScrollContent>
        {!isOnline && <OfflineNotice message={t('members.offline')} />}
        <ErrorNotice error={invite.error} />
        <TextField
          autoFocus
          multiline
          label={t('members.invite.addresses')}
          placeholder={t('members.invite.addressesPlaceholder')}
          hint={t('members.invite.addressesHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={form.values.addresses}
          onChangeText={form.handleChange('addresses')}
          error={form.submitCount > 0 ? form.errors.addresses : undefined}
        />
        <AccessFields
          isForCollaborator={logbookId !== undefined}
          value={form.values.grant}
          onChange={grant => form.setFieldValue('grant', grant)}
        />
      </ScrollContent>
    </Screen>
  );
}

function SentConfirmation({
  title,
  invitations,
}: {
  title: string;
  invitations: SentInvitation[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareInvitation = useShareInvitation();
  return (
    <Screen
      header={<Header leading="close" title={title} />}
      footer={<Button fill label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <Stack gap="none">
          <EmptyState
            icon="paper-plane-outline"
            title={t('members.invite.sent', { count: invitations.length })}
            message={t('members.invite.sentMessage')}
          />
          <ListGroup>
            {invitations.map(invitation => (
              <ListRow
                key={invitation.id}
                leading={<IconTile name="checkmark" tone="success" />}
                title={invitation.email}
                actionLabel={t('common.share')}
                onPress={() => shareInvitation(invitation)}
              />
            ))}
          </ListGroup>
        </Stack>
      </ScrollContent>
    </Screen>
  );
}

export function InviteMembersScreen({ route }: ScreenProps<'InviteMembers'>) {
  const logbookId = route.params?.logbookId;
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [sentInvitations, setSentInvitations] = useState<SentInvitation[] | null>(null);
  const title = logbookId ? t('members.inviteCollaborator') : t('members.invite.title');

  if (!can('manage_members')) {
    return <UnavailableScreen title={title} reason="notAllowed" />;
  }
  return sentInvitations ? (
    <SentConfirmation title={title} invitations={sentInvitations} />
  ) : (
    <InvitationForm title={title} logbookId={logbookId} onSent={setSentInvitations} />
  );
}
