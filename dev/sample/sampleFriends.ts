import { libraryEntrySchema, type LibraryEntry } from '@/domain/entities/libraryEntry';
import type { UserProfile } from '@/domain/entities/profile';
import { afterRequest } from '@/domain/policies/friends/friendshipChanges';
import { changeFriendship } from '@/functions/src/friends/changeFriendship';
import { sendRecommendation } from '@/functions/src/friends/recommendations';
import { profileRef } from '@/functions/src/friends/records';
import type { Server } from '@/functions/src/shared/server';
import { seedFriendship, seedPerson, seedShelf } from '../seedFriends';
import { emulatedServer } from '../seedRecords';
import type { SampleAccounts } from './sampleAccounts';
import { createSampleLibrary } from './sampleLibrary';

const HOUR_MS = 3_600_000;

const WHIPLASH = 'tt2582802';
const HEAT = 'tt0113277';
const SHOGUN = 'tt2788316';
const SLOW_HORSES = 'tt5875444';
const PADDINGTON_2 = 'tt4468740';
const ARRIVAL = 'tt2543164';

function hoursAgo(hours: number): Server {
  return { ...emulatedServer(), now: () => Date.now() - hours * HOUR_MS };
}

async function publishStoredLibrary(uid: string): Promise<void> {
  const { docs } = await emulatedServer().db.collection(`users/${uid}/libraryEntries`).get();
  await seedShelf(
    uid,
    docs.flatMap((stored) => libraryEntrySchema.safeParse(stored.data()).data ?? []),
  );
}

async function person(
  displayName: string,
  username: string,
  latest?: LibraryEntry,
): Promise<string> {
  const { authId } = await seedPerson({ displayName, username });
  const profile = { username, libraryShare: 0.35, ownedServiceIds: ['netflix', 'hbo-max'] };
  const earlier = createSampleLibrary(profile, Date.now()).filter(
    ({ imdbId }) => imdbId !== latest?.imdbId,
  );
  await seedShelf(authId, latest ? [latest, ...earlier] : earlier);
  return authId;
}

function watching(imdbId: string, episode: number, hours: number): LibraryEntry {
  return { imdbId, status: 'watching', season: 1, episode, addedAt: hoursAgo(hours).now() };
}

async function recommend(
  hours: number,
  fromId: string,
  toId: string,
  imdbId: string,
  note: string,
): Promise<void> {
  const server = hoursAgo(hours);
  const sender = (await profileRef(server.db, fromId).get()).data() as UserProfile;
  await sendRecommendation(server, sender, {
    sendId: crypto.randomUUID(),
    imdbId,
    toIds: [toId],
    note,
  });
}

/** Makes the ready-made accounts friends, with a few other people around them. */
export async function giveSampleFriends(accounts: SampleAccounts): Promise<void> {
  const [sam, maya, theo] = [accounts.casual.uid, accounts.fan.uid, accounts.premium.uid];
  const [priya, jonas, lena, omar] = await Promise.all([
    person('Priya Nair', 'priya_n', watching(SHOGUN, 6, 3)),
    person('Jonas Lind', 'jlind', watching(SLOW_HORSES, 1, 27)),
    person('Lena Ruiz', 'lenareels'),
    person('Omar Khalil', 'omar_k'),
    ...[sam, maya, theo].map(publishStoredLibrary),
  ]);
  await Promise.all([
    ...[maya, theo, priya, jonas].map((friend) => seedFriendship(sam, friend)),
    ...[theo, priya].map((friend) => seedFriendship(maya, friend)),
    seedFriendship(theo, jonas),
    changeFriendship(hoursAgo(5), lena, sam, afterRequest),
    changeFriendship(hoursAgo(75), sam, omar, afterRequest),
  ]);
  await Promise.all([
    recommend(2, maya, sam, WHIPLASH, 'The last ten minutes. I forgot to breathe.'),
    recommend(26, theo, sam, HEAT, 'Watch it for the diner scene alone.'),
    recommend(6, sam, maya, PADDINGTON_2, 'Yes, the bear. Trust me on this one.'),
    recommend(49, jonas, theo, ARRIVAL, 'Go in knowing nothing.'),
  ]);
}
