import { PURCHASES_UNAVAILABLE } from '@/domain/calls/accountCalls';
import { Refusal } from '@/domain/calls/Refusal';
import type { Instant } from '@/domain/entities/primitives';
import type { Server } from '../shared/server';

/** Asks the store about a receipt. Resolves to nothing when the store does not stand behind it. */
export type ReceiptChecker = (receipt: string) => Promise<
  | {
      /** The same through every renewal. */
      purchaseId: string;
      paidUntil: Instant;
    }
  | undefined
>;

/** The only way in which an account becomes Premium. */
export async function redeemReceipt(
  { db, now }: Server,
  checkReceipt: ReceiptChecker | undefined,
  uid: string,
  receipt: string,
): Promise<{ premiumUntil: Instant }> {
  if (!checkReceipt) throw new Refusal('purchases-unavailable', PURCHASES_UNAVAILABLE);
  const purchase = await checkReceipt(receipt);
  if (!purchase) throw new Refusal('bad-receipt', 'The store did not confirm this purchase.');
  if (purchase.paidUntil <= now()) throw new Refusal('receipt-expired', 'This purchase has ended.');

  const profileRef = db.doc(`users/${uid}`);
  const receiptRef = db.doc(`receipts/p_${encodeURIComponent(purchase.purchaseId)}`);
  return db.runTransaction(async (transaction) => {
    const [profile, claimed] = await transaction.getAll(profileRef, receiptRef);
    if (claimed?.exists && claimed.get('uid') !== uid) {
      throw new Refusal('receipt-used', 'This purchase belongs to another Houselights account.');
    }
    const premiumUntil = Math.max(purchase.paidUntil, profile?.get('premiumUntil') ?? 0);
    transaction.set(receiptRef, { uid, receipt });
    transaction.update(profileRef, { isPremium: true, premiumUntil });
    return { premiumUntil };
  });
}
