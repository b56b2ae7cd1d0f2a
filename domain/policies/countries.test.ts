import { expect, it } from 'vitest';
import { COUNTRIES, findCountries } from './countries';

it.each([
  ['us', 'US'],
  ['UK', 'GB'],
  ['holland', 'NL'],
  ['deutsch', 'DE'],
  ['turkey', 'TR'],
  [' ind', 'IN'],
  ['niger', 'NE'],
  ['espana', 'ES'],
  ['日本', 'JP'],
])('finds "%s" first as %s', (typed, code) => {
  expect(findCountries(typed)[0].code).toBe(code);
});

it('lists every country in the alphabet’s order until something is typed', () => {
  expect(findCountries('')).toHaveLength(COUNTRIES.size);
  expect(findCountries('')[0].name).toBe('Afghanistan');
  expect(findCountries('atlantis')).toEqual([]);
});
