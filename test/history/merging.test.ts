import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { hasChanges } from '@/domain/history/planImport';
import { withRating, withStatus } from '@/domain/policies/entryChanges';
import { MINUTE_MS } from '../sync/support/SimulatedDevice';
import { startDevices } from '../sync/support/startDevices';
import {
  createDiaryCsv,
  createFilmsCsv,
  createListCsv,
  createZip,
} from './support/historyFixtures';
import { ALIEN, createStore, getListContents, HEAT, importFiles } from './support/importFiles';

const HEAT_TITLE = { imdbId: HEAT, type: 'movie' };
const DIARY = { 'diary.csv': createDiaryCsv('2021-03-04,Heat,1995,u,4.5,,,2021-03-02') };
const FOUR_LISTS = Object.fromEntries(
  range(4).map((index) => [`${index}.csv`, createListCsv(`List ${index}`, `Film ${index},2000`)]),
);
const LONG_LIST = {
  'long.csv': createListCsv('Long', ...range(120).map((index) => `Film ${index},2000`)),
};

test('a second import of the same files changes nothing', async () => {
  const store = await createStore();
  const contents = { 'export.zip': createZip({ ...DIARY, ...LONG_LIST, ...FOUR_LISTS }) };
  await importFiles(store, contents);
  expect(hasChanges(await importFiles(store, contents))).toBe(false);
});

test('the status, rating and date that the viewer set are kept', async () => {
  const store = await createStore();
  const entry = {
    imdbId: HEAT,
    status: 'watching',
    addedAt: 5,
    userRating: 1,
    watchedOn: '2001-01-01',
  };
  store.entries.put(entry);
  await importFiles(store, DIARY);
  expect(store.entries.get(HEAT)).toEqual(entry);
});

test('an entry that the viewer created gains the rating that it lacks', async () => {
  const store = await createStore();
  store.entries.put({ imdbId: HEAT, status: 'watched', addedAt: 5 });
  await importFiles(store, DIARY);
  expect(store.entries.get(HEAT)).toMatchObject({ addedAt: 5, userRating: 5 });
});

test.each([
  ['moved to the watchlist', (entry) => withStatus(entry, HEAT_TITLE, 'watchlist', 5)],
  ['cleared the rating of', (entry) => withRating(entry, HEAT_TITLE, undefined, 5)],
])(
  'an imported entry that the viewer has %s survives a second import',
  async (_edit, editEntry) => {
    const store = await createStore();
    await importFiles(store, DIARY);
    store.entries.put(editEntry(store.entries.get(HEAT)));
    expect(hasChanges(await importFiles(store, DIARY))).toBe(false);
  },
);

test.each([
  ['watchlist.csv', 'watched.csv'],
  ['watched.csv', 'watchlist.csv'],
])('importing %s and then %s leaves a title Watched', async (...names) => {
  const store = await createStore();
  for (const name of names) {
    await importFiles(store, { [name]: createFilmsCsv('2021-03-04,Heat,1995,u') });
  }
  expect(store.entries.get(HEAT).status).toBe('watched');
});

test('a later viewing in a newer export replaces an imported one', async () => {
  const store = await createStore();
  await importFiles(store, DIARY);
  await importFiles(store, {
    'diary.csv': createDiaryCsv('2024-05-06,Heat,1995,u,3,Yes,,2024-05-06'),
  });
  expect(store.entries.get(HEAT)).toMatchObject({ watchedOn: '2024-05-06', userRating: 3 });
});

test('a list past the free limit is named, and its titles reach the library', async () => {
  const store = await createStore();
  const plan = await importFiles(store, FOUR_LISTS);
  expect(plan.lists[3]).toMatchObject({ list: { name: 'List 3' }, outcome: 'overLimit' });
  expect(store.lists.getState()).toHaveLength(3);
  expect(store.entries.getState()).toHaveLength(4);
});

test('deselecting a list frees its slot', async () => {
  const store = await createStore();
  await importFiles(store, FOUR_LISTS, { deselectedListKeys: ['list 0'] });
  expect(Object.keys(getListContents(store))).toEqual(['List 1', 'List 2', 'List 3']);
});

test('a free list takes 100 titles, and the library takes all', async () => {
  const store = await createStore();
  await importFiles(store, LONG_LIST);
  expect(getListContents(store).Long).toHaveLength(100);
  expect(store.entries.getState()).toHaveLength(120);
});

test('importing again with Premium completes a list in order', async () => {
  const store = await createStore();
  await importFiles(store, LONG_LIST);
  await importFiles(store, LONG_LIST, { isPremium: true });
  expect(getListContents(store)).toEqual({
    Long: range(120).map((index) => `tt${9_000_000 + index}`),
  });
});

test('long list names that truncate alike stay separate lists', async () => {
  const store = await createStore();
  const prefix = 'Everything that I saw in a cinema during the year';
  await importFiles(store, {
    'a.csv': createListCsv(`${prefix} 2019`, 'Heat,1995'),
    'b.csv': createListCsv(`${prefix} 2020`, 'Alien,1979'),
  });
  expect(getListContents(store)).toEqual({
    'Everything that I saw in a cinema durin…': [HEAT],
    'Everything that I saw in a cinema dur… 2': [ALIEN],
  });
});

test('killing the app while an import syncs loses nothing', async () => {
  const { time, devices } = await startDevices(2);
  const [importer, observer] = devices;
  const rows = range(600).map((index) => `2021-03-04,Film ${index},2000,u`);
  await importFiles(importer.store, { 'watched.csv': createFilmsCsv(...rows), ...LONG_LIST });
  await importer.store.stored();
  while (importer.store.sync.getState().waiting >= 600) await time.pass(5);
  expect(importer.store.sync.getState().waiting).toBeGreaterThan(0);

  await importer.start();
  await time.pass(MINUTE_MS);
  expect(observer.store.entries.getState()).toHaveLength(600);
  expect(getListContents(observer.store).Long).toHaveLength(100);
});
