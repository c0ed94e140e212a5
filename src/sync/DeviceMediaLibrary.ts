import { v4 as createUuid } from 'uuid';

import type { MediaReference } from '../api/types';
import { AppError, hasErrorCode } from '../domain/errors';
import { MAX_FILE_BYTES } from '../domain/limits';
import type { PickedFile } from '../platform/types';
import {
  deleteLocalFiles,
  listEvictableFiles,
  listFilesOfMedia,
  listMissingPreviews,
  listOrphanedFiles,
  listUploadedMediaIds,
  storeLocalFile,
  type LocalFile,
  type RemoteFile,
} from '../repositories/localFileRepository';
import { downloadMedia } from './downloadMedia';
import { isTransientError } from './isTransientError';
import type { MediaLibrary, MediaVariant, SyncDependencies } from './types';

const MIME_PATTERN = /^[A-Za-z0-9.+_-]{1,100}\/[A-Za-z0-9.+_-]{1,150}$/;
const ORPHAN_RETENTION_MS = 24 * 60 * 60 * 1000;

// The phones' audio players choose a decoder by the file's extension.
const EXTENSIONS_BY_MIME: Record<string, string> = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'audio/mp4': '.m4a',
  'audio/m4a': '.m4a',
  'audio/x-m4a': '.m4a',
  'audio/mpeg': '.mp3',
  'audio/ogg': '.ogg',
  'audio/wav': '.wav',
  'audio/webm': '.webm',
};

/** Drops parameters such as `codecs`, and replaces a type that the server would refuse. */
function normalizeMime(mime: string): string {
  const essence = mime.replace(/;.*/, '').trim().toLowerCase();
  return MIME_PATTERN.test(essence) ? essence : 'application/octet-stream';
}

function getFileName(mediaId: string, variant: MediaVariant, mime: string): string {
  return `${mediaId}-${variant}${EXTENSIONS_BY_MIME[normalizeMime(mime)] ?? ''}`;
}

function checkFileSize(byteCount: number, name: string): void {
  if (byteCount === 0) {
    throw new AppError('file_empty', 'The file has 0 bytes.', { name });
  }
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError(
      'file_too_large',
      `The file has ${byteCount} bytes, over ${MAX_FILE_BYTES}.`,
      { name },
    );
  }
}

export class DeviceMediaLibrary implements MediaLibrary {
  private readonly downloads = new Map<string, Promise<string>>();
  private readonly unavailablePreviewIds = new Set<string>();
  // An open form may hold a file of this run that no table references yet.
  private readonly orphanCutoff = new Date(Date.now() - ORPHAN_RETENTION_MS).toISOString();

  constructor(private readonly dependencies: SyncDependencies) {}

  async importFile(file: PickedFile): Promise<MediaReference> {
    const { files } = this.dependencies;
    // A picker may report 0 for a size that it does not know, so the copy is measured too.
    if (file.bytes > 0) {
      checkFileSize(file.bytes, file.name);
    }
    return this.addFile(file.mime, async name => {
      await files.importFile(name, file.uri);
      checkFileSize((await files.getSize(name)) ?? 0, file.name);
      return files.readBytes(name);
    });
  }

  async importBytes(bytes: Uint8Array, mime: string): Promise<MediaReference> {
    checkFileSize(bytes.length, mime);
    return this.addFile(mime, async name => {
      await this.dependencies.files.writeBytes(name, bytes);
      return bytes;
    });
  }

  async getUri(workspaceId: string, mediaId: string, variant: MediaVariant): Promise<string> {
    const uri = await this.dependencies.files.getUri(
      await this.obtainFile({ workspaceId, mediaId, variant }),
    );
    if (uri === null) {
      throw new AppError('media_file_missing', `The file of media ${mediaId} is missing.`);
    }
    return uri;
  }

  async readBytes(workspaceId: string, mediaId: string): Promise<Uint8Array> {
    return this.dependencies.files.readBytes(
      await this.obtainFile({ workspaceId, mediaId, variant: 'original' }),
    );
  }

