import { deleteField, serverTimestamp, where } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';
import { GENRES } from '@/domain/entities/genre';
import { FAVOURITE_GENRES } from '@/domain/entities/profile';
import { profileOf } from './support/records';
import { rulesProject } from './support/rulesProject';

const { as, seed, whoCan } = rulesProject();
const edit = (change) => ({ updatedAt: Date.now(), syncedAt: serverTimestamp(), ...change });
const update = (change) => as('owner').update('users/owner', edit(change));
const services = (count) => Array.from({ length: count }, (_, index) => `service-${index}`);

beforeEach(() => seed({ 'users/owner': profileOf('owner') }));

test('only the owner reads a profile, and nobody searches them', async () => {
  const named = where('username', '==', 'owner');
  expect(await whoCan((caller) => caller.get('users/owner'))).toEqual(['owner']);
  expect(await whoCan((caller) => caller.list('users', named))).toEqual([]);
});

test('only the owner changes preferences', async () => {
  const moveAbroad = (caller) => caller.update('users/owner', edit({ country: 'GB' }));
  expect(await whoCan(moveAbroad)).toEqual(['owner']);
});

test('no client makes or deletes a profile', async () => {
  expect(await as('purged').set('users/purged', edit(profileOf('purged')))).toBe(false);
  expect(await whoCan((caller) => caller.delete('users/owner'))).toEqual([]);
});

test('an account that is being deleted sees so, and can change nothing', async () => {
  const undo = edit({ deletionRequestedAt: deleteField() });
  expect(await as('leaving').get('users/leaving')).toBe(true);
  expect(await as('leaving').update('users/leaving', edit({ country: 'GB' }))).toBe(false);
  expect(await as('leaving').update('users/leaving', undo)).toBe(false);
});

test.each([
  { isPremium: true },
  { premiumUntil: 9_000_000_000_000 },
  { role: 'operator' },
  { operator: true },
  { username: 'someone_else' },
  { displayName: 'Someone Else' },
  { authId: 'another-uid' },
  { deletionRequestedAt: 1 },
])('no client writes %o', async (change) => {
  const onOwnProfile = (caller, uid) => caller.update(`users/${uid}`, edit(change));
  expect(await whoCan(onOwnProfile)).toEqual([]);
});

test('every genre can be a favourite', async () => {
  const { min, max } = FAVOURITE_GENRES;
  for (let start = 0; start + min <= GENRES.length; start += min) {
    expect(await update({ favouriteGenres: GENRES.slice(start, start + max) })).toBe(true);
  }
});

test.each([
  { ownedServiceIds: [] },
  { ownedServiceIds: services(100) },
  { countryChosen: false, notifyRenewals: false, notifyRecommendations: false },
  { timeZone: 'America/Argentina/Buenos_Aires', updatedAt: undefined },
])('takes %o', async (change) => {
  expect(await update(change)).toBe(true);
});

test.each([
  { favouriteGenres: GENRES.slice(0, FAVOURITE_GENRES.min - 1) },
  { favouriteGenres: GENRES.slice(0, FAVOURITE_GENRES.max + 1) },
  { favouriteGenres: ['Drama', 'Drama', 'War'] },
  { favouriteGenres: ['Drama', 'Polka', 'War'] },
  { favouriteGenres: 'Drama' },
  { ownedServiceIds: services(101) },
  { ownedServiceIds: ['<b>'] },
  { ownedServiceIds: 'netflix' },
  { country: 'USA' },
  { countryChosen: 1 },
  { timeZone: '' },
  { notifyRenewals: 'no' },
  { notifyRecommendations: null },
  { updatedAt: 0 },
])('refuses %o', async (change) => {
  expect(await update(change)).toBe(false);
});
