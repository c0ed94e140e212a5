import fc from 'fast-check';

import { findExcerpt, splitAtMatches } from './highlights';
import { listSearchTerms } from './terms';

function markMatches(text, query) {
  return splitAtMatches(text, listSearchTerms(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitAtMatches', () => {
  test.each([
    ['an accented word', 'Hormigón vertido', 'hormigon', '[Hormigón] vertido'],
    ['a word with a separate accent', 'Hormigo\u0301n', 'migo', 'Hor[migo\u0301]n'],
    [
      'every occurrence of every word',
      'Sand, more sand, lime',
      'lime sand',
      '[Sand], more [sand], [lime]',
    ],
    ['a word after a ligature and an emoji', 'ﬁne 👷 sand', 'sand', 'ﬁne 👷 [sand]'],
    ['characters of regular expressions as text', '50% (a+b)', '(a+', '50% [(a+]b)'],
  ])('marks %s', (_name, text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });

  test('never changes the text', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, anyText, (text, query) => {
        const segments = splitAtMatches(text, listSearchTerms(query));
        expect(segments.map(segment => segment.text).join('')).toBe(text);
      }),
    );
  });
});

describe('findExcerpt', () => {
  test('starts a few whole words before a match deep in a long text', () => {
    const text = `${'Árido  fino\n'.repeat(5000)}then Hormigón arrived`;

    expect(findExcerpt('Day', [text], ['hormigon'])).toBe('…fino Árido fino then Hormigón arrived');
  });

  test('prefers the word that the title does not show', () => {
    const texts = ['Slab poured', 'The slab is dry', 'Pump is booked'];

    expect(findExcerpt('Slab poured', texts, ['slab', 'pump'])).toBe('Pump is booked');
  });

  test('does not repeat the title', () => {
    expect(findExcerpt('Slab poured', ['Slab poured', 'Dry'], ['slab'])).toBeNull();
  });
});
