import { useTranslation } from 'react-i18next';

import { DeletionForm } from '../../components/settings/DeletionForm';
import { ListGroup, ListRow, Section } from '../../components/ui';
import { WorkspaceLogo } from '../../components/workspaces/WorkspaceLogo';
import { useAccount, useSession } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';

/** It needs no open workspace. */
export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { user, workspaces, api } = useAccount();
  const session = useSession();
  const ownedWorkspaces = workspaces.filter(workspace => workspace.role === 'owner');

  async function deleteAccount() {
    await api.request('delete', '/me', {});
    await session.signOut({ deletesLocalData: true });
    showToast({ message: t('settings.deleteAccount.deleted') });
  }

  return (
    <DeletionForm
      title={t('settings.deleteAccount.title')}
      warning={t('settings.deleteAccount.warning')}
      details={t('settings.deleteAccount.details')}
      confirmationLabel={t('settings.deleteAccount.confirmation')}
      expectedText={user.email}
      keyboardType="email-address"
      onDelete={deleteAccount}
    >
      {ownedWorkspaces.length > 0 && (
        <Section title={t('settings.deleteAccount.ownedWorkspaces')}>
          <ListGroup>
            {ownedWorkspaces.map(workspace => (
              <ListRow
                key={workspace.id}
                leading={<WorkspaceLogo workspace={workspace} size={36} />}
                title={workspace.name}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </DeletionForm>
  );
}
