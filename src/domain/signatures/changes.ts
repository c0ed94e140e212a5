/** Predicts the effect of a pending change on a signature. */
import type { ChangeOf, Signature } from '../../api/types';

type SignatureChange = ChangeOf<'signature'>;

function createRequest(
  change: SignatureChange,
  { entry_id, logbook_id }: { entry_id: string; logbook_id: string },
  signerId: string,
): Signature {
  return {
    id: change.entity_id,
    changed_at: 0,
    entry_id,
    logbook_id,
    state: 'requested',
    signer_id: signerId,
    is_guest: false,
    requester_id: null,
    created_at: change.client_created_at,
    typed_name: null,
    signed_at: null,
    image: null,
    version_id: null,
    entry_version: null,
    snapshot: null,
    snapshot_sha256: null,
    decline_reason: null,
  };
}

export function applySignatureChange(
  signature: Signature | null,
  change: SignatureChange,
  userId: string,
): Signature | null {
  if (signature?.state === 'signed' || signature?.state === 'declined') {
    return signature;
  }
  switch (change.operation) {
    case 'request_signature':
      return (
        signature ?? {
          ...createRequest(change, change.fields, change.fields.signer_id),
          requester_id: userId,
        }
      );
    case 'sign_entry':
      return {
        ...(signature ?? createRequest(change, change.fields, userId)),
        ...change.fields,
        state: 'signed',
        signed_at: change.client_created_at,
      };
    case 'decline_signature_request':
      return signature && { ...signature, state: 'declined', decline_reason: change.fields.reason };
    case 'cancel_signature_request':
      return signature && { ...signature, state: 'cancelled' };
  }
}
