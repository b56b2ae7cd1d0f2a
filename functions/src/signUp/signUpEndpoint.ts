import { FieldValue } from 'firebase-admin/firestore';
import type { CheckedRequestOf } from '@/domain/calls/call';
import { Refusal } from '@/domain/calls/Refusal';
import { signUpCalls, USERNAME_TAKEN } from '@/domain/calls/signUpCalls';
import { accountSchema, type Account } from '@/domain/entities/profile';
import { anyAccount, type Newcomer } from '../shared/access';
import { serve, type Endpoint } from '../shared/serve';
import type { Server } from '../shared/server';
import { usernameRef } from './usernames';

const MAX_DISPLAY_NAME_LENGTH = 80;

async function createProfile(
  { db, auth, now }: Server,
  { username, preferences }: CheckedRequestOf<typeof signUpCalls.createProfile>,
  { uid }: Newcomer,
): Promise<Account> {
  // A purged user has no profile either, and their token may outlive them.
  const [identity] = (await auth.getUsers([{ uid }])).users;
  if (!identity) throw new Refusal('account-deleted', 'This account was deleted.');

  const profileRef = db.collection('users').doc(uid);
  const nameRef = usernameRef(db, username);
  return db.runTransaction(async (transaction) => {
    const [existing, reserved] = await transaction.getAll(profileRef, nameRef);
    if (existing?.exists) return accountSchema.parse(existing.data());
    if (reserved?.exists) throw new Refusal('username-taken', USERNAME_TAKEN);

    const account: Account = {
      authId: uid,
      username,
      displayName: identity.displayName?.slice(0, MAX_DISPLAY_NAME_LENGTH) || username,
      avatarUrl: identity.photoURL,
      isPremium: false,
      createdAt: now(),
    };
    transaction.create(nameRef, { uid });
    transaction.create(profileRef, {
      ...account,
      ...preferences,
      updatedAt: account.createdAt,
      syncedAt: FieldValue.serverTimestamp(),
    });
    return account;
  });
}

export function signUpEndpoint(server: Server): Endpoint {
  return serve(server, {
    calls: signUpCalls,
    access: anyAccount,
    handlers: {
      async checkUsername({ username }, { profile }) {
        // Otherwise a viewer who cannot find someone could learn here that they are blocked.
        if (profile) throw new Refusal('signed-up', 'You already have a username.');
        return { available: !(await usernameRef(server.db, username).get()).exists };
      },
      createProfile: (request, caller) => createProfile(server, request, caller),
    },
  });
}
