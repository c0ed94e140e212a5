import fc from 'fast-check';

import { parseAmount, parseDecimal, parseQuantity, toDecimalInput } from './decimals';

describe.each(['.', ','])('with the decimal separator "%s"', separator => {
  it.each([
    ['12,50', '12.50'],
    ['12.50', '12.50'],
    ['1.234,50', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1 234,5', '1234.50'],
    ['1.234.567', '1234567.00'],
    [' 007 ', '7.00'],
    [',5', '0.50'],
    ['12.', '12.00'],
    ['0', '0.00'],
    ['999999999999,99', '999999999999.99'],
  ])('reads the amount "%s" as %s', (input, expected) => {
    expect(parseAmount(input, separator)).toBe(expected);
  });

  it.each([
    '',
    ',',
    '-1',
    '1e3',
    '12 €',
    '1,2,3',
    '1.23.4',
    '12,34.50',
    '1,234,50',
    '0.005',
    '1000000000000',
  ])('refuses the amount "%s"', input => {
    expect(parseAmount(input, separator)).toBeNull();
  });

  it.each([
    ['1,5', '1.5'],
    ['2.50', '2.5'],
    ['0,125', '0.125'],
    ['1234.567', '1234.567'],
    ['0', null],
    ['0.0000001', null],
  ])('reads the quantity "%s" as %s', (input, expected) => {
    expect(parseQuantity(input, separator)).toBe(expected);
  });

  it('reads back every value that a field shows', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^(0|[1-9]\d{0,4})(\.\d{0,3}[1-9])?$/), decimal => {
        expect(parseDecimal(toDecimalInput(decimal, separator), separator)).toBe(decimal);
      }),
    );
  });
});

it.each([
  ['1.234', '.', '1.234'],
  ['1.234', ',', '1234'],
  ['1,234', '.', '1234'],
  ['1,234', ',', '1.234'],
])('reads the ambiguous "%s" with the separator "%s" as %s', (input, separator, expected) => {
  expect(parseDecimal(input, separator)).toBe(expected);
});
