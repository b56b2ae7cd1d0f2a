import { expect, it } from 'vitest';
import { awaitsRating, nextToDeal, withRememberedRating } from './ratingDeck';

it('deals the best known title first, and then one unlike the last', () => {
  const deck = [['Action', 'Sci-Fi'], ['Action'], ['Comedy'], ['Drama']].map((genres) => ({
    genres,
  }));
  expect(nextToDeal(deck)).toBe(deck[0]);
  expect(nextToDeal(deck.slice(1), deck[0])).toBe(deck[2]);
  expect(nextToDeal([])).toBeUndefined();
});

it('deals only untracked titles and watched ones without stars', () => {
  const entries = [
    undefined,
    { status: 'watched' },
    { status: 'watched', userRating: 2 },
    { status: 'watchlist' },
    { status: 'watching' },
  ];
  expect(entries.map(awaitsRating)).toEqual([true, true, false, false, false]);
});

it('marks a remembered title Watched without claiming that it was today', () => {
  const title = { imdbId: 'tt0000001', type: 'movie' };
  expect(withRememberedRating(undefined, title, 4, 99)).toEqual({
    imdbId: 'tt0000001',
    status: 'watched',
    userRating: 4,
    addedAt: 99,
    finishedAt: 99,
  });
  const dated = { status: 'watched', watchedOn: '2020-01-01' };
  expect(withRememberedRating(dated, title, 4, 99)).toEqual({ ...dated, userRating: 4 });
});
