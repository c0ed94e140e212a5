/** The index of the user's media directory. A row is written before its file. */
import type { SqlReader, Transaction } from '../database/Database';

export type MediaVariant = 'original' | 'thumbnail';

export interface LocalFile {
  mediaId: string;
  variant: MediaVariant;
  name: string;
  /** The server has no copy of an `unconfirmed` file. The user may no longer read a `revoked` one. */
  state: 'unconfirmed' | 'confirmed' | 'revoked';
}

export interface RemoteFile {
  workspaceId: string;
  mediaId: string;
  variant: MediaVariant;
}

const FILE_COLUMNS = 'media_id AS mediaId, variant, name, state';

export function storeLocalFile(transaction: Transaction, file: LocalFile): void {
  transaction.replaceRows('local_files', [
    {
      media_id: file.mediaId,
      variant: file.variant,
      name: file.name,
      state: file.state,
      created_at: new Date().toISOString(),
    },
  ]);
}

export function listFilesOfMedia(reader: SqlReader, mediaId: string): Promise<LocalFile[]> {
  return reader.query(`SELECT ${FILE_COLUMNS} FROM local_files WHERE media_id = ?`, [mediaId]);
}

export function confirmLocalFile(transaction: Transaction, mediaId: string): void {
  transaction.execute(
    'local_files',
    `UPDATE local_files SET state = 'confirmed' WHERE media_id = ?`,
    [mediaId],
  );
}

export function revokeLocalFiles(transaction: Transaction, mediaIds: string[]): void {
  transaction.executeByIds(
    'local_files',
    ids =>
      `UPDATE local_files SET state = 'revoked' WHERE state = 'confirmed' AND media_id IN (${ids})`,
    [],
    mediaIds,
  );
}

export function deleteLocalFiles(transaction: Transaction, files: LocalFile[]): void {
  transaction.executeByIds(
    'local_files',
    names => `DELETE FROM local_files WHERE name IN (${names})`,
    [],
    files.map(file => file.name),
  );
}

export function listEvictableFiles(reader: SqlReader): Promise<LocalFile[]> {
  return reader.query(
    `SELECT ${FILE_COLUMNS} FROM local_files WHERE state = 'confirmed' AND variant = 'original'`,
  );
}

/** Returns the previews that the device lacks, newest first. A signature or a logo is its own preview. */
export function listMissingPreviews(reader: SqlReader): Promise<RemoteFile[]> {
  return reader.query(
    `SELECT workspace_id AS workspaceId, id AS mediaId,
      CASE type WHEN 'photo' THEN 'thumbnail' ELSE 'original' END AS variant
      FROM media WHERE is_uploaded = 1 AND type IN ('photo', 'signature', 'logo')
      AND NOT EXISTS (SELECT 1 FROM local_files WHERE media_id = media.id)
      ORDER BY changed_at DESC`,
  );
}

export async function listUploadedMediaIds(
  reader: SqlReader,
  logbookId: string,
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    'SELECT id FROM media WHERE logbook_id = ? AND is_uploaded = 1',
    [logbookId],
  );
  return rows.map(row => row.id);
}

/**
 * Returns the files that no change, upload or draft references: those that the user may no longer
 * read, and those imported before `importedBefore` and never saved.
 */
export function listOrphanedFiles(reader: SqlReader, importedBefore: string): Promise<LocalFile[]> {
  return reader.query(
    `SELECT ${FILE_COLUMNS} FROM local_files
      WHERE (state = 'revoked' OR (state = 'unconfirmed' AND created_at < ?))
      AND media_id NOT IN (SELECT media_id FROM uploads)
      AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(data, media_id) > 0)
      AND NOT EXISTS (
        SELECT 1 FROM outbox WHERE instr(change, media_id) > 0 OR instr(snapshot, media_id) > 0
      )`,
    [importedBefore],
  );
}
