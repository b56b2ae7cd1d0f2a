import { pick, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { hasChanges } from '@/domain/history/planImport';
import { createJsonExport } from '@/domain/history/write/createJsonExport';
import { createLetterboxdExports } from '@/domain/history/write/createLetterboxdExports';
import { createUnmatchedExport } from '@/domain/history/write/createUnmatchedExport';
import { formatCsv } from '@/domain/history/write/formatCsv';
import { CatalogueView } from '@/functions/src/catalogue/CatalogueView';
// Frozen: every later release must still import this file, so never edit it.
import VERSION_1 from './support/export-version-1.json';
import { createDiaryCsv, createImdbRatingsCsv, createListCsv } from './support/historyFixtures';
import {
  AMELIE,
  CATALOGUE,
  classifyFiles,
  createStore,
  getListContents,
  HEAT,
  importEntry,
  importFiles,
  readFiles,
} from './support/importFiles';

const CARDS = new Map(CATALOGUE.titles.map((title) => [title.imdbId, CATALOGUE.cardOf(title)]));
const SOCIAL_KEYS = ['contacts', 'sentRecommendations', 'receivedRecommendations', 'filedReports'];

const toFile = (overrides = {}) => ({ 'a.json': JSON.stringify({ ...VERSION_1, ...overrides }) });
const createConstant = (state) => ({ getState: () => state });

function exportJson(store) {
  const viewer = {
    store,
    catalogue: { cards: createConstant(CARDS) },
    account: createConstant({ username: 'sam' }),
    preferences: createConstant({ country: 'US' }),
  };
  return JSON.parse(createJsonExport(viewer, pick(VERSION_1, SOCIAL_KEYS)).text);
}

test('a version 1 export imports whole, and exports again unchanged', async () => {
  const store = await createStore();
  await importFiles(store, toFile());
  expect(exportJson(store)).toEqual({ ...VERSION_1, exportedAt: store.now() });
});

test('importing an export into the account that it came from changes nothing', async () => {
  const store = await createStore();
  await importFiles(store, toFile());
  expect(hasChanges(await importFiles(store, toFile(exportJson(store))))).toBe(false);
});

test('a list renamed since the export is not created again', async () => {
  const store = await createStore();
  await importFiles(store, toFile());
  store.lists.put({ ...store.lists.get('rainy'), name: 'Wet weekends' });
  expect(hasChanges(await importFiles(store, toFile()))).toBe(false);
});

test('a title that is only on a list that is left out reaches the library', async () => {
  const store = await createStore();
  await importFiles(store, toFile(), { deselectedListKeys: ['rainy'] });
  expect(store.entries.get(AMELIE).status).toBe('watchlist');
});

test('a subscription that the viewer entered again is not duplicated', async () => {
  const store = await createStore();
  store.subscriptions.put({ ...VERSION_1.subscriptions[0], id: 'entered', price: 999 });
  await importFiles(store, toFile());
  expect(store.subscriptions.getState().map(({ id }) => id)).toEqual(['entered', 'two']);
});

test('an invalid entry is skipped and the rest are read', async () => {
  const library = [{ ...VERSION_1.library[1], userRating: 9 }, VERSION_1.library[0]];
  expect(await classifyFiles(toFile({ library, lists: [] }))).toMatchObject({
    skipped: [{ location: 'a.json, library entry 1' }],
    matched: [{ imdbId: HEAT }],
  });
});

test('an export from a later release is refused', async () => {
  await expect(readFiles(toFile({ version: 2 }))).rejects.toThrow('newer version of Houselights');
});

test('the Letterboxd files hold films with their original scores, and no notes', () => {
  const files = createLetterboxdExports(VERSION_1.library.slice(0, 3), CARDS);
  expect(files.map((file) => file.createFile().text)).toEqual([
    'imdbID,Title,Year,Rating,WatchedDate\r\ntt0113277,Heat,1995,4.5,2017-07-13\r\ntt0078748,Alien,1979,4,\r\n',
    'imdbID,Title,Year\r\ntt0078748,Alien,1979\r\n',
  ]);
});

test('the Letterboxd file imports back', async () => {
  const { name, text } = createLetterboxdExports(VERSION_1.library, CARDS)[0].createFile();
  expect(await importEntry({ [name]: text })).toMatchObject({
    status: 'watched',
    importedScore: 9,
    watchedOn: '2017-07-13',
  });
});

test('a library too large for one Letterboxd file is split', () => {
  const entries = range(10_001).map((index) => ({ imdbId: `tt${index}`, status: 'watched' }));
  const files = createLetterboxdExports(entries, CARDS);
  expect(files.map((file) => file.filmCount)).toEqual([10_000, 1]);
});

test.each(['=1+1', '+1', '-30-', '@home', '=A1\nB'])('%j stays text in a spreadsheet', (text) => {
  expect(formatCsv([{ Title: text }])).toBe(`Title\r\n"'${text}"\r\n`);
});

test('unmatched titles, saved and imported later, give the same library and lists', async () => {
  const contents = {
    'diary.csv': createDiaryCsv('2021-03-04,Heat,1995,u,4.5,,,2021-03-02'),
    'ratings.csv': createImdbRatingsCsv(`${AMELIE},7,2024-01-11,Amélie,movie,2001`),
    'list.csv': createListCsv('=Best', '+1,2013', 'Heat,1995'),
  };
  const catalogue = new CatalogueView([], [], 'US', {});
  const { name, text } = createUnmatchedExport(
    (await classifyFiles(contents, { catalogue })).notFound,
  );
  const [direct, deferred] = [await createStore(), await createStore()];
  await importFiles(direct, contents);
  await importFiles(deferred, { [name]: text });
  expect(new Set(deferred.entries.getState())).toEqual(new Set(direct.entries.getState()));
  expect(getListContents(deferred)).toEqual({ '=Best': ['tt2395385', HEAT] });
});
