import { memoize } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  initializeFirestore,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';
import { beforeAll, expect, test, vi } from 'vitest';
import { firestoreFriends } from '@/data/firestore/firestoreFriends';
import { PROJECT_ID } from '@/dev/emulators';
import { seedFriends } from '@/dev/seedFriends';
import { seedList } from '@/dev/seedLists';
import { emulatedServer, seedEntries, seedRecords } from '@/dev/seedRecords';
import { newLogin, signedOutClient, signUp } from '@/dev/testClient';
import { friendCalls } from '@/domain/calls/friendCalls';
import { reportCalls } from '@/domain/calls/reportCalls';
import { signUpCalls } from '@/domain/calls/signUpCalls';
import { friendshipId } from '@/domain/entities/friendship';
import { connectOperator } from '@/operator/connectOperator';
import { reportsCommand } from '@/operator/reportsCommand';
import { operatorTarget } from '@/operator/target';
import { HEAT, named, outcomeOf } from './world';

const [WATCHING, SAVED, WATCHED] = ['tt0903747', 'tt0816692', 'tt0068646'];
const REMOVED_FROM_LIST = 'tt0078748';
const LIBRARY = [
  {
    imdbId: WATCHING,
    status: 'watching',
    addedAt: 1,
    season: 2,
    episode: 4,
    userRating: 5,
    note: 'A private note',
  },
  { imdbId: SAVED, status: 'watchlist', addedAt: 2 },
  { imdbId: WATCHED, status: 'watched', addedAt: 3, finishedAt: 3, userRating: 2 },
];

// The SDK logs a warning for every expected permission-denied response.
setLogLevel('error');

let me, myOtherFriend;

/** Reads over REST: the emulator's gRPC Listen stream can corrupt its framing under load. */
const getRestDatabase = memoize((client) =>
  initializeFirestore(client.db.app, { host: process.env.FIRESTORE_EMULATOR_HOST, ssl: false }),
);

const call = (client, action, input) => client.backend.call(friendCalls[action], input);
const recommend = (from, toId, more = {}) =>
  call(from, 'recommend', { sendId: crypto.randomUUID(), imdbId: HEAT, toIds: [toId], ...more });

beforeAll(async () => {
  me = await signUp({ login: newLogin('Wilhelmina Private') });
  await seedEntries(me.uid, LIBRARY);
  const listId = await seedList(me.uid, 'Rainy Sundays', [SAVED]);
  await emulatedServer()
    .db.doc(`users/${me.uid}/watchlists/${listId}`)
    .update({ removed: { [REMOVED_FROM_LIST]: 1 } });
  await seedRecords(
    me.uid,
    'subscriptions',
    [{ id: 'plan', customName: 'Secret Cinema' }],
    ({ id }) => id,
  );
  await firestoreFriends(me.db, me.uid).publishShelf(LIBRARY, Date.now());
  [myOtherFriend] = await seedFriends(me.uid, 1);
  await recommend(me, myOtherFriend.authId);
});

async function pending() {
  const other = await signUp();
  await call(other, 'request', named(me));
  return other;
}

async function after(start, action) {
  const other = await start();
  await call(me, action, { uid: other.uid, username: other.username });
  return other;
}

const friend = () => after(pending, 'accept');

/** Tries every place where something of mine is kept, and returns what the rules let through. */
async function getReadableData(client) {
  const db = getRestDatabase(client);
  const one = async (path) => (await getDoc(doc(db, path))).data();
  const all = async (source, ...filters) =>
    (await getDocs(query(source, ...filters))).docs.map((stored) => stored.data());
  const mine = (name) => collection(db, `users/${me.uid}/${name}`);
  const attempts = {
    profile: one(`users/${me.uid}`),
    profiles: all(collection(db, 'users'), where('username', '==', me.username)),
    username: one(`usernames/u_${me.username}`),
    shelf: one(`users/${me.uid}/shared/shelf`),
    lists: all(mine('watchlists'), where('deleted', '==', false)),
    entry: one(`users/${me.uid}/libraryEntries/${WATCHING}`),
    entries: all(mine('libraryEntries'), where('status', '==', 'watching')),
    subscriptions: all(mine('subscriptions')),
    allowances: all(mine('serverState')),
    contacts: all(mine('contacts')),
    contact: one(`users/${me.uid}/contacts/${myOtherFriend.authId}`),
    feeds: all(collectionGroup(db, 'contacts'), where('uid', '==', me.uid)),
    friendship: one(`friendships/${friendshipId(me.uid, myOtherFriend.authId)}`),
    friendships: all(collection(db, 'friendships'), where('memberIds', 'array-contains', me.uid)),
    sent: all(collection(db, 'recommendations'), where('fromId', '==', me.uid)),
    received: all(collection(db, 'recommendations'), where('toId', '==', me.uid)),
    archivedNotes: all(collection(db, 'archivedNotes'), where('fromId', '==', me.uid)),
    reports: all(collection(db, 'reports')),
  };
  const readable = {};
  await Promise.all(
    Object.entries(attempts).map(([name, attempt]) =>
      attempt.then(
        (value) => (readable[name] = value),
        (error) => expect(error.code).toBe('permission-denied'),
      ),
    ),
  );
  return readable;
}

async function getOwnContacts(client) {
  const db = getRestDatabase(client);
  return (await getDocs(collection(db, `users/${client.uid}/contacts`))).docs.map((stored) =>
    stored.data(),
  );
}

