import { where } from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { EMPTY_SHELF, SHELF_LIMIT } from '@/domain/entities/shelf';
import { pairId, rulesProject } from './support/rulesProject';

const { as, seed, whoCan } = rulesProject();

const OWNER_AND_FRIENDS = ['owner', 'friend', 'zoe'];
const SHELF = 'users/owner/shared/shelf';
const LISTS = 'users/owner/watchlists';
const FRIENDSHIP = `friendships/${pairId('owner', 'friend')}`;
const live = where('deleted', '==', false);

beforeEach(() =>
  seed({
    [FRIENDSHIP]: { state: 'accepted' },
    [SHELF]: EMPTY_SHELF,
    [`${LISTS}/sundays`]: { name: 'Sundays', deleted: false },
    'recommendations/first': { fromId: 'friend', toId: 'owner', state: 'unread' },
    'recommendations/second': { fromId: 'owner', toId: 'leaving', state: 'unread' },
  }),
);

test('accepted friends read the shelf', async () => {
  expect(await whoCan((caller) => caller.get(SHELF))).toEqual(OWNER_AND_FRIENDS);
});

test('only the owner reads a list document, which holds its item tombstones', async () => {
  expect(await whoCan((caller) => caller.get(`${LISTS}/sundays`))).toEqual(['owner']);
  expect(await whoCan((caller) => caller.list(LISTS, live))).toEqual(['owner']);
});

test('unfriending cuts access at once', async () => {
  await seed({ [FRIENDSHIP]: null });
  expect(await as('friend').get(SHELF)).toBe(false);
});

test.each(['leaving', 'purged'])('a %s account shares nothing', async (uid) => {
  expect(await whoCan((caller) => caller.get(`users/${uid}/shared/shelf`))).toEqual([]);
  expect(await whoCan((caller) => caller.list(`users/${uid}/watchlists`, live))).toEqual([]);
  expect(await as(uid).set(`users/${uid}/shared/shelf`, EMPTY_SHELF)).toBe(false);
});

describe('the shelf', () => {
  const titles = (count) => Array(count).fill({ imdbId: 'tt10000000', at: 1 });
  const write = (change) => as('owner').set(SHELF, { ...EMPTY_SHELF, ...change });

  test('is written only by its owner', async () => {
    expect(await whoCan((caller) => caller.set(SHELF, EMPTY_SHELF))).toEqual(['owner']);
    expect(await whoCan((caller) => caller.delete(SHELF))).toEqual([]);
  });

  test('holds as much as the app puts on it', async () => {
    const full = {
      watching: titles(SHELF_LIMIT.watching),
      watchlist: Array(SHELF_LIMIT.watchlist).fill('tt1000000000').join(' '),
      lastSaved: titles(SHELF_LIMIT.recent),
    };
    expect(await write(full)).toBe(true);
  });

  test.each([
    ['another field', { ratings: [5] }],
    ['another version', { version: 2 }],
    ['watching as text', { watching: 'tt0078748' }],
    ['too much watching', { watching: Array(SHELF_LIMIT.watching + 1).fill(0) }],
    ['the watchlist as a list', { watchlist: [] }],
    ['too long a watchlist', { watchlist: 'tt1000000000 '.repeat(SHELF_LIMIT.watchlist + 1) }],
    ['recent saves as text', { lastSaved: '' }],
    ['too many recent saves', { lastSaved: titles(SHELF_LIMIT.recent + 1) }],
  ])('refuses %s', async (_, change) => {
    expect(await write(change)).toBe(false);
  });
});

describe('a recommendation', () => {
  test('is read only by a live recipient', async () => {
    const inbox = where('toId', '==', 'owner');
    expect(await whoCan((caller) => caller.get('recommendations/first'))).toEqual(['owner']);
    expect(await whoCan((caller) => caller.list('recommendations', inbox))).toEqual(['owner']);
    expect(await whoCan((caller) => caller.list('recommendations'))).toEqual([]);
    expect(await whoCan((caller) => caller.get('recommendations/second'))).toEqual([]);
  });

  test('is written by no client', async () => {
    const send = (caller, fromId) => caller.set('recommendations/new', { fromId, toId: 'owner' });
    const answer = (caller) => caller.update('recommendations/first', { state: 'added' });
    expect(await whoCan(send)).toEqual([]);
    expect(await whoCan(answer)).toEqual([]);
    expect(await whoCan((caller) => caller.delete('recommendations/first'))).toEqual([]);
  });
});
