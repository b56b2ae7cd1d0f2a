import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { identitySchema, type Contact, type Friendship } from '@/domain/entities/friendship';
import type { Instant } from '@/domain/entities/primitives';
import type { UserProfile } from '@/domain/entities/profile';
import { readShelf } from '@/domain/entities/shelf';
import {
  stateFor,
  unknownPerson,
  type FriendshipChange,
} from '@/domain/policies/friends/friendshipChanges';
import { recentTitlesOf } from '@/domain/policies/friends/projectShelf';
import type { Server } from '../shared/server';
import { contactRef, friendshipRef, liveProfile, profileRef, shelfRef } from './records';

/** Anyone short of a friend gets the username and nothing else. */
function contactFor(
  person: UserProfile,
  state: Contact['state'],
  since: Instant,
  shelf: DocumentSnapshot | undefined,
): Contact {
  const known = { uid: person.authId, username: person.username, since };
  if (state !== 'friend') return { ...known, state };
  const recent = recentTitlesOf(readShelf(shelf?.data()));
  return { ...known, ...identitySchema.parse(person), state, recent };
}

/** Changes a friendship, and each person's view of it, in one transaction. */
export function changeFriendship(
  { db, now }: Server,
  me: string,
  them: string,
  change: FriendshipChange,
): Promise<null> {
  const ref = friendshipRef(db, me, them);
  return db.runTransaction(async (transaction) => {
    const [stored, ...profiles] = await transaction.getAll(
      ref,
      profileRef(db, me),
      profileRef(db, them),
    );
    const people = profiles.flatMap((profile) => liveProfile(profile) ?? []);
    const areBothLive = people.length === 2;
    const current = areBothLive ? (stored?.data() as Friendship | undefined) : undefined;
    const next = change(current, { me, them, now: now() });
    if (next === current) return null;
    if (!areBothLive) throw unknownPerson();

    const shelves =
      next?.state === 'accepted'
        ? await transaction.getAll(shelfRef(db, me), shelfRef(db, them))
        : [];
    if (next) transaction.set(ref, next);
    else transaction.delete(ref);
    people.forEach((person, index) => {
      const owner = person.authId === me ? them : me;
      const view = contactRef(db, owner, person.authId);
      const state = stateFor(owner, next);
      if (state) transaction.set(view, contactFor(person, state, now(), shelves[index]));
      else transaction.delete(view);
    });
    return null;
  });
}
