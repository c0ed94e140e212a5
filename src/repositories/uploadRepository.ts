/** The files that the server has not confirmed, in the order of their saves. */
import type { Attachment, EntityType, MediaReference } from '../api/types';
import type { SqlValue } from '../database/connection';
import type { SqlReader, Transaction } from '../database/Database';
import { parseError, serializeError, type SyncError } from './outboxRepository';

export interface UploadOwner {
  workspaceId: string;
  /** A logo belongs to its workspace. */
  entityType: EntityType | 'workspace';
  entityId: string;
}

export interface Upload extends UploadOwner {
  mediaId: string;
  /** An entry's file has its whole attachment here, which outlives the user's access to the entry. */
  reference: MediaReference | Attachment;
  bytes: number;
  uploadedBytes: number;
  /** `waiting` is held by the storage limit, and is tried on every sync. `failed` needs the user. */
  state: 'pending' | 'waiting' | 'failed';
  error: SyncError | null;
}

/** Queues `reference` if this device imported it, and the server has not confirmed it. */
export function queueUpload(
  transaction: Transaction,
  owner: UploadOwner,
  changeId: string | null,
  reference: MediaReference,
): void {
  transaction.execute(
    'uploads',
    `INSERT OR IGNORE INTO uploads
      (media_id, workspace_id, entity_type, entity_id, change_id, reference, bytes, uploaded_bytes, state)
      SELECT media_id, ?, ?, ?, ?, ?, ?, 0, 'pending' FROM local_files
      WHERE media_id = ? AND state = 'unconfirmed'`,
    [
      owner.workspaceId,
      owner.entityType,
      owner.entityId,
      changeId,
      JSON.stringify(reference),
      reference.bytes,
      reference.id,
    ],
  );
}

/** Makes the uploads of `changeIds` wait for `newChangeId`. Null lets them start. */
export function reassignUploads(
  transaction: Transaction,
  changeIds: string[],
  newChangeId: string | null,
): void {
  transaction.executeByIds(
    'uploads',
    ids => `UPDATE uploads SET change_id = ? WHERE change_id IN (${ids})`,
    [newChangeId],
    changeIds,
  );
}

export function deleteUploadsOfChanges(transaction: Transaction, changeIds: string[]): void {
  transaction.executeByIds(
    'uploads',
    ids => `DELETE FROM uploads WHERE change_id IN (${ids})`,
    [],
    changeIds,
  );
}

export function deleteUpload(transaction: Transaction, mediaId: string): void {
  transaction.execute('uploads', 'DELETE FROM uploads WHERE media_id = ?', [mediaId]);
}

export function updateUpload(transaction: Transaction, upload: Upload): void {
  transaction.execute(
    'uploads',
    'UPDATE uploads SET uploaded_bytes = ?, state = ?, error = ? WHERE media_id = ?',
    [upload.uploadedBytes, upload.state, serializeError(upload.error), upload.mediaId],
  );
}

async function selectUploads(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Upload[]> {
  const rows = await reader.query<
    Omit<Upload, 'reference' | 'error'> & { reference: string; error: string | null }
  >(
    `SELECT media_id AS mediaId, workspace_id AS workspaceId, entity_type AS entityType,
      entity_id AS entityId, reference, bytes, uploaded_bytes AS uploadedBytes, state, error
      FROM uploads WHERE ${condition} ORDER BY rowid`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    reference: JSON.parse(row.reference),
    error: parseError(row.error),
  }));
}

/** Returns the uploads that the server expects, and that have not failed. */
export function listReadyUploads(reader: SqlReader): Promise<Upload[]> {
  return selectUploads(reader, `change_id IS NULL AND state <> 'failed'`);
}

export function listUploadsOfRecord(reader: SqlReader, entityId: string): Promise<Upload[]> {
  return selectUploads(reader, 'entity_id = ?', [entityId]);
}
