import { expect, test } from 'vitest';
import { checkDevReceipt, devReceipt } from '@/dev/standIns/devReceipt';
import { signUp } from '@/dev/testClient';
import { DAY_MS } from '@/domain/policies/calendar';
import production from '@/functions/src/index';
import { redeemReceipt } from '@/functions/src/purchases/redeemReceipt';
import { reviewPremium } from '@/functions/src/purchases/reviewPremium';
import { connectServer } from '@/functions/src/shared/server';

async function twoViewers() {
  const server = connectServer(`demo-${crypto.randomUUID()}`);
  for (const uid of ['ana', 'ben']) await server.db.doc(`users/${uid}`).set({ isPremium: false });
  return {
    redeem: (uid, receipt) => redeemReceipt(server, checkDevReceipt, uid, receipt),
    isPremium: async (uid) => (await server.db.doc(`users/${uid}`).get()).get('isPremium'),
    reviewAfter: (days, check = checkDevReceipt) =>
      reviewPremium({ ...server, now: () => Date.now() + days * DAY_MS }, check),
  };
}

test('a receipt serves one account, and a replay adds nothing', async () => {
  const { redeem, isPremium } = await twoViewers();
  const receipt = devReceipt('one', 30);
  const granted = await redeem('ana', receipt);
  expect(await redeem('ana', receipt)).toEqual(granted);
  await expect(redeem('ben', receipt)).rejects.toMatchObject({ reason: 'receipt-used' });
  expect([await isPremium('ana'), await isPremium('ben')]).toEqual([true, false]);
});

test('a made-up or ended receipt grants nothing', async () => {
  const { redeem, isPremium } = await twoViewers();
  await expect(redeem('ana', 'paid, honest')).rejects.toMatchObject({ reason: 'bad-receipt' });
  await expect(redeem('ana', devReceipt('old', -1))).rejects.toMatchObject({
    reason: 'receipt-expired',
  });
  expect(await isPremium('ana')).toBe(false);
});

test('Premium ends with its period, unless the store has renewed it', async () => {
  const { redeem, isPremium, reviewAfter } = await twoViewers();
  await redeem('ana', devReceipt('lapses', 30));
  await redeem('ben', devReceipt('renews', 30));
  await reviewAfter(29);
  expect(await isPremium('ana')).toBe(true);

  await reviewAfter(31, (receipt) =>
    checkDevReceipt(receipt.includes('renews') ? devReceipt('renews', 60) : receipt),
  );
  expect([await isPremium('ana'), await isPremium('ben')]).toEqual([false, true]);
});

test('the production server refuses a dev receipt', async () => {
  const { uid } = await signUp();
  const data = { action: 'redeemReceipt', input: { receipt: devReceipt(crypto.randomUUID(), 30) } };
  await expect(production.account.run({ auth: { uid, token: {} }, data })).rejects.toMatchObject({
    details: { reason: 'purchases-unavailable' },
  });
});
