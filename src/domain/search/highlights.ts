/** Finds normalised search terms in the text as it was written. */
import { normalizeText } from '../text';

const LEADING_CONTEXT_LENGTH = 28;
const EXCERPT_LENGTH = 200;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the edges of each occurrence of `terms`. */
export function splitAtMatches(text: string, terms: string[]): TextSegment[] {
  // A combining mark stays with its letter. Normalising can turn one character into several.
  const characters = text.match(/[^][\u0300-\u036f]*/gu) ?? [];
  const keys = characters.map(character => normalizeText(character) || ' ');
  const characterIndexes = keys.flatMap((key, index) => Array<number>(key.length).fill(index));
  const normalizedText = keys.join('');

  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    let start = normalizedText.indexOf(term);
    while (start !== -1) {
      characterIndexes
        .slice(start, start + term.length)
        .forEach(index => matchedIndexes.add(index));
      start = normalizedText.indexOf(term, start + 1);
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}

/** Returns the index in `text` of the character at `normalizedIndex`, by binary search. */
function findOriginalIndex(text: string, normalizedIndex: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (normalizeText(text.slice(0, middle + 1)).length > normalizedIndex) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns one line of `text` that starts a few words before `index`. */
function sliceExcerpt(text: string, index: number): string {
  // Dropping only a word or two would save no line.
  const start = index > 1.5 * LEADING_CONTEXT_LENGTH ? index - LEADING_CONTEXT_LENGTH : 0;
  const context = text.slice(start, index);
  const prefix = start === 0 ? context : `…${context.replace(/^\S*\s+/, '')}`;
  const suffix = index + EXCERPT_LENGTH < text.length ? '…' : '';
  return (prefix + text.slice(index, index + EXCERPT_LENGTH) + suffix).replace(/\s+/g, ' ').trim();
}

/** Returns the part of `texts` that best explains a match which `title` alone may not, or null. */
export function findExcerpt(title: string, texts: string[], terms: string[]): string | null {
  const titleKey = normalizeText(title);
  const candidates = texts
    .map(text => ({ text, key: normalizeText(text) }))
    .filter(({ key }) => key !== titleKey);
  for (const term of [...terms.filter(term => !titleKey.includes(term)), ...terms]) {
    const match = candidates.find(({ key }) => key.includes(term));
    if (match) {
      return sliceExcerpt(match.text, findOriginalIndex(match.text, match.key.indexOf(term)));
    }
  }
  return null;
}
