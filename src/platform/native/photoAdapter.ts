import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { AppError, type DeviceErrorCode } from '../../domain/errors';
import type { PhotoAdapter, PickedFile } from '../types';
import { waitForSheetDismissal } from './presentation';
import { getErrorMessage, isDiskFull } from './storageErrors';

const JPEG_QUALITY = 82;
const FORMATS = {
  jpeg: { encoder: 'JPEG', mime: 'image/jpeg', extension: 'jpg' },
  png: { encoder: 'PNG', mime: 'image/png', extension: 'png' },
} as const;

/** The picker never asks: iOS would show a black camera, and Android would report `others`. */
async function requireCameraPermission(): Promise<void> {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status !== RESULTS.GRANTED) {
    const code = status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'camera_denied';
    throw new AppError(code, `The camera permission is ${status}.`);
  }
}

/** The picker resolves also on a failure, and lists no asset after a cancellation. */
function toPickedFiles(response: ImagePickerResponse, failureCode: DeviceErrorCode): PickedFile[] {
  if (response.errorCode) {
    const message = `The image picker failed with ${response.errorCode}: ${response.errorMessage}`;
    throw new AppError(isDiskFull(message) ? 'device_storage_full' : failureCode, message);
  }
  return (response.assets ?? []).map(({ uri, fileName, type, fileSize }) => {
    if (!uri) {
      throw new AppError('image_unreadable', 'The image picker returned an asset without a URI.');
    }
    return { uri, name: fileName ?? 'photo.jpg', mime: type ?? 'image/jpeg', bytes: fileSize ?? 0 };
  });
}

export const photoAdapter: PhotoAdapter = {
  async takePhoto() {
    await requireCameraPermission();
    await waitForSheetDismissal();
    const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
    return toPickedFiles(response, 'camera_unavailable')[0] ?? null;
  },

  async pickPhotos(maxCount) {
    // A `selectionLimit` of 0 means no limit, and Android's older pickers ignore any limit.
    if (maxCount < 1) {
      return [];
    }
    await waitForSheetDismissal();
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
    return toPickedFiles(response, 'image_unreadable').slice(0, maxCount);
  },

  /** Always re-encodes: iOS can label HEIC as JPEG, and this applies the EXIF orientation. */
  async prepareImage(file, { maxEdge, format }) {
    const { encoder, mime, extension } = FORMATS[format];
    const rotationDegrees = 0;
    const outputDirectory = null;
    const keepsMetadata = false;
    try {
      const { uri, size, width, height } = await ImageResizer.createResizedImage(
        file.uri,
        maxEdge,
        maxEdge,
        encoder,
        JPEG_QUALITY,
        rotationDegrees,
        outputDirectory,
        keepsMetadata,
        { mode: 'contain', onlyScaleDown: true },
      );
      const name = `${file.name.replace(/\.\w+$/, '')}.${extension}`;
      return { uri, name, mime, bytes: size, width, height };
    } catch (error) {
      const code = isDiskFull(error) ? 'device_storage_full' : 'image_unreadable';
      throw new AppError(code, getErrorMessage(error));
    }
  },
};
