import { expect, test } from 'vitest';
import { readSocialData } from '@/functions/src/history/readSocialData';
import { HEAT, newWorld } from './friends/world';

async function createFriendsWithRecommendation() {
  const world = await newWorld();
  const [sender, recipient] = await world.twoFriends();
  await world.recommend(sender, [recipient], { note: 'The diner scene' });
  const exportFor = ({ authId }) => readSocialData(world.server.db, authId);
  const recommendation = {
    imdbId: HEAT,
    titleName: 'Heat',
    note: 'The diner scene',
    createdAt: world.clock.now,
  };
  return { ...world, sender, recipient, recommendation, exportFor };
}

test('a sender’s export has neither the friend’s viewing nor their answer', async () => {
  const { sender, recipient, recommendation, exportFor } = await createFriendsWithRecommendation();
  expect(await exportFor(sender)).toEqual({
    contacts: [{ username: recipient.username, state: 'friend', since: expect.any(Number) }],
    sentRecommendations: [{ ...recommendation, username: recipient.username }],
    receivedRecommendations: [],
    filedReports: [],
  });
});

test('a recipient’s export has the recommendation with its state', async () => {
  const { sender, recipient, recommendation, exportFor } = await createFriendsWithRecommendation();
  expect((await exportFor(recipient)).receivedRecommendations).toEqual([
    { ...recommendation, username: sender.username, state: 'unread' },
  ]);
});

test('a report and a block appear only in the export of the viewer who made them', async () => {
  const { sender, recipient, call, exportFor } = await createFriendsWithRecommendation();
  await call(recipient, 'report', { username: sender.username, reason: 'spam' });
  await call(recipient, 'block', { username: sender.username });
  expect(await exportFor(sender)).toMatchObject({ contacts: [], filedReports: [] });
  expect(await exportFor(recipient)).toMatchObject({
    contacts: [{ state: 'blocked' }],
    filedReports: [{ username: sender.username, reason: 'spam' }],
  });
});
