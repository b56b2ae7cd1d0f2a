import { expect, test } from 'vitest';
import { filterFromParams, filterToParams } from './filterParams';

const fullFilter = {
  type: 'series',
  genres: ['Sci-Fi', 'Game Show'],
  excludedGenres: ['Horror'],
  yearFrom: 1990,
  yearTo: 2005,
  maxRuntime: 150,
  minRating: 7.5,
  myServices: true,
  serviceIds: ['prime-video', 'hulu'],
  hideWatched: true,
};

test('every field survives a round trip through a query string', () => {
  const queryString = new URLSearchParams(filterToParams(fullFilter)).toString();
  const params = Object.fromEntries(new URLSearchParams(queryString));
  expect(filterFromParams(params)).toEqual(fullFilter);
});

test('merged into earlier parameters, a filter replaces the earlier filter', () => {
  const params = { ...filterToParams(fullFilter), ...filterToParams({ minRating: 8 }) };
  expect(filterFromParams(params)).toStrictEqual({ minRating: 8 });
});

test('a field that is off produces no parameter', () => {
  expect(filterToParams({ genres: [], myServices: false, minRating: 0 })).toEqual({});
});

test.each([
  { type: 'podcast' },
  { yearFrom: 'last year' },
  { yearFrom: '1999.5' },
  { yearFrom: '-5' },
  { yearTo: '1e21' },
  { maxRuntime: '-90' },
  { minRating: '11' },
  { myServices: 'false' },
  { serviceIds: '<script>' },
  { genres: '' },
  { chart: 'popular' },
])('the parameter %j is dropped and the others are kept', (invalidParam) => {
  const params = { hideWatched: 'true', ...invalidParam };
  expect(filterFromParams(params)).toStrictEqual({ hideWatched: true });
});

test.each([['Crime,Jazz,Drama'], ['Crime,Drama,Crime'], ['Crime, Drama,'], [['Crime', 'Drama']]])(
  'genres=%j parses to its distinct valid items',
  (genres) => expect(filterFromParams({ genres })).toEqual({ genres: ['Crime', 'Drama'] }),
);
