import { expect, test } from 'vitest';
import { seedFriends, seedFriendship, seedShelf } from '@/dev/seedFriends';
import { friendCalls } from '@/domain/calls/friendCalls';
import { hideFromOthers, purgeSocialRows } from '@/functions/src/friends/forgetViewer';
import { profileRef } from '@/functions/src/friends/records';
import { byUid, HEAT, named, newWorld, outcomeOf } from './world';

async function requestDeletion(server, { authId }) {
  await profileRef(server.db, authId).update({ deletionRequestedAt: server.now() });
  await hideFromOthers(server, authId);
}

async function everyDocument(parent) {
  const found = [];
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      found.push({ path: ref.path, data: (await ref.get()).data() }, ...(await everyDocument(ref)));
    }
  }
  return found;
}

test('to a blocked person, every call answers just as it does for a deleted account', async () => {
  const { person, server, call, recommend, rows, contactsOf } = await newWorld();
  const pest = await person();
  const [blocker, leaver] = await seedFriends(pest.authId, 2, server);
  const sendId = crypto.randomUUID();
  for (const friend of [blocker, leaver]) await recommend(friend, [pest], { sendId });
  await recommend(pest, [blocker]);
  await call(blocker, 'block', named(pest));
  await requestDeletion(server, leaver);

  async function answersAbout({ username, authId: uid }) {
    const id = `${uid}_${sendId}_${pest.authId}`;
    const input = {
      username,
      uid,
      id,
      sendId,
      toIds: [uid],
      friendIds: [uid],
      imdbId: HEAT,
      imdbIds: [HEAT],
      reason: 'spam',
      state: 'added',
    };
    const answers = {};
    for (const action of Object.keys(friendCalls)) {
      answers[action] = await call(pest, action, input).catch(
        (error) => `${error.reason}: ${error.message}`,
      );
    }
    return answers;
  }

  const aboutBlocker = await answersAbout(blocker);
  expect(aboutBlocker).toEqual(await answersAbout(leaver));
  expect(aboutBlocker).toEqual(await answersAbout({ username: 'never_was', authId: 'neverWas' }));
  expect(aboutBlocker).toMatchObject({
    find: null,
    request: expect.stringContaining('unknown-person'),
    recommend: expect.stringContaining('not-friends'),
  });
  expect([await contactsOf(pest), await rows('recommendations')]).toEqual([[], []]);
  expect(await contactsOf(blocker)).toMatchObject([{ username: pest.username, state: 'blocked' }]);
});

test('unblocking makes two people strangers, not friends', async () => {
  const { twoFriends, call, contactsOf } = await newWorld();
  const [ann, bob] = await twoFriends();
  await call(ann, 'block', named(bob));
  expect(await outcomeOf(call(ann, 'request', named(bob)))).toBe('blocked-by-you');
  await call(ann, 'unblock', byUid(bob));
  expect([await contactsOf(ann), await contactsOf(bob)]).toEqual([[], []]);
  expect(await call(bob, 'find', named(ann))).toEqual(named(ann));
});

test('a report filed after a block still quotes the notes', async () => {
  const { twoFriends, call, recommend, rows } = await newWorld();
  const [recipient, sender] = await twoFriends();
  await recommend(sender, [recipient], { note: 'Something nasty' });
  await recommend(recipient, [sender], { note: 'Please stop' });
  await call(recipient, 'block', named(sender));
  await call(recipient, 'report', { ...named(sender), reason: 'harassment' });
  expect(await rows('reports')).toMatchObject([
    { reportedId: sender.authId, notes: ['Something nasty'] },
  ]);
});

test('a sender cannot erase their notes from a report by blocking and unblocking', async () => {
  const { twoFriends, call, recommend, rows } = await newWorld();
  const [recipient, sender] = await twoFriends();
  await recommend(sender, [recipient], { note: 'Something nasty' });
  await call(sender, 'block', named(recipient));
  await call(sender, 'unblock', byUid(recipient));
  await call(recipient, 'report', { ...named(sender), reason: 'harassment' });
  expect(await rows('reports')).toMatchObject([{ notes: ['Something nasty'] }]);
});

test('a deleted viewer is hidden at once, and after the purge no social record names them', async () => {
  const { person, server, call, recommend, rows, contactsOf } = await newWorld();
  const leaver = await person({ username: 'leaver' });
  const [friend] = await seedFriends(leaver.authId, 1, server);
  const [bystander] = await seedFriends(friend.authId, 1, server);
  const others = await Promise.all([person(), person(), person(), person(), person()]);
  const [asked, asking, declining, blocked, blocking] = others;
  await seedShelf(leaver.authId, [{ imdbId: HEAT, status: 'watching', addedAt: 1 }], server);
  await recommend(leaver, [friend]);
  await recommend(friend, [leaver, bystander]);
  await call(leaver, 'request', named(asked));
  await call(asking, 'request', named(leaver));
  await call(leaver, 'request', named(declining));
  await call(declining, 'decline', byUid(leaver));
  for (const [from, about] of [
    [leaver, blocked],
    [blocking, leaver],
  ]) {
    await seedFriendship(from.authId, about.authId, server);
    await recommend(about, [from], { note: 'Archived by the block' });
    await call(from, 'report', { ...named(about), reason: 'spam' });
    await call(from, 'block', named(about));
  }

  await requestDeletion(server, leaver);
  expect((await Promise.all(others.map(contactsOf))).flat()).toEqual([]);
  expect((await rows('recommendations')).map(({ fromId }) => fromId)).not.toContain(leaver.authId);
  expect(await outcomeOf(call(friend, 'request', named(leaver)))).toBe('unknown-person');
  // A call that was already under way when the deletion began.
  expect(await outcomeOf(call(leaver, 'request', named(friend)))).toBe('unknown-person');

  await purgeSocialRows(server, leaver.authId);
  await purgeSocialRows(server, leaver.authId);
  const naming = (await everyDocument(server.db)).filter((stored) =>
    new RegExp(`leaver|${leaver.authId}`).test(JSON.stringify(stored)),
  );
  expect(naming.map(({ path }) => path).sort()).toEqual([
    'usernames/u_leaver',
    `users/${leaver.authId}`,
  ]);
  expect(await contactsOf(friend)).toMatchObject([{ uid: bystander.authId }]);
  expect(await rows('recommendations')).toMatchObject([{ toId: bystander.authId }]);
});
