import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photoAdapter } from './photoAdapter';

jest.mock('expo-file-system', () => require('../../../test/support/expoFileSystem'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 9 };
const FILE = { uri: ASSET.uri, name: 'a.jpg', mime: 'image/jpg', bytes: 9 };
const OPTIONS = { maxEdge: 2048, format: 'jpeg' };

beforeEach(() => jest.clearAllMocks());

describe('the camera', () => {
  it('returns the photo after asking for this system’s permission', async () => {
    launchCamera.mockResolvedValue({ assets: [ASSET] });
    expect(await photoAdapter.takePhoto()).toEqual(FILE);
    expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  });

  it.each([
    ['denied', 'camera_denied'],
    ['blocked', 'camera_denied'],
    ['unavailable', 'camera_unavailable'],
  ])('does not open when the permission is %s', async (status, code) => {
    request.mockResolvedValueOnce(status);
    await expect(photoAdapter.takePhoto()).rejects.toMatchObject({ code });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('returns null when cancelled', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await photoAdapter.takePhoto()).toBeNull();
  });

  it('rejects when Android has no camera app', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'others', errorMessage: 'No Activity found' });
    await expect(photoAdapter.takePhoto()).rejects.toMatchObject({ code: 'camera_unavailable' });
  });
});

describe('the gallery', () => {
  it('needs no permission', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
    expect(await photoAdapter.pickPhotos(5)).toEqual([FILE]);
    expect(request).not.toHaveBeenCalled();
  });

  it('keeps to the limit where the picker ignores it', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });
    expect(await photoAdapter.pickPhotos(2)).toHaveLength(2);
  });

  it('does not open with a limit of 0, which the picker reads as no limit', async () => {
    expect(await photoAdapter.pickPhotos(0)).toEqual([]);
    expect(launchImageLibrary).not.toHaveBeenCalled();
  });
});

describe('preparing an image', () => {
  it('re-encodes a HEIC photo as a JPEG without enlarging it or keeping its location', async () => {
    const resized = { uri: 'file:///cache/b.jpg', size: 5, width: 1536, height: 2048 };
    ImageResizer.createResizedImage.mockResolvedValue(resized);

    const image = await photoAdapter.prepareImage({ ...FILE, name: 'IMG_1.HEIC' }, OPTIONS);

    expect(image).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg', bytes: 5, height: 2048 });
    expect(ImageResizer.createResizedImage.mock.lastCall).toEqual([
      ...[FILE.uri, 2048, 2048, 'JPEG', 82, 0, null, false],
      { mode: 'contain', onlyScaleDown: true },
    ]);
  });

  it.each([
    ['Unable to load source image from path', 'image_unreadable'],
    ['write failed: ENOSPC (No space left on device)', 'device_storage_full'],
  ])('turns "%s" into %s', async (message, code) => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error(message));
    await expect(photoAdapter.prepareImage(FILE, OPTIONS)).rejects.toMatchObject({ code });
  });
});
