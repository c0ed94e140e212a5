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

/** Moves `occurrence` to a wall-clock time, `YYYY-MM-DDTHH:mm`, of the zone where it was recorded. */
export function moveOccurrence(occurrence: Occurrence, localTime: string): Occurrence {
  const { at, utc_offset_minutes } = occurrence;
  if (createOccurrence(new Date(at)).utc_offset_minutes === utc_offset_minutes) {
    // The device is in that zone, so it knows the daylight-saving offset of the new date.
    return createOccurrence(new Date(localTime));
  }
  const movedAt = new Date(Date.parse(`${localTime}Z`) - utc_offset_minutes * 60_000);
  return { at: movedAt.toISOString(), utc_offset_minutes };
}
