import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { MAX_FILE_BYTES } from '../../domain/limits';
import { documentAdapter } from './documentAdapter';

jest.mock('expo-file-system', () => require('../../../test/support/expoFileSystem'));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../../node_modules/@react-native-documents/picker/src/errors'),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const PICKED = { uri: 'content://drive/7', name: 'plan.pdf', type: 'application/pdf', size: null };
const DOWNLOAD = { url: 'https://api.jornada.test/file', headers: {}, name: 'a.zip', mime: 'a/b' };

function pickFiles() {
  return documentAdapter.pickFiles({ allowsMultiple: true });
}

beforeEach(() => jest.clearAllMocks());

describe('picking', () => {
  it('returns a local copy, measured where the provider gave no size', async () => {
    const copy = new File(Paths.cache, 'plan.pdf');
    copy.write('12345');
    pick.mockResolvedValue([PICKED]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: copy.uri }]);

    expect(await pickFiles()).toEqual([
      { uri: copy.uri, name: 'plan.pdf', mime: 'application/pdf', bytes: 5 },
    ]);
  });

  it('rejects a failed copy, for which the library resolves', async () => {
    pick.mockResolvedValue([PICKED]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No content provider' }]);
    await expect(pickFiles()).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  it('does not copy a file that is over the size limit', async () => {
    pick.mockResolvedValue([{ ...PICKED, size: MAX_FILE_BYTES + 1 }]);
    expect(await pickFiles()).toMatchObject([{ bytes: MAX_FILE_BYTES + 1 }]);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('returns no file when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickFiles()).toEqual([]);
  });
});

describe('opening', () => {
  const content = { name: 'plan.pdf', mime: 'application/pdf', bytes: Uint8Array.of(1) };

  it('shows a copy in the system’s viewer', async () => {
    await documentAdapter.openFile(content);
    const { uri } = new File(Paths.cache, 'shared', 'plan.pdf');
    expect(viewDocument).toHaveBeenCalledWith({ uri, mimeType: 'application/pdf' });
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('offers the share sheet when no app opens the type', async () => {
    viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    await documentAdapter.openFile(content);
    expect(Share.open).toHaveBeenCalledTimes(1);
  });
});

describe('sharing', () => {
  it('shares from the cache directory, and takes a cancellation for no failure', async () => {
    const file = { name: 'Obra 3/4.pdf', mime: 'application/pdf', bytes: Uint8Array.of(1) };

    await documentAdapter.shareFile(file);

    expect(Share.open).toHaveBeenCalledWith({
      url: new File(Paths.cache, 'shared', 'Obra 3-4.pdf').uri,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('shares a download from the file that it was streamed to', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, file) => file.write('zip'));
    await documentAdapter.shareDownload(DOWNLOAD);
    expect(new File(Share.open.mock.lastCall[0].url).size).toBe(3);
  });

  it('shares nothing of an interrupted download', async () => {
    File.downloadFileAsync.mockRejectedValue(new Error('The network connection was lost.'));
    await expect(documentAdapter.shareDownload(DOWNLOAD)).rejects.toMatchObject({
      code: 'network_unreachable',
    });
    expect(Share.open).not.toHaveBeenCalled();
  });
});
