import { Directory, File, Paths } from 'expo-file-system';

import { openFileStore } from './fileStore';

jest.mock('expo-file-system', () => require('../../../test/support/expoFileSystem'));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const directory = new Directory(Paths.document, 'media', 'user');

function failNextWrite(message) {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error(message);
  });
}

afterEach(() => jest.restoreAllMocks());

it('keeps an imported file after the picker’s cache is cleared', async () => {
  const files = openFileStore(directory);
  const source = new File(Paths.cache, 'site photo #1.jpg');
  source.write(BYTES);

  await files.importFile('a.jpg', source.uri);
  source.delete();

  expect(await files.readBytes('a.jpg')).toEqual(BYTES);
});

it('reads a range that runs past the end of the file', async () => {
  const files = openFileStore(directory);
  await files.writeBytes('a.jpg', BYTES);
  expect(await files.readBytes('a.jpg', { offset: 3, length: 9 })).toEqual(Uint8Array.of(4, 5));
});

it('replaces an existing file', async () => {
  const files = openFileStore(directory);
  await files.writeBytes('a.jpg', BYTES);
  await files.writeBytes('a.jpg', Uint8Array.of(9));
  expect(await files.listFiles()).toEqual([{ name: 'a.jpg', bytes: 1 }]);
});

it('tells a missing file from an empty one', async () => {
  const files = openFileStore(directory);
  expect(await files.getSize('a.jpg')).toBeNull();
  expect(await files.getUri('a.jpg')).toBeNull();
  await expect(files.readBytes('a.jpg')).rejects.toThrow();
});

it('deletes a missing file without an error', async () => {
  await expect(openFileStore(directory).deleteFile('a.jpg')).resolves.toBeUndefined();
});

it.each(['../other/a.jpg', '..', ''])('refuses the name "%s"', async name => {
  await expect(openFileStore(directory).writeBytes(name, BYTES)).rejects.toThrow('File name');
});

it('reports Android’s full disk and leaves no partial file', async () => {
  const files = openFileStore(directory);
  failNextWrite('write failed: ENOSPC (No space left on device)');
  await expect(files.writeBytes('a.jpg', BYTES)).rejects.toMatchObject({
    code: 'device_storage_full',
  });
  expect(directory.list()).toEqual([]);
});

it('recognises a full disk when iOS words the error in Spanish', async () => {
  const files = openFileStore(directory);
  Paths.availableDiskSpace = 0;
  failNextWrite('No se puede guardar el archivo porque el volumen no tiene espacio.');
  await expect(files.writeBytes('a.jpg', BYTES)).rejects.toMatchObject({
    code: 'device_storage_full',
  });
});

it('removes the partial file of a killed process when it opens', () => {
  directory.create({ intermediates: true });
  new File(directory, 'interrupted.partial').write(BYTES);
  openFileStore(directory);
  expect(directory.list()).toEqual([]);
});
