import type { Change } from '../api/types';
import type { Transaction } from '../database/Database';
import type { ChangeContext } from '../usecases/context';

type WithoutEnvelope<Member> = Member extends unknown
  ? Omit<Member, 'change_id' | 'base_version' | 'client_created_at'>
  : never;
export type ChangeRequest = WithoutEnvelope<Change>;

/**
 * Saves user actions. The visible rows, their local versions, their outbox changes, their upload
 * queue and the statements of `extendTransaction` commit together. Unstorable characters are removed.
 */
export async function commitChanges(
  _context: ChangeContext,
  _requests: ChangeRequest[],
  _extendTransaction?: (transaction: Transaction) => void,
): Promise<Change[]> {
  throw new Error('commitChanges is not implemented.');
}
