const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
// Python's and JavaScript's `\s` differ, so both implementations list the characters.
const WHITESPACE = /[ \t\n\v\f\r\u0085\u2028\u2029\ufeff]+/g;
// With the `u` flag, the surrogate range matches only unpaired code units.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Returns the form of `text` that ignores case, accents and repeated or outer whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_DIACRITICS, '')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(WHITESPACE, ' ')
    .replace(/^ | $/g, '');
}

/** Removes NUL and lone surrogates, which PostgreSQL refuses. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}
