import { uniq } from 'es-toolkit';
import type { CheckedRequestOf } from '@/domain/calls/call';
import type { friendCalls } from '@/domain/calls/friendCalls';
import { Refusal } from '@/domain/calls/Refusal';
import { identitySchema } from '@/domain/entities/friendship';
import type { UserProfile } from '@/domain/entities/profile';
import type { Recommendation } from '@/domain/entities/recommendation';
import { afterSpending } from '@/domain/policies/friends/allowances';
import type { Server } from '../shared/server';
import { allowanceRef, friendshipRef, liveProfile, profileRef } from './records';

/** Sends made at the same moment all contend for the sender's allowance. */
const PATIENT = { maxAttempts: 20 };

export async function sendRecommendation(
  { db, now }: Server,
  sender: UserProfile,
  { sendId, imdbId, note, ...request }: CheckedRequestOf<typeof friendCalls.recommend>,
): Promise<null> {
  const titleName: string | undefined = (await db.doc(`titles/${imdbId}`).get()).get('name');
  if (!titleName) throw new Refusal('unknown-title', 'This title is not in the catalogue.');

  const fromId = sender.authId;
  const toIds = uniq(request.toIds);
  const allowance = allowanceRef(db, fromId, 'recommendations');
  const idFor = (toId: string): string => `${fromId}_${sendId}_${toId}`;
  const inboxes = db.collection('recommendations');

  return db.runTransaction(async (transaction) => {
    const [spent, ...stored] = await transaction.getAll(
      allowance,
      ...toIds.flatMap((toId) => [
        inboxes.doc(idFor(toId)),
        friendshipRef(db, fromId, toId),
        profileRef(db, toId),
      ]),
    );
    const unreached = toIds.filter((_, index) => {
      const [delivered, friendship, profile] = stored.slice(index * 3, index * 3 + 3);
      if (friendship?.get('state') !== 'accepted' || !liveProfile(profile)) {
        throw new Refusal('not-friends', 'You can recommend titles only to your friends.');
      }
      return !delivered?.exists;
    });

    const createdAt = now();
    const uses = spent?.get('uses') ?? [];
    transaction.set(allowance, {
      uses: afterSpending('recommendations', uses, unreached.length, createdAt),
    });
    for (const toId of unreached) {
      const id = idFor(toId);
      transaction.create(inboxes.doc(id), {
        id,
        fromId,
        toId,
        from: identitySchema.parse(sender),
        imdbId,
        titleName,
        note: note || undefined,
        state: 'unread',
        createdAt,
      } satisfies Recommendation);
    }
    return null;
  }, PATIENT);
}

export async function answerRecommendation(
  { db }: Server,
  me: string,
  { id, state }: CheckedRequestOf<typeof friendCalls.answer>,
): Promise<null> {
  const ref = db.collection('recommendations').doc(id);
  if ((await ref.get()).get('toId') !== me) {
    throw new Refusal('no-recommendation', 'That recommendation is no longer in your Inbox.');
  }
  await ref.update({ state });
  return null;
}
