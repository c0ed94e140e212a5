import type { Entry } from '../../api/types';
import { getLocalTimestamp } from '../entries/occurrence';

export interface SearchHit {
  entry: Entry;
  /** The entry's comments and automatic transcripts. */
  related_texts: string[];
}

/** What the device holds of an entry that the server found. */
export interface DeviceCopy {
  changedAt: number;
  isSynced: boolean;
}

function getSortKey({ entry }: SearchHit): string {
  return getLocalTimestamp(entry.content.occurred) + entry.id;
}

/**
 * Returns the server's hits that the device has not found and cannot overrule. The device knows
 * better where it holds unsynced changes or a newer copy.
 *
 * While `hasMoreDeviceHits`, an older hit may still be on a later page, so it is left out.
 */
export function listServerOnlyHits(
  serverHits: SearchHit[],
  deviceHits: SearchHit[],
  deviceCopies: Record<string, DeviceCopy | undefined>,
  hasMoreDeviceHits: boolean,
): SearchHit[] {
  const foundIds = new Set(deviceHits.map(hit => hit.entry.id));
  const lastHit = hasMoreDeviceHits ? deviceHits.at(-1) : undefined;
  return serverHits.filter(hit => {
    const copy = deviceCopies[hit.entry.id];
    const isOverruled = copy && (!copy.isSynced || copy.changedAt > hit.entry.changed_at);
    const isOnLaterPage = lastHit && getSortKey(hit) < getSortKey(lastHit);
    return !foundIds.has(hit.entry.id) && !isOverruled && !isOnLaterPage;
  });
}

/** Returns `hits` newest first, in the order of both databases. */
export function sortHits(hits: SearchHit[]): SearchHit[] {
  return hits
    .map(hit => ({ hit, key: getSortKey(hit) }))
    .sort((first, second) => (first.key < second.key ? 1 : -1))
    .map(({ hit }) => hit);
}
