import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Attachment, Entry } from '../api/types';
import type { Local } from '../repositories/recordRepository';
import {
  countOpenRequests,
  isEntryLocked,
  listEntrySignatures,
  listOpenRequests,
  listSignatureEntryIds,
  type QueuedRequest,
} from '../repositories/signatureRepository';
import { useWorkspace } from '../store/contexts';
import { useLocalQuery } from './useLocalQuery';

const DOWNLOAD_RETRY_INTERVAL_MS = 5000;

export function useEntrySignatures(entryId: string): UseQueryResult<Local<'signature'>[]> {
  return useLocalQuery(['entrySignatures', entryId], ['signatures'], (database, workspaceId) =>
    listEntrySignatures(database, workspaceId, entryId),
  );
}

/** True from the first signature on, also while that signature has not synced. */
export function useIsEntryLocked(entry: Entry): boolean {
  const { data } = useLocalQuery(
    ['isEntryLocked', entry.id, entry.is_locked],
    ['signatures'],
    (database, workspaceId) => isEntryLocked(database, workspaceId, entry),
  );
  return data ?? entry.is_locked;
}

/** Returns the IDs of the entries that have a signature or an open request. */
export function useSignatureEntryIds(): Set<string> | undefined {
  return useLocalQuery(['signatureEntryIds'], ['signatures'], listSignatureEntryIds).data;
}

export function useOpenRequests(): UseQueryResult<QueuedRequest[]> {
  const { userId } = useWorkspace();
  return useLocalQuery(['openRequests'], ['signatures', 'entries'], (database, workspaceId) =>
    listOpenRequests(database, workspaceId, userId),
  );
}

export function useOpenRequestCount(): number {
  const { userId } = useWorkspace();
  const { data = 0 } = useLocalQuery(
    ['openRequestCount'],
    ['signatures', 'entries'],
    (database, workspaceId) => countOpenRequests(database, workspaceId, userId),
  );
  return data;
}

/** Succeeds once every one of `attachments` is on the device. It keeps trying after a failure. */
export function useAttachmentDownload(attachments: Attachment[]): UseQueryResult<true> {
  const { media, workspace } = useWorkspace();
  const mediaIds = attachments.map(attachment => attachment.id);
  return useQuery({
    queryKey: [workspace.id, 'attachmentDownload', mediaIds],
    queryFn: async () => {
      for (const mediaId of mediaIds) {
        await media.getUri(workspace.id, mediaId, 'original');
      }
      return true;
    },
    initialData: mediaIds.length === 0 ? true : undefined,
    gcTime: 0,
    refetchInterval: query => query.state.status === 'error' && DOWNLOAD_RETRY_INTERVAL_MS,
  });
}
