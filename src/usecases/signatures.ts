import { v4 as createUuid } from 'uuid';

import type { Entry, MediaReference, Signature } from '../api/types';
import { AppError } from '../domain/errors';
import { MAX_NAME_LENGTH } from '../domain/limits';
import { findOpenRequest } from '../domain/signatures/status';
import { listEntrySignatures } from '../repositories/signatureRepository';
import { commitChanges, type ChangeRequest } from '../sync/commitChanges';
import { requirePermission, type ChangeContext } from './context';

export interface SignatureInput {
  typedName: string;
  /** A PNG that the media library holds. */
  image: MediaReference;
  /** True when someone without an account signs on this member's device. */
  isGuest: boolean;
}

function parseRequiredText(parameterName: string, value: string): string {
  const text = value.trim();
  if (text.length === 0 || text.length > MAX_NAME_LENGTH) {
    throw new AppError(
      'invalid_input',
      `${parameterName} has ${text.length} characters; expected 1 to ${MAX_NAME_LENGTH}.`,
    );
  }
  return text;
}

function requireOpenRequest(request: Signature): void {
  if (request.state !== 'requested') {
    throw new AppError('signature_closed', `Request ${request.id} is already ${request.state}.`);
  }
}

/** Asks each of `userIds` who has no open request for `entry` yet. */
export async function requestSignatures(
  context: ChangeContext,
  entry: Pick<Entry, 'id' | 'logbook_id'>,
  userIds: string[],
): Promise<void> {
  requirePermission(context, 'sign');
  const signatures = await listEntrySignatures(context.database, context.workspace.id, entry.id);
  const requests = [...new Set(userIds)]
    .filter(userId => !findOpenRequest(signatures, userId))
    .map((userId): ChangeRequest => ({
      entity_type: 'signature',
      entity_id: createUuid(),
      operation: 'request_signature',
      fields: { entry_id: entry.id, logbook_id: entry.logbook_id, signer_id: userId },
    }));
  if (requests.length > 0) {
    await commitChanges(context, requests);
  }
}

/** Signs `entry`, which must be the copy that the signer saw. It answers the user's open request. */
export async function signEntry(
  context: ChangeContext,
  entry: Entry,
  { typedName, image, isGuest }: SignatureInput,
): Promise<void> {
  requirePermission(context, 'sign');
  if (entry.deleted_at !== null) {
    throw new AppError('parent_deleted', `Entry ${entry.id} is deleted.`);
  }
  const signatures = await listEntrySignatures(context.database, context.workspace.id, entry.id);
  const request = isGuest ? undefined : findOpenRequest(signatures, context.userId);
  await commitChanges(context, [
    {
      entity_type: 'signature',
      entity_id: request?.id ?? createUuid(),
      operation: 'sign_entry',
      fields: {
        entry_id: entry.id,
        logbook_id: entry.logbook_id,
        is_guest: isGuest,
        typed_name: parseRequiredText('typedName', typedName),
        image: { ...image, mime: 'image/png' },
        version_id: entry.version_id,
        entry_version: entry.version,
        snapshot: entry.content,
      },
    },
  ]);
}

export async function declineSignatureRequest(
  context: ChangeContext,
  request: Signature,
  reason: string,
): Promise<void> {
  requirePermission(context, 'sign');
  if (request.signer_id !== context.userId) {
    throw new AppError('permission_denied', `Only its signer may decline request ${request.id}.`);
  }
  requireOpenRequest(request);
  await commitChanges(context, [
    {
      entity_type: 'signature',
      entity_id: request.id,
      operation: 'decline_signature_request',
      fields: { reason: parseRequiredText('reason', reason) },
    },
  ]);
}

/** The requester or an admin withdraws `request`. */
export async function cancelSignatureRequest(
  context: ChangeContext,
  request: Signature,
): Promise<void> {
  requirePermission(context, request.requester_id === context.userId ? 'sign' : 'edit_any_entry');
  requireOpenRequest(request);
  await commitChanges(context, [
    {
      entity_type: 'signature',
      entity_id: request.id,
      operation: 'cancel_signature_request',
      fields: {},
    },
  ]);
}
