import { hasCriteria, type EntryFilter } from '../entries/filter';
import { normalizeText } from '../text';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Returns the normalised words of `text`. An entry matches if it contains all of them. */
export function listSearchTerms(text: string | undefined): string[] {
  return [...new Set(normalizeText(text ?? '').split(' '))].filter(Boolean);
}

export function isSearchable(filter: EntryFilter): boolean {
  return filter.logbook_id !== undefined || hasCriteria({ ...filter, text: filter.text?.trim() });
}

/** Returns `searches` with `text` first, and without an earlier spelling of it. */
export function addRecentSearch(searches: string[], text: string): string[] {
  const key = normalizeText(text);
  if (key === '') {
    return searches;
  }
  const otherSearches = searches.filter(search => normalizeText(search) !== key);
  return [text.trim(), ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
