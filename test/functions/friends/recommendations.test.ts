import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { seedFriends } from '@/dev/seedFriends';
import { DAY_MS } from '@/domain/policies/calendar';
import { byUid, named, newWorld, outcomeOf } from './world';

test('30 recommendations sent at once deliver exactly 20', async () => {
  const { twoFriends, recommend, rows } = await newWorld();
  const [ann, bob] = await twoFriends();
  const outcomes = await Promise.all(range(30).map(() => outcomeOf(recommend(ann, [bob]))));
  expect(outcomes.sort()).toEqual([
    ...Array(20).fill('done'),
    ...Array(10).fill('too-many-recommendations'),
  ]);
  expect(await rows('recommendations')).toHaveLength(20);
});

test('each recipient counts, over the last 24 hours, and a send past the limit reaches nobody', async () => {
  const { person, recommend, rows, clock, server } = await newWorld();
  const ann = await person();
  const friends = await seedFriends(ann.authId, 6, server);
  await recommend(ann, friends);
  clock.now += DAY_MS / 2;
  await recommend(ann, friends);
  await recommend(ann, friends);

  await expect(recommend(ann, friends)).rejects.toThrow(
    'You can send 20 recommendations a day. You have 2 left.',
  );
  expect(await rows('recommendations')).toHaveLength(18);
  await recommend(ann, friends.slice(0, 2));
  await expect(recommend(ann, [friends[0]])).rejects.toThrow('Try again in 12 hours.');

  clock.now += DAY_MS / 2;
  await recommend(ann, friends);
  expect(await outcomeOf(recommend(ann, [friends[0]]))).toBe('too-many-recommendations');
});

test('a retried send delivers once, costs once, and leaves the answer alone', async () => {
  const { twoFriends, recommend, rows, call } = await newWorld();
  const [ann, bob] = await twoFriends();
  const send = { sendId: crypto.randomUUID() };
  await Promise.all([recommend(ann, [bob, bob], send), recommend(ann, [bob], send)]);
  const [{ id }] = await rows('recommendations');
  await call(bob, 'answer', { id, state: 'dismissed' });
  await recommend(ann, [bob], send);

  expect(await rows('recommendations')).toMatchObject([{ state: 'dismissed' }]);
  expect(await rows(`users/${ann.authId}/serverState`)).toEqual([{ uses: [expect.any(Number)] }]);
});

test('recommendations go only to accepted friends', async () => {
  const { twoFriends, person, recommend, rows, call } = await newWorld();
  const [ann, friend] = await twoFriends();
  const [stranger, pending, declining] = await Promise.all([person(), person(), person()]);
  await call(ann, 'request', named(pending));
  await call(ann, 'request', named(declining));
  await call(declining, 'decline', byUid(ann));
  for (const other of [ann, stranger, pending, declining]) {
    expect(await outcomeOf(recommend(ann, [friend, other]))).toBe('not-friends');
  }
  await call(friend, 'unfriend', byUid(ann));
  expect(await outcomeOf(recommend(ann, [friend]))).toBe('not-friends');
  expect(await rows('recommendations')).toEqual([]);
});

test('a note holds 200 characters, and the title must exist', async () => {
  const { twoFriends, recommend, rows } = await newWorld();
  const [ann, bob] = await twoFriends();
  expect(() => recommend(ann, [bob], { note: 'é'.repeat(201) })).toThrow('at most 200');
  expect(await outcomeOf(recommend(ann, [bob], { imdbId: 'tt9999999' }))).toBe('unknown-title');
  await recommend(ann, [bob], { note: ` ${'é'.repeat(200)}\n` });
  expect(await rows('recommendations')).toMatchObject([{ note: 'é'.repeat(200), state: 'unread' }]);
});
