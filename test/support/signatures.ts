/** Builders of signature records. By default the user asks, and the teammate signs. */
import { randomUUID } from 'node:crypto';

import { CREATED_AT, TEAMMATE_ID, USER_ID } from './records';

export function buildSignatureRequest(entry, fields = {}) {
  return {
    id: randomUUID(),
    changed_at: 1,
    entry_id: entry.id,
    logbook_id: entry.logbook_id,
    state: 'requested',
    signer_id: TEAMMATE_ID,
    is_guest: false,
    requester_id: USER_ID,
    created_at: CREATED_AT,
    typed_name: null,
    signed_at: null,
    image: null,
    version_id: null,
    entry_version: null,
    snapshot: null,
    snapshot_sha256: null,
    decline_reason: null,
    ...fields,
  };
}

export function buildSignature(entry, fields = {}) {
  return buildSignatureRequest(entry, {
    state: 'signed',
    typed_name: 'Luis Vega',
    signed_at: CREATED_AT,
    image: { id: randomUUID(), mime: 'image/png', bytes: 900, sha256: 'a'.repeat(64) },
    version_id: entry.version_id,
    entry_version: entry.version,
    snapshot: entry.content,
    snapshot_sha256: 'b'.repeat(64),
    ...fields,
  });
}
