import { expect, test } from 'vitest';
import { applyDestination } from '@/domain/history/destination';
import {
  createDiaryCsv,
  createFilmsCsv,
  createListCsv,
  createRatingsCsv,
  createZip,
} from './support/historyFixtures';
import {
  ALIEN,
  createStore,
  getListContents,
  HEAT,
  importEntry,
  importFiles,
  readFiles,
} from './support/importFiles';

const HEAT_FILM = createFilmsCsv('2021-03-04,Heat,1995,u');
const createReviewsCsv = (review) =>
  `Date,Name,Year,Letterboxd URI,Rating,Rewatch,Review,Tags,Watched Date\n2021-03-04,Heat,1995,u,4,,"${review}",,\n`;

test('a diary row keeps its watched date and its original score', async () => {
  const diary = createDiaryCsv('2021-03-04,Heat,1995,u,3.5,,,2019-07-20');
  expect(await importEntry({ 'any-name.txt': diary })).toEqual({
    imdbId: HEAT,
    status: 'watched',
    addedAt: Date.parse('2019-07-20T12:00Z'),
    finishedAt: Date.parse('2019-07-20T12:00Z'),
    watchedOn: '2019-07-20',
    userRating: 4,
    importedScore: 7,
    imported: true,
  });
});

test.each([
  ['0.5', 1],
  ['2', 2],
  ['2.5', 3],
  ['5', 5],
])('%s stars round up to %i', async (rating, expected) => {
  const entry = await importEntry({
    'a.csv': createRatingsCsv(`2021-03-04,Heat,1995,u,${rating}`),
  });
  expect(entry.userRating).toBe(expected);
});

test('the day a film was marked watched is not its watched date', async () => {
  expect(await importEntry({ 'watched.csv': HEAT_FILM })).toEqual({
    imdbId: HEAT,
    status: 'watched',
    addedAt: Date.parse('2021-03-04T12:00Z'),
    imported: true,
  });
});

test.each([
  ['watched.csv', 'watched'],
  ['watchlist (2).csv', 'watchlist'],
  ['films.csv', 'watched'],
])('%s is inferred to be %s', async (name, expected) => {
  expect((await readFiles({ [name]: HEAT_FILM })).files[0].destination).toBe(expected);
});

test('the viewer can override an inferred destination', async () => {
  const { files } = await readFiles({ 'watchlist.csv': HEAT_FILM });
  const [row] = applyDestination({ ...files[0], destination: 'watched' });
  expect(row.fields.status).toBe('watched');
});

test('a diary named watchlist.csv is still a diary', async () => {
  const diary = createDiaryCsv('2021-03-04,Heat,1995,u,,,,2021-03-04');
  expect((await importEntry({ 'watchlist.csv': diary })).status).toBe('watched');
});

test('the latest of repeated viewings stands, whatever the row order', async () => {
  const diary = createDiaryCsv(
    '2022-01-01,Heat,1995,u,5,Yes,,2022-01-01',
    '2023-01-01,Heat,1995,u,2,,,2010-01-01',
  );
  expect(await importEntry({ 'diary.csv': diary })).toMatchObject({
    watchedOn: '2022-01-01',
    userRating: 5,
  });
});

test('the rating in ratings.csv outranks that of a viewing', async () => {
  const zip = createZip({
    'ratings.csv': createRatingsCsv('2020-01-01,Heat,1995,u,2'),
    'diary.csv': createDiaryCsv('2022-01-01,Heat,1995,u,5,,,2022-01-01'),
  });
  expect((await importEntry({ 'export.zip': zip })).userRating).toBe(2);
});

test('a title both seen and on the watchlist is Watched', async () => {
  const zip = createZip({ 'watched.csv': HEAT_FILM, 'watchlist.csv': HEAT_FILM });
  expect((await importEntry({ 'export.zip': zip })).status).toBe('watched');
});

test('a review becomes a plain-text note', async () => {
  const entry = await importEntry({
    'reviews.csv': createReviewsCsv('<i>That</i> diner.\n\nI <3 it'),
  });
  expect(entry.note).toBe('That diner.\n\nI <3 it');
});

test('a long review is truncated without splitting a surrogate pair', async () => {
  const entry = await importEntry({ 'reviews.csv': createReviewsCsv('🎬'.repeat(400)) });
  expect(entry.note).toBe(`${'🎬'.repeat(249)}…`);
});

test('a list file becomes a named list in the same order', async () => {
  const store = await createStore();
  await importFiles(store, { 'x.csv': createListCsv('Late shows', 'Heat,1995', 'Alien,1979') });
  expect(getListContents(store)).toEqual({ 'Late shows': [HEAT, ALIEN] });
});

test('deleted, orphaned and unrelated members of a re-zipped export are ignored', async () => {
  const ignored = {
    'export/deleted/diary.csv': createDiaryCsv('2021-03-04,Alien,1979,u,,,,2021-03-04'),
    'export/deleted/lists/old.csv': createListCsv('Old', 'Alien,1979'),
    'export/orphaned/diary.csv': createDiaryCsv('2021-03-04,Alien,1979,u,,,,2021-03-04'),
    'export/likes/films.csv': createFilmsCsv('2021-03-04,Alien,1979,u'),
    'export/profile.csv': 'Date Joined,Username\n2020-01-01,sam\n',
  };
  const zip = createZip({
    ...ignored,
    'export/watched.csv': HEAT_FILM,
    '__MACOSX/export/._watched.csv': '\0\0',
  });
  expect(await readFiles({ 'export.zip': zip })).toMatchObject({
    files: [{ name: 'export/watched.csv' }],
    ignoredFileNames: Object.keys(ignored),
  });
});

test('an unrelated file picked together with usable ones is ignored', async () => {
  const contents = { 'profile.csv': 'Date Joined,Username\n', 'watched.csv': HEAT_FILM };
  expect((await readFiles(contents)).ignoredFileNames).toEqual(['profile.csv']);
});