  async downloadLogbook(
    workspaceId: string,
    logbookId: string,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const mediaIds = await listUploadedMediaIds(this.dependencies.database, logbookId);
    for (const [index, mediaId] of mediaIds.entries()) {
      onProgress(index / mediaIds.length);
      await this.obtainFile({ workspaceId, mediaId, variant: 'original' });
    }
    onProgress(1);
  }

  async getStorageUsage(): Promise<{ totalBytes: number; evictableBytes: number }> {
    const { database, files } = this.dependencies;
    const evictableNames = new Set((await listEvictableFiles(database)).map(file => file.name));
    const usage = { totalBytes: 0, evictableBytes: 0 };
    for (const file of await files.listFiles()) {
      usage.totalBytes += file.bytes;
      usage.evictableBytes += evictableNames.has(file.name) ? file.bytes : 0;
    }
    return usage;
  }

  async evictConfirmedFiles(): Promise<void> {
    await this.deleteFiles(await listEvictableFiles(this.dependencies.database));
  }

  /** Deletes orphaned files, and downloads the thumbnails, signature images and logos that are missing. */
  async refreshCache(signal: AbortSignal): Promise<void> {
    const { database } = this.dependencies;
    await this.deleteFiles(await listOrphanedFiles(database, this.orphanCutoff));
    for (const preview of await listMissingPreviews(database)) {
      try {
        if (!this.unavailablePreviewIds.has(preview.mediaId)) {
          await this.obtainFile(preview, signal);
        }
      } catch (error) {
        if (isTransientError(error) || hasErrorCode(error, 'device_storage_full')) {
          throw error;
        }
        this.unavailablePreviewIds.add(preview.mediaId);
      }
    }
  }

  private async addFile(
    mime: string,
    writeFile: (name: string) => Promise<Uint8Array>,
  ): Promise<MediaReference> {
    const { database, computeSha256 } = this.dependencies;
    const mediaId = createUuid();
    const name = getFileName(mediaId, 'original', mime);
    const file: LocalFile = { mediaId, variant: 'original', name, state: 'unconfirmed' };
    await database.write(transaction => storeLocalFile(transaction, file));
    try {
      const bytes = await writeFile(name);
      return {
        id: mediaId,
        mime: normalizeMime(mime),
        bytes: bytes.length,
        sha256: await computeSha256(bytes),
      };
    } catch (error) {
      // If this fails too, the file is an orphan that a later start removes.
      await this.deleteFiles([file]).catch(() => undefined);
      throw error;
    }
  }

  private async deleteFiles(localFiles: LocalFile[]): Promise<void> {
    const { database, files } = this.dependencies;
    for (const file of localFiles) {
      if ((await files.getSize(file.name)) !== null) {
        await files.deleteFile(file.name);
      }
    }
    await database.write(transaction => deleteLocalFiles(transaction, localFiles));
  }

  /** Returns the name of a local file, after downloading it if need be. An original serves as a thumbnail. */
  private async obtainFile(remoteFile: RemoteFile, signal?: AbortSignal): Promise<string> {
    const { database, files } = this.dependencies;
    const localFiles = await listFilesOfMedia(database, remoteFile.mediaId);
    for (const variant of new Set([remoteFile.variant, 'original'])) {
      const file = localFiles.find(candidate => candidate.variant === variant);
      if (file && (await files.getSize(file.name)) !== null) {
        return file.name;
      }
    }
    if (localFiles.some(file => file.state === 'unconfirmed')) {
      throw new AppError(
        'media_file_missing',
        `The file of media ${remoteFile.mediaId} is missing.`,
      );
    }
    const key = `${remoteFile.mediaId}-${remoteFile.variant}`;
    const download =
      this.downloads.get(key) ??
      this.downloadFile(remoteFile, signal).finally(() => this.downloads.delete(key));
    this.downloads.set(key, download);
    return download;
  }

  private async downloadFile(remoteFile: RemoteFile, signal?: AbortSignal): Promise<string> {
    const { api, database, files } = this.dependencies;
    const { mediaId, variant } = remoteFile;
    const { bytes, mime } = await downloadMedia(api, remoteFile, signal);
    const name = getFileName(mediaId, variant, mime);
    await database.write(transaction =>
      storeLocalFile(transaction, { mediaId, variant, name, state: 'confirmed' }),
    );
    await files.writeBytes(name, bytes);
    return name;
  }
}
