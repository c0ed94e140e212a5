import { useTranslation } from 'react-i18next';

import { OnlineFormScreen } from '../../components/settings/OnlineFormScreen';
import { UnavailableScreen } from '../../components/ui';
import {
  useWorkspaceForm,
  WorkspaceFields,
  type WorkspaceSettings,
} from '../../components/workspaces/WorkspaceFields';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';

export function WorkspaceSettingsScreen({ navigation }: ScreenProps<'WorkspaceSettings'>) {
  const { t } = useTranslation();
  const { workspace, can, api, sync } = useWorkspace();
  const { id, name, logo, currency, time_zone } = workspace;
  const save = useAction(
    async (body: WorkspaceSettings): Promise<void> => {
      await sync.addWorkspace(
        await api.request('put', '/workspaces/{workspace_id}', {
          path: { workspace_id: id },
          body,
        }),
      );
      showToast({ message: t('settings.saved') });
      liftGuard();
      navigation.goBack();
    },
    { showsErrorInline: true },
  );
  const form = useWorkspaceForm({ name, logo, currency, time_zone }, save.run);
  const liftGuard = useDiscardGuard(form.dirty);

  if (!can('manage_workspace')) {
    return <UnavailableScreen title={t('settings.workspace.title')} reason="notAllowed" />;
  }
  return (
    <OnlineFormScreen
      title={t('settings.workspace.title')}
      isDirty={form.dirty}
      save={save}
      onSubmit={form.handleSubmit}
    >
      <WorkspaceFields workspaceId={id} form={form} />
    </OnlineFormScreen>
  );
}
