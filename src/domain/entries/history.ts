import type { Conflict, Entry, EntryContent, EntryVersion } from '../../api/types';
import { getFieldEdits } from '../fieldEdits';
import { DELETED_ENTRY_RETENTION_DAYS } from '../limits';
import { applyEntryEdits } from './changes';

const DAY_MS = 24 * 60 * 60 * 1000;

export type EntryField = Conflict['field'];

export interface HistoryItem {
  version: EntryVersion;
  /** The applied version that `version` started from, if this device has it. */
  previous: EntryVersion | null;
}

/** Returns the versions newest first. An unapplied one stands above the version that it met. */
export function buildHistory(versions: EntryVersion[]): HistoryItem[] {
  const appliedByNumber = new Map(
    versions.filter(version => version.applied).map(version => [version.version, version]),
  );
  return [...versions]
    .sort(
      (first, second) =>
        second.version - first.version ||
        Number(first.applied) - Number(second.applied) ||
        second.created_at.localeCompare(first.created_at),
    )
    .map(version => ({
      version,
      previous:
        appliedByNumber.get(version.applied ? version.version - 1 : version.version) ?? null,
    }));
}

export function listChangedFields(before: EntryContent, after: EntryContent): EntryField[] {
  return Object.keys(getFieldEdits(before, after)) as EntryField[];
}

/**
 * Returns what the entry holds after `item` is restored. An applied version comes back whole.
 * An unapplied one brings only its own edits, so that later edits of other fields stay.
 */
export function getRestoredContent(
  current: EntryContent,
  { version, previous }: HistoryItem,
): EntryContent {
  return version.applied || !previous
    ? version.content
    : applyEntryEdits(current, getFieldEdits(previous.content, version.content));
}

/** Returns the days until a deleted entry is purged, or null for a signed one, which never is. */
export function countDaysUntilPurge(entry: Entry, now: number): number | null {
  if (entry.deleted_at === null || entry.is_locked) {
    return null;
  }
  const elapsedDayCount = Math.max(0, Math.floor((now - Date.parse(entry.deleted_at)) / DAY_MS));
  return Math.max(0, DELETED_ENTRY_RETENTION_DAYS - elapsedDayCount);
}
