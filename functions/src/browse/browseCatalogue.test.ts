import { expect, test } from 'vitest';
import { browseCalls } from '@/domain/calls/browseCalls';
import { CatalogueView } from '../catalogue/CatalogueView';
import { browseCatalogue } from './browseCatalogue';

const titles = [
  { name: 'A', votes: 9000, rating: 7, year: '1990', directors: ['Ida Lupino'] },
  { name: 'B', votes: 8000, rating: 9, year: '2010', type: 'series' },
  { name: 'C', votes: 7000, year: '' },
  { name: 'D', votes: 6000, rating: 8, year: '2020', cast: ['Ida Lupino'] },
  { name: 'E', votes: 12, rating: 10, year: '2010' },
].map((title, index) => ({ imdbId: `tt900000${index}`, type: 'movie', genres: [], ...title }));

const getId = (name) => titles.find((title) => title.name === name).imdbId;
const createTrend = (name, adds7d) => ({
  imdbId: getId(name),
  adds7d,
  adds30d: adds7d,
  entries: adds7d,
});

const context = { country: 'US', ownedServiceIds: ['netflix'], today: '2026-01-01' };
const offers = { [getId('C')]: [{ serviceId: 'netflix', kind: 'subscription' }] };
const catalogue = new CatalogueView(
  titles,
  [createTrend('B', 1), createTrend('D', 5)],
  'US',
  offers,
);

/** Returns the page with its cards reduced to a string of their one-letter names. */
function getPage(request, view = catalogue) {
  const parsedRequest = browseCalls.browse.request.parse({ context, filter: {}, ...request });
  const { cards, ...counts } = browseCatalogue(view, parsedRequest);
  return { names: cards.map((card) => card.name).join(''), ...counts };
}

test('the chart is followed by the rest of the catalogue, without duplicates', () => {
  expect(getPage({ chart: 'trending' })).toEqual({ names: 'DBACE', total: 5, charted: 2 });
});

test('the filter applies to the chart and to the rest', () => {
  const page = getPage({ chart: 'trending', filter: { type: 'movie', minRating: 8 } });
  expect(page).toEqual({ names: 'DE', total: 2, charted: 1 });
});

test('sort orders only what follows the chart', () => {
  expect(getPage({ chart: 'trending', sort: 'year' }).names).toBe('DBEAC');
});

test('afterChart omits the chart', () => {
  expect(getPage({ chart: 'trending', afterChart: true })).toEqual({
    names: 'ACE',
    total: 3,
    charted: 0,
  });
});

test('by rating, established ratings precede those with few votes, and unrated titles are last', () => {
  expect(getPage({ sort: 'rating' }).names).toBe('BDAEC');
});

test('by year, the newest is first, votes break ties, and an unknown year is last', () => {
  expect(getPage({ sort: 'year' }).names).toBe('DBEAC');
});

test('a page can span the end of the chart', () => {
  expect(getPage({ chart: 'trending', offset: 1, limit: 2 })).toEqual({
    names: 'BA',
    total: 5,
    charted: 2,
  });
});

test.each([{ limit: 0 }, { offset: 99 }])('%j returns only the count', (range) => {
  expect(getPage(range)).toMatchObject({ names: '', total: 5 });
});

test('person matches directors and cast', () => {
  expect(getPage({ person: 'Ida Lupino' }).names).toBe('AD');
});

test('person does not match part of a name', () => {
  expect(getPage({ person: 'Ida' }).total).toBe(0);
});

test('hideWatched omits watchedIds', () => {
  const watchedIds = [getId('A'), getId('D')];
  expect(getPage({ chart: 'trending', filter: { hideWatched: true }, watchedIds }).names).toBe(
    'BCE',
  );
});

test('myServices uses the offers of the country', () => {
  expect(getPage({ filter: { myServices: true } }).names).toBe('C');
});

test('new offers invalidate the cached offers', () => {
  const request = { filter: { myServices: true } };
  getPage(request);
  const newOffers = { [getId('A')]: offers[getId('C')] };
  expect(getPage(request, new CatalogueView(titles, [], 'US', newOffers)).names).toBe('A');
});

test('myServices excludes rentals and expired offers', () => {
  const view = new CatalogueView(titles, [], 'US', {
    [getId('A')]: [{ serviceId: 'netflix', kind: 'rent' }],
    [getId('B')]: [{ serviceId: 'netflix', kind: 'subscription', leavesOn: '2025-12-31' }],
    [getId('C')]: [{ serviceId: 'netflix', kind: 'subscription', leavesOn: '2026-01-01' }],
  });
  expect(getPage({ filter: { myServices: true } }, view).names).toBe('C');
});

test('new trend scores invalidate the cached chart', () => {
  getPage({ chart: 'trending' });
  const updated = new CatalogueView(titles, [createTrend('E', 1)], 'US', offers);
  expect(getPage({ chart: 'trending' }, updated).names).toBe('EABCD');
});

test('new titles invalidate the cached chart', () => {
  getPage({ chart: 'trending' });
  const updated = new CatalogueView(titles.slice(1), catalogue.trends, 'US', offers);
  expect(getPage({ chart: 'trending' }, updated).names).toBe('DBCE');
});
