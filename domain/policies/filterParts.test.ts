import { expect, test } from 'vitest';
import { countOfType, cycleGenre, filterParts, narrowsBeyondType, yearsLabel } from './filterParts';

const getServiceName = (id) => ({ hulu: 'Hulu' })[id];
const removePart = (filter, label) =>
  filterParts(filter, getServiceName).find((part) => part.label === label).rest;

test('each active filter has a label', () => {
  const filter = {
    type: 'series',
    genres: ['Crime', 'Drama'],
    excludedGenres: ['Horror'],
    yearFrom: 1990,
    maxRuntime: 150,
    minRating: 7,
    myServices: true,
    serviceIds: ['hulu'],
    hideWatched: true,
  };
  expect(filterParts(filter, getServiceName).map((part) => part.label)).toEqual([
    'TV',
    'Crime',
    'Drama',
    'No Horror',
    '1990 to now',
    'Up to 2h 30m',
    'Rated 7+',
    'My services',
    'Hulu',
    'Hide watched',
  ]);
});

test('removing one genre keeps the other filters', () => {
  const filter = { genres: ['Crime', 'Drama'], minRating: 7 };
  expect(removePart(filter, 'Crime')).toEqual({ genres: ['Drama'], minRating: 7 });
});

test('removing the year range clears both bounds', () => {
  expect(removePart({ yearFrom: 1990, yearTo: 1999 }, '1990 to 1999')).toEqual({});
});

test.each([
  [{}, undefined],
  [{ yearTo: 1979 }, 'Up to 1979'],
  [{ yearFrom: 1984, yearTo: 1984 }, '1984'],
])('the year range %j is labelled %s', (filter, expected) => {
  expect(yearsLabel(filter)).toBe(expected);
});

test('a genre cycles through included, excluded and off', () => {
  const included = cycleGenre({ genres: ['Drama'] }, 'Crime');
  const excluded = cycleGenre(included, 'Crime');
  expect([included, excluded, cycleGenre(excluded, 'Crime')]).toEqual([
    { genres: ['Drama', 'Crime'] },
    { genres: ['Drama'], excludedGenres: ['Crime'] },
    { genres: ['Drama'], excludedGenres: [] },
  ]);
});

test.each([
  [{ type: 'movie', genres: [], myServices: false }, false],
  [{ type: 'movie', myServices: true }, true],
])('narrowsBeyondType(%j) returns %s', (filter, expected) => {
  expect(narrowsBeyondType(filter)).toBe(expected);
});

test.each([
  [1234, 'movie', '1,234 movies'],
  [1, 'series', '1 show'],
  [0, undefined, '0 titles'],
])('a count of %i with type %s reads "%s"', (count, type, expected) => {
  expect(countOfType(count, type)).toBe(expected);
});
