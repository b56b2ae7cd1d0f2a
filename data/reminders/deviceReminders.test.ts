import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { deviceReminders } from './deviceReminders';

const PLAN = {
  id: 'a',
  customName: 'Cinema club',
  price: 500,
  currency: 'USD',
  cycle: 'monthly',
  startDate: '2026-09-15',
  status: 'active',
  remind: true,
};

async function signedInDevice(answer = 'granted') {
  const kept = new Map();
  const storage = {
    getItem: async (key) => kept.get(key) ?? null,
    setItem: async (key, value) => kept.set(key, value),
  };
  const pending = new Map();
  const notifier = {
    requestPermission: async () => answer,
    async schedule(date, text) {
      const id = crypto.randomUUID();
      pending.set(id, `${date.toDateString()}: ${text}`);
      return id;
    },
    cancel: async (id) => pending.delete(id),
  };
  const viewer = {
    store: { subscriptions: createStore(() => [PLAN]), now: () => new Date(2027, 0, 7).getTime() },
    preferences: createStore(() => ({ notifyRenewals: true })),
    catalogue: { directory: createStore(() => undefined) },
  };
  const start = () => {
    const session = createStore(() => ({ phase: 'starting' }));
    const reminders = deviceReminders(session, storage, notifier);
    session.setState({ phase: 'ready', viewer }, true);
    return { session, reminders };
  };
  const scheduled = () =>
    new Promise((resolve) => setImmediate(() => resolve([...pending.values()])));
  const app = start();
  await app.reminders.askPermission();
  await scheduled();
  return {
    ...app,
    viewer,
    start,
    scheduled,
    setPlans: (plans) => viewer.store.subscriptions.setState(plans, true),
  };
}

test('schedules three days ahead, moves on an edit, and adds nothing on a restart', async () => {
  const device = await signedInDevice();
  const expected = [
    'Tue Jan 12 2027: Cinema club renews on 15 Jan for $5.00.',
    'Fri Feb 12 2027: Cinema club renews on 15 Feb for $5.00.',
  ];
  expect(await device.scheduled()).toEqual(expected);

  device.setPlans([{ ...PLAN, startDate: '2026-09-20' }]);
  const moved = await device.scheduled();
  expect(moved).toEqual([expect.stringContaining('Jan 17'), expect.stringContaining('Feb 17')]);
  device.start();
  expect(await device.scheduled()).toEqual(moved);
});

test.each([
  ['pause', (device) => device.setPlans([{ ...PLAN, status: 'paused' }])],
  ['delete', (device) => device.setPlans([])],
  [
    'the Settings toggle',
    (device) => device.viewer.preferences.setState({ notifyRenewals: false }),
  ],
  ['sign-out', (device) => device.session.setState({ phase: 'signedOut' }, true)],
])('cancels on %s', async (_, act) => {
  const device = await signedInDevice();
  expect(await device.scheduled()).toHaveLength(2);
  act(device);
  expect(await device.scheduled()).toEqual([]);
});

test('schedules nothing when permission is denied', async () => {
  const device = await signedInDevice('denied');
  expect(device.reminders.permission.getState()).toBe('denied');
  expect(await device.scheduled()).toEqual([]);
});

test('says so when there is no Notifier', () => {
  expect(
    deviceReminders(
      createStore(() => ({})),
      {},
      undefined,
    ).permission.getState(),
  ).toBe('unavailable');
});
