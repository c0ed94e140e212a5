import type { Transaction } from '../../database/Database';
import { AppError, type ErrorCode } from '../../domain/errors';
import type { NetworkMonitor, NetworkState } from '../../platform/types';
import { confirmLocalFile } from '../../repositories/localFileRepository';
import { updateSyncStates } from '../../repositories/serverCopyRepository';
import {
  deleteUpload,
  listReadyUploads,
  updateUpload,
  type Upload,
  type UploadOwner,
} from '../../repositories/uploadRepository';
import type { SyncContext } from '../context';
import { isTransientError } from '../isTransientError';
import { uploadFile } from './uploadFile';

const RETRIED_ERROR_CODES: ErrorCode[] = ['internal_error', 'device_storage_full'];

export function updateOwnerState(
  transaction: Transaction,
  { workspaceId, entityType, entityId }: UploadOwner,
): void {
  if (entityType !== 'workspace') {
    updateSyncStates(transaction, { workspaceId, entityType }, [entityId]);
  }
}

async function getNetworkState(network: NetworkMonitor): Promise<NetworkState> {
  let unsubscribe = () => {};
  const state = await new Promise<NetworkState>(resolve => {
    unsubscribe = network.subscribe(resolve);
  });
  unsubscribe();
  return state;
}

async function mustWaitForWifi(context: SyncContext): Promise<boolean> {
  return context.uploadsOnWifiOnly() && (await getNetworkState(context.network)).isMetered;
}

async function storeRefusal(context: SyncContext, upload: Upload, error: AppError): Promise<void> {
  const state = error.code === 'storage_limit_reached' ? 'waiting' : 'failed';
  if (state === upload.state) {
    return;
  }
  await context.database.write(transaction => {
    updateUpload(transaction, { ...upload, state, error, uploadedBytes: 0 });
    updateOwnerState(transaction, upload);
  });
  if (state === 'waiting') {
    context.status.setState({ limitError: error });
  }
}

async function completeUpload(context: SyncContext, upload: Upload): Promise<void> {
  const { database } = context;
  await uploadFile(context, upload, uploadedBytes =>
    database.write(transaction => updateUpload(transaction, { ...upload, uploadedBytes })),
  );
  await database.write(transaction => {
    deleteUpload(transaction, upload.mediaId);
    confirmLocalFile(transaction, upload.mediaId);
    updateOwnerState(transaction, upload);
  });
}

/** Uploads the files that the server expects. It rejects if one is left for a later attempt. */
export async function uploadReadyFiles(
  context: SyncContext,
  onUploaded: (upload: Upload) => void,
): Promise<void> {
  const limitErrors = new Map<string, AppError>();
  const failures: unknown[] = [];
  let isWaitingForWifi = false;
  for (const upload of await listReadyUploads(context.database)) {
    // A signature image is small, and its record is incomplete without it.
    const isSignature = upload.entityType === 'signature';
    const limitError = limitErrors.get(upload.workspaceId);
    try {
      if (!isSignature && (await mustWaitForWifi(context))) {
        isWaitingForWifi = true;
      } else if (!isSignature && limitError) {
        await storeRefusal(context, upload, limitError);
      } else {
        await completeUpload(context, upload);
        onUploaded(upload);
      }
    } catch (error) {
      if (isTransientError(error)) {
        throw error;
      }
      if (!(error instanceof AppError) || RETRIED_ERROR_CODES.includes(error.code)) {
        failures.push(error);
        continue;
      }
      if (error.code === 'storage_limit_reached') {
        limitErrors.set(upload.workspaceId, error);
      }
      await storeRefusal(context, upload, error);
    }
  }
  context.status.setState({ isWaitingForWifi });
  if (failures.length > 0) {
    throw failures[0];
  }
}
