import { beforeEach, describe, expect, test } from 'vitest';
import {
  FREE_ITEM_LIMIT,
  FREE_LIST_LIMIT,
  LIST_ITEM_CEILING,
  MAX_LIST_NAME_LENGTH,
} from '@/domain/entities/namedList';
import { DAY_MS } from '@/domain/policies/calendar';
import { profileOf } from './support/records';
import { rulesProject, stamped } from './support/rulesProject';

const { as, seed, whoCan } = rulesProject();

const REGISTRY = 'users/owner/sync/lists';
const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const FREE_IDS = IDS.slice(0, FREE_LIST_LIMIT);
const pathOf = (id) => `users/owner/watchlists/${id}`;
const contents = { items: {}, removed: {} };
const list = (id) => ({ id, name: 'Rainy Sundays', createdAt: 1, deleted: false, ...contents });
const tombstone = (id) => ({ id, deleted: true, ...contents });

const itemsOf = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, position) => [
      `tt${10_000_000 + position}`,
      { position, addedAt: 1, updatedAt: 1 },
    ]),
  );

const having = (ids, change = {}) =>
  seed({
    ...Object.fromEntries(ids.map((id) => [pathOf(id), { ...list(id), updatedAt: 1, ...change }])),
    [REGISTRY]: { ids },
  });
const onPlan = (plan) => seed({ 'users/owner': { ...profileOf('owner'), ...plan } });

const withRegistry = (data, ids, change = {}) =>
  as('owner').setTogether({
    [pathOf(data.id)]: stamped(data),
    [REGISTRY]: { ids, touched: data.id, ...change },
  });
const alone = (change) => as('owner').set(pathOf('a'), stamped({ ...list('a'), ...change }));

beforeEach(() =>
  seed({
    ...Object.fromEntries(IDS.map((id) => [pathOf(id), null])),
    [REGISTRY]: null,
    'users/owner': profileOf('owner'),
  }),
);

test('only the owner writes a list or the registry, and nobody deletes either', async () => {
  await having(['a']);
  const register = (caller) => caller.set(REGISTRY, { ids: ['a'], touched: 'a' });
  expect(await whoCan((caller) => caller.set(pathOf('a'), stamped(list('a'))))).toEqual(['owner']);
  expect(await whoCan(register)).toEqual(['owner']);
  expect(await whoCan((caller) => caller.delete(pathOf('a')))).toEqual([]);
  expect(await whoCan((caller) => caller.delete(REGISTRY))).toEqual([]);
  expect(await whoCan((caller) => caller.get(REGISTRY))).toEqual([]);
});

test.each(['leaving', 'purged'])('a %s account makes no list', async (uid) => {
  const documents = {
    [`users/${uid}/watchlists/a`]: stamped(list('a'), uid),
    [`users/${uid}/sync/lists`]: { ids: ['a'], touched: 'a' },
  };
  expect(await as(uid).setTogether(documents)).toBe(false);
});

describe('a list', () => {
  beforeEach(() => having(['a']));

  test('takes the longest name and item tombstones', async () => {
    const name = 'é'.repeat(MAX_LIST_NAME_LENGTH);
    expect(await alone({ name, removed: { tt0078748: 5 } })).toBe(true);
  });

  test('needs a well-formed id', async () => {
    expect(await withRegistry(list('no:id'), ['a', 'no:id'])).toBe(false);
  });

  test.each([
    { name: ' ' },
    { name: 'a'.repeat(MAX_LIST_NAME_LENGTH + 1) },
    { id: 'b' },
    { createdAt: 'today' },
    { deleted: 'no' },
    { items: { alien: { position: 1 } } },
    { removed: { alien: 1 } },
    { updatedAt: 0 },
    { readers: ['friend'] },
  ])('refuses %o', async (change) => {
    expect(await alone(change)).toBe(false);
  });
});

describe('the free tier', () => {
  test('allows three lists, a replay of the third, and no fourth', async () => {
    for (const [index, id] of FREE_IDS.entries()) {
      expect(await withRegistry(list(id), FREE_IDS.slice(0, index + 1))).toBe(true);
    }
    expect(await withRegistry(list('c'), FREE_IDS)).toBe(true);
    expect(await withRegistry(list('f'), [...FREE_IDS, 'f'])).toBe(false);
  });

  test('gives a deleted list’s place to another', async () => {
    await having(FREE_IDS);
    expect(await withRegistry(tombstone('a'), ['b', 'c'])).toBe(true);
    expect(await withRegistry(list('d'), ['b', 'c', 'd'])).toBe(true);
    expect(await withRegistry(list('a'), ['b', 'c', 'd', 'a'])).toBe(false);
  });

  test('counts every live list in the registry', async () => {
    expect(await alone({})).toBe(false);
    await having(FREE_IDS);
    expect(await as('owner').set(pathOf('d'), stamped(list('d')))).toBe(false);
    expect(await withRegistry(list('d'), ['b', 'c', 'd'])).toBe(false);
    expect(await as('owner').set(REGISTRY, { ids: ['b', 'c'], touched: 'a' })).toBe(false);
    expect(await as('owner').set(pathOf('a'), stamped(tombstone('a')))).toBe(false);
    expect(await withRegistry(list('a'), FREE_IDS, { extra: true })).toBe(false);
  });

  test('allows a hundred items a list', async () => {
    const tooMany = itemsOf(FREE_ITEM_LIMIT + 1);
    expect(await withRegistry({ ...list('a'), items: tooMany }, ['a'])).toBe(false);
    await having(['a']);
    expect(await alone({ items: itemsOf(FREE_ITEM_LIMIT) })).toBe(true);
    expect(await alone({ items: tooMany })).toBe(false);
  });
});

describe('Premium', () => {
  test.each([{}, { premiumUntil: Date.now() + DAY_MS }])('lifts both limits (%#)', async (plan) => {
    await Promise.all([onPlan({ isPremium: true, ...plan }), having(FREE_IDS)]);
    expect(await withRegistry(list('f'), [...FREE_IDS, 'f'])).toBe(true);
    expect(await alone({ items: itemsOf(FREE_ITEM_LIMIT + 1) })).toBe(true);
  });

  test('stops at what a document holds', async () => {
    await Promise.all([onPlan({ isPremium: true }), having(['a'])]);
    expect(await alone({ items: itemsOf(LIST_ITEM_CEILING + 1) })).toBe(false);
    expect(await alone({ items: itemsOf(LIST_ITEM_CEILING) })).toBe(true);
  });

  test('keeps everything when it lapses, and cannot add', async () => {
    await onPlan({ isPremium: true, premiumUntil: Date.now() - DAY_MS });
    await having(['a', 'b', 'c', 'd', 'e'], { items: itemsOf(150) });
    expect(await alone({ name: 'Renamed', items: itemsOf(150) })).toBe(true);
    expect(await alone({ items: itemsOf(149) })).toBe(true);
    expect(await alone({ items: itemsOf(150) })).toBe(false);
    expect(await withRegistry(tombstone('e'), ['a', 'b', 'c', 'd'])).toBe(true);
    expect(await withRegistry(list('f'), ['a', 'b', 'c', 'd', 'f'])).toBe(false);
  });
});
