import { accountCalls } from '@/domain/calls/accountCalls';
import { Refusal } from '@/domain/calls/Refusal';
import type { Ports } from '@/domain/Ports';
import { accountKey } from '@/domain/repositories/DeviceStorage';
import type { Billing } from '@/domain/services/Billing';
import type { Viewer } from '@/domain/services/Sessions';
import { hasPremium } from './premium';

export interface Checkout extends Pick<Ports, 'backend' | 'storage'> {
  billing: Billing;
  viewer: Viewer;
}

/** Stands from before the store is asked until our server has answered. */
const unfinishedKey = ({ viewer }: Checkout): string =>
  accountKey(viewer.uid, 'unfinishedPurchase');

const storeSaysNo = (message: string) => (): never => {
  throw new Refusal('store-refused', message);
};

/** Succeeds if any receipt does. Keeps the purchase unfinished if the server could not be reached. */
async function redeem(checkout: Checkout, receipts: string[]): Promise<void> {
  const results = await Promise.allSettled(
    receipts.map((receipt) => checkout.backend.call(accountCalls.redeemReceipt, { receipt })),
  );
  const failures = results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (failures.some((failure) => !(failure instanceof Refusal))) {
    throw new Refusal(
      'unconfirmed',
      'Your purchase is safe, but we couldn’t confirm it yet. It will complete by itself when Houselights next connects.',
    );
  }
  await checkout.storage.multiRemove([unfinishedKey(checkout)]);
  if (failures.length === receipts.length) {
    throw failures[0] ?? new Refusal('nothing-to-restore', 'The store has no purchase to restore.');
  }
}

export async function buyPremium(
  checkout: Checkout,
  offerId: string,
): Promise<'bought' | 'backedOut'> {
  await checkout.storage.setItem(unfinishedKey(checkout), 'true');
  const receipt = await checkout.billing
    .purchase(offerId)
    .catch(storeSaysNo('The store refused the purchase. Check your payment method and try again.'));
  if (!receipt) {
    await checkout.storage.multiRemove([unfinishedKey(checkout)]);
    return 'backedOut';
  }
  await redeem(checkout, [receipt]);
  return 'bought';
}

export async function restorePremium(checkout: Checkout): Promise<'restored'> {
  await redeem(
    checkout,
    await checkout.billing
      .restore()
      .catch(storeSaysNo('The store could not be reached. Try again.')),
  );
  return 'restored';
}

/** Completes a purchase whose check was cut off, or a renewal that the server has not heard of. */
export async function catchUpWithStore(checkout: Checkout): Promise<void> {
  const { viewer, storage, billing } = checkout;
  const account = viewer.account.getState();
  const lapsed = account.premiumUntil !== undefined && !hasPremium(account, viewer.store.now());
  const owed = lapsed || (await storage.getItem(unfinishedKey(checkout))) !== null;
  if (owed && (await billing.isPremium())) await restorePremium(checkout);
}
