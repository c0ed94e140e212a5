import { parseFilterParameter } from './filterParameter';
import { addRecentSearch, isSearchable } from './terms';

test('a repeated search moves to the top in its new spelling', () => {
  expect(addRecentSearch(['sand', 'hormigon'], ' Hormigón ')).toEqual(['Hormigón', 'sand']);
});

test('only the latest eight searches are kept', () => {
  expect(addRecentSearch([...'abcdefgh'], 'z')).toEqual([...'zabcdefg']);
});

test('blank text is not a search', () => {
  expect(isSearchable({ text: '  ' })).toBe(false);
});

test('the unsigned filter alone is a search', () => {
  expect(isSearchable({ is_signed: false })).toBe(true);
});

test.each(['{', 'null', '{"tag_ids":"x"}', '{"date_from":"2027-02-30"}'])(
  'the invalid URL parameter %s gives the empty filter',
  parameter => {
    expect(parseFilterParameter(parameter)).toEqual({});
  },
);
