import type { FileStore } from '../types';
import { toStorageError } from './storageErrors';

/** A browser downloads this type and never renders it as a page, but images and audio still load. */
export const INERT_MIME = 'application/octet-stream';

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

export function createFileStore(directory: FileSystemDirectoryHandle): FileStore {
  const urisByName = new Map<string, string>();

  async function findFile(name: string): Promise<File | null> {
    const file = await directory
      .getFileHandle(name)
      .then(handle => handle.getFile())
      .catch(ignoreNotFound);
    // A write creates an empty file first, and fills it atomically when its stream closes.
    return file?.size ? file : null;
  }

  function revokeUri(name: string): void {
    URL.revokeObjectURL(urisByName.get(name) ?? '');
    urisByName.delete(name);
  }

  async function writeBlob(name: string, blob: Blob): Promise<void> {
    try {
      const handle = await directory.getFileHandle(name, { create: true });
      await blob.stream().pipeTo(await handle.createWritable());
      revokeUri(name);
    } catch (error) {
      throw toStorageError(error);
    }
  }

  return {
    importFile: async (name, sourceUri) => writeBlob(name, await (await fetch(sourceUri)).blob()),
    writeBytes: (name, bytes) => writeBlob(name, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    async readBytes(name, range) {
      const file = await (await directory.getFileHandle(name)).getFile();
      const part = range ? file.slice(range.offset, range.offset + range.length) : file;
      return new Uint8Array(await part.arrayBuffer());
    },
    getSize: async name => (await findFile(name))?.size ?? null,
    async getUri(name) {
      const file = await findFile(name);
      if (file && !urisByName.has(name)) {
        urisByName.set(name, URL.createObjectURL(file.slice(0, file.size, INERT_MIME)));
      }
      return (file && urisByName.get(name)) ?? null;
    },
    async deleteFile(name) {
      revokeUri(name);
      await directory.removeEntry(name).catch(ignoreNotFound);
    },
    async listFiles() {
      const files = [];
      for await (const name of directory.keys()) {
        const file = await findFile(name);
        if (file) {
          files.push({ name, bytes: file.size });
        }
      }
      return files;
    },
  };
}
