import { collectionGroup, Timestamp } from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { STAMP_LEEWAY_MS } from '@/data/sync/SyncRemote';
import { MAX_PRIVATE_NOTE_LENGTH } from '@/domain/entities/libraryEntry';
import { MAX_CUSTOM_NAME_LENGTH } from '@/domain/entities/subscription';
import { ENTRY, HIDDEN_TITLE, SUBSCRIPTION } from './support/records';
import { rulesProject, stamped } from './support/rulesProject';

const { as, seed, whoCan } = rulesProject();

const entries = {
  name: 'libraryEntries',
  record: ENTRY,
  idField: 'imdbId',
  valid: [
    { status: 'watching', season: 1, episode: 12 },
    { status: 'watched', userRating: 5, finishedAt: 5, watchedOn: '2026-12-31' },
    { note: 'é'.repeat(MAX_PRIVATE_NOTE_LENGTH) },
    { note: '🎬'.repeat(MAX_PRIVATE_NOTE_LENGTH / 2) },
    { imported: true, importedScore: 7.5 },
  ],
  invalid: [
    { status: 'dropped' },
    { addedAt: '2026' },
    { userRating: 6 },
    { userRating: 2.5 },
    { season: 0 },
    { episode: 1.5 },
    { finishedAt: 'today' },
    { watchedOn: '2026-13-01' },
    { note: ['a'] },
    { note: 'a'.repeat(MAX_PRIVATE_NOTE_LENGTH + 1) },
    { imported: 1 },
    { importedScore: -1 },
    { importedScore: 11 },
  ],
};

const hiddenTitles = {
  name: 'hiddenTitles',
  record: HIDDEN_TITLE,
  idField: 'imdbId',
  valid: [{ hiddenAt: 1_800_000_000_000 }],
  invalid: [{ hiddenAt: 'now' }],
};

const subscriptions = {
  name: 'subscriptions',
  record: SUBSCRIPTION,
  idField: 'id',
  valid: [
    { serviceId: undefined, customName: 'é'.repeat(MAX_CUSTOM_NAME_LENGTH) },
    { price: 0, cycle: 'yearly', status: 'paused' },
    { price: 99_999, status: 'cancelled' },
    { price: 999, currency: 'JPY' },
    { price: 999_990, currency: 'KWD' },
  ],
  invalid: [
    { serviceId: undefined },
    { serviceId: 'Net flix' },
    { customName: '  ' },
    { customName: 'a'.repeat(MAX_CUSTOM_NAME_LENGTH + 1) },
    { price: 12.99 },
    { price: -1 },
    { price: 100_000 },
    { price: 1000, currency: 'JPY' },
    { price: 999_991, currency: 'KWD' },
    { currency: 'usd' },
    { cycle: 'weekly' },
    { startDate: '31/01/2027' },
    { nextRenewal: '2027-02-32' },
    { status: 'trial' },
    { remind: 'yes' },
  ],
};

describe.each([entries, hiddenTitles, subscriptions])('$name', (table) => {
  const { name, record, idField, valid, invalid } = table;
  const pathFor = (uid) => `users/${uid}/${name}/${record[idField]}`;
  const path = pathFor('owner');
  const write = (change) => as('owner').set(path, stamped({ ...record, ...change }));

  beforeEach(() => seed({ [path]: null }));

  test('only the owner reads', async () => {
    await write({});
    expect(await whoCan((caller) => caller.get(path))).toEqual(['owner']);
    expect(await whoCan((caller) => caller.list(`users/owner/${name}`))).toEqual(['owner']);
    expect(await whoCan((caller) => caller.query((db) => collectionGroup(db, name)))).toEqual([]);
  });

  test('only the owner writes, and nobody deletes', async () => {
    expect(await as('friend').set(path, stamped(record))).toBe(false);
    expect(await whoCan((caller) => caller.set(path, stamped(record)))).toEqual(['owner']);
    expect(await whoCan((caller) => caller.delete(path))).toEqual([]);
  });

  test.each(['leaving', 'purged'])('a %s account cannot reach its own', async (uid) => {
    expect(await as(uid).set(pathFor(uid), stamped(record, uid))).toBe(false);
    expect(await as(uid).list(`users/${uid}/${name}`)).toBe(false);
  });

  test('the last write wins, and a replay is harmless', async () => {
    expect(await write({ updatedAt: 2000 })).toBe(true);
    expect(await write({ updatedAt: 2000 })).toBe(true);
    expect(await write({ updatedAt: 1999 })).toBe(false);
  });

  test('a stamp may run only a little ahead of the server', async () => {
    expect(await write({ updatedAt: Date.now() + 2 * STAMP_LEEWAY_MS })).toBe(false);
    expect(await write({ updatedAt: Date.now() + STAMP_LEEWAY_MS - 1000 })).toBe(true);
  });

  test('a tombstone holds nothing else', async () => {
    expect(await write({ deleted: true })).toBe(false);
    expect(await as('owner').set(path, stamped({ deleted: false }))).toBe(false);
    expect(await as('owner').set(path, stamped({ deleted: true }))).toBe(true);
  });

  test('the id is well formed, and is the document’s', async () => {
    const misnamed = stamped({ ...record, [idField]: 'no id' });
    expect(await as('owner').set(`users/owner/${name}/no id`, misnamed)).toBe(false);
    expect(await write({ [idField]: 'tt0000001' })).toBe(false);
  });

  test.each(valid)('takes %o', async (change) => {
    expect(await write(change)).toBe(true);
  });

  test.each([
    ...invalid,
    { userId: 'friend' },
    { updatedAt: 1.5 },
    { syncedAt: Timestamp.fromMillis(1) },
    { extra: true },
  ])('refuses %o', async (change) => {
    expect(await write(change)).toBe(false);
  });
});
