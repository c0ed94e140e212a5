import type { Entry, Signature } from '../api/types';
import type { SqlReader } from '../database/Database';
import { selectRecords, type Local } from './recordRepository';

export interface QueuedRequest {
  request: Signature;
  entry: Entry;
}

const OPEN_REQUEST_CONDITION = `signatures.signer_id = ? AND signatures.state = 'requested'
  AND signatures.workspace_id = ? AND entries.is_deleted = 0`;
const SAME_ENTRY_CONDITION = `entries.id = signatures.entry_id
  AND entries.workspace_id = signatures.workspace_id`;

/** Returns the signatures and requests of an entry, oldest first, without cancelled requests. */
export function listEntrySignatures(
  reader: SqlReader,
  workspaceId: string,
  entryId: string,
): Promise<Local<'signature'>[]> {
  return selectRecords(
    reader,
    'signature',
    `WHERE entry_id = ? AND workspace_id = ? AND state != 'cancelled' ORDER BY created_at, id`,
    [entryId, workspaceId],
  );
}

/** `entry.is_locked` is the server's flag. This also counts a signature that has not synced yet. */
export async function isEntryLocked(
  reader: SqlReader,
  workspaceId: string,
  entry: Entry,
): Promise<boolean> {
  if (entry.is_locked) {
    return true;
  }
  const rows = await reader.query(
    `SELECT 1 FROM signatures
     WHERE entry_id = ? AND workspace_id = ? AND state = 'signed' AND sync_state != 'rejected'`,
    [entry.id, workspaceId],
  );
  return rows.length > 0;
}

export async function listSignatureEntryIds(
  reader: SqlReader,
  workspaceId: string,
): Promise<Set<string>> {
  const rows = await reader.query<{ entry_id: string }>(
    `SELECT entry_id FROM signatures WHERE workspace_id = ? AND state IN ('requested', 'signed')`,
    [workspaceId],
  );
  return new Set(rows.map(row => row.entry_id));
}

export async function countOpenRequests(
  reader: SqlReader,
  workspaceId: string,
  signerId: string,
): Promise<number> {
  const [row] = await reader.query<{ request_count: number }>(
    `SELECT COUNT(*) AS request_count FROM signatures
     CROSS JOIN entries ON ${SAME_ENTRY_CONDITION} WHERE ${OPEN_REQUEST_CONDITION}`,
    [signerId, workspaceId],
  );
  return row?.request_count ?? 0;
}

/** Returns the requests that wait for `signerId`, oldest first. */
export async function listOpenRequests(
  reader: SqlReader,
  workspaceId: string,
  signerId: string,
): Promise<QueuedRequest[]> {
  const rows = await reader.query<{ request: string; entry: string }>(
    `SELECT signatures.data AS request, entries.data AS entry FROM signatures
     CROSS JOIN entries ON ${SAME_ENTRY_CONDITION} WHERE ${OPEN_REQUEST_CONDITION}
     ORDER BY signatures.created_at, signatures.id`,
    [signerId, workspaceId],
  );
  return rows.map(row => ({
    request: JSON.parse(row.request) as Signature,
    entry: JSON.parse(row.entry) as Entry,
  }));
}
