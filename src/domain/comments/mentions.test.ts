import { completeMention, listMentionedUserIds, splitMentions, suggestMentions } from './mentions';

const PEOPLE = [
  { id: 'ana-ruiz', display_name: 'Ana Ruiz' },
  { id: 'ana-paz', display_name: 'Ana Paz' },
  { id: 'oscar', display_name: 'Óscar Mora' },
  { id: 'sam', display_name: 'Sam (crane)' },
];

it.each([
  ['a full name', 'Ask @Ana Ruiz, please', ['ana-ruiz']],
  ['a name in another case', '@óscar mora', ['oscar']],
  ['a first name that one person has', '@Óscar: done', ['oscar']],
  ['a first name that two people have', '@Ana look', []],
  ['a name with punctuation', 'cc @Sam (crane).', ['sam']],
  ['the start of a longer word', '@Samples are in', []],
  ['an email address', 'write to obra@Sam.example', []],
  ['a repeated mention', '@Sam @Sam', ['sam']],
])('finds the mentions in %s', (_name, text, expectedIds) => {
  expect(listMentionedUserIds(text, PEOPLE)).toEqual(expectedIds);
});

it('mentions both of two people with the same name', () => {
  const namesakes = [PEOPLE[0], { id: 'other-ana', display_name: 'Ana Ruiz' }];
  expect(listMentionedUserIds('@Ana Ruiz', namesakes)).toEqual(['ana-ruiz', 'other-ana']);
});

it('splits a text without losing a character', () => {
  const segments = splitMentions('@ 5 m, @Ana Paz\n👷 @Sam', PEOPLE);
  expect(segments.map(segment => segment.text)).toEqual(['@ 5 m, ', '@Ana Paz', '\n👷 ', '@Sam']);
});

it.each([
  ['Ask @', ['ana-ruiz', 'ana-paz', 'oscar', 'sam']],
  ['Ask @osc', ['oscar']],
  ['Ask @mor', ['oscar']],
  ['Ask @Ana ', ['ana-ruiz', 'ana-paz']],
  ['Ask @Ana Ruiz ', []],
  ['3 bags @ ', []],
  ['obra@an', []],
])('suggests the people who continue %j', (text, expectedIds) => {
  expect(suggestMentions(text, text.length, PEOPLE).map(({ id }) => id)).toEqual(expectedIds);
});

it('completes the mention at the cursor and keeps the text after it', () => {
  expect(completeMention('Ask @osabout it', 7, PEOPLE[2])).toBe('Ask @Óscar Mora about it');
});
