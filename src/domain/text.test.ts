import cases from '../../contracts/normalization.json';
import { normalizeText, removeUnstorableCharacters } from './text';

test.each(cases)('normalizeText $name', ({ text, expected }) => {
  expect(normalizeText(text)).toBe(expected);
});

test('removeUnstorableCharacters removes NUL and lone surrogates, and keeps emoji', () => {
  expect(removeUnstorableCharacters('a\0b\ud83dc👷')).toBe('abc👷');
});
