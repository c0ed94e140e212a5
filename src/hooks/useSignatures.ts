import type { UseQueryResult } from '@tanstack/react-query';

import type { Entry } from '../api/types';
import type { Local } from '../repositories/recordRepository';
import { isEntryLocked, listEntrySignatures } from '../repositories/signatureRepository';
import { useLocalQuery } from './useLocalQuery';

export function useEntrySignatures(entryId: string): UseQueryResult<Local<'signature'>[]> {
  return useLocalQuery(['entrySignatures', entryId], ['signatures'], (database, workspaceId) =>
    listEntrySignatures(database, workspaceId, entryId),
  );
}

/** True from the first signature on, also while that signature has not synced. */
export function useIsEntryLocked(entry: Entry): boolean {
  const { data } = useLocalQuery(
    ['isEntryLocked', entry.id, entry.is_locked],
    ['signatures'],
    (database, workspaceId) => isEntryLocked(database, workspaceId, entry),
  );
  return data ?? entry.is_locked;
}
