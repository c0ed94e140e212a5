/** A mention is plain text: `@` and a person's full name, or a first name that only they have. */
import type { Member } from '../../api/types';
import { normalizeText } from '../text';

export type Mentionable = Pick<Member, 'id' | 'display_name'>;

export interface CommentSegment {
  text: string;
  /** The people whom `text` mentions. Namesakes share a mention. */
  userIds: string[];
}

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const UNFINISHED_MENTION = /(?:^|[\s(])@((?:[^\s@][^\n@]{0,39})?)$/;

function getFirstWord(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns the names that may follow `@`, longest first. */
function listAliases(people: Mentionable[]): { name: string; userIds: string[] }[] {
  const named = people.filter(person => person.display_name !== '');
  const aliases = named.flatMap(({ id, display_name }) => {
    const firstName = getFirstWord(display_name);
    const namesakes = named.filter(other => other.display_name === display_name);
    const isFirstNameUnique = named.every(
      other => other.id === id || getFirstWord(other.display_name) !== firstName,
    );
    return [
      { name: display_name, userIds: namesakes.map(other => other.id) },
      ...(isFirstNameUnique ? [{ name: firstName, userIds: [id] }] : []),
    ];
  });
  return aliases.sort((first, second) => second.name.length - first.name.length);
}

/** Splits `text` into mentions of `people` and the plain text between them. */
export function splitMentions(text: string, people: Mentionable[]): CommentSegment[] {
  const aliases = listAliases(people);
  const segments: CommentSegment[] = [];
  let plainStart = 0;
  for (const { index } of text.matchAll(/@/g)) {
    if (index < plainStart || WORD_CHARACTER.test(text.charAt(index - 1))) {
      continue;
    }
    const alias = aliases.find(({ name }) => {
      const end = index + 1 + name.length;
      return (
        text.slice(index + 1, end).toLowerCase() === name.toLowerCase() &&
        !WORD_CHARACTER.test(text.charAt(end))
      );
    });
    if (alias) {
      const end = index + 1 + alias.name.length;
      segments.push(
        { text: text.slice(plainStart, index), userIds: [] },
        { text: text.slice(index, end), userIds: alias.userIds },
      );
      plainStart = end;
    }
  }
  segments.push({ text: text.slice(plainStart), userIds: [] });
  return segments.filter(segment => segment.text !== '');
}

export function listMentionedUserIds(text: string, people: Mentionable[]): string[] {
  return [...new Set(splitMentions(text, people).flatMap(segment => segment.userIds))];
}

/** Returns the people whose name continues the mention that ends at `cursorIndex`. */
export function suggestMentions<Person extends Mentionable>(
  text: string,
  cursorIndex: number,
  people: Person[],
): Person[] {
  const typedName = UNFINISHED_MENTION.exec(text.slice(0, cursorIndex))?.[1];
  if (typedName === undefined) {
    return [];
  }
  // A trailing space asks for another word, so a completed mention suggests nobody.
  const prefix = normalizeText(typedName) + (typedName.endsWith(' ') ? ' ' : '');
  return people.filter(person => ` ${normalizeText(person.display_name)}`.includes(` ${prefix}`));
}

/** Replaces the mention that ends at `cursorIndex` with the full name of `person`. */
export function completeMention(text: string, cursorIndex: number, person: Mentionable): string {
  const head = text.slice(0, text.lastIndexOf('@', cursorIndex - 1));
  return `${head}@${person.display_name} ${text.slice(cursorIndex)}`;
}
