import axios from 'axios';

import { AppError } from '../../domain/errors';
import type { DocumentAdapter, FileContent, PickedFile } from '../types';
import { INERT_MIME } from './fileStore';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || INERT_MIME,
    bytes: file.size,
  };
}

export function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  // Safari sends no event from an input that is outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    function finishChoice() {
      resolve(Array.from(input.files ?? [], toPickedFile));
      input.remove();
    }
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    input.click();
  });
}

function saveBlob(name: string, content: BlobPart): void {
  const href = URL.createObjectURL(new Blob([content], { type: INERT_MIME }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

async function saveFile({ name, bytes }: FileContent): Promise<void> {
  saveBlob(name, bytes as Uint8Array<ArrayBuffer>);
}

export const documentAdapter: DocumentAdapter = {
  pickFiles: ({ allowsMultiple }) => chooseFiles({ multiple: allowsMultiple }),
  readFile: async file => new Uint8Array(await (await fetch(file.uri)).arrayBuffer()),
  async shareDownload({ url, headers, name, onProgress }) {
    // The browser keeps a large blob on disk.
    const response = await axios
      .get<Blob>(url, {
        headers,
        responseType: 'blob',
        onDownloadProgress: event => onProgress(event.loaded),
      })
      .catch((error: Error) => {
        throw new AppError('network_unreachable', error.message);
      });
    saveBlob(name, response.data);
  },
  shareFile: saveFile,
  openFile: saveFile,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
