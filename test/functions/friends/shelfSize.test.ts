import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { firestoreFriends } from '@/data/firestore/firestoreFriends';
import { emulatedServer } from '@/dev/seedRecords';
import { signUp } from '@/dev/testClient';
import { SHELF_LIMIT, watchlistOf } from '@/domain/entities/shelf';
import { shelfRef } from '@/functions/src/friends/records';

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
