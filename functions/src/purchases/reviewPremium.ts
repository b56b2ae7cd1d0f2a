import type { DocumentReference } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/calls/Refusal';
import { forEachFound } from '../shared/forEachFound';
import type { Server } from '../shared/server';
import { redeemReceipt, type ReceiptChecker } from './redeemReceipt';

/** Stores renew shortly before a period ends. Asking ahead leaves the viewer no gap. */
const ASK_AHEAD_MS = 2 * 60 * 60 * 1000;

async function renewOrEnd(
  server: Server,
  checkReceipt: ReceiptChecker | undefined,
  profileRef: DocumentReference,
): Promise<void> {
  const { db, now } = server;
  const { docs } = await db.collection('receipts').where('uid', '==', profileRef.id).get();
  for (const stored of docs) {
    await redeemReceipt(server, checkReceipt, profileRef.id, stored.get('receipt')).catch(
      (error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      },
    );
  }
  await db.runTransaction(async (transaction) => {
    const profile = await transaction.get(profileRef);
    if (profile.get('premiumUntil') <= now()) transaction.update(profileRef, { isPremium: false });
  });
}

/** Extends the Premium that the store has renewed, and ends the rest when its period does. */
export function reviewPremium(server: Server, checkReceipt?: ReceiptChecker): Promise<void> {
  const ending = server.db
    .collection('users')
    .where('isPremium', '==', true)
    .where('premiumUntil', '<=', server.now() + ASK_AHEAD_MS)
    .orderBy('premiumUntil');
  return forEachFound(ending, 20, ({ ref }) => renewOrEnd(server, checkReceipt, ref));
}
