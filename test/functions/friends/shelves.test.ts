import { expect, test } from 'vitest';
import { seedFriends, seedShelf } from '@/dev/seedFriends';
import { hideFromOthers } from '@/functions/src/friends/forgetViewer';
import { shelfRef } from '@/functions/src/friends/records';
import { copyRecentToFriends, shelfTrigger } from '@/functions/src/friends/shelves';
import { byUid, HEAT, named, newWorld } from './world';

const ALIEN = 'tt0078748';
const watching = (imdbId) => [{ imdbId, status: 'watching', addedAt: 1 }];

test('an old event that arrives last still leaves the newest shelf in the feed', async () => {
  const { twoFriends, server, contactsOf } = await newWorld();
  const [ann, bob] = await twoFriends();
  await seedShelf(ann.authId, watching(ALIEN), server);
  const older = await shelfRef(server.db, ann.authId).get();
  await seedShelf(ann.authId, watching(HEAT), server);

  await shelfTrigger(server).run({ params: { uid: ann.authId }, data: { after: older } });
  expect(await contactsOf(bob)).toMatchObject([{ recent: { watching: [{ imdbId: HEAT }] } }]);
});

test('someone who stops being a friend while the copy is under way gets nothing', async () => {
  const { person, server, call, contactsOf } = await newWorld();
  const ann = await person();
  const [loyal, asking, deleted] = await seedFriends(ann.authId, 3, server);
  await seedShelf(ann.authId, watching(HEAT), server);

  const interrupted = Object.create(server.db);
  interrupted.runTransaction = async (work) => {
    await call(ann, 'unfriend', byUid(asking));
    await call(asking, 'request', named(ann));
    await hideFromOthers(server, deleted.authId);
    return server.db.runTransaction(work);
  };
  await copyRecentToFriends({ ...server, db: interrupted }, ann.authId);

  expect(JSON.stringify(await contactsOf(loyal))).toContain(HEAT);
  expect(JSON.stringify(await contactsOf(asking))).not.toContain(HEAT);
  expect(await contactsOf(deleted)).toEqual([]);
});

test('a shelf cannot carry anything but titles into a feed', async () => {
  const { twoFriends, server, contactsOf } = await newWorld();
  const [ann, bob] = await twoFriends();
  for (const item of [
    { imdbId: 'read this', at: 1 },
    { imdbId: HEAT, at: 1, note: 'read this' },
  ]) {
    await shelfRef(server.db, ann.authId).set({
      version: 1,
      watching: [item],
      watchlist: '',
      lastSaved: [],
    });
    await copyRecentToFriends(server, ann.authId);
    expect(JSON.stringify(await contactsOf(bob))).not.toContain('read this');
  }
});

test('titles in common are counted for friends, and for nobody else', async () => {
  const { twoFriends, person, server, call } = await newWorld();
  const [ann, bob] = await twoFriends();
  const pending = await person();
  await call(ann, 'request', named(pending));
  const library = [
    ...watching(HEAT),
    { imdbId: ALIEN, status: 'watchlist', addedAt: 1 },
    { imdbId: 'tt0000001', status: 'watched', addedAt: 1 },
  ];
  for (const { authId } of [bob, pending]) await seedShelf(authId, library, server);
  expect(
    await call(ann, 'countOverlap', {
      friendIds: [bob.authId, pending.authId],
      imdbIds: [HEAT, ALIEN, 'tt0000001'],
    }),
  ).toEqual({
    [bob.authId]: { watchlist: 1, watching: 1 },
  });
});
