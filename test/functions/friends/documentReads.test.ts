import { beforeAll, expect, test } from 'vitest';
import { seedFriends } from '@/dev/seedFriends';
import { countReads } from '@/dev/countReads';
import { byUid, HEAT, named, newWorld } from './world';

let fixture, viewer, friends, stranger;

beforeAll(async () => {
  fixture = await newWorld();
  [viewer, stranger] = await Promise.all([fixture.person(), fixture.person()]);
  friends = await seedFriends(viewer.authId, 10, fixture.server);
});

const getFriendIds = (count) => friends.slice(0, count).map(({ authId }) => authId);

// The endpoint's check of the caller's profile adds one read to each count.
test.each([
  ['find', 4, () => named(stranger)],
  ['request', 7, () => named(stranger)],
  ['getLists', 3, () => byUid(friends[0])],
  ['countOverlap', 4, () => ({ friendIds: getFriendIds(2), imdbIds: [HEAT] })],
  ['recommend', 8, () => ({ sendId: crypto.randomUUID(), imdbId: HEAT, toIds: getFriendIds(2) })],
])('%s reads %i documents, none for uninvolved friends', async (action, expected, createInput) => {
  const { reads } = await countReads(() => fixture.call(viewer, action, createInput()));
  expect(reads).toBe(expected);
});
