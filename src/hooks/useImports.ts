import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { encodeMultipart } from '../api/multipart';
import type { EntryImport, ImportOptions } from '../api/types';
import { AppError } from '../domain/errors';
import { MAX_FILE_BYTES, MAX_NAME_LENGTH } from '../domain/limits';
import type { PickedFile } from '../platform/types';
import { useWorkspace } from '../store/contexts';
import { getTransferTimeout } from '../sync/timing';
import { useIsOnline } from './useSyncStatus';

const POLL_INTERVAL_MS = 1000;
/** The server reads the whole file before it answers an upload or a preview. */
const PARSE_TIMEOUT_MS = 180_000;

export function isImportBusy({ status }: EntryImport): boolean {
  return status === 'running' || status === 'undoing';
}

/** The logbook's recent imports, read again while one of them is busy. */
export function useImports(logbookId: string) {
  const { api, workspace, can } = useWorkspace();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [workspace.id, 'imports', logbookId],
    queryFn: () =>
      api.request('get', '/workspaces/{workspace_id}/imports', {
        path: { workspace_id: workspace.id },
        query: { logbook_id: logbookId },
      }),
    enabled: isOnline && can('transfer_data'),
    refetchInterval: ({ state }) => (state.data?.some(isImportBusy) ? POLL_INTERVAL_MS : false),
  });
}

export function useImportPreview(importId: string, options: ImportOptions) {
  const { api, workspace } = useWorkspace();
  return useQuery({
    queryKey: [workspace.id, 'importPreview', importId, options],
    queryFn: ({ signal }) =>
      api.request('post', '/workspaces/{workspace_id}/imports/{import_id}/preview', {
        path: { workspace_id: workspace.id, import_id: importId },
        body: options,
        signal,
        timeout: PARSE_TIMEOUT_MS,
      }),
    enabled: useIsOnline(),
    placeholderData: keepPreviousData,
  });
}

export function useImportRequests(logbookId: string) {
  const { api, workspace, platform, sync } = useWorkspace();
  const queryClient = useQueryClient();

  function getPath(importId: string) {
    return { workspace_id: workspace.id, import_id: importId };
  }

  function refreshImports(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: [workspace.id, 'imports', logbookId] });
  }

  return {
    async uploadFile(file: PickedFile): Promise<EntryImport> {
      if (file.bytes > MAX_FILE_BYTES) {
        throw new AppError('import_too_large', `The file has ${file.bytes} bytes.`);
      }
      // The server must know a new logbook, and the entries that a row may duplicate.
      await sync.syncNow();
      const { data } = await api.send<EntryImport | null>({
        method: 'post',
        url: `/workspaces/${workspace.id}/imports`,
        params: { logbook_id: logbookId, file_name: file.name.slice(0, MAX_NAME_LENGTH) },
        timeout: getTransferTimeout(file.bytes) + PARSE_TIMEOUT_MS,
        ...encodeMultipart('file', await platform.documents.readFile(file)),
      });
      if (!data?.id) {
        throw new AppError('network_unreachable', 'The upload response is not an import.');
      }
      return data;
    },
    async startImport(importId: string, options: ImportOptions): Promise<void> {
      await api.request('post', '/workspaces/{workspace_id}/imports/{import_id}/start', {
        path: getPath(importId),
        body: options,
      });
      await refreshImports();
    },
    async undoImport(importId: string): Promise<void> {
      // An edit that is still on this device must reach the server first, to be spared.
      await sync.syncNow();
      await api.request('post', '/workspaces/{workspace_id}/imports/{import_id}/undo', {
        path: getPath(importId),
      });
      await refreshImports();
    },
  };
}
