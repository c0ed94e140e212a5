import cases from '../../../contracts/signatures.json';
import { buildEntry } from '../../../test/support/records';
import { buildSignature, buildSignatureRequest } from '../../../test/support/signatures';
import { hasEnoughInk } from './ink';
import {
  getEntrySignatureStatus,
  getSignatureStatus,
  isSignatureCurrent,
  isSignatureRenewed,
} from './status';

const entry = buildEntry();
const editedEntry = { ...entry, version_id: 'later-version' };
const signature = buildSignature(entry);

it.each(cases)('contract: $name', testCase => {
  expect(isSignatureCurrent(testCase.signature, testCase.entry)).toBe(testCase.is_current);
});

it('is void once its entry is deleted', () => {
  expect(getSignatureStatus(signature, { ...entry, deleted_at: entry.edited_at })).toBe('void');
});

it('approves nothing when the server refused it', () => {
  const refused = { ...signature, snapshot_sha256: null, syncState: 'rejected' };
  expect(getSignatureStatus(refused, entry)).toBe('rejected');
});

it('stays signed when the server refused only a second signature from another device', () => {
  expect(getSignatureStatus({ ...signature, syncState: 'rejected' }, entry)).toBe('signed');
});

it('is renewed by a request to the same member', () => {
  expect(isSignatureRenewed(signature, [buildSignatureRequest(entry)], editedEntry)).toBe(true);
});

it('is not renewed by a guest on the same member’s device', () => {
  const guestSignature = buildSignature(editedEntry, { is_guest: true });
  expect(isSignatureRenewed(signature, [guestSignature], editedEntry)).toBe(false);
});

it('shows an entry as signed once an outdated signature is followed by a current one', () => {
  const signatures = [signature, buildSignature(editedEntry)];
  expect(getEntrySignatureStatus(signatures, editedEntry)).toBe('signed');
});

it.each([
  ['an empty pad', []],
  ['a stray dot', [[{ x: 40, y: 40 }]]],
])('does not take %s as a signature', (_name, strokes) => {
  expect(hasEnoughInk(strokes)).toBe(false);
});
