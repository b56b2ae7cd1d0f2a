import { afterEach, expect, test, vi } from 'vitest';
import { createZip } from './support/historyFixtures';
import {
  classifyFiles,
  createStore,
  FARGO_SERIES,
  getListContents,
  HEAT,
  importEntry,
  importFiles,
  readFiles,
} from './support/importFiles';

const movie = { title: 'Heat', year: 1995, ids: { trakt: 1, imdb: HEAT } };
const show = { title: 'Fargo', year: 2014, ids: { imdb: FARGO_SERIES }, aired_episodes: 3 };
const NOON = '2020-06-15T12:00:00.000Z';

const toFile = (...items) => ({ 'trakt.json': JSON.stringify(items) });
const importShow = (...items) => importEntry(toFile(...items), FARGO_SERIES);

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2020-06-15T02:30:00.000Z', '2020-06-14'],
  ['2020-06-15T00:00:00.000Z', '2020-06-15'],
  ['1970-01-01T00:00:00.000Z', undefined],
])('in Los Angeles, a viewing at %s is dated %s', async (watchedAt, expected) => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const entry = await importEntry(toFile({ plays: 1, last_watched_at: watchedAt, movie }));
  expect([entry.status, entry.watchedOn]).toEqual(['watched', expected]);
});

test('a rated film is Watched', async () => {
  const entry = await importEntry(toFile({ rated_at: NOON, rating: 9, movie }));
  expect(entry).toMatchObject({ status: 'watched', userRating: 5, importedScore: 9 });
});

test('an item without an IMDb id matches by name and year', async () => {
  const item = { watched_at: NOON, movie: { ...movie, ids: { imdb: null } } };
  expect((await importEntry(toFile(item))).status).toBe('watched');
});

test('a show with a play for each aired episode is Watched', async () => {
  expect((await importShow({ plays: 3, last_watched_at: NOON, show })).status).toBe('watched');
});

test('replays and specials do not make a show Watched', async () => {
  const seasons = [0, 1].map((number) => ({ number, episodes: [{ number: 1 }, { number: 2 }] }));
  const entry = await importShow({ plays: 9, last_watched_at: NOON, show, seasons });
  expect(entry).toMatchObject({ status: 'watching', season: 1, episode: 2 });
});

test('episode plays put a show in Watching at the furthest episode', async () => {
  const entry = await importShow(
    { watched_at: NOON, show, episode: { season: 2, number: 1 } },
    { watched_at: NOON, show, episode: { season: 1, number: 10 } },
  );
  expect(entry).toMatchObject({ status: 'watching', season: 2, episode: 1 });
});

test('a rating imported later leaves an unfinished show in Watching', async () => {
  const store = await createStore();
  await importFiles(store, toFile({ plays: 1, last_watched_at: NOON, show }));
  await importFiles(store, toFile({ rated_at: NOON, rating: 8, show }));
  expect(store.entries.get(FARGO_SERIES)).toMatchObject({ status: 'watching', userRating: 4 });
});

test('an episode rating is skipped, and never rates its show', async () => {
  const item = { rated_at: NOON, rating: 2, show, episode: { season: 1, number: 1 } };
  expect(await classifyFiles(toFile(item))).toMatchObject({
    matched: [],
    skipped: [{ titleName: 'Fargo' }],
  });
});

test('invalid items are skipped and the rest are read', async () => {
  const items = [null, { rated_at: NOON, rating: 11, movie }, { watched_at: NOON, movie }];
  expect(await classifyFiles(toFile(...items))).toMatchObject({
    matched: [{ imdbId: HEAT }],
    skipped: [{ location: 'trakt.json, item 1' }, { reason: 'Its rating can’t be read.' }],
  });
});

test('arrays wrapped in an object are read', async () => {
  const text = JSON.stringify({ watched: { movies: [{ watched_at: NOON, movie }] } });
  expect((await importEntry({ 'backup.json': text })).status).toBe('watched');
});

const ZIP = createZip({
  'lists-lists.json': JSON.stringify([{ name: 'L.A. stories', ids: { trakt: 77 } }]),
  'lists-list-77-l-a-stories.json': JSON.stringify([{ rank: 1, listed_at: NOON, movie }]),
  'lists-watchlist.json': JSON.stringify([{ rank: 1, listed_at: NOON, notes: null, show }]),
  'collection-movies.json': JSON.stringify([{ collected_at: NOON, movie }]),
  'user-profile.json': JSON.stringify({ username: 'sam' }),
  'notes-movies.json': '[]',
});

test('a list in the ZIP takes its name from the list index', async () => {
  const store = await createStore();
  await importFiles(store, { 'trakt.zip': ZIP });
  expect(getListContents(store)).toEqual({ 'L.A. stories': [HEAT] });
});

test('a collection is not a history', async () => {
  const { ignoredFileNames } = await readFiles({ 'trakt.zip': ZIP });
  expect(ignoredFileNames).toContain('collection-movies.json');
});
