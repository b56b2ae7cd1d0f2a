import type { Friendship } from '@/domain/entities/friendship';
import type { UserProfile } from '@/domain/entities/profile';
import { afterSpending, type Allowance } from '@/domain/policies/friends/allowances';
import { isHiddenFrom } from '@/domain/policies/friends/friendshipChanges';
import type { Server } from '../shared/server';
import { usernameRef } from '../signUp/usernames';
import { allowanceRef, friendshipRef, liveProfile, profileRef } from './records';

function spend({ db, now }: Server, uid: string, allowance: Allowance): Promise<void> {
  const ref = allowanceRef(db, uid, allowance);
  return db.runTransaction(async (transaction) => {
    const uses = (await transaction.get(ref)).get('uses') ?? [];
    transaction.set(ref, { uses: afterSpending(allowance, uses, 1, now()) });
  });
}

async function lookUp(
  { db }: Server,
  me: string,
  username: string,
): Promise<UserProfile | undefined> {
  const uid: string | undefined = (await usernameRef(db, username).get()).get('uid');
  if (!uid) return undefined;
  const [profile, friendship] = await db.getAll(profileRef(db, uid), friendshipRef(db, me, uid));
  const isHidden = isHiddenFrom(me, friendship?.data() as Friendship | undefined);
  return isHidden ? undefined : liveProfile(profile);
}

/**
 * The only way from a username to a person, so someone who blocked the caller is missing from
 * every action alike. A miss is paid for too, or guessing names would be free.
 */
export async function findPerson(
  server: Server,
  me: string,
  username: string,
  allowance: Allowance,
): Promise<UserProfile | undefined> {
  const [person] = await Promise.all([lookUp(server, me, username), spend(server, me, allowance)]);
  return person;
}
