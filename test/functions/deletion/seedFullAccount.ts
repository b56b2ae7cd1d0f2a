import { FieldValue } from 'firebase-admin/firestore';
import { seedFriendship, seedPerson, seedShelf } from '@/dev/seedFriends';
import { checkDevReceipt, devReceipt } from '@/dev/standIns/devReceipt';
import { friendCalls } from '@/domain/calls/friendCalls';
import { utcDay } from '@/domain/policies/calendar';
import { friendHandlers } from '@/functions/src/friends/friendsEndpoint';
import { copyRecentToFriends } from '@/functions/src/friends/shelves';
import { redeemReceipt } from '@/functions/src/purchases/redeemReceipt';
import { leaveReminders } from '@/functions/src/reminders/leaveReminders';
import { updateTrends } from '@/functions/src/trends/updateTrends';
import { csv, imdbId, importFile, isolatedCatalogue } from '../../support/isolatedCatalogue';

export const TITLE_ID = imdbId(0);

async function seedClientDocuments({ db }, uid) {
  const documents = {
    [`libraryEntries/${TITLE_ID}`]: { imdbId: TITLE_ID, status: 'watching', addedAt: Date.now() },
    [`hiddenTitles/${TITLE_ID}`]: { imdbId: TITLE_ID, hiddenAt: 1 },
    'subscriptions/plan': {
      cycle: 'monthly',
      startDate: utcDay(Date.now()),
      status: 'active',
      remind: true,
    },
    'watchlists/list': { name: 'Sundays' },
    'sync/lists': { ids: ['list'] },
  };
  for (const [path, fields] of Object.entries(documents)) {
    const syncedAt = FieldValue.serverTimestamp();
    await db.doc(`users/${uid}/${path}`).set({ ...fields, userId: uid, syncedAt });
  }
}

async function seedRelationships(server, viewer, friend) {
  const handlers = friendHandlers(server);
  const callAs = (caller, action, input) =>
    handlers[action](friendCalls[action].request.parse(input), caller);
  const sendRecommendation = (sender, { authId }) =>
    callAs(sender, 'recommend', {
      sendId: crypto.randomUUID(),
      imdbId: TITLE_ID,
      toIds: [authId],
      note: 'See it.',
    });
  const exchangeRecommendations = (first, second) =>
    sendRecommendation(first, second).then(() => sendRecommendation(second, first));

  await seedFriendship(viewer.authId, friend.authId, server);
  await seedShelf(viewer.authId, [{ imdbId: TITLE_ID, status: 'watching', addedAt: 1 }], server);
  await copyRecentToFriends(server, viewer.authId);
  await exchangeRecommendations(viewer, friend);

  const blockedFriend = await seedPerson({}, server);
  await seedFriendship(viewer.authId, blockedFriend.authId, server);
  await exchangeRecommendations(viewer, blockedFriend);
  await callAs(viewer, 'block', { username: blockedFriend.username });

  for (const action of ['request', 'block', 'report']) {
    await callAs(viewer, action, {
      username: (await seedPerson({}, server)).username,
      reason: 'spam',
    });
    await callAs(await seedPerson({}, server), action, {
      username: viewer.username,
      reason: 'spam',
    });
  }
}

/** Creates an isolated database in which `viewer` has used every feature. */
export async function seedFullAccount() {
  const server = await isolatedCatalogue(1);
  const offers = csv('imdbId,serviceId,country,kind', `${TITLE_ID},netflix,US,subscription`);
  await importFile(server, 'availability', offers);

  const { uid } = await server.auth.createUser({});
  const viewer = await seedPerson({ authId: uid, displayName: 'Quentin Purgewell' }, server);
  const friend = await seedPerson({}, server);
  await seedClientDocuments(server, uid);
  await seedClientDocuments(server, friend.authId);
  await seedRelationships(server, viewer, friend);
  await redeemReceipt(server, checkDevReceipt, uid, devReceipt('purchase', 30));
  await leaveReminders(server);
  await updateTrends(server);
  return { server, viewer, friend };
}
