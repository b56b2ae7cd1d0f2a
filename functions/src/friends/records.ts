import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { friendshipId } from '@/domain/entities/friendship';
import type { UserProfile } from '@/domain/entities/profile';
import type { Allowance } from '@/domain/policies/friends/allowances';
import { writeAll } from '../shared/writeAll';

export const profileRef = (db: Firestore, uid: string): DocumentReference => db.doc(`users/${uid}`);

export const shelfRef = (db: Firestore, uid: string): DocumentReference =>
  db.doc(`users/${uid}/shared/shelf`);

export const friendshipRef = (db: Firestore, one: string, other: string): DocumentReference =>
  db.doc(`friendships/${friendshipId(one, other)}`);

export const contactRef = (db: Firestore, owner: string, other: string): DocumentReference =>
  db.doc(`users/${owner}/contacts/${other}`);

/** Holds `{ uses }`, the times at which the allowance was spent. */
export const allowanceRef = (db: Firestore, uid: string, allowance: Allowance): DocumentReference =>
  db.doc(`users/${uid}/serverState/allowance-${allowance}`);

export const friendsOf = (db: Firestore, uid: string): Query =>
  db.collection(`users/${uid}/contacts`).where('state', '==', 'friend');

/** The collections whose documents have a `fromId`, a `toId` and possibly a `note`. */
export const NOTE_COLLECTIONS = ['recommendations', 'archivedNotes'] as const;

export function querySent(
  db: Firestore,
  collection: (typeof NOTE_COLLECTIONS)[number],
  fromId: string,
  toId: string,
): Query {
  return db.collection(collection).where('fromId', '==', fromId).where('toId', '==', toId);
}

export async function friendIdsOf(db: Firestore, uid: string): Promise<string[]> {
  return (await friendsOf(db, uid).select().get()).docs.map((contact) => contact.id);
}

/** Undefined for an account that is gone or being deleted. */
export function liveProfile(stored: DocumentSnapshot | undefined): UserProfile | undefined {
  const profile = stored?.data() as UserProfile | undefined;
  return profile?.deletionRequestedAt === undefined ? profile : undefined;
}

export async function deleteMatches(db: Firestore, ...queries: Query[]): Promise<void> {
  const results = await Promise.all(queries.map((query) => query.select().get()));
  const matches = results.flatMap((result) => result.docs);
  await writeAll(db, matches, (batch, match) => batch.delete(match.ref));
}
