import { formatAmount, formatBytes, formatDecimal, formatMoney, formatTime } from './format';
import { applyLanguage } from './index';

beforeEach(() => applyLanguage('en', 'en-GB'));

test('a cost is shown as negative', () => {
  expect(formatMoney({ amount: '612.40', direction: 'cost', currency: 'EUR' })).toBe('−€612.40');
});

test('the largest amount keeps its cents', () => {
  expect(formatAmount('999999999999.99', 'EUR')).toBe('€999,999,999,999.99');
});

test.each([
  ['es-ES', '12.345,60\u00a0€'],
  ['es-MX', 'EUR\u00a012,345.60'],
])('an amount follows the region of %s', (locale, expected) => {
  applyLanguage(null, locale);

  expect(formatAmount('12345.60', 'EUR')).toBe(expected);
});

test('a negative quantity below one keeps its sign', () => {
  expect(formatDecimal('-0.25')).toBe('−0.25');
});

test('a timestamp without an offset keeps its wall-clock time', () => {
  expect(formatTime('2027-01-10T23:30:00.000')).toBe('23:30');
});

test.each([
  [0, '0 KB'],
  [1536, '1.5 KB'],
  [2 * 1024 ** 3, '2 GB'],
])('%i bytes read as %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});
