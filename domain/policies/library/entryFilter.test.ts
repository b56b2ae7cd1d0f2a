import { expect, it } from 'vitest';
import { createLibrary } from '@/test/support/createLibrary';
import { countByStatus, filterEntries } from './entryFilter';

const { entries, cards } = createLibrary(
  { name: 'Amélie', year: '2001', userRating: 5, watchedOn: '2024-12-31' },
  { name: 'Spider-Man', year: '2002', directors: ['Sam Raimi'], watchedOn: '2025-01-01' },
  { name: "Ocean's Eleven", year: '2001', userRating: 3 },
  { name: 'Cardless', hasCard: false, status: 'watchlist' },
);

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
