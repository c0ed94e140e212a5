import { encodeMultipart } from '../../api/multipart';
import { AppError, hasErrorCode } from '../../domain/errors';
import { listFilesOfMedia } from '../../repositories/localFileRepository';
import type { Upload } from '../../repositories/uploadRepository';
import type { SyncContext } from '../context';
import { getTransferTimeout } from '../timing';

export const CHUNK_BYTES = 256 * 1024;

interface UploadProgress {
  offset: number;
  is_uploaded: boolean;
}

async function sendChunk(
  context: SyncContext,
  upload: Upload,
  offset: number,
  chunk: Uint8Array,
): Promise<UploadProgress> {
  try {
    const { data } = await context.api.send<Partial<UploadProgress> | null>({
      method: 'put',
      url: `/media/${upload.mediaId}`,
      params: { workspace_id: upload.workspaceId, offset },
      ...encodeMultipart('chunk', chunk),
      signal: context.signal,
      timeout: getTransferTimeout(chunk.length),
    });
    if (typeof data?.offset !== 'number') {
      throw new AppError('network_unreachable', 'The upload response has no offset.');
    }
    return data as UploadProgress;
  } catch (error) {
    if (hasErrorCode(error, 'upload_offset_mismatch')) {
      return { offset: Number(error.details.offset), is_uploaded: false };
    }
    throw error;
  }
}

/** Sends the file from its last known offset. Resolves once the server has verified its checksum. */
export async function uploadFile(
  context: SyncContext,
  upload: Upload,
  storeOffset: (offset: number) => Promise<void>,
): Promise<void> {
  const { database, files } = context;
  const file = (await listFilesOfMedia(database, upload.mediaId)).find(
    ({ variant }) => variant === 'original',
  );
  if (!file || (await files.getSize(file.name)) !== upload.bytes) {
    throw new AppError(
      'media_file_missing',
      `The file of media ${upload.mediaId} is missing or truncated.`,
    );
  }
  let offset = upload.uploadedBytes;
  for (;;) {
    const length = Math.min(CHUNK_BYTES, upload.bytes - offset);
    const progress = await sendChunk(
      context,
      upload,
      offset,
      await files.readBytes(file.name, { offset, length }),
    );
    if (progress.is_uploaded) {
      return;
    }
    if (progress.offset === offset) {
      throw new AppError(
        'internal_error',
        `The upload of media ${upload.mediaId} stays at offset ${offset}.`,
      );
    }
    offset = progress.offset;
    await storeOffset(offset);
  }
}
