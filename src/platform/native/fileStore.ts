import { File, FileMode, type Directory } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';

import type { FileStore } from '../types';
import { toWriteError } from './storageErrors';

const PARTIAL_EXTENSION = '.partial';

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) {
    item.delete();
  }
}

/** `File.slice` would read the whole file. */
function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Files are addressed by name, because iOS moves the app's directory with each update. */
export function openFileStore(directory: Directory): FileStore {
  function getFile(name: string): File {
    if (/[/\\]|^\.{0,2}$/.test(name)) {
      throw new Error(`File name "${name}" must name a file directly in the media directory.`);
    }
    return new File(directory, name);
  }

  function listAllFiles(): File[] {
    return directory.list().filter(item => item instanceof File);
  }

  /** Writes beside the destination, then renames, so that no reader sees half a file. */
  async function writeAtomically(
    name: string,
    write: (file: File) => void | Promise<void>,
  ): Promise<void> {
    const destination = getFile(name);
    const partialName = generateUuid() + PARTIAL_EXTENSION;
    try {
      await write(getFile(partialName));
      await getFile(partialName).move(destination, { overwrite: true });
    } catch (error) {
      // Converted first: deleting the partial file frees the space that reveals a full disk.
      const writeError = toWriteError(error);
      deleteIfPresent(getFile(partialName));
      throw writeError;
    }
  }

  directory.create({ intermediates: true, idempotent: true });
  listAllFiles()
    .filter(file => file.name.endsWith(PARTIAL_EXTENSION))
    .forEach(deleteIfPresent);

  return {
    importFile: (name, sourceUri) => writeAtomically(name, file => new File(sourceUri).copy(file)),
    writeBytes: (name, bytes) => writeAtomically(name, file => file.write(bytes)),
    async readBytes(name, range) {
      const file = getFile(name);
      return range ? readRange(file, range.offset, range.length) : file.bytes();
    },
    async getSize(name) {
      const file = getFile(name);
      return file.exists ? file.size : null;
    },
    async getUri(name) {
      const file = getFile(name);
      return file.exists ? file.uri : null;
    },
    deleteFile: async name => deleteIfPresent(getFile(name)),
    listFiles: async () =>
      listAllFiles()
        .filter(file => !file.name.endsWith(PARTIAL_EXTENSION))
        .map(file => ({ name: file.name, bytes: file.size })),
  };
}
