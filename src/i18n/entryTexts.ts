/** An entry in the user's words. A component that calls these also calls `useTranslation`. */
import { t } from 'i18next';

import type { Entry, EntryContent } from '../api/types';
import { getLocalTimestamp, type Occurrence } from '../domain/entries/occurrence';
import { getSignedQuantity, type Movement } from '../domain/entries/stock';
import {
  formatAmount,
  formatDayAndTime,
  formatDecimal,
  formatLongDate,
  formatTime,
} from './format';

const MAX_FALLBACK_TITLE_LENGTH = 80;

function getFirstLine(text: string): string {
  const [line = ''] = text.trim().split('\n', 1);
  const characters = [...line.slice(0, 2 * MAX_FALLBACK_TITLE_LENGTH + 1)];
  return characters.length > MAX_FALLBACK_TITLE_LENGTH
    ? `${characters.slice(0, MAX_FALLBACK_TITLE_LENGTH).join('').trimEnd()}…`
    : line.trimEnd();
}

/** Returns the title or, for an entry without one, its first line or what it holds. */
export function getEntryTitle({ title, text, attachments }: EntryContent): string {
  const [attachment] = attachments;
  const ownWords = title.trim() || getFirstLine(text) || getFirstLine(attachment?.comment ?? '');
  if (ownWords) {
    return ownWords;
  }
  return attachment?.type === 'file'
    ? attachment.file_name
    : t(`entries.untitled.${attachment?.type ?? 'empty'}`);
}

/** `7 bags`. */
export function formatQuantity(quantity: string, unit: string): string {
  return `${formatDecimal(quantity)} ${unit}`.trim();
}

/** `+10 bags` or `−3 bags`. */
export function formatMovement(movement: Movement): string {
  const sign = movement.direction === 'in' ? '+' : '';
  return sign + formatQuantity(getSignedQuantity(movement), movement.unit);
}

/** `Entry 247`. An entry gets its number when it first syncs. */
export function getEntryName({ entry_number }: Pick<Entry, 'entry_number'>): string {
  return entry_number === null
    ? t('entries.entry')
    : t('entries.numbered', { number: entry_number });
}

/** `Monday 11 January, 11:05`, or `Today, 11:05`, as a clock showed it where it was recorded. */
export function formatOccurrence(occurrence: Occurrence, { isShort = false } = {}): string {
  const timestamp = getLocalTimestamp(occurrence);
  return isShort
    ? formatDayAndTime(timestamp)
    : `${formatLongDate(timestamp)}, ${formatTime(timestamp)}`;
}

export type FactName =
  | 'item_name'
  | 'sku'
  | 'in'
  | 'out'
  | 'person_name'
  | 'role'
  | 'organization'
  | 'purpose'
  | 'cost'
  | 'income'
  | 'supplier';

function getDetailValues(details: EntryContent['details']): Partial<Record<FactName, string>> {
  switch (details.kind) {
    case 'general':
      return {};
    case 'item_movement':
      return {
        item_name: details.item_name,
        sku: details.sku,
        [details.direction]: formatQuantity(details.quantity, details.unit),
      };
    case 'person': {
      const { person_name, role, organization, purpose } = details;
      return { person_name, role, organization, purpose };
    }
  }
}

/** Returns the filled fields of the movement or the person, the amount and the supplier. */
export function listEntryFacts({
  details,
  money,
  supplier,
}: EntryContent): { name: FactName; label: string; value: string }[] {
  const values = {
    ...getDetailValues(details),
    ...(money && { [money.direction]: formatAmount(money.amount, money.currency) }),
    supplier,
  };
  return (Object.entries(values) as [FactName, string][])
    .filter(([, value]) => value !== '')
    .map(([name, value]) => ({ name, label: t(`entries.fields.${name}`), value }));
}

/** Returns the entry as a message for a chat or an email. */
export function formatEntryAsText(
  content: EntryContent,
  { logbookName, authorName, url }: { logbookName: string; authorName: string; url: string },
): string {
  const lines = listEntryFacts(content).map(({ label, value }) => `${label}: ${value}`);
  if (content.tags.length > 0) {
    lines.push(`${t('tags.title')}: ${content.tags.map(tag => tag.label).join(', ')}`);
  }
  const byline = [logbookName, authorName, formatOccurrence(content.occurred)].join(' · ');
  return [`${getEntryTitle(content)}\n${byline}`, content.text.trim(), lines.join('\n'), url]
    .filter(Boolean)
    .join('\n\n');
}
