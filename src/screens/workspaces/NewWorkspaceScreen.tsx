import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  Button,
  ErrorNotice,
  Header,
  OfflineNotice,
  Screen,
  ScrollContent,
} from '../../components/ui';
import {
  useWorkspaceForm,
  WorkspaceFields,
  type WorkspaceSettings,
} from '../../components/workspaces/WorkspaceFields';
import { getDefaultCurrency } from '../../domain/currencies';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useAccount } from '../../store/contexts';

export function NewWorkspaceScreen() {
  const { t } = useTranslation();
  const { api, sync, platform, selectWorkspace } = useAccount();
  const isOnline = useIsOnline();
  const [workspaceId] = useState(() => createUuid());

  const createWorkspace = useAction(
    async (settings: WorkspaceSettings) => {
      await sync.addWorkspace(
        await api.request('post', '/workspaces', { body: { id: workspaceId, ...settings } }),
      );
      await selectWorkspace(workspaceId, '/');
    },
    { showsErrorInline: true },
  );
  const form = useWorkspaceForm(
    {
      name: '',
      logo: null,
      currency: getDefaultCurrency(platform.deviceLocale),
      time_zone: moment.tz.guess(),
    },
    createWorkspace.run,
  );
  useDiscardGuard(form.dirty);

  return (
    <Screen
      header={<Header title={t('workspaces.new')} leading="close" />}
      footer={
        <Button
          fill
          label={t('workspaces.create')}
          isBusy={createWorkspace.isBusy}
          disabled={!isOnline}
          onPress={form.handleSubmit}
        />
      }
    >
      <ScrollContent>
        {!isOnline && <OfflineNotice message={t('workspaces.createOffline')} />}
        <WorkspaceFields workspaceId={workspaceId} form={form} />
        <ErrorNotice error={createWorkspace.error} />
      </ScrollContent>
    </Screen>
  );
}
