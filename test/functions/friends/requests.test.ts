import { expect, test } from 'vitest';
import { MAX_FRIENDS } from '@/domain/calls/friendCalls';
import { DAY_MS } from '@/domain/policies/calendar';
import { allowanceRef, contactRef } from '@/functions/src/friends/records';
import { writeAll } from '@/functions/src/shared/writeAll';
import { byUid, named, newWorld, outcomeOf } from './world';

test('a name and photo are shown only once a request is accepted', async () => {
  const { person, call, contactsOf, clock } = await newWorld();
  const ann = await person({
    username: 'Ann_A',
    displayName: 'Ann Ash',
    avatarUrl: 'https://example.com/a',
  });
  const bob = await person({ username: 'bob_b', displayName: 'Bob Birch' });

  expect(await call(bob, 'find', { username: ' aNN_a ' })).toEqual({ username: 'Ann_A' });
  expect(await call(bob, 'find', { username: 'ann' })).toBeNull();
  await call(bob, 'request', named(ann));
  expect(await contactsOf(bob)).toEqual([
    { uid: ann.authId, username: 'Ann_A', state: 'outgoing', since: clock.now },
  ]);
  expect(await contactsOf(ann)).toEqual([
    { uid: bob.authId, username: 'bob_b', state: 'incoming', since: clock.now },
  ]);

  await call(ann, 'accept', byUid(bob));
  await call(ann, 'accept', byUid(bob));
  expect(await contactsOf(bob)).toMatchObject([
    { state: 'friend', displayName: 'Ann Ash', avatarUrl: 'https://example.com/a' },
  ]);
  expect(await contactsOf(ann)).toMatchObject([{ state: 'friend', displayName: 'Bob Birch' }]);
});

test('requests to oneself and duplicates are rejected with the reason', async () => {
  const { person, call } = await newWorld();
  const [ann, bob] = await Promise.all([person(), person()]);
  expect(await outcomeOf(call(ann, 'request', named(ann)))).toBe('oneself');
  await call(ann, 'request', named(bob));
  expect(await outcomeOf(call(ann, 'request', named(bob)))).toBe('already-requested');
  expect(await outcomeOf(call(bob, 'request', named(ann)))).toBe('crossed-request');
  await call(bob, 'accept', byUid(ann));
  expect(await outcomeOf(call(ann, 'request', named(bob)))).toBe('already-friends');
});

test('two crossed requests leave one friendship document', async () => {
  const { person, call, rows, contactsOf } = await newWorld();
  const [ann, bob] = await Promise.all([person(), person()]);
  const outcomes = await Promise.all(
    [call(ann, 'request', named(bob)), call(bob, 'request', named(ann))].map(outcomeOf),
  );
  expect(outcomes.sort()).toEqual(['crossed-request', 'done']);
  expect(await rows('friendships')).toMatchObject([{ state: 'pending' }]);
  const views = [...(await contactsOf(ann)), ...(await contactsOf(bob))];
  expect(views.map(({ state }) => state).sort()).toEqual(['incoming', 'outgoing']);
});

test('a withdrawn request is gone for both, and cannot be accepted', async () => {
  const { person, call, rows, contactsOf } = await newWorld();
  const [ann, bob] = await Promise.all([person(), person()]);
  await call(ann, 'request', named(bob));
  await call(ann, 'withdraw', byUid(bob));
  expect(await outcomeOf(call(bob, 'accept', byUid(ann)))).toBe('no-request');
  expect([await rows('friendships'), await contactsOf(ann), await contactsOf(bob)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('a declined request can be re-sent after 7 days, and nothing cuts the wait short', async () => {
  const { person, call, clock } = await newWorld();
  const [ann, bob] = await Promise.all([person(), person()]);
  await call(ann, 'request', named(bob));
  await call(bob, 'decline', byUid(ann));

  await call(ann, 'withdraw', byUid(bob));
  await call(ann, 'unfriend', byUid(bob));
  await call(ann, 'block', named(bob));
  await call(ann, 'unblock', byUid(bob));
  await expect(call(ann, 'request', named(bob))).rejects.toThrow('You can ask again in 7 days.');
  clock.now += 7 * DAY_MS - 1;
  await expect(call(ann, 'request', named(bob))).rejects.toThrow('You can ask again in 1 day.');
  clock.now += 1;
  expect(await outcomeOf(call(ann, 'request', named(bob)))).toBe('done');
});

test('whoever declined can change their mind at once', async () => {
  const { person, call } = await newWorld();
  const [ann, bob] = await Promise.all([person(), person()]);
  await call(ann, 'request', named(bob));
  await call(bob, 'decline', byUid(ann));
  expect(await outcomeOf(call(bob, 'request', named(ann)))).toBe('done');
});

test.each([
  ['find', 'searches', 200, 3_600_000, 'done'],
  ['request', 'requests', 50, DAY_MS, 'unknown-person'],
])('%s is rate limited, and a miss counts', async (action, allowance, limit, periodMs, miss) => {
  const { person, call, clock, server } = await newWorld();
  const [ann, bob] = await Promise.all([person(), person()]);
  await allowanceRef(server.db, ann.authId, allowance).set({
    uses: Array(limit - 1).fill(clock.now),
  });
  expect(await outcomeOf(call(ann, action, { username: 'nobody' }))).toBe(miss);
  expect(await outcomeOf(call(ann, action, named(bob)))).toBe(`too-many-${allowance}`);
  clock.now += periodMs;
  expect(await outcomeOf(call(ann, action, named(bob)))).toBe('done');
});

test('nobody gains a friend past the limit', async () => {
  const {
    person,
    call,
    server: { db },
  } = await newWorld();
  const [ann, bob] = await Promise.all([person(), person()]);
  await writeAll(db, Array(MAX_FRIENDS).keys(), (batch, index) =>
    batch.set(contactRef(db, ann.authId, `friend${index}`), { state: 'friend' }),
  );
  await call(ann, 'request', named(bob));
  expect(await outcomeOf(call(bob, 'accept', byUid(ann)))).toBe('too-many-friends');
});
