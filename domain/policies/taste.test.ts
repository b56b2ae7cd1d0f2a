import { expect, it } from 'vitest';
import { erasOf, computeTaste, getWatchedYears } from './taste';

const saved = (name, card, entry = {}) => ({
  card: { name, type: 'movie', year: '', genres: [], ...card },
  entry: { status: 'watched', ...entry },
});
const pairs = (tallies) => tallies.map(({ value, count }) => `${value}: ${count}`);

const library = [
  saved(
    'Alien',
    {
      year: '1979',
      genres: ['Horror', 'Sci-Fi'],
      runtimeMin: 117,
      rating: 8.5,
      directors: ['Scott'],
    },
    { userRating: 2, watchedOn: '2025-12-31' },
  ),
  saved(
    'Legend',
    { year: '1985', genres: ['Fantasy'], runtimeMin: 94, rating: 6.3, directors: ['Scott'] },
    { userRating: 5, watchedOn: '2026-01-01' },
  ),
  saved(
    'Firefly',
    {
      type: 'series',
      year: '2002–2003',
      genres: ['Sci-Fi'],
      runtimeMin: 44,
      episodeCounts: [14],
      rating: 8.9,
      directors: ['Whedon'],
    },
    { userRating: 5, watchedOn: '2026-05-05' },
  ),
  saved('Uncounted episodes', { type: 'series', runtimeMin: 30 }),
  saved(
    'To see again',
    { runtimeMin: 90 },
    { status: 'watchlist', userRating: 1, watchedOn: '2019-01-01' },
  ),
];

it('sums up the watched titles, and guesses no unknown length', () => {
  const taste = computeTaste(library);
  expect(taste).toMatchObject({
    titles: 4,
    minutes: 117 + 94 + 44 * 14,
    unmeasured: 1,
    averageStars: 4,
  });
  expect(pairs(taste.stars)).toEqual(['1: 0', '2: 1', '3: 0', '4: 0', '5: 2']);
  expect(pairs(taste.genres)).toEqual(['Sci-Fi: 2', 'Fantasy: 1', 'Horror: 1']);
  expect(pairs(taste.decades)).toEqual(['1970: 1', '1980: 1', '1990: 0', '2000: 1']);
  expect(pairs(taste.directors)).toEqual(['Scott: 2']);
});

it('finds where the viewer differs from the crowd by more than rounding', () => {
  expect(computeTaste(library)).toMatchObject({ likedMore: [library[1]], likedLess: [library[0]] });
});

it('keeps to a year by the watched day', () => {
  expect(getWatchedYears(library)).toEqual(['2026', '2025']);
  expect(computeTaste(library, '2026')).toMatchObject({ titles: 2, averageStars: 5 });
  expect(computeTaste(library, '2019')).toMatchObject({
    titles: 0,
    averageStars: undefined,
    decades: [],
  });
});

it('gathers the oldest decades when they do not all fit', () => {
  const { decades } = computeTaste(library);
  expect(erasOf(decades, 4)).toHaveLength(4);
  expect(erasOf(decades, 2)).toEqual([
    { yearTo: 1999, count: 2 },
    { yearFrom: 2000, yearTo: 2009, count: 1 },
  ]);
});
