import { range } from 'es-toolkit';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { UserProfile } from '@/domain/entities/profile';
import { afterAccept, afterRequest } from '@/domain/policies/friends/friendshipChanges';
import { projectShelf } from '@/domain/policies/friends/projectShelf';
import { changeFriendship } from '@/functions/src/friends/changeFriendship';
import { profileRef, shelfRef } from '@/functions/src/friends/records';
import type { Server } from '@/functions/src/shared/server';
import { usernameRef } from '@/functions/src/signUp/usernames';
import { emulatedServer } from './seedRecords';
import { newUsername, USUAL_PREFERENCES } from './testClient';

/** Someone whom others can find and befriend, but who never signs in. Far quicker than signUp. */
export async function seedPerson(
  facts: Partial<UserProfile> = {},
  { db, now }: Server = emulatedServer(),
): Promise<UserProfile> {
  const profile: UserProfile = {
    ...USUAL_PREFERENCES,
    authId: crypto.randomUUID(),
    username: newUsername(),
    displayName: 'Robin Hale',
    isPremium: false,
    createdAt: now(),
    updatedAt: now(),
    ...facts,
  };
  await db
    .batch()
    .set(profileRef(db, profile.authId), profile)
    .set(usernameRef(db, profile.username), { uid: profile.authId })
    .commit();
  return profile;
}

/** Publishes a shelf, as its owner's app would on opening. */
export async function seedShelf(
  uid: string,
  entries: readonly LibraryEntry[],
  { db, now }: Server = emulatedServer(),
): Promise<void> {
  await shelfRef(db, uid).set(projectShelf(entries, undefined, now()));
}

/** A request and its acceptance, without spending anyone's allowance. */
export async function seedFriendship(
  requester: string,
  addressee: string,
  server: Server = emulatedServer(),
): Promise<void> {
  await changeFriendship(server, requester, addressee, (current, move) =>
    afterAccept(afterRequest(current, move), { ...move, me: addressee, them: requester }),
  );
}

export async function seedFriends(
  uid: string,
  count: number,
  server: Server = emulatedServer(),
): Promise<UserProfile[]> {
  return Promise.all(
    range(count).map(async (index) => {
      const friend = await seedPerson({ displayName: `Friend ${index + 1}` }, server);
      await seedFriendship(uid, friend.authId, server);
      return friend;
    }),
  );
}
