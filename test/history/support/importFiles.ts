import { range } from 'es-toolkit';
import { createMatchBackend, createPickedFile } from '@/dev/historyStandIns';
import { applyImport } from '@/domain/history/applyImport';
import { classifyRows } from '@/domain/history/classifyRows';
import { matchHistory } from '@/domain/history/matchHistory';
import { planImport } from '@/domain/history/planImport';
import { readHistory } from '@/domain/history/read/readHistory';
import { inListOrder } from '@/domain/policies/library/listOrder';
import { CatalogueView } from '@/functions/src/catalogue/CatalogueView';
import { startDevices } from '../../sync/support/startDevices';

export const HEAT = 'tt0113277';
export const ALIEN = 'tt0078748';
export const AMELIE = 'tt0211915';
export const FARGO_SERIES = 'tt2802850';

const createTitle = (imdbId, name, year, facts = {}) => ({
  imdbId,
  name,
  year: String(year),
  type: 'movie',
  genres: [],
  digest: '',
  ...facts,
});

export const CATALOGUE = new CatalogueView(
  [
    createTitle(HEAT, 'Heat', 1995),
    createTitle(ALIEN, 'Alien', 1979),
    createTitle(AMELIE, 'Amélie', 2001, { originalName: 'Le Fabuleux Destin d’Amélie Poulain' }),
    createTitle(FARGO_SERIES, 'Fargo', '2014–2024', { type: 'series' }),
    createTitle('tt2543164', 'Arrival', 2016),
    createTitle('tt5433758', 'Arrival', 2016),
    createTitle('tt0114746', '12 Monkeys', 1995),
    createTitle('tt1160419', 'Dune: Part One', 2021),
    createTitle('tt2395385', '+1', 2013),
    ...range(600).map((index) => createTitle(`tt${9_000_000 + index}`, `Film ${index}`, 2000)),
  ],
  [],
  'US',
  {},
);

/** `contents` maps each picked file's name to its text or bytes. */
export const readFiles = (contents) =>
  readHistory(Object.entries(contents).map(([name, content]) => createPickedFile(name, content)));

export async function classifyFiles(contents, { selections, catalogue = CATALOGUE } = {}) {
  const { files } = await readFiles(contents);
  const backend = createMatchBackend(catalogue);
  const matches = await matchHistory(files, { backend, country: 'US' });
  return { files, ...classifyRows(files, matches, selections) };
}

export async function createStore() {
  return (await startDevices(1)).devices[0].store;
}

/** Runs every step of an import on `store`, and returns its plan. */
export async function importFiles(store, contents, context = {}) {
  const { files, matched } = await classifyFiles(contents);
  const plan = planImport(files, matched, {
    entries: store.entries.getState(),
    lists: store.lists.getState(),
    listItems: store.listItems.getState(),
    subscriptions: store.subscriptions.getState(),
    hiddenTitles: store.hiddenTitles.getState(),
    isPremium: false,
    deselectedListKeys: [],
    now: store.now(),
    ...context,
  });
  applyImport(plan, store, () => crypto.randomUUID());
  return plan;
}

/** The entry of `imdbId` after importing `contents` into an empty library. */
export async function importEntry(contents, imdbId = HEAT) {
  const store = await createStore();
  await importFiles(store, contents);
  return store.entries.get(imdbId);
}

/** The IMDb ids of each list in order, by list name. */
export function getListContents(store) {
  const items = inListOrder(store.listItems.getState());
  return Object.fromEntries(
    store.lists
      .getState()
      .map(({ id, name }) => [
        name,
        items.filter((item) => item.watchlistId === id).map((item) => item.imdbId),
      ]),
  );
}