test.each([
  ['a stranger', signUp],
  ['someone whose request is pending', pending],
  ['someone whom I have asked', () => after(signUp, 'request')],
  ['someone declined', () => after(pending, 'decline')],
  ['a removed friend', () => after(friend, 'unfriend')],
  ['a blocked friend', () => after(friend, 'block')],
])('%s reads nothing of mine', async (_who, arrange) => {
  const other = await arrange();
  expect(await getReadableData(other)).toStrictEqual({});
  expect(JSON.stringify(await getOwnContacts(other))).not.toMatch(/Wilhelmina|tt\d{7}/);
  expect(await call(other, 'countOverlap', { friendIds: [me.uid], imdbIds: [SAVED] })).toEqual({});
  expect(await outcomeOf(call(other, 'getLists', { uid: me.uid }))).toBe('not-friends');
});

test('a signed-out client reads nothing of mine, and finds nobody', async () => {
  const nobody = signedOutClient();
  expect(await getReadableData(nobody)).toStrictEqual({});
  expect(await outcomeOf(call(nobody, 'find', named(me)))).toBe('functions/unauthenticated');
});

test('a friend reads Watching and watchlists and nothing else, until unfriended', async () => {
  const other = await friend();
  const remote = firestoreFriends(other.db, other.uid);
  expect(await remote.shelfOf(me.uid)).toMatchObject({
    watching: [{ imdbId: WATCHING, season: 2, episode: 4 }],
    watchlist: SAVED,
  });
  const lists = await call(other, 'getLists', { uid: me.uid });
  expect(lists).toMatchObject([{ name: 'Rainy Sundays', imdbIds: [SAVED] }]);

  const readable = await getReadableData(other);
  expect(Object.keys(readable)).toEqual(['shelf']);
  const seen = JSON.stringify([readable, lists, await getOwnContacts(other)]);
  const secrets = [
    'userRating',
    'A private note',
    WATCHED,
    REMOVED_FROM_LIST,
    'Secret Cinema',
    me.user.email,
    myOtherFriend.authId,
    myOtherFriend.username,
  ];
  expect(secrets.filter((secret) => seen.includes(secret))).toEqual([]);

  await call(me, 'unfriend', { uid: other.uid });
  expect(await getReadableData(other)).toStrictEqual({});
});

test('a blocked person can neither read the block nor learn that the name is still taken', async () => {
  const other = await after(friend, 'block');
  const friendship = doc(getRestDatabase(other), `friendships/${friendshipId(me.uid, other.uid)}`);
  expect(await outcomeOf(getDoc(friendship))).toBe('permission-denied');
  const check = (username) =>
    other.backend.call(signUpCalls.checkUsername, { username }).catch((error) => error.message);
  expect(await check(me.username)).toEqual(await check('never_was_a_viewer'));
});

test('nobody can accept their own request', async () => {
  const other = await pending();
  expect(await outcomeOf(call(other, 'accept', { uid: me.uid }))).toBe('no-request');
  expect(await outcomeOf(call(other, 'accept', { uid: other.uid }))).toBe('no-request');
  for (const [path, state] of [
    [`friendships/${friendshipId(me.uid, other.uid)}`, 'accepted'],
    [`users/${other.uid}/contacts/${me.uid}`, 'friend'],
  ]) {
    expect(
      await outcomeOf(setDoc(doc(getRestDatabase(other), path), { state }, { merge: true })),
    ).toBe('permission-denied');
  }
});

test('a friend cannot forge a sender, answer for me, or write to my feed or shelf', async () => {
  const other = await friend();
  await recommend(other, me.uid, {
    fromId: myOtherFriend.authId,
    from: { displayName: 'Someone Else' },
  });
  const inbox = query(
    collection(getRestDatabase(me), 'recommendations'),
    where('toId', '==', me.uid),
  );
  const [received] = (await getDocs(inbox)).docs.map((stored) => stored.data());
  expect(received).toMatchObject({
    fromId: other.uid,
    from: { username: other.username, displayName: other.login.name },
  });

  expect(await outcomeOf(call(other, 'answer', { id: received.id, state: 'added' }))).toBe(
    'no-recommendation',
  );
  for (const [path, data] of [
    ['recommendations/forged', received],
    [`users/${me.uid}/contacts/${other.uid}`, { displayName: 'Someone Else' }],
    [`users/${me.uid}/shared/shelf`, { version: 1, watching: [], watchlist: '', lastSaved: [] }],
  ]) {
    expect(await outcomeOf(setDoc(doc(getRestDatabase(other), path), data, { merge: true }))).toBe(
      'permission-denied',
    );
  }
});

test('the operator lists reports with their notes as plain text, and a viewer cannot', async () => {
  const [reporter, pest] = await Promise.all([signUp(), signUp()]);
  await call(pest, 'request', named(reporter));
  await call(reporter, 'accept', { uid: pest.uid });
  await recommend(pest, reporter.uid, { note: 'Rude\u001b[2J\nwords' });
  await call(reporter, 'report', { ...named(pest), reason: 'harassment' });
  expect(await outcomeOf(pest.backend.call(reportCalls.list, { limit: 1 }))).toBe(
    'functions/permission-denied',
  );

  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  await reportsCommand(() => connectOperator(operatorTarget(PROJECT_ID))).parseAsync([], {
    from: 'user',
  });
  const printed = log.mock.calls.join('\n');
  log.mockRestore();
  expect(printed).toContain(
    [
      'Harassment or threats',
      `  about  @${pest.username} (${pest.uid})`,
      `  from   @${reporter.username} (${reporter.uid})`,
      '  note   Rude [2J words',
    ].join('\n'),
  );
});
