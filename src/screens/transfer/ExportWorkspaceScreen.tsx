import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkspaceExport } from '../../api/types';
import { ExportCard } from '../../components/transfer/ExportCard';
import { Introduction } from '../../components/transfer/Introduction';
import {
  Button,
  ErrorNotice,
  Header,
  OfflineNotice,
  Screen,
  ScrollContent,
  UnavailableScreen,
} from '../../components/ui';
import { AppError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../store/contexts';

const POLL_INTERVAL_MS = 1000;

export function ExportWorkspaceScreen() {
  const { t } = useTranslation();
  const { api, can, platform, sync, workspace } = useWorkspace();
  const isOnline = useIsOnline();
  const [downloadPercent, setDownloadPercent] = useState(0);
  const path = { workspace_id: workspace.id };
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: [workspace.id, 'exports'],
    queryFn: () => api.request('get', '/workspaces/{workspace_id}/exports', { path }),
    enabled: isOnline && can('transfer_data'),
    refetchInterval: ({ state }) => state.data?.[0]?.status === 'running' && POLL_INTERVAL_MS,
  });
  const latest = data?.[0];

  const creation = useAction(async () => {
    // The export then holds what this device has recorded.
    await sync.syncNow();
    await api.request('post', '/workspaces/{workspace_id}/exports', { path });
    await refetch();
  });

  const download = useAction(async (item: WorkspaceExport) => {
    setDownloadPercent(0);
    // The download bypasses the API client, so this request renews an expired token first.
    const { data: current } = await refetch({ throwOnError: true });
    if (current?.[0]?.id !== item.id) {
      throw new AppError('not_found', `Export ${item.id} has expired or been replaced.`);
    }
    await platform.documents.shareDownload({
      url: `${api.baseUrl}/workspaces/${workspace.id}/exports/${item.id}/file`,
      headers: { Authorization: `Bearer ${api.tokens?.getAccessToken()}` },
      name: item.file_name,
      mime: 'application/zip',
      onProgress: byteCount => setDownloadPercent(Math.floor((100 * byteCount) / item.file_bytes)),
    });
  });

  if (!can('transfer_data')) {
    return <UnavailableScreen title={t('exports.title')} reason="notAllowed" />;
  }
  const isDone = latest?.status === 'done';
  return (
    <Screen
      header={<Header title={t('exports.title')} subtitle={workspace.name} />}
      footer={
        <>
          <Button
            fill
            variant={isDone ? 'secondary' : 'primary'}
            label={isDone ? t('exports.createAnother') : t('exports.create')}
            disabled={!isOnline || download.isBusy || latest?.status === 'running'}
            isBusy={isLoading || creation.isBusy}
            onPress={creation.run}
          />
          {isDone && (
            <Button
              fill
              icon="download-outline"
              label={t('exports.download')}
              disabled={!isOnline || creation.isBusy}
              isBusy={download.isBusy}
              onPress={() => download.run(latest)}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        {isOnline ? (
          <ErrorNotice error={error} />
        ) : (
          <OfflineNotice message={t('exports.offline')} />
        )}
        {latest && (
          <ExportCard
            item={latest}
            downloadPercent={download.isBusy ? downloadPercent : undefined}
          />
        )}
        <Introduction
          icon="archive-outline"
          title={t('exports.introduction.title')}
          message={t('exports.introduction.message')}
          points={[
            {
              icon: 'document-text-outline',
              title: t('exports.introduction.entries'),
              subtitle: t('exports.introduction.entriesHint'),
            },
            {
              icon: 'images-outline',
              title: t('exports.introduction.media'),
              subtitle: t('exports.introduction.mediaHint'),
            },
            {
              icon: 'people-outline',
              title: t('exports.introduction.team'),
              subtitle: t('exports.introduction.teamHint'),
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}
