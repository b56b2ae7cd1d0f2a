import { expect, it } from 'vitest';
import { withDiary } from './diary';
import { editEntry, withRating, withStatus } from './entryChanges';

const series = { imdbId: 'tt0903747', type: 'series' } as const;
const NOW = new Date(2027, 0, 7, 23, 30).getTime();

it('starts a series at 1/1, and keeps its place through other statuses', () => {
  const started = withStatus(undefined, series, 'watching', NOW);
  expect(started).toMatchObject({ season: 1, episode: 1, addedAt: NOW });
  const paused = withStatus({ ...started, season: 3 }, series, 'watchlist', NOW + 1);
  expect(withStatus(paused, series, 'watching', NOW + 2)).toEqual({ ...started, season: 3 });
});

it('dates Watched by the viewer’s own day, once', () => {
  const watched = withStatus(undefined, series, 'watched', NOW);
  expect(watched).toMatchObject({ finishedAt: NOW, watchedOn: '2027-01-07' });
  expect(withStatus(watched, series, 'watched', NOW * 2)).toEqual(watched);
});

it('marks only an untracked title Watched when it is rated', () => {
  expect(withRating(undefined, series, 4, NOW)).toMatchObject({ status: 'watched', userRating: 4 });
  const watching = withStatus(undefined, series, 'watching', NOW);
  expect(withRating(watching, series, 4, NOW).status).toBe('watching');
});

const importedEntry = { imdbId: series.imdbId, status: 'watchlist', addedAt: 1, imported: true };

it.each([
  ['status', withStatus(importedEntry, series, 'watched', NOW)],
  ['rating', withRating(importedEntry, series, 4, NOW)],
  ['note', withDiary(importedEntry, { watchedOn: '', note: 'With Dad' }, NOW)],
  ['episode', editEntry(importedEntry, { episode: 2 })],
])('clears `imported` when the viewer edits the %s', (_, editedEntry) => {
  expect(editedEntry.imported).toBe(false);
});
