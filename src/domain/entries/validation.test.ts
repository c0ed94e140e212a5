import contract from '../../../contracts/entry-validation.json';
import { findEntryProblems } from './validation';

function listInvalidFields(changes) {
  return Object.keys(findEntryProblems({ ...contract.base_content, ...changes }));
}

it.each(contract.cases)('judges $name', ({ changes, invalid_field }) => {
  expect(listInvalidFields(changes)).toEqual(invalid_field ? [invalid_field] : []);
});

it.each(contract.length_limits)(
  'limits $field to $max_length of $character',
  ({ field, character, max_length }) => {
    const longestText = character.repeat(max_length);
    expect(listInvalidFields({ [field]: longestText })).toEqual([]);
    expect(listInvalidFields({ [field]: `${longestText}x` })).toEqual([field]);
  },
);

it('refuses a 51st tag', () => {
  expect(listInvalidFields({ tags: Array(51).fill({ label: 'Tag' }) })).toEqual(['tags']);
});

it('refuses a 101st attachment', () => {
  expect(listInvalidFields({ attachments: Array(101).fill({ comment: '' }) })).toEqual([
    'attachments',
  ]);
});
