/** An entry in the user's words. A component that calls these also calls `useTranslation`. */
import { t } from 'i18next';

import type { EntryContent } from '../api/types';
import { getSignedQuantity, type Movement } from '../domain/entries/stock';
import { formatDecimal } from './format';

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
