import { range } from 'es-toolkit';
import { onSnapshot } from 'firebase/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { firestoreFriends } from '@/data/firestore/firestoreFriends';
import { openCircle } from '@/data/friends/openCircle';
import { seedFriends, seedFriendship } from '@/dev/seedFriends';
import { emulatedServer } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { friendCalls } from '@/domain/calls/friendCalls';
import { SHELF_LIMIT, watchlistOf } from '@/domain/entities/shelf';
import { shelfRef } from '@/functions/src/friends/records';
import { HEAT } from './world';

vi.mock('firebase/firestore', async (original) => {
  const firestore = await original();
  return { ...firestore, onSnapshot: vi.fn(firestore.onSnapshot) };
});

const PATIENTLY = { timeout: 45_000 };

// The emulator refuses a query that needs over 20 rule look-ups, so none can be made for each friend.
test(
  'with 200 friends, Friends and Inbox stay live on three listeners',
  { timeout: 180_000 },
  async () => {
    const [me, friend] = await Promise.all([signUp(), signUp()]);
    await Promise.all([seedFriends(me.uid, 199), seedFriendship(me.uid, friend.uid)]);
    const store = { entries: createStore(() => []), sync: createStore(() => ({})), now: Date.now };
    const circle = openCircle({ uid: me.uid, store }, me.backend, async () => ({
      friendsRemoteFor: (uid) => firestoreFriends(me.db, uid),
    }));
    onTestFinished(circle.start());

    await expect.poll(() => circle.inbox.getState().items, PATIENTLY).toEqual([]);
    expect(onSnapshot).toHaveBeenCalledTimes(2);
    range(3).forEach(() => circle.contacts.subscribe(() => undefined));
    await expect.poll(() => circle.contacts.getState().items?.length, PATIENTLY).toBe(200);

    await friend.backend.call(friendCalls.recommend, {
      sendId: crypto.randomUUID(),
      imdbId: HEAT,
      toIds: [me.uid],
    });
    await firestoreFriends(friend.db, friend.uid).publishShelf(
      [{ imdbId: HEAT, status: 'watching', addedAt: 1 }],
      1,
    );
    await expect
      .poll(() => circle.inbox.getState().items, PATIENTLY)
      .toMatchObject([{ titleName: 'Heat' }]);
    await expect
      .poll(
        () => circle.contacts.getState().items.find(({ uid }) => uid === friend.uid).recent,
        PATIENTLY,
      )
      .toEqual({ watching: [{ imdbId: HEAT, at: 1 }], saved: [] });
    expect(onSnapshot).toHaveBeenCalledTimes(3);
  },
);

test('the largest shelf fits its document', async () => {
  const me = await signUp();
  const entries = range(SHELF_LIMIT.watching + SHELF_LIMIT.watchlist + 2).map((index) => ({
    imdbId: `tt${1_000_000_000 + index}`,
    addedAt: index,
    ...(index <= SHELF_LIMIT.watching
      ? { status: 'watching', season: 1, episode: 1 }
      : { status: 'watchlist' }),
  }));
  await firestoreFriends(me.db, me.uid).publishShelf(entries, 1);
  const stored = (await shelfRef(emulatedServer().db, me.uid).get()).data();
  expect([stored.watching.length, watchlistOf(stored).length]).toEqual([10_000, 20_000]);
});
