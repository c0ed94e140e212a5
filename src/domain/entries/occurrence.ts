import type { EntryContent } from '../../api/types';

export type Occurrence = EntryContent['occurred'];

/** Returns `date` with the UTC offset that this device has at that time. */
export function createOccurrence(date: Date): Occurrence {
  return { at: date.toISOString(), utc_offset_minutes: 0 - Math.round(date.getTimezoneOffset()) };
}

/** Returns `YYYY-MM-DDTHH:mm:ss.SSS` as a clock showed it where the entry was recorded. */
export function getLocalTimestamp({ at, utc_offset_minutes }: Occurrence): string {
  return new Date(Date.parse(at) + utc_offset_minutes * 60_000).toISOString().slice(0, -1);
}

/** Returns the entry's day, `YYYY-MM-DD`, which is the same for every reader. */
export function getLocalDate(occurrence: Occurrence): string {
  return getLocalTimestamp(occurrence).slice(0, 10);
}
