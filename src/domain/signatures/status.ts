/** Whether a signature approves an entry, shared with the server through `contracts/signatures.json`. */
import isEqual from 'fast-deep-equal';

import type { Entry, EntryContent, Signature } from '../../api/types';

export type SignatureStatus = Signature['state'] | 'outdated' | 'void' | 'rejected';

type Version = Pick<Entry, 'version_id' | 'content'>;

/** Reduces tags to their IDs: two devices can spell one tag with different case or accents. */
function getComparableContent(content: EntryContent) {
  return { ...content, tags: content.tags.map(tag => tag.id).sort() };
}

/** Equal IDs are not enough: the server can merge another edit into a device's own version. */
export function isSameVersion(first: Version, second: Version): boolean {
  return (
    first.version_id === second.version_id &&
    isEqual(getComparableContent(first.content), getComparableContent(second.content))
  );
}

/** Returns whether the signer saw exactly the current version of `entry`. */
export function isSignatureCurrent(
  { version_id, snapshot }: Pick<Signature, 'version_id' | 'snapshot'>,
  entry: Version,
): boolean {
  return (
    version_id !== null &&
    snapshot !== null &&
    isSameVersion({ version_id, content: snapshot }, entry)
  );
}

/** `rejected` is a change of this device that the server refused, so it approves nothing. */
export function getSignatureStatus(
  signature: Signature & { syncState?: string },
  entry: Entry,
): SignatureStatus {
  if (signature.syncState === 'rejected' && signature.snapshot_sha256 === null) {
    return 'rejected';
  }
  if (entry.deleted_at !== null && signature.state !== 'declined') {
    return 'void';
  }
  if (signature.state !== 'signed') {
    return signature.state;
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
