/** Dates and numbers in the user's words. A component that calls these also calls `useTranslation`. */
import { t } from 'i18next';
import moment, { type MomentInput } from 'moment';

import type { Money } from '../api/types';
import { getLocale } from './index';

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Creating a formatter is slow, and lists format hundreds of values. */
function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = getLocale() + JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(getLocale(), options);
  numberFormats.set(key, format);
  return format;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}

/** `14:20`. A timestamp without an offset is shown as it is. */
export function formatTime(value: MomentInput): string {
  return moment(value).format('HH:mm');
}

/** `11 Jan`, with the year if it is not this year. */
export function formatDate(value: MomentInput): string {
  const date = moment(value);
  return date.format(date.isSame(moment(), 'year') ? 'D MMM' : 'D MMM YYYY').replace('.', '');
}

/** `Monday 11 January`, with the year if it is not this year. */
export function formatLongDate(value: MomentInput): string {
  const date = moment(value);
  const pattern = date.isSame(moment(), 'year')
    ? t('common.formats.longDate')
    : t('common.formats.longDateWithYear');
  return capitalize(date.format(pattern));
}

/** `Today`, `Yesterday`, `Tomorrow`, a weekday within the past week, or a date. */
export function formatDay(value: MomentInput): string {
  const date = moment(value);
  const dayOffset = date.clone().startOf('day').diff(moment().startOf('day'), 'days');
  switch (dayOffset) {
    case 0:
      return t('common.today');
    case -1:
      return t('common.yesterday');
    case 1:
      return t('common.tomorrow');
    default:
      return dayOffset < 0 && dayOffset > -7 ? capitalize(date.format('dddd')) : formatDate(date);
  }
}

/** `Today, 14:20`. */
export function formatDayAndTime(value: MomentInput): string {
  return `${formatDay(value)}, ${formatTime(value)}`;
}

/** `12 min ago` or `2 h ago` within today, and the day before that. */
export function formatTimeAgo(value: MomentInput): string {
  const minuteCount = moment().diff(value, 'minutes');
  if (minuteCount < 1) {
    return t('common.justNow');
  }
  if (minuteCount < 60) {
    return t('common.minutesAgo', { minutes: minuteCount });
  }
  return moment().isSame(value, 'day')
    ? t('common.hoursAgo', { hours: Math.floor(minuteCount / 60) })
    : formatDay(value);
}

/** `0:20`. */
export function formatDuration(durationMs: number): string {
  return moment.utc(durationMs).format('m:ss');
}

export function formatCount(count: number): string {
  return getNumberFormat({}).format(count);
}

export function getDecimalSeparator(): string {
  return getNumberFormat({}).format(1.5).charAt(1);
}

/** Formats an exact decimal string, such as a quantity. The fraction never passes through a float. */
export function formatDecimal(decimal: string): string {
  const [whole = '0', fraction] = decimal.replace('-', '').split('.');
  const sign = decimal.startsWith('-') ? '−' : '';
  return sign + formatCount(Number(whole)) + (fraction ? getDecimalSeparator() + fraction : '');
}

/** Formats a signed decimal string with two decimals: `−€612.40`. */
export function formatAmount(amount: string, currency: string): string {
  const format = getNumberFormat({
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  // The formatter lays out the symbol around zero, and the exact digits replace that zero.
  const text = format.format(0).replace(/0.00/, formatDecimal(amount.replace('-', '')));
  return amount.startsWith('-') ? `−${text}` : text;
}

/** Shows a cost as negative. */
export function formatMoney({ amount, direction, currency }: Money): string {
  return formatAmount(direction === 'cost' && amount !== '0.00' ? `-${amount}` : amount, currency);
}

export function formatBytes(bytes: number): string {
  const units = ['KB', 'MB', 'GB', 'TB'];
  const exponent = Math.min(Math.max(Math.floor(Math.log2(bytes) / 10), 1), units.length);
  return `${getNumberFormat({ maximumFractionDigits: 1 }).format(bytes / 1024 ** exponent)} ${units[exponent - 1]}`;
}
