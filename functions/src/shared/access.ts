import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { Refusal } from '@/domain/calls/Refusal';
import type { UserProfile } from '@/domain/entities/profile';
import type { Server } from './server';

type Credentials = NonNullable<CallableRequest['auth']>;

/** Admits a signed-in caller, or throws. What it returns reaches the handler as `caller`. */
export type Access<Caller> = (server: Server, credentials: Credentials) => Promise<Caller>;

export interface Newcomer extends Credentials {
  profile: UserProfile | undefined;
}

/** A deleted user's token stays valid for an hour, so the profile has the last word. */
export const anyAccount: Access<Newcomer> = async ({ db }, credentials) => {
  const stored = await db.collection('users').doc(credentials.uid).get();
  const profile = stored.data() as UserProfile | undefined;
  if (profile?.deletionRequestedAt !== undefined) {
    throw new Refusal('account-deleted', 'This account is being deleted.');
  }
  return { ...credentials, profile };
};

export const viewersOnly: Access<UserProfile> = async (server, credentials) => {
  const { profile } = await anyAccount(server, credentials);
  if (!profile) throw new HttpsError('permission-denied', 'Finish signing up first.');
  return profile;
};

export const operatorsOnly: Access<Credentials> = async (_server, credentials) => {
  if (credentials.token.operator !== true) {
    throw new HttpsError('permission-denied', 'This needs the operator role.');
  }
  return credentials;
};
