import { describe, expect, test } from 'vitest';
import { cardMatcher } from './titleMatcher';

const context = { country: 'US', ownedServiceIds: ['netflix'], today: '2026-01-15' };
const card = {
  imdbId: 'tt0113277',
  type: 'movie',
  name: 'Heat',
  year: '1995',
  genres: ['Crime', 'Drama'],
  runtimeMin: 170,
  rating: 8.3,
  country: 'US',
  offers: [{ serviceId: 'netflix', kind: 'subscription' }],
};

const passesFilter = (filter, overrides = {}) =>
  cardMatcher(filter, context)({ ...card, ...overrides });

test.each([
  [{}, true],
  [{ type: 'movie' }, true],
  [{ type: 'series' }, false],
  [{ genres: ['Comedy', 'Crime'] }, true],
  [{ genres: ['Comedy'] }, false],
  [{ excludedGenres: ['Horror'] }, true],
  [{ genres: ['Crime'], excludedGenres: ['Drama'] }, false],
  [{ yearFrom: 1995, yearTo: 1995 }, true],
  [{ yearFrom: 1996 }, false],
  [{ yearTo: 1994 }, false],
  [{ maxRuntime: 170 }, true],
  [{ maxRuntime: 169 }, false],
  [{ minRating: 8.3 }, true],
  [{ minRating: 8.4 }, false],
  [{ type: 'movie', minRating: 8, maxRuntime: 120 }, false],
  [{ genres: [], excludedGenres: [], serviceIds: [], myServices: false }, true],
])('filter %j on Heat returns %s', (filter, expected) => {
  expect(passesFilter(filter)).toBe(expected);
});

test('a series is filtered by its first year', () => {
  const series = { type: 'series', year: '2008–2013' };
  expect(passesFilter({ yearTo: 2008 }, series)).toBe(true);
  expect(passesFilter({ yearFrom: 2009 }, series)).toBe(false);
});

describe.each([
  [{ yearFrom: 1900 }, { year: '' }],
  [{ yearTo: 2100 }, { year: '' }],
  [{ maxRuntime: 600 }, { runtimeMin: undefined }],
  [{ minRating: 1 }, { rating: undefined }],
  [{ genres: ['Crime'] }, { genres: [] }],
  [{ excludedGenres: ['Horror'] }, { genres: [] }],
  [{ myServices: true }, { offers: [] }],
])('a title whose value for %j is unknown', (filter, unknownValue) => {
  test('fails that filter', () => expect(passesFilter(filter, unknownValue)).toBe(false));
  test('passes another', () => expect(passesFilter({ type: 'movie' }, unknownValue)).toBe(true));
});

test.each([
  [{ serviceId: 'netflix', kind: 'subscription' }, true],
  [{ serviceId: 'netflix', kind: 'free' }, true],
  [{ serviceId: 'netflix', kind: 'rent' }, false],
  [{ serviceId: 'netflix', kind: 'buy' }, false],
  [{ serviceId: 'hulu', kind: 'subscription' }, false],
  [{ serviceId: 'netflix', kind: 'subscription', leavesOn: '2026-01-15' }, true],
  [{ serviceId: 'netflix', kind: 'subscription', leavesOn: '2026-01-14' }, false],
])('myServices with offer %j returns %s', (offer, expected) => {
  expect(passesFilter({ myServices: true }, { offers: [offer] })).toBe(expected);
});

test.each(['netflix', 'hulu'])(
  'myServices with serviceIds matches their union: %s',
  (serviceId) => {
    const offers = [{ serviceId, kind: 'subscription' }];
    expect(passesFilter({ myServices: true, serviceIds: ['hulu'] }, { offers })).toBe(true);
  },
);

test('serviceIds alone ignores the owned services', () => {
  expect(passesFilter({ serviceIds: ['hulu'] })).toBe(false);
});

test('myServices matches nothing for a viewer with no services', () => {
  expect(cardMatcher({ myServices: true }, { ...context, ownedServiceIds: [] })(card)).toBe(false);
});

test('myServices ignores offers cached for another country', () => {
  expect(passesFilter({ myServices: true }, { country: 'GB' })).toBe(false);
});

test.each([true, false])('a watched title is excluded only by hideWatched: %s', (hideWatched) => {
  const isWatched = (imdbId) => imdbId === card.imdbId;
  expect(cardMatcher({ hideWatched }, context, isWatched)(card)).toBe(!hideWatched);
});
