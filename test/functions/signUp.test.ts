import { expect, test } from 'vitest';
import { emulatedServer } from '@/dev/seedRecords';
import { newUsername, signIn, signUp, USUAL_PREFERENCES } from '@/dev/testClient';
import { signUpCalls } from '@/domain/calls/signUpCalls';

const claim = (client, username) =>
  client.backend.call(signUpCalls.createProfile, { username, preferences: USUAL_PREFERENCES });

test('of people racing for one username in different cases, exactly one gets it', async () => {
  const username = newUsername();
  const [first, second] = await Promise.all([signIn(), signIn()]);
  const results = await Promise.allSettled([
    claim(first, username),
    claim(second, username.toUpperCase()),
  ]);
  expect(results.map((result) => result.reason?.reason ?? 'created').sort()).toEqual([
    'created',
    'username-taken',
  ]);
});

test('a repeated sign-up returns the first profile and reserves no second name', async () => {
  const viewer = await signUp();
  const another = newUsername();
  expect(await claim(viewer, another)).toMatchObject({
    authId: viewer.uid,
    username: viewer.username,
    isPremium: false,
  });
  expect(
    await (await signIn()).backend.call(signUpCalls.checkUsername, { username: another }),
  ).toEqual({
    available: true,
  });
});

test('a username that would be an illegal document id works', async () => {
  const username = `__${newUsername().slice(-10)}__`;
  expect(await claim(await signIn(), username)).toMatchObject({ username });
});

test('a token that outlives its user cannot make a profile', async () => {
  const client = await signIn();
  await emulatedServer().auth.deleteUser(client.uid);
  await expect(claim(client, newUsername())).rejects.toMatchObject({ reason: 'account-deleted' });
});
