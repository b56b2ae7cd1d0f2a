import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { leaveReminders } from '@/functions/src/reminders/leaveReminders';
import { connectServer } from '@/functions/src/shared/server';

async function viewerWithPlan(profile = {}, plan = {}) {
  const server = connectServer(`demo-${crypto.randomUUID()}`);
  const user = server.db.doc('users/ana');
  const planRef = user.collection('subscriptions').doc('hulu');
  await user.set({ timeZone: 'Pacific/Auckland', notifyRenewals: true, ...profile });
  const { writeTime } = await planRef.set({
    cycle: 'monthly',
    startDate: '2026-11-10',
    status: 'active',
    remind: true,
    syncedAt: FieldValue.serverTimestamp(),
    ...plan,
  });

  async function runAt(time) {
    await leaveReminders({ ...server, now: () => Date.parse(time) });
    // As after a real hour: the plan no longer counts as recently changed.
    await server.db.doc('jobs/reminders').set({ reviewedUntil: writeTime.toMillis() + 1 });
    const { docs } = await user.collection('reminders').get();
    return docs.map((reminder) => reminder.data());
  }
  return { user, planRef, writeTime, runAt };
}

test('a renewal on 10 March in Auckland gets one reminder, on 7 March there', async () => {
  const { user, planRef, writeTime, runAt } = await viewerWithPlan();
  const reminder = { subscriptionId: 'hulu', renewsOn: '2027-03-10', dismissed: false };
  expect(await runAt('2027-03-06T23:30+13:00')).toEqual([]);
  expect(await runAt('2027-03-07T00:30+13:00')).toEqual([reminder]);

  await user.collection('reminders').doc('hulu').update({ dismissed: true });
  expect(await runAt('2027-03-09T12:00+13:00')).toEqual([{ ...reminder, dismissed: true }]);
  expect(await runAt('2027-04-07T00:30+12:00')).toEqual([{ ...reminder, renewsOn: '2027-04-10' }]);
  expect((await planRef.get()).updateTime).toEqual(writeTime);
});

test('a plan added two days before its renewal is reminded once, even if it is then edited', async () => {
  const { user, planRef, runAt } = await viewerWithPlan();
  expect(await runAt('2027-03-08T15:00+13:00')).toMatchObject([{ renewsOn: '2027-03-10' }]);
  await user.collection('reminders').doc('hulu').update({ dismissed: true });
  await planRef.update({ price: 1, syncedAt: FieldValue.serverTimestamp() });
  expect(await runAt('2027-03-08T16:00+13:00')).toMatchObject([{ dismissed: true }]);
});

test.each([
  ['a paused plan', {}, { status: 'paused' }],
  ['a cancelled plan', {}, { status: 'cancelled' }],
  ['a viewer who turned reminders off', { notifyRenewals: false }, {}],
  ['an account being deleted', { deletionRequestedAt: 1 }, {}],
])('leaves nothing for %s', async (_, profile, plan) => {
  const { runAt } = await viewerWithPlan(profile, plan);
  expect(await runAt('2027-03-08T15:00+13:00')).toEqual([]);
});
