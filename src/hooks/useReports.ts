import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Schemas } from '../api/types';
import type { EntryFilter } from '../domain/entries/filter';
import { AppError } from '../domain/errors';
import {
  includesPhotos,
  INITIAL_REPORT_OPTIONS,
  isReportPending,
  type Report,
  type ReportFormat,
} from '../domain/reports/reports';
import { getLanguage } from '../i18n';
import { countBlockedMatches } from '../repositories/searchRepository';
import { useWorkspace } from '../store/contexts';
import { useAction } from './useAction';
import { useLocalQuery, useRecords } from './useLocalQuery';
import { useStoredValue } from './useStoredValue';
import { useIsOnline, useRealtimeEvent, useSyncStatus } from './useSyncStatus';

/** `report.done` ends the wait at once. Polling brings the progress, and a failure. */
const POLL_INTERVAL_MS = 1000;

export type ReportRequest = Omit<Schemas['NewReport'], 'workspace_id' | 'language'>;

export function useReportOptions() {
  return useStoredValue('reportOptions', INITIAL_REPORT_OPTIONS);
}

/** The saved templates, by name. */
export function useReportTemplates() {
  const { data, error, refetch } = useRecords('report_template');
  const templates = useMemo(
    () => data && [...data].sort((first, second) => first.name.localeCompare(second.name)),
    [data],
  );
  return { templates, error, refetch };
}

export function useRecentReports() {
  const { api, workspace } = useWorkspace();
  const query = useQuery({
    queryKey: [workspace.id, 'reports'],
    queryFn: () => api.request('get', '/reports', { query: { workspace_id: workspace.id } }),
    enabled: useIsOnline(),
    refetchInterval: ({ state }) => (state.data?.some(isReportPending) ? POLL_INTERVAL_MS : false),
  });
  useRealtimeEvent('report.done', () => void query.refetch());
  return query;
}

/** Returns a function that puts a just-queued report into the recent reports. */
function useTrackReport(): (report: Report) => Promise<void> {
  const { workspace } = useWorkspace();
  const queryClient = useQueryClient();
  const queryKey = [workspace.id, 'reports'];
  return async report => {
    // A response that is on its way lacks the report.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Report[]>(queryKey, (reports = []) => [
      report,
      ...reports.filter(({ id }) => id !== report.id),
    ]);
  };
}

/** Syncs first, so that the server has this device's entries, photos and templates. */
export function useReportGeneration() {
  const { api, sync, workspace } = useWorkspace();
  const trackReport = useTrackReport();
  return useMutation({
    mutationFn: async (request: ReportRequest) => {
      await sync.syncNow();
      const body = { ...request, workspace_id: workspace.id, language: getLanguage() };
      const report = await api.request('post', '/reports', { body });
      await trackReport(report);
      return report;
    },
  });
}

export function useReportRetry(report: Report) {
  const { api, workspace } = useWorkspace();
  const trackReport = useTrackReport();
  return useAction(
    async () => {
      const queuedReport = await api.request('post', '/reports/{report_id}/retry', {
        path: { report_id: report.id },
        query: { workspace_id: workspace.id },
      });
      await trackReport(queuedReport);
    },
    { showsErrorInline: true },
  );
}

export function useReportSharing(report: Report) {
  const { api, platform, workspace } = useWorkspace();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const action = useAction(
    async () => {
      setReceivedBytes(0);
      // The download bypasses the API client, so this request renews an expired token first.
      const { file_url, file_name, mime } = await api.request('get', '/reports/{report_id}', {
        path: { report_id: report.id },
        query: { workspace_id: workspace.id },
      });
      if (file_url === null || file_name === null) {
        throw new AppError('not_found', `Report ${report.id} has no file.`);
      }
      await platform.documents.shareDownload({
        url: api.baseUrl + file_url,
        headers: { Authorization: `Bearer ${api.tokens?.getAccessToken()}` },
        name: file_name,
        mime,
        onProgress: setReceivedBytes,
      });
    },
    { showsErrorInline: true },
  );
  return { ...action, fraction: report.file_bytes ? receivedBytes / report.file_bytes : 0 };
}

/** The server's photo counts, for a format with photos. Only it knows what teammates have uploaded. */
export function usePhotoSummary(filter: EntryFilter, format: ReportFormat) {
  const { api, workspace } = useWorkspace();
  const lastSyncedAt = useSyncStatus(status => status.lastSyncedAt);
  const isEnabled = useIsOnline() && includesPhotos(format);
  const { data } = useQuery({
    queryKey: [workspace.id, 'reportScope', filter, format, lastSyncedAt],
    queryFn: ({ signal }) =>
      api.request('post', '/report-scopes', {
        body: { workspace_id: workspace.id, filter, format },
        signal,
      }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isEnabled ? data : undefined;
}

export function useBlockedMatchCount(filter: EntryFilter): number {
  const { data } = useLocalQuery(
    ['blockedMatchCount', filter],
    ['entries'],
    (database, workspaceId) => countBlockedMatches(database, workspaceId, filter),
  );
  return data ?? 0;
}
