import type { EntryKind } from '../../api/types';

/** Narrows entries in a list, a search and a report alike. An absent field matches every entry. */
export interface EntryFilter {
  text?: string;
  logbook_id?: string;
  kind?: EntryKind;
  /** Matches an entry with any of the tags. */
  tag_ids?: string[];
  /** Inclusive local dates, `YYYY-MM-DD`. */
  date_from?: string;
  date_to?: string;
  /** Inclusive amounts with two decimals. */
  amount_min?: string;
  amount_max?: string;
  supplier?: string;
  responsible_id?: string;
  is_signed?: boolean;
}

/** True if a field of `filter` other than `logbook_id` is set. */
export function hasCriteria({ logbook_id, ...criteria }: EntryFilter): boolean {
  return Object.values(criteria).some(value =>
    Array.isArray(value) ? value.length > 0 : value !== undefined && value !== '',
  );
}
