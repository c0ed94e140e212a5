import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileAttachment, PhotoAttachment } from '../api/types';
import { hasErrorCode } from '../domain/errors';
import { MAX_ATTACHMENT_COUNT } from '../domain/limits';
import { describeError } from '../i18n/describeError';
import type { PickedFile } from '../platform/types';
import { useWorkspace } from '../store/contexts';
import { createFileAttachment, createPhotoAttachment } from '../usecases/attachments';

const PHOTO_FILE_NAME = /\.(jpe?g|png|webp|heic|heif)$/i;

type CapturedAttachment = PhotoAttachment | FileAttachment;

export interface AttachmentCapture {
  takePhoto(): void;
  pickPhotos(): void;
  pickFiles(): void;
  /** Adds dropped or pasted files. An image among them becomes a photo. */
  addFiles(files: PickedFile[]): void;
  /** The files that are still being stored. Wait for 0 before saving. */
  pendingCount: number;
  isCameraDenied: boolean;
  /** Why files of the latest attempt were left out, in the user's words. */
  failures: string[];
}

/**
 * Picks photos and files, and stores them on the device. `onAdd` is called once per file, possibly
 * after later renders, so it must append to the latest list.
 */
export function useAttachmentCapture(
  attachmentCount: number,
  onAdd: (attachment: CapturedAttachment) => void,
): AttachmentCapture {
  const { t } = useTranslation();
  const { platform, media } = useWorkspace();
  const [pendingCount, setPendingCount] = useState(0);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [failures, setFailures] = useState<string[]>([]);
  const freeCount = Math.max(MAX_ATTACHMENT_COUNT - attachmentCount - pendingCount, 0);

  const storePhoto = (file: PickedFile) => createPhotoAttachment(platform.photos, media, file);
  const storeFile = (file: PickedFile) => createFileAttachment(media, file);

  function addFailure(message: string) {
    setFailures(messages => [...new Set([...messages, message])]);
  }

  async function pickOrReport(pick: () => Promise<PickedFile[]>): Promise<PickedFile[]> {
    try {
      return await pick();
    } catch (error) {
      if (hasErrorCode(error, 'camera_denied')) {
        setIsCameraDenied(true);
      } else {
        addFailure(describeError(error));
      }
      return [];
    }
  }

  async function capture(
    pick: () => Promise<PickedFile[]>,
    store: (file: PickedFile) => Promise<CapturedAttachment>,
  ) {
    setFailures([]);
    const files = freeCount > 0 ? await pickOrReport(pick) : [];
    if (freeCount === 0 || files.length > freeCount) {
      addFailure(t('entries.problems.tooManyAttachments'));
    }
    const acceptedFiles = files.slice(0, freeCount);
    setPendingCount(count => count + acceptedFiles.length);
    // One at a time, because a decoded photo takes much memory.
    for (const file of acceptedFiles) {
      await store(file).then(onAdd, error => addFailure(describeError(error)));
      setPendingCount(count => count - 1);
    }
  }

  async function openCamera(): Promise<PickedFile[]> {
    const photo = await platform.photos.takePhoto();
    setIsCameraDenied(false);
    return photo ? [photo] : [];
  }

  return {
    takePhoto: () => void capture(openCamera, storePhoto),
    pickPhotos: () => void capture(() => platform.photos.pickPhotos(freeCount), storePhoto),
    pickFiles: () =>
      void capture(() => platform.documents.pickFiles({ allowsMultiple: true }), storeFile),
    addFiles: files =>
      void capture(
        async () => files,
        file => (PHOTO_FILE_NAME.test(file.name) ? storePhoto(file) : storeFile(file)),
      ),
    pendingCount,
    isCameraDenied,
    failures,
  };
}
