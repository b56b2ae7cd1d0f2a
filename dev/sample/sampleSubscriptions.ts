import type { Subscription } from '@/domain/entities/subscription';
import { shiftDay, utcDay } from '@/domain/policies/calendar';
import { nextRenewal } from '@/domain/policies/subscriptions/renewal';
import { seedRecords } from '../seedRecords';
import type { SampleAccounts } from './sampleAccounts';

function plan(
  serviceId: string,
  price: number,
  renewsInDays: number,
  extra?: Partial<Subscription>,
): Subscription {
  const today = utcDay(Date.now());
  const billed = {
    cycle: 'monthly' as const,
    startDate: shiftDay(today, renewsInDays - 365),
    ...extra,
  };
  return {
    id: serviceId,
    serviceId,
    price,
    currency: 'USD',
    status: 'active',
    remind: true,
    nextRenewal: nextRenewal(billed, today),
    ...billed,
  };
}

export async function giveSampleSubscriptions({
  casual,
  fan,
  premium,
}: SampleAccounts): Promise<void> {
  const give = (uid: string, plans: Subscription[]): Promise<void> =>
    seedRecords(uid, 'subscriptions', plans, ({ id }) => id);
  await give(casual.uid, [
    plan('netflix', 1799, 8),
    plan('prime-video', 13900, 70, { cycle: 'yearly' }),
    plan('crunchyroll', 799, 3),
  ]);
  await give(fan.uid, [
    plan('netflix', 1799, 8),
    plan('hbo-max', 1849, 17),
    plan('prime-video', 13900, 70, { cycle: 'yearly' }),
    plan('mubi', 1199, 26, { currency: 'GBP' }),
    plan('criterion', 1099, 12),
    plan('hulu', 1199, 20, { status: 'paused' }),
  ]);
  await give(premium.uid, [
    plan('disney-plus', 1599, 5),
    plan('apple-tv', 1299, 14),
    plan('hbo-max', 1849, 22),
  ]);
}
