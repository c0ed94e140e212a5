/** Whether a signature approves an entry, shared with the server through `contracts/signatures.json`. */
import isEqual from 'fast-deep-equal';

import type { Entry, EntryContent, Signature } from '../../api/types';

export type SignatureStatus = Signature['state'] | 'outdated' | 'void';

/** Reduces tags to their IDs: two devices can spell one tag with different case or accents. */
function getComparableContent(content: EntryContent) {
  return { ...content, tags: content.tags.map(tag => tag.id).sort() };
}

/**
 * Returns whether the signer saw exactly the current version of `entry`. Equal version IDs are not
 * enough: the server can merge another edit into the signer's own version.
 */
export function isSignatureCurrent(
  signature: Pick<Signature, 'version_id' | 'snapshot'>,
  entry: Pick<Entry, 'version_id' | 'content'>,
): boolean {
  return (
    signature.snapshot !== null &&
    signature.version_id === entry.version_id &&
    isEqual(getComparableContent(signature.snapshot), getComparableContent(entry.content))
  );
}

export function getSignatureStatus(signature: Signature, entry: Entry): SignatureStatus {
  if (signature.state !== 'signed') {
    return signature.state;
  }
  if (entry.deleted_at !== null) {
    return 'void';
  }
  return isSignatureCurrent(signature, entry) ? 'signed' : 'outdated';
}

function hasSameSigner(first: Signature, second: Signature): boolean {
  return first.is_guest
    ? second.is_guest && first.typed_name === second.typed_name
    : !second.is_guest && first.signer_id === second.signer_id;
}

/** Returns whether the signer of `signature` has signed the current version, or is asked to. */
export function isSignatureRenewed(
  signature: Signature,
  signatures: Signature[],
  entry: Entry,
): boolean {
  return signatures.some(
    other =>
      hasSameSigner(signature, other) &&
      ['signed', 'requested'].includes(getSignatureStatus(other, entry)),
  );
}

/** Returns the one status that a list row shows for `entry`. An open request comes first. */
export function getEntrySignatureStatus(
  signatures: Signature[],
  entry: Entry,
): 'requested' | 'signed' | 'outdated' | null {
  const statuses = signatures.map(signature => getSignatureStatus(signature, entry));
  const priorities = ['requested', 'signed', 'outdated'] as const;
  return priorities.find(status => statuses.includes(status)) ?? null;
}

export function findOpenRequest<Item extends Signature>(
  signatures: Item[],
  signerId: string,
): Item | undefined {
  return signatures.find(({ state, signer_id }) => state === 'requested' && signer_id === signerId);
}
