/** Reads typed numbers as exact decimal strings. No value passes through a float. */
import Big from 'big.js';

/** The canonical spellings, which the server requires. */
export const AMOUNT_PATTERN = /^(0|[1-9]\d{0,11})\.\d{2}$/;
export const QUANTITY_PATTERN = /^([1-9]\d{0,11}(\.\d{0,5}[1-9])?|0\.\d{0,5}[1-9])$/;

const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const ONE_SEPARATOR = /^\d*[.,]\d*$/;

/**
 * Accepts `12,50`, `12.50`, `1.234,50` and `1,234.50`. `decimalSeparator` decides only the
 * ambiguous `1.234`. Returns the shortest spelling, or null unless `input` is a number from 0 up.
 */
export function parseDecimal(input: string, decimalSeparator: string): string | null {
  const text = input.trim().replace(/\s/g, ' ');
  const isFraction = ONE_SEPARATOR.test(text) && text.includes(decimalSeparator);
  if (GROUPED_INTEGER.test(text) && !isFraction) {
    return text.replace(/\D/g, '');
  }
  const [, whole = '', separator, fraction = ''] = /^(.*?)(?:([.,])(\d*))?$/.exec(text) ?? [];
  const isGrouped = GROUPED_INTEGER.test(whole) && !(separator && whole.includes(separator));
  if (!/\d/.test(text) || !(isGrouped || /^\d*$/.test(whole))) {
    return null;
  }
  return new Big(`0${whole.replace(/\D/g, '')}.${fraction}0`).toFixed();
}

/** Returns the amount with two decimals, or null if it has more or is out of range. */
export function parseAmount(input: string, decimalSeparator: string): string | null {
  const decimal = parseDecimal(input, decimalSeparator);
  if (decimal === null) {
    return null;
  }
  const [whole, fraction = ''] = decimal.split('.');
  const amount = `${whole}.${fraction.padEnd(2, '0')}`;
  return AMOUNT_PATTERN.test(amount) ? amount : null;
}

/** Returns null for zero, for more than six decimals and for a value out of range. */
export function parseQuantity(input: string, decimalSeparator: string): string | null {
  const decimal = parseDecimal(input, decimalSeparator);
  return decimal !== null && QUANTITY_PATTERN.test(decimal) ? decimal : null;
}

export function hasTooManyDigits(input: string, decimalSeparator: string): boolean {
  return /^\d{13}/.test(parseDecimal(input, decimalSeparator) ?? '');
}

/** Returns `decimal` as a field shows it. Parsing the result gives `decimal` again. */
export function toDecimalInput(decimal: string, decimalSeparator: string): string {
  return decimal.replace('.', decimalSeparator);
}

export function convertCentsToAmount(cents: string | number): string {
  return new Big(cents).div(100).toFixed(2);
}
