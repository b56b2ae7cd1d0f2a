import { expect, test } from 'vitest';
import { projectShelf } from './projectShelf';

const series = { imdbId: 'tt0000001', status: 'watching', addedAt: 10, season: 2, episode: 4 };
const saved = { imdbId: 'tt0000002', status: 'watchlist', addedAt: 20 };
const alsoSaved = { imdbId: 'tt0000003', status: 'watchlist', addedAt: 20 };
const watched = { imdbId: 'tt0000004', status: 'watched', addedAt: 30, finishedAt: 40 };
const library = [series, saved, alsoSaved, watched];

test('holds no rating, note, date of viewing or Watched title', () => {
  const withSecrets = library.map((entry) => ({
    ...entry,
    userRating: 5,
    note: 'Private',
    watchedOn: '2020-01-01',
    importedScore: 9,
  }));
  expect(projectShelf(withSecrets, undefined, 99)).toStrictEqual({
    version: 1,
    watching: [{ imdbId: 'tt0000001', at: 10, season: 2, episode: 4 }],
    watchlist: 'tt0000002 tt0000003',
    lastSaved: [
      { imdbId: 'tt0000002', at: 20 },
      { imdbId: 'tt0000003', at: 20 },
    ],
  });
});

test('is the same on every device and at any later time, so nothing is published twice', () => {
  const published = projectShelf(library, undefined, 99);
  expect(projectShelf([...library].reverse(), published, 500)).toStrictEqual(published);
});

test('dates a new episode and a newly started title now, but not imported history', () => {
  const published = projectShelf(library, undefined, 99);
  const later = [
    { ...series, episode: 5 },
    { ...saved, status: 'watching', imported: true },
    { imdbId: 'tt0000005', status: 'watching', addedAt: 5, imported: true },
  ];
  expect(projectShelf(later, published, 500).watching.map(({ at }) => at)).toEqual([500, 500, 5]);
});
