import type { ApiClient } from '../api/client';
import { AppError } from '../domain/errors';
import type { RemoteFile } from '../repositories/localFileRepository';

// The file's size is unknown here, so a download times out when no bytes arrive for this long.
const IDLE_TIMEOUT_MS = 30_000;

export async function downloadMedia(
  api: ApiClient,
  { workspaceId, mediaId, variant }: RemoteFile,
  signal?: AbortSignal,
): Promise<{ bytes: Uint8Array; mime: string }> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let idleTimer: ReturnType<typeof setTimeout> | null = setTimeout(abort, IDLE_TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const { data, headers } = await api.send<ArrayBuffer>({
      method: 'get',
      url: `/media/${mediaId}`,
      params: { workspace_id: workspaceId, variant },
      responseType: 'arraybuffer',
      signal: signal?.aborted ? signal : controller.signal,
      timeout: 0,
      onDownloadProgress() {
        // A throttled progress event can follow the response.
        if (idleTimer !== null) {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abort, IDLE_TIMEOUT_MS);
        }
      },
    });
    // This API sends every file as an attachment, and a captive portal's page is not one.
    if (!String(headers['content-disposition']).startsWith('attachment')) {
      throw new AppError('network_unreachable', `The response for media ${mediaId} is not a file.`);
    }
    return { bytes: new Uint8Array(data), mime: String(headers['content-type']) };
  } finally {
    clearTimeout(idleTimer);
    idleTimer = null;
    signal?.removeEventListener('abort', abort);
  }
}
