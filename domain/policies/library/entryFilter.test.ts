import { expect, it } from 'vitest';
import { countByStatus, filterEntries } from './entryFilter';

/** Each title is both its entry and its card. */
const titles = [
  { name: 'Amélie', year: '2001', userRating: 5, watchedOn: '2024-12-31' },
  { name: 'Spider-Man', year: '2002', directors: ['Sam Raimi'], watchedOn: '2025-01-01' },
  { name: "Ocean's Eleven", year: '2001', userRating: 3 },
].map((title) => ({ ...title, imdbId: title.name, status: 'watched' }));
const cards = new Map(titles.map((title) => [title.imdbId, title]));
const entries = [...titles, { name: 'Cardless', imdbId: 'Cardless', status: 'watchlist' }];

it.each([
  [{ q: ' AMELIE' }, ['Amélie']],
  [{ q: 'spiderman' }, ['Spider-Man']],
  [{ q: 'spider man' }, ['Spider-Man']],
  [{ q: 'raimi' }, ['Spider-Man']],
  [{ q: 'ocean’s 2001' }, ["Ocean's Eleven"]],
  [{ myRating: 5 }, ['Amélie']],
  [{ myRating: 'none' }, ['Spider-Man', 'Cardless']],
  [{ director: 'Sam Raimi' }, ['Spider-Man']],
  [{ watchedYear: 2024 }, ['Amélie']],
  [{ q: 'amelie', myRating: 3 }, []],
  [{}, ['Amélie', 'Spider-Man', "Ocean's Eleven", 'Cardless']],
])('filters by %j', (filter, expectedNames) => {
  expect(filterEntries(entries, cards, filter).map(({ name }) => name)).toEqual(expectedNames);
});

it('counts the entries of each status', () => {
  expect(countByStatus(entries)).toEqual({ watching: 0, watchlist: 1, watched: 3 });
});
