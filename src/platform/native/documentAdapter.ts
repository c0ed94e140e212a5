import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { Directory, File, Paths } from 'expo-file-system';
import Share, { type ShareOptions } from 'react-native-share';

import { AppError } from '../../domain/errors';
import { MAX_FILE_BYTES } from '../../domain/limits';
import type { DocumentAdapter, FileContent, PickedFile } from '../types';
import { deleteIfPresent } from './fileStore';
import { waitForSheetDismissal } from './presentation';
import { getErrorMessage, isDiskFull, toWriteError } from './storageErrors';

function toSafeFileName(name: string): string {
  return name.replace(/[/\\]/g, '-');
}

async function pickDocuments(allowsMultiple: boolean): Promise<DocumentPickerResponse[]> {
  await waitForSheetDismissal();
  try {
    return await pick({ allowMultiSelection: allowsMultiple });
  } catch (error) {
    const silentCodes: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
    if (isErrorWithCode(error) && silentCodes.includes(error.code)) {
      return [];
    }
    throw error;
  }
}

/** The picker's own URI is readable only briefly, and on Android it is no file. */
async function copyToCache(picked: DocumentPickerResponse): Promise<PickedFile> {
  const description = {
    name: picked.name ?? 'file',
    mime: picked.type ?? 'application/octet-stream',
  };
  // The caller refuses it by its size, so copying a long video first would only make the user wait.
  if (picked.size !== null && picked.size > MAX_FILE_BYTES) {
    return { ...description, uri: picked.uri, bytes: picked.size };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: toSafeFileName(description.name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    const code = isDiskFull(copy.copyError) ? 'device_storage_full' : 'file_unreadable';
    throw new AppError(code, copy.copyError, { file_name: description.name });
  }
  return { ...description, uri: copy.localUri, bytes: new File(copy.localUri).size };
}

/**
 * Android shares files from the cache directory only. The receiving app may read the file after
 * the share sheet has closed, so it stays until the next one is shared.
 */
function createSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  deleteIfPresent(directory);
  directory.create();
  return new File(directory, toSafeFileName(name));
}

function writeSharedFile({ name, bytes }: FileContent): File {
  try {
    const file = createSharedFile(name);
    file.write(bytes);
    return file;
  } catch (error) {
    throw toWriteError(error);
  }
}

async function openShareSheet(options: ShareOptions): Promise<void> {
  await waitForSheetDismissal();
  await Share.open({ ...options, failOnCancel: false });
}

export const documentAdapter: DocumentAdapter = {
  async pickFiles({ allowsMultiple }) {
    return Promise.all((await pickDocuments(allowsMultiple)).map(copyToCache));
  },

  readFile: file => new File(file.uri).bytes(),

  async shareDownload({ url, headers, name, mime, onProgress }) {
    const file = createSharedFile(name);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        onProgress: progress => onProgress(progress.bytesWritten),
      });
    } catch (error) {
      const code = isDiskFull(error) ? 'device_storage_full' : 'network_unreachable';
      deleteIfPresent(file);
      throw new AppError(code, getErrorMessage(error));
    }
    await openShareSheet({ url: file.uri, type: mime });
  },

  async shareFile(content) {
    await openShareSheet({ url: writeSharedFile(content).uri, type: content.mime });
  },

  async openFile(content) {
    const { uri } = writeSharedFile(content);
    try {
      await viewDocument({ uri, mimeType: content.mime });
    } catch (error) {
      if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw error;
      }
      await openShareSheet({ url: uri, type: content.mime });
    }
  },

  async shareText(text) {
    await openShareSheet({ message: text });
    return 'shared';
  },
};
