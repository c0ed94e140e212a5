import { useTranslation } from 'react-i18next';

import { DeletionForm } from '../../components/settings/DeletionForm';
import { ListGroup, ListRow, UnavailableScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';

export function DeleteWorkspaceScreen({ navigation }: ScreenProps<'DeleteWorkspace'>) {
  const { t } = useTranslation();
  const { workspace, can, api, sync } = useWorkspace();

  async function deleteWorkspace() {
    await api.request('delete', '/workspaces/{workspace_id}', {
      path: { workspace_id: workspace.id },
    });
    // The sync removes the workspace from this device, which leads back to the picker.
    await sync.syncNow();
    showToast({ message: t('settings.deleteWorkspace.deleted') });
  }

  if (!can('delete_workspace')) {
    return <UnavailableScreen title={t('settings.deleteWorkspace.title')} reason="notAllowed" />;
  }
  return (
    <DeletionForm
      title={t('settings.deleteWorkspace.title')}
      warning={t('settings.deleteWorkspace.warning', { name: workspace.name })}
      details={t('settings.deleteWorkspace.details')}
      confirmationLabel={t('settings.deleteWorkspace.confirmation')}
      expectedText={workspace.name}
      onDelete={deleteWorkspace}
    >
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title={t('settings.rows.export')}
          onPress={() => navigation.navigate('ExportWorkspace')}
        />
      </ListGroup>
    </DeletionForm>
  );
}
